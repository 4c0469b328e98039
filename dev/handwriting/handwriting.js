import {getBaseline, getLineCount, getMargins} from '../../src/ink/page_layout';
import {createStroke} from '../../src/ink/stroke';
import {DEFAULT_HIGHLIGHTER_COLOUR, DEFAULT_WIDTHS} from '../../src/ink/tools';
import {getGlyph, X_HEIGHT} from './glyphs';
import {createRandom, samplePenMovement} from './pen_movement';

const X_HEIGHT_PER_SPACING = 0.25;
const SPACE_WIDTH = 11;
const JOIN_DISTANCE = 3.3;
const HORIZONTAL_SCALE = 0.9;

function convertToAscii(text) {
  return text
    .normalize('NFD')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-');
}

/** Returns a word's polylines in font units, with touching letters joined. */
function layOutWord(word) {
  const polylines = [];
  let width = 0;
  for (const glyph of [...word].map(getGlyph).filter(Boolean)) {
    const offset = width - glyph.left;
    for (const glyphPolyline of glyph.polylines) {
      const points = glyphPolyline.map(({x, y}) => ({x: x + offset, y}));
      const joined = polylines.find(polyline => {
        const end = polyline[polyline.length - 1];
        return (
          Math.hypot(end.x - points[0].x, end.y - points[0].y) < JOIN_DISTANCE
        );
      });
      if (joined) {
        joined.push(...points.slice(1));
      } else {
        polylines.push(points);
      }
    }
    width += glyph.right - glyph.left;
  }
  return {polylines, width};
}

/** Returns a function from font units to the page, with one word's irregularity. */
function createWordTransform({left, baseline, scale, slant, random}) {
  const [phaseX, phaseY, phaseHeight] = [random(), random(), random()].map(
    value => value * 2 * Math.PI,
  );
  const lift = 0.6 + random() * 1.2;
  const slope = (random() - 0.6) * 0.02;
  return ({x, y}) => {
    const height = y * (1 + 0.12 * Math.sin(x / 7 + phaseHeight));
    const driftX = 0.8 * Math.sin(x / 6 + y / 9 + phaseX);
    const driftY = 0.5 * Math.sin(x / 11 + phaseY) + x * slope - lift;
    return {
      x: left + (x + driftX - height * slant) * scale * HORIZONTAL_SCALE,
      y: baseline + (height + driftY) * scale,
    };
  };
}

/**
 * Writes `text` on the ruling of a page, wrapping at its margins and stopping at
 * its last line. The same arguments always give the same strokes.
 *
 * Returns `{strokes, words, nextLine}`. Each of `words` is
 * `{text, left, right, baseline}`; `nextLine` is the first unused line number.
 * `size` scales the letters, and `sampleRate` is in hertz.
 */
export function writeText({
  text,
  width = 768,
  height = 1024,
  lineSpacing = 32,
  firstLine = 1,
  seed = 1,
  tool = 'pen',
  colour = '#22304A',
  strokeWidth = 1.4,
  size = 1,
  sampleRate = 120,
}) {
  const page = {width, height, lineSpacing};
  const margins = getMargins(width);
  const random = createRandom(seed);
  const scale = (size * lineSpacing * X_HEIGHT_PER_SPACING) / X_HEIGHT;
  const slant = -0.08 + random() * 0.12;
  const strokes = [];
  const words = [];
  let line = firstLine;

  for (const paragraph of convertToAscii(text).split('\n')) {
    let left = margins.left + random() * 4;
    for (const word of paragraph.split(' ').filter(Boolean)) {
      const layout = layOutWord(word);
      const wordWidth = layout.width * scale * HORIZONTAL_SCALE;
      if (left + wordWidth > width - margins.right && left > margins.left + 4) {
        line += 1;
        left = margins.left + random() * 4;
      }
      if (line > getLineCount(page)) {
        return {strokes, words, nextLine: line};
      }
      const baseline = getBaseline(page, line);
      const transform = createWordTransform({
        left,
        baseline,
        scale,
        slant,
        random,
      });
      for (const polyline of layout.polylines) {
        const points = samplePenMovement(polyline.map(transform), {
          random,
          sampleRate,
          speed: 110 * scale,
        });
        strokes.push(createStroke({tool, colour, width: strokeWidth, points}));
      }
      words.push({text: word, left, right: left + wordWidth, baseline});
      left += wordWidth + SPACE_WIDTH * scale * (0.85 + random() * 0.4);
    }
    line += 1;
  }
  return {strokes, words, nextLine: line};
}

/** Returns one highlighter stroke for each line that `words` of writeText span. */
export function highlightWords(
  words,
  {colour = DEFAULT_HIGHLIGHTER_COLOUR, seed = 1} = {},
) {
  const random = createRandom(seed);
  return [...new Set(words.map(word => word.baseline))].map(baseline => {
    const lineWords = words.filter(word => word.baseline === baseline);
    const {left} = lineWords[0];
    const {right} = lineWords[lineWords.length - 1];
    const path = [left + 4, (left + right) / 2, right - 2].map(x => ({
      x,
      y: baseline - 8 + random() * 2,
    }));
    return createStroke({
      tool: 'highlighter',
      colour,
      width: DEFAULT_WIDTHS.highlighter,
      points: samplePenMovement(path, {random, sampleRate: 60, speed: 300}),
    });
  });
}
