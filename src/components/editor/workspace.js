import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {BackHandler, Platform, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStores} from '../../stores/stores_context';
import {createStylesHook, useIsCompact} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {useKeyboardInset} from '../../utils/use_keyboard_inset';
import {Screen} from '../controls/screen';
import {EditorCanvas} from './editor_canvas';
import {EditorHeader} from './editor_header';
import {ProblemBanner} from './problem_banner';
import {PromptBanner} from './prompt_banner';
import {RadialMenu} from './radial_menu/radial_menu';
import {FingerHint} from './toolbar/finger_hint';
import {KeyboardToolbar} from './toolbar/keyboard_toolbar';
import {ToolOptions} from './toolbar/tool_options';
import {
  CompactToolbar,
  RegularToolbar,
  TOOLBAR_HEIGHT,
} from './toolbar/toolbar';

// With less room above the keyboard, as on a phone in landscape, the header hides.
const MIN_HEIGHT_WITH_HEADER = 280;
const TOOLBAR_SPACE = TOOLBAR_HEIGHT + 2 * SPACING.md;
const PROBLEM_BANNER_SPACE = 96;
// The regular toolbar overlaps the page's top margin.
const PAGE_TOP_OFFSET = 36;

/** Android's back button closes an open tool menu before it leaves the editor. */
function useBackToCloseMenus(toolbox) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        const {isMenuOpen} = toolbox;
        toolbox.closeMenus();
        return isMenuOpen;
      },
    );
    return () => subscription.remove();
  }, [toolbox]);
}

/** A loaded entry: its page, with the header above it and the toolbars over it. */
export const Workspace = observer(function WorkspaceView({openEntry}) {
  const {toolbox} = useStores().editor;
  const styles = useStyles();
  const isCompact = useIsCompact();
  const {width, height} = useWindowDimensions();
  const {bottom} = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const canvasRef = useRef(null);
  useBackToCloseMenus(toolbox);
  useEffect(() => toolbox.closeMenus(), [toolbox, width, height]);

  const hasKeyboardToolbar =
    openEntry.mode === 'type' && (isCompact || keyboardInset > 0);
  const hasHeader =
    !hasKeyboardToolbar || height - keyboardInset >= MIN_HEIGHT_WITH_HEADER;
  const bottomInset = hasKeyboardToolbar ? 0 : bottom;
  const hasCompactToolbar = isCompact && !hasKeyboardToolbar;
  const insets = {
    top: isCompact ? 0 : PAGE_TOP_OFFSET,
    bottom:
      bottomInset +
      (hasCompactToolbar ? TOOLBAR_SPACE : 0) +
      (openEntry.hasSaveFailed ? PROBLEM_BANNER_SPACE : 0),
  };

  return (
    <View style={styles.fill}>
      <Screen style={!isCompact && styles.desk}>
        {hasHeader && (
          <EditorHeader openEntry={openEntry} canvasRef={canvasRef} />
        )}
        {openEntry.prompt && (
          <PromptBanner
            prompt={openEntry.prompt}
            keyboardInset={keyboardInset}
          />
        )}
        <View style={styles.fill}>
          <EditorCanvas
            openEntry={openEntry}
            canvasRef={canvasRef}
            insets={insets}
          />
          <View
            style={[styles.overlay, {paddingBottom: bottomInset + SPACING.md}]}>
            {!isCompact && !hasKeyboardToolbar && (
              <RegularToolbar openEntry={openEntry} />
            )}
            {!isCompact && <ToolOptions />}
            <View style={styles.spacer} />
            <ProblemBanner openEntry={openEntry} />
            <FingerHint openEntry={openEntry} />
            {isCompact && <ToolOptions />}
            {hasCompactToolbar && <CompactToolbar openEntry={openEntry} />}
          </View>
        </View>
        {hasKeyboardToolbar && (
          <KeyboardToolbar
            openEntry={openEntry}
            keyboardInset={keyboardInset}
          />
        )}
      </Screen>
      <RadialMenu openEntry={openEntry} />
    </View>
  );
});

const useStyles = createStylesHook(colours => ({
  fill: {flex: 1},
  desk: {backgroundColor: colours.surfaceInset},
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  spacer: {flexGrow: 1},
}));
