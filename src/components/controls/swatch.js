import {View} from 'react-native';
import {getColourName} from '../../theme/palettes';
import {createStylesHook} from '../../theme/theme';
import {RADII, TOUCH_TARGET} from '../../theme/tokens';
import {Touchable} from './touchable';

/**
 * A round colour sample in a 44 pt target. With `isSelected` true or false it is
 * one choice of a radio group; without it, a button.
 */
export function Swatch({colour, isSelected, label, children, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label ?? getColourName(colour)}
      aria-checked={isSelected}
      style={styles.target}
      {...props}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.sample, {backgroundColor: colour}]}>
          {children}
        </View>
      </View>
    </Touchable>
  );
}

const CENTRED = {alignItems: 'center', justifyContent: 'center'};

const useStyles = createStylesHook(colours => ({
  target: {...CENTRED, width: TOUCH_TARGET, height: TOUCH_TARGET},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colours.accent},
  sample: {
    ...CENTRED,
    width: 30,
    height: 30,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colours.controlOutline,
  },
}));
