import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStores} from '../../stores/stores_context';
import {createStylesHook} from '../../theme/theme';
import {RADII, SHADOWS, SPACING} from '../../theme/tokens';
import {useKeyboardInset} from '../../utils/use_keyboard_inset';
import {Button} from './button';
import {Text} from './text';

// Clears the tab bar and the editor's floating toolbar.
const BOTTOM_OFFSET = 96;

/** Shows the Notices store's current message and its action. */
export const Snackbar = observer(function SnackbarView() {
  const {notices} = useStores();
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  if (!notices.current) {
    return null;
  }
  const {message, action} = notices.current;
  const bottom = Math.max(safeArea.bottom, keyboardInset) + BOTTOM_OFFSET;
  return (
    <View style={[styles.container, {bottom}]}>
      <View role="status" style={styles.snackbar}>
        <Text tone="onNotice" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            tone="noticeAccent"
            isScaleLimited
            label={action.label}
            onPress={() => notices.runAction()}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(colours => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colours.notice,
    boxShadow: SHADOWS.floating,
  },
  message: {flex: 1, paddingVertical: 14, paddingRight: SPACING.md},
}));
