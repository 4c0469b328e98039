import {highlightWords, writeText} from '../../dev/handwriting/handwriting';
import {createStroke, getStrokePoints} from '../../src/ink/stroke';
import {segmentLines} from '../../src/recognition/line_segmentation';

const LINES = [
  'Quietly, it kept raining.',
  'jumpy frogs gaze by',
  'I think "little" is 5',
];

function drawSegment(start, end, {tool = 'pen', width = 2} = {}) {
  const points = [start, end].map((point, index) => ({
    ...point,
    pressure: 0.5,
    t: index * 10,
  }));
  return createStroke({tool, colour: '#000000', width, points});
}

function coverWord({left, right, baseline}) {
  const y = baseline - 6;
  return drawSegment(
    {x: left, y},
    {x: right, y},
    {tool: 'whiteInk', width: 30},
  );
}

const writeLines = options =>
  LINES.map(
    (text, index) =>
      writeText({text, firstLine: index + 1, seed: index, ...options}).strokes,
  );

const countLineStrokes = strokes =>
  segmentLines(strokes).map(line => line.strokes.length);
const getLengths = arrays => arrays.map(array => array.length);

test.each([24, 32, 48])(
  'separates lines %i pt apart, with their dots and bars',
  lineSpacing => {
    const lines = writeLines({lineSpacing});

    expect(countLineStrokes(lines.flat())).toEqual(getLengths(lines));
  },
);

test('returns lines from top to bottom, whatever their writing order', () => {
  const lines = writeLines();

  expect(countLineStrokes([...lines].reverse().flat())).toEqual(
    getLengths(lines),
  );
});

test('follows lines that slope across the ruling', () => {
  const lines = writeLines();
  const strokes = lines.flat().map(stroke =>
    createStroke({
      ...stroke,
      points: getStrokePoints(stroke).map(point => ({
        ...point,
        y: point.y + point.x * 0.08,
      })),
    }),
  );

  expect(countLineStrokes(strokes)).toEqual(getLengths(lines));
});

test('gives points from the top left of their line', () => {
  const [line] = segmentLines([
    drawSegment({x: 100, y: 220}, {x: 130, y: 200}),
  ]);

  expect(line).toMatchObject({
    width: 30,
    height: 20,
    strokes: [
      [
        {x: 0, y: 20},
        {x: 30, y: 0},
      ],
    ],
  });
});

test('time never decreases within a line', () => {
  const [line] = segmentLines(writeText({text: LINES[0]}).strokes);
  const times = line.strokes.flat().map(point => point.t);

  expect(times).toEqual([...times].sort((a, b) => a - b));
});

test('excludes a drawing that spans several lines', () => {
  const lines = writeLines();
  const drawing = drawSegment({x: 80, y: 60}, {x: 200, y: 300});

  expect(countLineStrokes([...lines.flat(), drawing])).toEqual(
    getLengths(lines),
  );
});

test('keeps small writing on a page of large writing', () => {
  const heading = writeText({text: 'BIG PLANS', size: 2.5}).strokes;
  const note = writeText({text: 'soon', size: 0.7, firstLine: 12}).strokes;

  expect(countLineStrokes([...heading, ...note])).toEqual(
    getLengths([heading, note]),
  );
});

test('excludes highlighter', () => {
  const {strokes, words} = writeText({text: 'river'});

  expect(segmentLines([...strokes, ...highlightWords(words)])).toEqual(
    segmentLines(strokes),
  );
});

test('excludes white ink and the writing that it covers', () => {
  const {strokes, words} = writeText({text: 'river bank'});

  expect(segmentLines([...strokes, coverWord(words[1])])).toEqual(
    segmentLines(writeText({text: 'river'}).strokes),
  );
});

test('includes writing on top of white ink', () => {
  const {strokes, words} = writeText({text: 'river'});

  expect(segmentLines([coverWord(words[0]), ...strokes])).toEqual(
    segmentLines(strokes),
  );
});

test('a page of only flat strokes still has a line', () => {
  expect(
    countLineStrokes([drawSegment({x: 10, y: 50}, {x: 200, y: 50})]),
  ).toEqual([1]);
});

test('a page without strokes has no lines', () => {
  expect(segmentLines([])).toEqual([]);
});
