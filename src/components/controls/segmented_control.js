import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, SHADOWS, SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {Text} from './text';
import {Touchable} from './touchable';

/** `options` is a list of `{value, label}`. The track is 40 pt inside a 44 pt target. */
export function SegmentedControl({label, options, value, onChange, style}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                variant="label"
                tone={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                isScaleLimited
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  control: {flexDirection: 'row', paddingHorizontal: 3},
  track: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: RADII.card,
    backgroundColor: colours.surfaceInset,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingVertical: 5,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  selectedFace: {
    backgroundColor: colours.controlSelection,
    boxShadow: SHADOWS.raised,
  },
  label: {fontSize: 14},
}));
