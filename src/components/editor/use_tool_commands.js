import {useStores} from '../../stores/stores_context';
import {TOOL_NAMES} from '../../utils/tool_names';
import {TOOL_PRESETS} from '../settings/tool_settings';
import {showSheet} from '../sheets/show_sheet';

/** Returns the commands that choose a tool or a colour. Each returns the page to Ink mode. */
export function useToolCommands(openEntry) {
  const {toolbox} = useStores().editor;

  function prepareToDraw() {
    toolbox.closeMenus();
    openEntry.setMode('ink');
  }

  function selectColour(colour) {
    prepareToDraw();
    toolbox.selectColour(colour);
  }

  return {
    selectColour,

    selectTool(tool) {
      prepareToDraw();
      toolbox.selectTool(tool);
    },

    async pickColour() {
      prepareToDraw();
      const colour = await showSheet('colour-picker', {
        title: `${TOOL_NAMES[toolbox.colouredTool]} colour`,
        colour: toolbox.colour,
        presets: TOOL_PRESETS[toolbox.colouredTool],
      });
      if (colour) {
        selectColour(colour);
      }
    },
  };
}
