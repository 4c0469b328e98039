import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';
import {IconButton} from '../../controls/icon_button';
import {AddPageButton} from '../add_page_button';
import {ModeSwitch} from './mode_switch';

/** Type mode's toolbar. Its padding is the space that the keyboard covers. */
export function KeyboardToolbar({openEntry, keyboardInset}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const paddingBottom = Math.max(keyboardInset, bottom) + SPACING.xs;
  return (
    <View
      testID="keyboard-toolbar"
      role="toolbar"
      style={[styles.toolbar, {paddingBottom}]}>
      <ModeSwitch openEntry={openEntry} />
      {keyboardInset > 0 ? (
        <IconButton
          label="Hide keyboard"
          icon={KeyboardOff}
          onPress={() => Keyboard.dismiss()}
        />
      ) : (
        <AddPageButton openEntry={openEntry} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
