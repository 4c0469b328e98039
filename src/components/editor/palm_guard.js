import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';

/** Returns `guard(onPress)`, which ignores a palm's press on a control in a PalmGuard. */
export function usePalmGuard() {
  const {input} = useStores().editor;
  return onPress =>
    (...parameters) => {
      if (!input.isPalmPress()) {
        onPress(...parameters);
      }
    };
}

/** A View whose children receive no new touch while the stylus is down. */
export const PalmGuard = observer(function PalmGuardView({style, ...props}) {
  const {input} = useStores().editor;
  return (
    <View
      collapsable={false}
      onTouchStart={() => input.beginControlTouch()}
      onTouchEnd={() => input.endControlTouch()}
      onTouchCancel={() => input.endControlTouch()}
      style={[style, input.isStylusDown && styles.blocked]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({blocked: {pointerEvents: 'box-only'}});
