export const TOOL_NAMES = {
  pen: 'Pen',
  pencil: 'Pencil',
  highlighter: 'Highlighter',
  eraser: 'Eraser',
  whiteInk: 'White ink',
};
