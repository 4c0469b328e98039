import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from './icon';
import {Touchable} from './touchable';

const TONES = {
  plain: 'text',
  inset: 'text',
  selected: 'accent',
  primary: 'onAccent',
  danger: 'onDanger',
};

/** The appearance of an IconButton, for a parent such as Menu that handles the press. */
export function IconButtonFace({icon, variant = 'plain'}) {
  const styles = useStyles();
  return (
    <View style={[styles.face, styles[variant]]}>
      <Icon icon={icon} tone={TONES[variant]} />
    </View>
  );
}

/** `variant` is 'plain', 'inset', 'selected', 'primary' or 'danger'. */
export function IconButton({label, icon, variant, ...props}) {
  return (
    <Touchable aria-label={label} {...props}>
      <IconButtonFace icon={icon} variant={variant} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colours => ({
  face: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  inset: {backgroundColor: colours.surfaceInset, borderRadius: RADII.card},
  selected: {backgroundColor: colours.accentBackground},
  primary: {backgroundColor: colours.accent},
  danger: {backgroundColor: colours.danger},
}));
