import {Platform, requireNativeComponent, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

const NativeStylusView = requireNativeComponent('StylusView');

const VALUES_PER_SAMPLE = 4;

/**
 * Gesture-handler's outer root on Android sees each touch before StylusView
 * does, but skips a subtree that has an active root of its own.
 */
const GESTURE_ROOT_PROPS = Platform.select({
  android: {unstable_forceActive: true},
});

/** Samples cross from native code as [x, y, pressure, t, x, y, …]. */
function unpackSamples(values) {
  const samples = [];
  for (let index = 0; index < values.length; index += VALUES_PER_SAMPLE) {
    samples.push({
      x: values[index],
      y: values[index + 1],
      pressure: values[index + 2],
      t: values[index + 3],
    });
  }
  return samples;
}

function convertSamplesEvent({nativeEvent}) {
  return {
    phase: nativeEvent.phase,
    samples: unpackSamples(nativeEvent.samples),
    predictedSamples: unpackSamples(nativeEvent.predictedSamples ?? []),
    isEraser: nativeEvent.isEraser ?? false,
  };
}

function convertActionEvent({nativeEvent: {x = null, y = null, action}}) {
  return {x, y, action};
}

/**
 * A container that reports stylus input in its own points, and keeps the
 * stylus, and any touch while the stylus is down, from its children's gestures.
 * With `enabled` false, the stylus is an ordinary pointer.
 */
export function StylusView({
  enabled = true,
  onSamples,
  onSqueeze,
  onDoubleTap,
  children,
  ...viewProps
}) {
  return (
    <NativeStylusView
      {...viewProps}
      captureEnabled={enabled}
      onStylusSamples={event => onSamples?.(convertSamplesEvent(event))}
      onStylusSqueeze={event => onSqueeze?.(convertActionEvent(event))}
      onStylusDoubleTap={event => onDoubleTap?.(convertActionEvent(event))}>
      <GestureHandlerRootView
        {...GESTURE_ROOT_PROPS}
        collapsable={false}
        style={styles.gestureRoot}>
        {children}
      </GestureHandlerRootView>
    </NativeStylusView>
  );
}

const styles = StyleSheet.create({
  gestureRoot: {flex: 1},
});
