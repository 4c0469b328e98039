import {useWindowDimensions} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStores} from '../../../stores/stores_context';
import {usePalmGuard} from '../palm_guard';
import {useToolCommands} from '../use_tool_commands';
import {createRadialLayout, findRadialItem} from './radial_layout';

const LONG_PRESS_DURATION_MS = 400;
// Keeps the release of a long press from pressing the item that opened under it.
const RELEASE_DEBOUNCE_MS = 200;
// A long press that moves less than this chooses nothing, and the menu stays open.
export const MIN_DRAG_DISTANCE = 10;

const getPosition = event => ({x: event.absoluteX, y: event.absoluteY});

/** Returns the radial menu's commands. Positions are in window coordinates. */
export function useRadialMenu(openEntry) {
  const {editor, settings} = useStores();
  const {toolbox} = editor;
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const commands = useToolCommands(openEntry);

  function selectItem({tool, colour}) {
    if (tool) {
      commands.selectTool(tool);
    } else if (colour) {
      commands.selectColour(colour);
    } else {
      commands.pickColour();
    }
  }

  return {
    selectItem,

    openMenu(origin, {isHeld = false} = {}) {
      const layout = createRadialLayout({
        origin,
        bounds: {
          left: insets.left,
          top: insets.top,
          right: width - insets.right,
          bottom: height - insets.bottom,
        },
        colours: settings.recentColours,
      });
      toolbox.openRadialMenu(layout, isHeld);
    },

    updateDrag(event) {
      const menu = toolbox.radialMenu;
      if (menu) {
        const item = findRadialItem(menu.layout, getPosition(event));
        if (item !== menu.highlightedItem) {
          toolbox.updateRadialMenu({highlightedItem: item});
        }
      }
    },

    endDrag({canceled}) {
      const item = toolbox.radialMenu?.highlightedItem;
      if (item && !canceled) {
        selectItem(item);
      } else {
        toolbox.updateRadialMenu({highlightedItem: null});
        setTimeout(
          () => toolbox.updateRadialMenu({isHeld: false}),
          RELEASE_DEBOUNCE_MS,
        );
      }
    },
  };
}

/** Returns the gesture that opens the menu on a long press and follows its drag. */
export function useRadialMenuLongPress(openEntry) {
  const {openMenu, updateDrag, endDrag} = useRadialMenu(openEntry);
  const guardPress = usePalmGuard();
  return usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: guardPress(event =>
      openMenu(getPosition(event), {isHeld: true}),
    ),
    onUpdate: event => {
      const distance = Math.hypot(event.translationX, event.translationY);
      if (distance >= MIN_DRAG_DISTANCE) {
        updateDrag(event);
      }
    },
    onDeactivate: event => endDrag(event),
  });
}
