import {ActivityIndicator} from 'react-native';
import {createStylesHook, useTheme} from '../../theme/theme';
import {RADII, SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'onDanger',
};

/** `variant` is 'primary', 'secondary', 'plain' or 'danger'. `tone` and `isScaleLimited` are as for Text. */
export function Button({
  label,
  icon,
  variant = 'primary',
  tone = TONES[variant],
  isBusy = false,
  isScaleLimited = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const {colours} = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} tone={tone} />}
      <Text
        variant="button"
        tone={tone}
        isScaleLimited={isScaleLimited}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colours => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colours.accent},
  secondary: {backgroundColor: colours.border},
  plain: {paddingHorizontal: SPACING.md},
  danger: {backgroundColor: colours.danger},
}));
