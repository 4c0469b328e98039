import {getRoot, types} from 'mobx-state-tree';

const COLOURED_TOOLS = ['pen', 'pencil', 'highlighter'];

/** The selected tool and its menus. Each tool's width and colour are in the settings. */
export const Toolbox = types
  .model('Toolbox', {
    tool: 'pen',
    previousTool: 'eraser',
    /** The last tool other than the eraser. */
    writingTool: 'pen',
    /** The last tool that has a colour. */
    colouredTool: 'pen',
    areOptionsOpen: false,
  })
  .volatile(() => ({
    /** While the radial menu is open, `{layout, highlightedItem, isHeld}`. */
    radialMenu: null,
  }))
  .views(self => ({
    get style() {
      return getRoot(self).settings.getToolStyle(self.tool);
    },

    get isMenuOpen() {
      return self.areOptionsOpen || self.radialMenu !== null;
    },

    get colour() {
      return getRoot(self).settings.getToolStyle(self.colouredTool).colour;
    },
  }))
  .actions(self => ({
    selectTool(tool) {
      if (tool === self.tool) {
        return;
      }
      self.previousTool = self.tool;
      self.tool = tool;
      if (tool !== 'eraser') {
        self.writingTool = tool;
      }
      if (COLOURED_TOOLS.includes(tool)) {
        self.colouredTool = tool;
      }
    },

    /** Leaves the eraser or white ink, which have no colour. */
    selectColour(colour) {
      self.selectTool(self.colouredTool);
      getRoot(self).settings.setToolColour(self.tool, colour);
    },

    toggleOptions() {
      self.areOptionsOpen = !self.areOptionsOpen;
    },

    /** `isHeld` is true while the long press that opened the menu lasts. */
    openRadialMenu(layout, isHeld) {
      self.areOptionsOpen = false;
      self.radialMenu = {layout, isHeld, highlightedItem: null};
    },

    updateRadialMenu(changes) {
      self.radialMenu &&= {...self.radialMenu, ...changes};
    },

    closeMenus() {
      self.areOptionsOpen = false;
      self.radialMenu = null;
    },

    /** Applies the system's 'switchEraser' or 'switchPrevious' preference. */
    applyStylusAction(action) {
      if (action === 'switchEraser') {
        self.selectTool(self.tool === 'eraser' ? self.writingTool : 'eraser');
      } else if (action === 'switchPrevious') {
        self.selectTool(self.previousTool);
      }
    },
  }));
