import CRC32 from 'crc-32';
import fc from 'fast-check';

import {decodeStrokes, encodeStrokes} from '../../src/ink/codec';
import {createStroke, getStrokePoints} from '../../src/ink/stroke';
import {
  createRowStroke,
  PEN,
  PROPERTY_OPTIONS,
  strokeInputArbitrary,
} from './support';

const blobArbitrary = fc
  .array(strokeInputArbitrary, {maxLength: 3})
  .map(inputs => encodeStrokes(inputs.map(createStroke)));

function getDecodeErrorCode(blob) {
  try {
    decodeStrokes(blob);
    return null;
  } catch (error) {
    return error.code;
  }
}

afterEach(() => jest.restoreAllMocks());

test('round-trips every point within the quantisation', () => {
  fc.assert(
    fc.property(strokeInputArbitrary, input => {
      const [stroke] = decodeStrokes(encodeStrokes([createStroke(input)]));
      const points = getStrokePoints(stroke);
      const getMaximumError = key =>
        Math.max(
          ...points.map((point, i) =>
            Math.abs(point[key] - input.points[i][key]),
          ),
        );
      expect(points).toHaveLength(input.points.length);
      expect(getMaximumError('x')).toBeLessThanOrEqual(1 / 64);
      expect(getMaximumError('y')).toBeLessThanOrEqual(1 / 64);
      expect(getMaximumError('pressure')).toBeLessThanOrEqual(0.002);
      expect(getMaximumError('t')).toBeLessThanOrEqual(0.5);
    }),
    PROPERTY_OPTIONS,
  );
});

test('decodes to strokes equal to those encoded', () => {
  fc.assert(
    fc.property(fc.array(strokeInputArbitrary, {maxLength: 4}), inputs => {
      const strokes = inputs.map(createStroke);
      expect(decodeStrokes(encodeStrokes(strokes))).toEqual(strokes);
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects a truncated blob', () => {
  fc.assert(
    fc.property(blobArbitrary, fc.nat(), (blob, length) => {
      const truncated = blob.slice(0, length % blob.length);
      expect(getDecodeErrorCode(truncated)).toBe('corrupt');
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects a blob with any byte altered', () => {
  fc.assert(
    fc.property(
      blobArbitrary,
      fc.nat(),
      fc.integer({min: 1, max: 255}),
      (blob, index, change) => {
        const altered = blob.slice();
        altered[index % blob.length] += change;
        expect(getDecodeErrorCode(altered)).toMatch(/^(corrupt|newerVersion)$/);
      },
    ),
    {...PROPERTY_OPTIONS, numRuns: 400},
  );
});

test('rejects trailing bytes', () => {
  const blob = Uint8Array.of(...encodeStrokes([createRowStroke(10)]), 0);
  expect(getDecodeErrorCode(blob)).toBe('corrupt');
});

test('tells a newer version from corruption', () => {
  const blob = encodeStrokes([createRowStroke(10)]);
  blob[3] = 2;
  expect(getDecodeErrorCode(blob)).toBe('newerVersion');
});

test('reads a stored version 1 blob', () => {
  const blob = Buffer.from(
    '444c530102100022304ac8018005800a01fe031f40100704a006408001000b3fa816',
    'hex',
  );
  expect(decodeStrokes(new Uint8Array(blob))).toEqual([
    {...PEN, samples: [320, 640, 255, 0, 304, 672, 255, 8]},
    {tool: 'whiteInk', colour: 'paper', width: 8, samples: [32, 64, 0, 0]},
  ]);
});

test('reads null as a page without ink', () => {
  expect(decodeStrokes(null)).toEqual([]);
});

test('keeps epoch timestamps', () => {
  const points = [{x: 1, y: 1, pressure: 1, t: 1799634632000}];
  const [stroke] = decodeStrokes(
    encodeStrokes([createStroke({...PEN, points})]),
  );
  expect(getStrokePoints(stroke)).toEqual(points);
});

test('encodes only the new stroke of an opened page', () => {
  const stored = Array.from({length: 50}, (_, y) => createRowStroke(y));
  const strokes = decodeStrokes(encodeStrokes(stored));
  const computeChecksum = jest.spyOn(CRC32, 'buf');
  encodeStrokes([...strokes, createRowStroke(60)]);
  // The new record, the header, and the list of record checksums.
  expect(computeChecksum).toHaveBeenCalledTimes(3);
});
