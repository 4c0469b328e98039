// Groups strokes into lines of text by their positions alone, because writing
// need not follow the ruling. Thresholds are multiples of the page's letter height.
import {uniteBounds} from '../ink/bounds';
import {getStrokePoints, SAMPLE_STRIDE, UNITS_PER_POINT} from '../ink/stroke';
import {mapInSteps, runSteps} from '../utils/steps';
import {selectLegibleStrokes} from './legible_strokes';

const MIN_LETTER_HEIGHT = 6;
const LETTER_HEIGHT_QUANTILE = 0.7;
// A lower stroke is a mark, such as a dot, a bar or an accent.
const MIN_LETTER_FRACTION = 0.5;
// A taller stroke, if also over MIN_DRAWING_HEIGHT points, is a drawing.
const MAX_LETTER_MULTIPLE = 4;
const MIN_DRAWING_HEIGHT = 72;
const MAX_CENTRE_OFFSET = 1;
const MAX_WORD_GAP = 5;
const MAX_MARK_DISTANCE = 2;
// How far each letter moves its line's centre, which lets a line slope.
const CENTRE_SMOOTHING = 0.3;
const STROKE_INTERVAL_MS = 100;

function measureStroke(stroke, index) {
  const {samples} = stroke;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  let sumY = 0;
  for (let offset = 0; offset < samples.length; offset += SAMPLE_STRIDE) {
    const x = samples[offset] / UNITS_PER_POINT;
    const y = samples[offset + 1] / UNITS_PER_POINT;
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
    sumY += y;
  }
  const centre = sumY / (samples.length / SAMPLE_STRIDE);
  return {
    index,
    stroke,
    left,
    top,
    right,
    bottom,
    centre,
    height: bottom - top,
  };
}

function estimateLetterHeight(shapes) {
  const heights = shapes.map(shape => shape.height).sort((a, b) => a - b);
  const height = heights[Math.floor(heights.length * LETTER_HEIGHT_QUANTILE)];
  return Math.max(MIN_LETTER_HEIGHT, height);
}

/** Returns the candidate with the least `getDistance`, if that is at most `limit`. */
function findNearest(candidates, getDistance, limit) {
  let nearest = null;
  let nearestDistance = limit;
  for (const candidate of candidates) {
    const distance = getDistance(candidate);
    if (distance <= nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** Sweeps from left to right, continuing the nearest line or starting one. */
function* groupLetters(letters, letterHeight) {
  const lines = [];
  for (const letter of [...letters].sort((a, b) => a.left - b.left)) {
    const line = findNearest(
      lines,
      ({right, centre}) =>
        letter.left - right > MAX_WORD_GAP * letterHeight
          ? Infinity
          : Math.abs(letter.centre - centre),
      MAX_CENTRE_OFFSET * Math.max(letterHeight, letter.height * 0.6),
    );
    if (line) {
      line.shapes.push(letter);
      line.right = Math.max(line.right, letter.right);
      line.centre += (letter.centre - line.centre) * CENTRE_SMOOTHING;
    } else {
      lines.push({
        shapes: [letter],
        right: letter.right,
        centre: letter.centre,
      });
    }
    yield;
  }
  return lines.map(line => line.shapes);
}

/** Adds each mark to the line of its nearest letter. Returns the marks that are near none. */
function* attachMarks(lines, marks, letterHeight) {
  const limit = MAX_MARK_DISTANCE * letterHeight;
  const candidates = lines.map(line => ({
    line,
    letters: [...line],
    bounds: line.reduce(uniteBounds),
  }));
  const strayMarks = [];
  for (const mark of marks) {
    const getLetterDistance = ({left, right, centre}) =>
      Math.max(0, left - mark.right, mark.left - right) / 2 +
      Math.abs(centre - mark.centre);
    const getLineDistance = ({letters, bounds}) =>
      mark.centre < bounds.top - limit || mark.centre > bounds.bottom + limit
        ? Infinity
        : Math.min(...letters.map(getLetterDistance));
    const nearest = findNearest(candidates, getLineDistance, limit);
    (nearest?.line ?? strayMarks).push(mark);
    yield;
  }
  return strayMarks;
}

/** Returns lines of `shapes`, in no order. Stray marks are grouped again, as smaller writing. */
function* groupShapes(shapes) {
  const letterHeight = estimateLetterHeight(shapes);
  const minHeight = letterHeight * MIN_LETTER_FRACTION;
  const maxHeight = Math.max(
    MIN_DRAWING_HEIGHT,
    letterHeight * MAX_LETTER_MULTIPLE,
  );
  const letters = shapes.filter(
    ({height}) => height >= minHeight && height <= maxHeight,
  );
  const marks = shapes.filter(({height}) => height < minHeight);
  if (letters.length === 0) {
    return yield* groupLetters(marks, letterHeight);
  }
  const lines = yield* groupLetters(letters, letterHeight);
  const strayMarks = yield* attachMarks(lines, marks, letterHeight);
  return strayMarks.length === 0
    ? lines
    : [...lines, ...(yield* groupShapes(strayMarks))];
}

/** Orders lines from top to bottom, and parts of one row from left to right. */
function sortLines(lines, letterHeight) {
  const rows = [];
  const centredLines = lines.map(shapes => ({
    shapes,
    centre: shapes.reduce((sum, {centre}) => sum + centre, 0) / shapes.length,
  }));
  for (const line of centredLines.sort((a, b) => a.centre - b.centre)) {
    const row = rows[rows.length - 1];
    if (row && line.centre - row[0].centre < letterHeight / 2) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.flatMap(row =>
    row.map(line => line.shapes).sort((a, b) => a[0].left - b[0].left),
  );
}

/** Strokes keep their writing order, and time increases across them. */
function* createRecognizerLine(shapes) {
  const {left, top, right, bottom} = shapes.reduce(uniteBounds);
  let startTime = 0;
  const writtenShapes = [...shapes].sort((a, b) => a.index - b.index);
  const strokes = yield* mapInSteps(writtenShapes, ({stroke}) => {
    const points = getStrokePoints(stroke);
    const timeOffset = startTime - points[0].t;
    const linePoints = points.map(({x, y, t}) => ({
      x: x - left,
      y: y - top,
      t: t + timeOffset,
    }));
    startTime = linePoints[linePoints.length - 1].t + STROKE_INTERVAL_MS;
    return linePoints;
  });
  return {left, top, width: right - left, height: bottom - top, strokes};
}

/**
 * Returns a page's handwriting as the recognizer's lines, in reading order:
 * `{left, top, width, height, strokes}`, with points relative to `left` and `top`.
 */
export function segmentLines(strokes) {
  return runSteps(segmentLinesInSteps(strokes));
}

export function* segmentLinesInSteps(strokes) {
  const legibleStrokes = yield* selectLegibleStrokes(strokes);
  const shapes = yield* mapInSteps(legibleStrokes, measureStroke);
  if (shapes.length === 0) {
    return [];
  }
  const groups = yield* groupShapes(shapes);
  const lines = [];
  for (const group of sortLines(groups, estimateLetterHeight(shapes))) {
    lines.push(yield* createRecognizerLine(group));
  }
  return lines;
}
