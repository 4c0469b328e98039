import {PAPER_COLOUR, TOOLS} from './tools';

export const UNITS_PER_POINT = 32;
export const PRESSURE_LEVELS = 255;
export const WIDTH_UNITS_PER_POINT = 100;
/** The length of one sample in `stroke.samples`: x, y, pressure, t. */
export const SAMPLE_STRIDE = 4;
export const MAX_WIDTH = 200;
export const MAX_COORDINATE = 2 ** 20;

const HEX_COLOUR = /^#[0-9a-f]{6}$/i;

export function isValidPoint({x, y, pressure, t}) {
  return (
    Math.abs(x) <= MAX_COORDINATE &&
    Math.abs(y) <= MAX_COORDINATE &&
    Number.isFinite(pressure) &&
    Number.isSafeInteger(Math.round(t))
  );
}

/** Quantises `point` onto the end of `samples`. Time never decreases. */
export function appendSample(samples, {x, y, pressure, t}) {
  const previousTime = samples.length > 0 ? samples[samples.length - 1] : 0;
  samples.push(
    // Adding 0 turns -0 into 0, which is what the codec reads back.
    Math.round(x * UNITS_PER_POINT) + 0,
    Math.round(y * UNITS_PER_POINT) + 0,
    Math.round(Math.min(1, Math.max(0, pressure)) * PRESSURE_LEVELS),
    Math.max(previousTime, Math.round(t)),
  );
}

/** Validates a stroke's attributes and returns them in their stored form. */
export function createStrokeStyle({tool, colour, width}) {
  if (!TOOLS.includes(tool)) {
    throw new RangeError(`tool must be one of ${TOOLS.join(', ')}: ${tool}`);
  }
  if (tool !== 'whiteInk' && !HEX_COLOUR.test(colour)) {
    throw new RangeError(`colour must have the form #RRGGBB: ${colour}`);
  }
  if (!(width >= 1 / WIDTH_UNITS_PER_POINT && width <= MAX_WIDTH)) {
    throw new RangeError(`width must be 0.01 to ${MAX_WIDTH}: ${width}`);
  }
  return {
    tool,
    colour: tool === 'whiteInk' ? PAPER_COLOUR : colour.toUpperCase(),
    width: Math.round(width * WIDTH_UNITS_PER_POINT) / WIDTH_UNITS_PER_POINT,
  };
}

/**
 * Returns an immutable stroke, `{tool, colour, width, samples}`. `samples` is a
 * flat array of integers at the stored precision, so a stroke looks the same
 * before and after it is saved.
 */
export function createStroke({tool, colour, width, points}) {
  if (points.length === 0) {
    throw new RangeError('points must hold at least one point');
  }
  const samples = [];
  points.forEach((point, index) => {
    if (!isValidPoint(point)) {
      throw new RangeError(`points[${index}] is not finite or is out of range`);
    }
    appendSample(samples, point);
  });
  return {...createStrokeStyle({tool, colour, width}), samples};
}

/** Returns `[{x, y, pressure, t}]` in page points, 0 to 1 and milliseconds. */
export function getStrokePoints({samples}) {
  const points = [];
  for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
    points.push({
      x: samples[index] / UNITS_PER_POINT,
      y: samples[index + 1] / UNITS_PER_POINT,
      pressure: samples[index + 2] / PRESSURE_LEVELS,
      t: samples[index + 3],
    });
  }
  return points;
}
