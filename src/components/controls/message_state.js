import {ActivityIndicator, View} from 'react-native';
import {createStylesHook, useTheme} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Icon} from './icon';
import {Text} from './text';

/**
 * An empty or error state, centred in the space it is given. It shows `icon` or
 * `illustration`; `children` are its buttons.
 */
export function MessageState({icon, illustration, title, message, children}) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} size={28} tone="accent" />
        </View>
      )}
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text tone="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({label = 'Loading'}) {
  const styles = useStyles();
  const {colours} = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      <ActivityIndicator aria-hidden color={colours.textSecondary} />
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: {marginBottom: SPACING.md},
  badge: {
    padding: 18,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colours.accentBackground,
  },
  text: {maxWidth: 400, textAlign: 'center'},
  actions: {marginTop: SPACING.md, gap: SPACING.sm},
}));
