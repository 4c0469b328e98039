import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStores} from '../../stores/stores_context';
import {createStylesHook} from '../../theme/theme';
import {RADII, SHADOWS, SPACING} from '../../theme/tokens';
import {Button} from './button';
import {Text} from './text';

// Clears the tab bar and the editor's floating toolbar.
const BOTTOM_OFFSET = 96;

/** Shows the Notices store's current message and its action. */
export const Snackbar = observer(function SnackbarView() {
  const {notices} = useStores();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  if (!notices.current) {
    return null;
  }
  const {message, action} = notices.current;
  return (
    <View style={[styles.container, {bottom: bottom + BOTTOM_OFFSET}]}>
      <View role="status" aria-live="polite" style={styles.snackbar}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={notices.runAction}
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
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.card,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.floating,
  },
  message: {flex: 1, paddingVertical: 14, paddingRight: SPACING.md},
}));
