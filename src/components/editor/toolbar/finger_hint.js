import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../../stores/stores_context';
import {RADII, SPACING} from '../../../theme/tokens';
import {Button} from '../../controls/button';
import {Icon} from '../../controls/icon';
import {IconButton} from '../../controls/icon_button';
import {Text} from '../../controls/text';
import {FloatingSurface} from './floating_surface';

/** Offers "Draw with finger" after a finger drag, until a stylus has been seen. */
export const FingerHint = observer(function FingerHintView({openEntry}) {
  const {input, toolbox} = useStores().editor;
  if (
    !input.isFingerHintVisible ||
    openEntry.mode !== 'ink' ||
    toolbox.isMenuOpen
  ) {
    return null;
  }
  return (
    <FloatingSurface role="status" aria-live="polite" style={styles.hint}>
      <Icon icon={Pointer} />
      <View style={styles.content}>
        <Text variant="caption" style={styles.message}>
          No stylus? Fingers scroll the page.
        </Text>
        <Button
          variant="plain"
          label="Draw with finger"
          onPress={() => input.setFingerDrawing(true)}
          style={styles.button}
        />
      </View>
      <IconButton
        label="Dismiss"
        icon={X}
        onPress={() => input.setFingerDrawing(false)}
      />
    </FloatingSurface>
  );
});

const styles = StyleSheet.create({
  hint: {
    width: '100%',
    maxWidth: 480,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  // With large text, the button wraps below the message.
  message: {flexGrow: 1, flexBasis: 110, paddingVertical: SPACING.md},
  button: {maxWidth: '100%', paddingHorizontal: 0},
});
