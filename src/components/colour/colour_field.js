import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {LIGHT_COLOURS, RADII, SHADOWS} from '../../theme/tokens';

const THUMB_SIZE = 28;
const ADJUSTMENTS = {
  increment: {x: 0.05, y: 0},
  decrement: {x: -0.05, y: 0},
  moveUp: {x: 0, y: -0.05},
  moveDown: {x: 0, y: 0.05},
};

const clampFraction = value => Math.min(1, Math.max(0, value));

/**
 * A draggable thumb over `children`. `position` is `{x, y}`, each from 0 to 1.
 * Screen readers adjust `x`, and `y` through actions labelled `upLabel` and
 * `downLabel`.
 */
export function ColourField({
  label,
  upLabel,
  downLabel,
  position,
  thumbColour,
  onChange,
  style,
  children,
}) {
  const [size, setSize] = useState({width: 1, height: 1});

  function moveThumb({x, y}) {
    onChange({
      x: clampFraction(x / size.width),
      y: clampFraction(y / size.height),
    });
  }

  function adjustThumb({nativeEvent}) {
    const {x, y} = ADJUSTMENTS[nativeEvent.actionName];
    onChange({
      x: clampFraction(position.x + x),
      y: clampFraction(position.y + y),
    });
  }

  const actions = [
    {name: 'increment'},
    {name: 'decrement'},
    upLabel && {name: 'moveUp', label: upLabel},
    downLabel && {name: 'moveDown', label: downLabel},
  ].filter(Boolean);

  const gesture = usePanGesture({
    minDistance: 0,
    runOnJS: true,
    onBegin: moveThumb,
    onUpdate: moveThumb,
  });

  const thumbStyle = {
    left: position.x * size.width - THUMB_SIZE / 2,
    top: position.y * size.height - THUMB_SIZE / 2,
    backgroundColor: thumbColour,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(position.x * 100)}
        accessibilityActions={actions}
        onAccessibilityAction={adjustThumb}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={style}>
        {children}
        <View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: LIGHT_COLOURS.controlThumb,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
});
