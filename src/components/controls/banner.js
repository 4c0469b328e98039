import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Button} from './button';
import {Icon} from './icon';
import {Text} from './text';

/** An inline message with an optional `action`, `{label, onPress}`. */
export function Banner({icon, message, action, isError = false, style}) {
  const styles = useStyles();
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, isError && styles.errorBanner, style]}>
      {icon && <Icon icon={icon} tone={isError ? 'danger' : 'accent'} />}
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" isScaleLimited {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colours.accentBackground,
  },
  errorBanner: {backgroundColor: colours.dangerBackground},
  message: {flex: 1, paddingVertical: SPACING.md},
}));
