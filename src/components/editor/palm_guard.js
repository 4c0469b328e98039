import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';

/** Returns `guardPress(onPress)`, which ignores a palm's press on a control in a PalmGuard. */
export function usePalmGuard() {
  const {input} = useStores().editor;
  return onPress =>
    (...parameters) => {
      if (!input.isPalmPress()) {
        onPress(...parameters);
      }
    };
}

// A component of its own, so that a stroke does not render the controls under it.
const TouchBlocker = observer(function TouchBlockerView() {
  const {isStylusDown} = useStores().editor.input;
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isStylusDown && styles.inactive]}
    />
  );
});

/** A View whose children receive no new touch while the stylus is down. */
export function PalmGuard({children, ...props}) {
  const {input} = useStores().editor;
  return (
    <View
      collapsable={false}
      onTouchStart={() => input.beginControlTouch()}
      onTouchEnd={() => input.endControlTouch()}
      onTouchCancel={() => input.endControlTouch()}
      {...props}>
      {children}
      <TouchBlocker />
    </View>
  );
}

const styles = StyleSheet.create({inactive: {pointerEvents: 'none'}});
