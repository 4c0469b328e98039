import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import {PAPER_COLOUR} from './tools';

extend([a11yPlugin, mixPlugin]);

const LEGIBLE_CONTRAST = 4.5;
// On light paper a pale ink may be deliberate; only a vanishing one changes.
const VISIBLE_CONTRAST = 1.2;
const MAX_DARK_RULING_CONTRAST = 1.6;
const LIGHTNESS_STEP = 0.04;

/** The opacity of the layer, ink or text, that the current mode does not edit. */
export const DIMMED_OPACITY = 0.35;

function memoiseByColours(compute) {
  const results = new Map();
  return (first, second) => {
    const key = `${first}${second}`;
    if (!results.has(key)) {
      results.set(key, compute(first, second));
    }
    return results.get(key);
  };
}

/** Whether white has more contrast than black on `pageColour`. */
export const isDarkPaper = memoiseByColours(pageColour => {
  const paper = colord(pageColour);
  return paper.contrast('#FFFFFF') > paper.contrast('#000000');
});

/**
 * Returns the colour in which stored `colour` is drawn on `pageColour`. An ink
 * that would be illegible keeps its hue and has its lightness mirrored.
 */
export const resolveInkColour = memoiseByColours((colour, pageColour) => {
  if (colour === PAPER_COLOUR) {
    return pageColour;
  }
  const isDark = isDarkPaper(pageColour);
  const ink = colord(colour);
  if (
    ink.contrast(pageColour) >= (isDark ? LEGIBLE_CONTRAST : VISIBLE_CONTRAST)
  ) {
    return colour;
  }
  const {h, s, l} = ink.toHsl();
  const selectLightness = isDark ? Math.max : Math.min;
  let adjusted = colord({h, s, l: selectLightness(l, 100 - l)});
  for (
    let step = 0;
    step < 1 / LIGHTNESS_STEP &&
    adjusted.contrast(pageColour) < LEGIBLE_CONTRAST;
    step++
  ) {
    adjusted = adjusted.lighten(isDark ? LIGHTNESS_STEP : -LIGHTNESS_STEP);
  }
  return adjusted.toHex().toUpperCase();
});

/** Returns the drawn colour of a stroke, or of a tool's `{tool, colour}`. */
export function resolveStrokeColour({tool, colour}, pageColour) {
  if (tool === 'whiteInk') {
    return pageColour;
  }
  return tool === 'highlighter' ? colour : resolveInkColour(colour, pageColour);
}

/** On dark paper the tint is weaker, so that light ink stays legible on it. */
export function getHighlighterOpacity(pageColour) {
  return isDarkPaper(pageColour) ? 0.28 : 0.45;
}

/** On dark paper a pale ruling is blended in, so that it stays behind the ink. */
export const resolveRulingColour = memoiseByColours(
  (rulingColour, pageColour) =>
    isDarkPaper(pageColour) &&
    colord(rulingColour).contrast(pageColour) > MAX_DARK_RULING_CONTRAST
      ? colord(pageColour).mix(rulingColour, 0.18).toHex().toUpperCase()
      : rulingColour,
);

export const getPageNumberColour = memoiseByColours(pageColour => {
  const colour = isDarkPaper(pageColour) ? '#A3A9B3' : '#6B6457';
  if (colord(colour).contrast(pageColour) >= LEGIBLE_CONTRAST) {
    return colour;
  }
  return isDarkPaper(pageColour) ? '#FFFFFF' : '#000000';
});
