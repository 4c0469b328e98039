import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {addStylusListeners} from './stylus_listeners';
import {addWheelListener} from './wheel_listener';

/**
 * Pen and mouse are the stylus. A right click squeezes, a middle click double
 * taps, and Shift passes the mouse to the children as an ordinary pointer.
 */
export default function StylusView({
  enabled = true,
  onSamples,
  onSqueeze,
  onDoubleTap,
  style,
  ...viewProps
}) {
  const viewRef = useRef(null);
  const handlersRef = useRef(null);
  useEffect(() => {
    handlersRef.current = {onSamples, onSqueeze, onDoubleTap};
  });
  useEffect(() => {
    if (enabled) {
      return addStylusListeners(viewRef.current, () => handlersRef.current);
    }
  }, [enabled]);
  useEffect(() => addWheelListener(viewRef.current), []);

  return (
    <View
      {...viewProps}
      ref={viewRef}
      style={[enabled && styles.enabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  enabled: {cursor: 'crosshair', touchAction: 'none', userSelect: 'none'},
});
