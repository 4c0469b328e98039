export const TOOLS = ['pen', 'pencil', 'highlighter', 'eraser', 'whiteInk'];

/** The stored colour of white ink. It resolves to the page colour when drawn. */
export const PAPER_COLOUR = 'paper';

export const DEFAULT_HIGHLIGHTER_COLOUR = '#FFD84D';

/** Widths in page points. A pen has this width at pressure 0.5. */
export const DEFAULT_WIDTHS = {
  pen: 1.8,
  pencil: 1.4,
  highlighter: 20,
  eraser: 12,
  whiteInk: 8,
};

export const WIDTH_RANGES = {
  pen: {minimum: 0.6, maximum: 6, step: 0.2},
  pencil: {minimum: 0.6, maximum: 5, step: 0.2},
  highlighter: {minimum: 8, maximum: 36, step: 2},
  eraser: {minimum: 4, maximum: 40, step: 2},
  whiteInk: {minimum: 2, maximum: 24, step: 1},
};
