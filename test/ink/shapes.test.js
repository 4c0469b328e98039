import fc from 'fast-check';

import {writeText} from '../../dev/handwriting/handwriting';
import {getCentreline} from '../../src/ink/centreline';
import {getInkShapes} from '../../src/ink/shapes';
import {createStroke, getStrokePoints} from '../../src/ink/stroke';
import {
  createLinePoints,
  createRowStroke,
  CREAM,
  isFilled,
  parsePolygons,
  PEN,
  PROPERTY_OPTIONS,
  strokeInputArbitrary,
} from './support';

const HIGHLIGHTER = {tool: 'highlighter', colour: '#FFD84D', width: 20};

function getPolygons(stroke, shapeIndex = 0) {
  return parsePolygons(getInkShapes([stroke], CREAM)[shapeIndex].path);
}

function getThickness(stroke) {
  const ys = getPolygons(stroke)
    .flat()
    .map(({y}) => y);
  return Math.max(...ys) - Math.min(...ys);
}

test('no stroke yields a non-finite outline', () => {
  fc.assert(
    fc.property(strokeInputArbitrary, input => {
      const shapes = getInkShapes([createStroke(input)], CREAM);
      expect(shapes.length).toBeGreaterThan(0);
      shapes.forEach(({path}) => expect(path).toMatch(/^M[Mlqz\d -]+z$/));
    }),
    {...PROPERTY_OPTIONS, numRuns: 300},
  );
});

test('no outline has a spike beyond its bounds', () => {
  fc.assert(
    fc.property(strokeInputArbitrary, input => {
      const stroke = createStroke(input);
      const {left, top, right, bottom} = getCentreline(stroke).bounds;
      const outliers = getInkShapes([stroke], CREAM)
        .flatMap(({path}) => parsePolygons(path).flat())
        .filter(({x, y}) => x < left || x > right || y < top || y > bottom);
      expect(outliers).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([1, 0.4])(
  'ink covers every sample of handwriting at size %d',
  size => {
    const {strokes} = writeText({
      text: 'Quickly awake, by the river',
      size,
      sampleRate: 240,
    });
    const uncovered = strokes.flatMap(stroke => {
      const polygons = getPolygons(stroke);
      return getStrokePoints(stroke).filter(
        point => !isFilled(polygons, point),
      );
    });
    expect(uncovered).toEqual([]);
  },
);

test('a wide scribble has no holes', () => {
  const points = Array.from({length: 200}, (_, index) => ({
    x: 100 + 3 * Math.cos(index * 0.7),
    y: 100 + 3 * Math.sin(index * 1.1),
    pressure: 0.5,
    t: index,
  }));
  const polygons = getPolygons(createStroke({...HIGHLIGHTER, points}));
  const probes = createLinePoints(
    {x: 94, y: 95},
    {x: 106, y: 105},
    {count: 200},
  );
  expect(probes.filter(probe => !isFilled(polygons, probe))).toEqual([]);
});

test.each([1, 5])(
  'a tap of %d samples without pressure leaves a dot',
  count => {
    const points = Array(count).fill({x: 50, y: 50, pressure: 0, t: 0});
    const stroke = createStroke({...PEN, points});
    expect(isFilled(getPolygons(stroke), {x: 50, y: 50})).toBe(true);
    expect(getThickness(stroke)).toBeGreaterThanOrEqual(PEN.width);
  },
);

test('pen width follows pressure', () => {
  const [light, medium, heavy] = [0.1, 0.5, 1].map(pressure =>
    getThickness(createRowStroke(50, {pressure})),
  );
  expect(medium).toBeCloseTo(PEN.width, 1);
  expect(light).toBeLessThan(medium * 0.7);
  expect(heavy).toBeGreaterThan(medium * 1.2);
});

test('highlighter width ignores pressure', () => {
  expect(
    getThickness(createRowStroke(50, {...HIGHLIGHTER, pressure: 0.1})),
  ).toBe(20);
});

test('pencil grain covers more of the stroke under more pressure', () => {
  const probes = createLinePoints(
    {x: 25, y: 50.1},
    {x: 95, y: 50.1},
    {count: 300},
  );
  const [light, heavy] = [0.1, 0.9].map(pressure => {
    const grain = getPolygons(
      createRowStroke(50, {tool: 'pencil', pressure}),
      1,
    );
    return probes.filter(probe => isFilled(grain, probe)).length;
  });
  expect(heavy).toBeGreaterThan(light * 2);
});

test('a later highlighter lies under the ink', () => {
  const shapes = getInkShapes(
    [createRowStroke(50), createRowStroke(50, HIGHLIGHTER)],
    CREAM,
  );
  expect(shapes.map(({colour}) => colour)).toEqual([
    HIGHLIGHTER.colour,
    PEN.colour,
  ]);
});

test('white ink takes the page colour, between earlier and later ink', () => {
  const strokes = [{}, {tool: 'whiteInk'}, {}].map(style =>
    createRowStroke(50, style),
  );
  expect(getInkShapes(strokes, '#DDE6D5').map(({colour}) => colour)).toEqual([
    PEN.colour,
    '#DDE6D5',
    PEN.colour,
  ]);
});
