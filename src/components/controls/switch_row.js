import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStylesHook} from '../../theme/theme';
import {RADII, SHADOWS} from '../../theme/tokens';
import {Row} from './row';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** A Row that toggles `value` when any part of it is pressed. */
export function SwitchRow({value, onChange, ...props}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...props}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Row>
  );
}

const useStyles = createStylesHook(colours => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colours.controlTrack,
  },
  activeTrack: {backgroundColor: colours.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colours.controlThumb,
    boxShadow: SHADOWS.raised,
  },
}));
