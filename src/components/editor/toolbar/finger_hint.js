import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStores} from '../../../stores/stores_context';
import {RADII, SPACING} from '../../../theme/tokens';
import {Button} from '../../controls/button';
import {Icon} from '../../controls/icon';
import {IconButton} from '../../controls/icon_button';
import {Text} from '../../controls/text';
import {FloatingSurface} from './floating_surface';

// Above this font scale, the message and the button do not fit side by side.
const MAX_ROW_FONT_SCALE = 1.2;

/** Offers "Draw with finger" after a finger drag, until a stylus has been seen. */
export const FingerHint = observer(function FingerHintView({openEntry}) {
  const {input, toolbox} = useStores().editor;
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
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
      <View style={[styles.content, isStacked && styles.stackedContent]}>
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
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  stackedContent: {flexDirection: 'column', alignItems: 'flex-start'},
  message: {flexShrink: 1, paddingVertical: SPACING.md},
  button: {paddingHorizontal: 0},
});
