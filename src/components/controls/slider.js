import NativeSlider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {Text} from './text';

/** A slider for a length in points, with its value beside it. */
export function LengthSlider({label, value, min, max, step, onChange}) {
  const {colours} = useTheme();
  const valueText = `${value} pt`;
  return (
    <View style={styles.control}>
      <NativeSlider
        // Only core components translate aria-label on a device.
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        // Android reports steps with floating-point error.
        onValueChange={nextValue => onChange(Number(nextValue.toFixed(2)))}
        minimumTrackTintColor={colours.accent}
        maximumTrackTintColor={colours.controlTrack}
        thumbTintColor={colours.accent}
        style={styles.slider}
      />
      <Text variant="caption" tone="textSecondary" style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexBasis: 180,
    maxWidth: 360,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  slider: {flex: 1, height: TOUCH_TARGET},
  value: {minWidth: 44, textAlign: 'right'},
});
