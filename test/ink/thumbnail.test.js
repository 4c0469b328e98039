import {writeText} from '../../dev/handwriting/handwriting';
import {encodeStrokes} from '../../src/ink/codec';
import {createThumbnail, decodeThumbnail} from '../../src/ink/thumbnail';
import {createRowStroke, PEN} from './support';

const PAGE = {width: 390, height: 700, lineSpacing: null, typedText: ''};

function roundTrip(fields) {
  return decodeThumbnail(createThumbnail({...PAGE, strokes: [], ...fields}));
}

test('keeps the page layout and typed text in any script', () => {
  const fields = {lineSpacing: 36, typedText: 'Привет 日本語 😀'};
  expect(roundTrip(fields)).toEqual({...PAGE, ...fields, polylines: []});
});

test('reduces straight strokes of one style to their ends in one path', () => {
  const {polylines} = roundTrip({
    strokes: [createRowStroke(50), createRowStroke(80)],
  });
  expect(polylines).toEqual([{...PEN, path: 'M20 50l80 0h.01M20 80l80 0h.01'}]);
});

test('stores white ink as "paper", so that it follows the page colour', () => {
  const {polylines} = roundTrip({
    strokes: [createRowStroke(50, {tool: 'whiteInk'})],
  });
  expect(polylines[0].colour).toBe('paper');
});

test('cuts long text between characters', () => {
  const {typedText} = roundTrip({typedText: `a${'😀'.repeat(5000)}`});
  expect(typedText).toBe(`a${'😀'.repeat(1199)}`);
});

test('is under a quarter of the size of the strokes', () => {
  const {strokes} = writeText({
    ...PAGE,
    lineSpacing: 32,
    text: 'Fog on the water. '.repeat(20),
    sampleRate: 240,
  });
  expect(createThumbnail({...PAGE, strokes}).length).toBeLessThan(
    encodeStrokes(strokes).length / 4,
  );
});

test('refuses a newer version', () => {
  const thumbnail = createThumbnail({...PAGE, strokes: []});
  thumbnail[3] = 2;
  expect(() => decodeThumbnail(thumbnail)).toThrow(
    expect.objectContaining({code: 'newerVersion'}),
  );
});
