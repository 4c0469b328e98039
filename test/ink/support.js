import fc from 'fast-check';

import {createStroke} from '../../src/ink/stroke';

export const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 100};
export const PEN = {tool: 'pen', colour: '#22304A', width: 2};
export const CREAM = '#FBF5E4';
export const NIGHT = '#23272E';

const createNumber = (min, max) => fc.double({min, max, noNaN: true});

// Steps mix standing still, digitiser noise, writing and jumps.
const stepArbitrary = fc.oneof(
  fc.constant(0),
  fc.integer({min: -40, max: 40}).map(value => value / 50),
  fc.integer({min: -500, max: 500}).map(value => value / 97),
  createNumber(-300, 300),
);

/** Generates the argument of createStroke. */
export const strokeInputArbitrary = fc.record({
  tool: fc.constantFrom('pen', 'pencil', 'highlighter', 'whiteInk'),
  colour: fc
    .integer({min: 0, max: 0xffffff})
    .map(value => `#${value.toString(16).padStart(6, '0')}`),
  width: createNumber(0.5, 40),
  points: fc
    .array(
      fc.tuple(
        stepArbitrary,
        stepArbitrary,
        createNumber(0, 1),
        createNumber(0, 300),
      ),
      {minLength: 1, maxLength: 60, size: 'max'},
    )
    .map(steps => {
      let point = {x: 200, y: 200, t: 0};
      return steps.map(([dx, dy, pressure, dt]) => {
        point = {x: point.x + dx, y: point.y + dy, pressure, t: point.t + dt};
        return point;
      });
    }),
});

export function createLinePoints(from, to, {pressure = 0.5, count = 20} = {}) {
  return Array.from({length: count + 1}, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / count,
    y: from.y + ((to.y - from.y) * index) / count,
    pressure,
    t: index * 4,
  }));
}

/** Returns a horizontal stroke from x = 20 to x = 100. */
export function createRowStroke(y, {pressure, ...style} = {}) {
  const points = createLinePoints({x: 20, y}, {x: 100, y}, {pressure});
  return createStroke({...PEN, ...style, points});
}

/** Flattens a shape's path data into polygons in page points. */
export function parsePolygons(path) {
  const polygons = [];
  let x = 0;
  let y = 0;
  const addVertex = (dx, dy) =>
    polygons.at(-1).push({x: (x + dx) / 32, y: (y + dy) / 32});
  for (const [, command, text] of path.matchAll(/([Mlq])([^Mlqz]+)/g)) {
    const values = text.split(' ').map(Number);
    const [dx, dy] = values.slice(-2);
    if (command === 'M') {
      polygons.push([]);
      x = y = 0;
    } else if (command === 'q') {
      for (const t of [0.25, 0.5, 0.75]) {
        const weight = 2 * t * (1 - t);
        addVertex(
          values[0] * weight + dx * t * t,
          values[1] * weight + dy * t * t,
        );
      }
    }
    addVertex(dx, dy);
    x += dx;
    y += dy;
  }
  return polygons;
}

/** Whether the nonzero rule fills the point in `polygons`. */
export function isFilled(polygons, {x, y}) {
  let winding = 0;
  for (const polygon of polygons) {
    polygon.forEach((end, index) => {
      const start = polygon.at(index - 1);
      const crossingX =
        start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (start.y <= y !== end.y <= y && crossingX > x) {
        winding += Math.sign(end.y - start.y);
      }
    });
  }
  return winding !== 0;
}
