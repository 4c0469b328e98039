// The Hershey Fonts were originally created by Dr. A. V. Hershey while working
// at the U.S. National Bureau of Standards. The format of the font data was
// originally created by James Hurt, Cognition, Inc. They may be used for any
// purpose with these acknowledgements.
import fonts from 'hersheytext/hersheytext.min.json';

const FIRST_CHARACTER_CODE = 33;
const BASELINE = 22;
const JOIN_HEIGHT = -5;
const PRINT_SLANT = 0.3;
const PRINT_SCALE = 0.85;

/** The height of a lower-case letter, in font units. */
export const X_HEIGHT = 9;

function parsePolylines(pathData, transformPoint) {
  return pathData
    .split('M')
    .slice(1)
    .map(subpath =>
      [...subpath.matchAll(/(-?\d+),(-?\d+)/g)].map(([, x, y]) =>
        transformPoint(Number(x), Number(y) - BASELINE),
      ),
    );
}

/**
 * Returns `{polylines, left, right}` in font units, with y = 0 on the baseline,
 * or null for a character outside ASCII. Lower-case letters are joined script;
 * everything else is slanted print, as in most adults' handwriting.
 */
export function getGlyph(character) {
  const isScript = /[a-z]/.test(character);
  const font = isScript ? fonts.scripts : fonts.futural;
  const glyph = font.chars[character.charCodeAt(0) - FIRST_CHARACTER_CODE];
  if (glyph === undefined) {
    return null;
  }
  const polylines = parsePolylines(glyph.d, (x, y) =>
    isScript
      ? {x, y}
      : {x: (x - y * PRINT_SLANT) * PRINT_SCALE, y: y * PRINT_SCALE},
  );
  const points = polylines.flat();
  if (!isScript) {
    const uprightXs = points.map(({x, y}) => x + y * PRINT_SLANT);
    return {
      polylines,
      left: Math.min(...uprightXs) - 2,
      right: Math.max(...uprightXs) + 3,
    };
  }
  // A script letter starts at x = 0 and ends at the joining height.
  const joinXs = points.filter(({y}) => y === JOIN_HEIGHT).map(({x}) => x);
  return {polylines, left: 0, right: Math.max(...joinXs)};
}
