// The strokesBlob format is specified in docs/ink.md.
import CRC32 from 'crc-32';

import {CodedError} from '../utils/coded_error';
import {mapInSteps, runSteps} from '../utils/steps';
import {
  ByteReader,
  concatenateBytes,
  writeSigned,
  writeStrokeStyle,
  writeUnsigned,
} from './binary';
import {memoiseByRun} from './memoise';
import {
  MAX_COORDINATE,
  PRESSURE_LEVELS,
  SAMPLE_STRIDE,
  UNITS_PER_POINT,
} from './stroke';

const SIGNATURE = [0x44, 0x4c, 0x53]; // "DLS"
const VERSION = 1;
const CHECKSUM_LENGTH = 4;
const COORDINATE_LIMIT = MAX_COORDINATE * UNITS_PER_POINT;
const SQUARED_DISTANCE_LIMIT = 2 * COORDINATE_LIMIT * COORDINATE_LIMIT;
/** The value of each one-byte zigzag varint. */
const SIGNED_VALUES = Array.from({length: 128}, (_, byte) =>
  new ByteReader([byte]).readSigned(),
);

/** Stroke → `{bytes, checksum}`, filled on the first encode or on decode. */
const records = new WeakMap();

function createRecord(bytes) {
  return {bytes, checksum: CRC32.buf(bytes)};
}

function encodeRecord(stroke) {
  const {samples} = stroke;
  const body = [];
  writeStrokeStyle(body, stroke);
  let x = 0;
  let y = 0;
  let pressure = 0;
  let time = 0;
  for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
    const pressureDelta = samples[index + 2] - pressure;
    const timeDelta = samples[index + 3] - time;
    writeSigned(body, samples[index] - x);
    writeSigned(body, samples[index + 1] - y);
    writeUnsigned(body, timeDelta * 2 + (pressureDelta === 0 ? 0 : 1));
    if (pressureDelta !== 0) {
      writeSigned(body, pressureDelta);
    }
    x = samples[index];
    y = samples[index + 1];
    pressure += pressureDelta;
    time += timeDelta;
  }
  const prefix = [];
  writeUnsigned(prefix, body.length);
  return createRecord(concatenateBytes([prefix, body]));
}

// Filling one reused array by index and copying it is faster than `push`.
const sampleBuffer = [];

function decodeRecordBody(body) {
  const reader = new ByteReader(body);
  const {tool, colour, width} = reader.readStrokeStyle();
  const {length} = body;
  // Locals, because an interpreter reads them faster than module variables.
  const samples = sampleBuffer;
  const signedValues = SIGNED_VALUES;
  const lastInlineOffset = length - 4;
  let sampleOffset = 0;
  let x = 0;
  let y = 0;
  let pressure = 0;
  let pressureBits = 0;
  let time = 0;
  let {offset} = reader;
  do {
    const xByte = body[offset];
    const yByte = body[offset + 1];
    const timeByte = body[offset + 2];
    const pressureByte = timeByte & 1 ? body[offset + 3] : 0;
    // Most samples have one byte a field. Reading those inline avoids the calls.
    if (
      offset <= lastInlineOffset &&
      (xByte | yByte | timeByte | pressureByte) < 128
    ) {
      x += signedValues[xByte];
      y += signedValues[yByte];
      time += timeByte >> 1;
      pressure += signedValues[pressureByte];
      offset += 3 + (timeByte & 1);
    } else {
      reader.offset = offset;
      x += reader.readSigned();
      y += reader.readSigned();
      const timeField = reader.readUnsigned();
      time += Math.floor(timeField / 2);
      pressure += timeField % 2 === 1 ? reader.readSigned() : 0;
      offset = reader.offset;
      // An inline sample moves at most 2 pt, so only these can be far away.
      if (x * x + y * y > SQUARED_DISTANCE_LIMIT) {
        throw new CodedError('corrupt', 'sample position is out of range');
      }
    }
    pressureBits |= pressure;
    samples[sampleOffset] = x;
    samples[sampleOffset + 1] = y;
    samples[sampleOffset + 2] = pressure;
    samples[sampleOffset + 3] = time;
    sampleOffset += 4;
  } while (offset < length);
  if ((pressureBits & ~PRESSURE_LEVELS) !== 0) {
    throw new CodedError('corrupt', 'sample pressure is out of range');
  }
  return {tool, colour, width, samples: samples.slice(0, sampleOffset)};
}

function getRecord(stroke) {
  let record = records.get(stroke);
  if (record === undefined) {
    record = encodeRecord(stroke);
    records.set(stroke, record);
  }
  return record;
}

function encodeChecksums(checksums) {
  const view = new DataView(
    new ArrayBuffer(checksums.length * CHECKSUM_LENGTH),
  );
  checksums.forEach((checksum, index) =>
    view.setInt32(index * CHECKSUM_LENGTH, checksum, true),
  );
  return new Uint8Array(view.buffer);
}

function encodeRecordChecksums(strokeRecords) {
  return encodeChecksums(strokeRecords.map(({checksum}) => checksum));
}

/** Hashes the records' cached checksums, so a save does not reread their bytes. */
function computeChecksumBytes(header, recordChecksums) {
  return encodeChecksums([CRC32.buf(recordChecksums, CRC32.buf(header))]);
}

const encodeRuns = memoiseByRun(strokes => {
  const strokeRecords = strokes.map(getRecord);
  return {
    bytes: concatenateBytes(strokeRecords.map(({bytes}) => bytes)),
    checksums: encodeRecordChecksums(strokeRecords),
  };
});

/** Returns the strokesBlob of `strokes`. Each stroke is encoded only once. */
export function encodeStrokes(strokes) {
  const header = [...SIGNATURE, VERSION];
  writeUnsigned(header, strokes.length);
  const runs = encodeRuns(strokes);
  const recordChecksums = concatenateBytes(runs.map(run => run.checksums));
  return concatenateBytes([
    header,
    ...runs.map(run => run.bytes),
    computeChecksumBytes(header, recordChecksums),
  ]);
}

/**
 * Returns the strokes in `blob`, or none when it is null. Throws an Error with
 * code 'corrupt' or 'newerVersion'. The strokes keep views of `blob`, so the
 * caller must not modify it afterwards.
 */
export function decodeStrokes(blob) {
  return runSteps(decodeStrokesInSteps(blob));
}

export function* decodeStrokesInSteps(blob) {
  if (blob === null) {
    return [];
  }
  const reader = new ByteReader(blob);
  reader.readHeader(SIGNATURE, VERSION);
  const strokeCount = reader.readUnsigned();
  const header = blob.subarray(0, reader.offset);
  const bodies = [];
  const strokeRecords = [];
  while (bodies.length < strokeCount) {
    const start = reader.offset;
    bodies.push(reader.readBytes(reader.readUnsigned()));
    strokeRecords.push(createRecord(blob.subarray(start, reader.offset)));
    yield;
  }
  const stored = reader.readBytes(CHECKSUM_LENGTH);
  const expected = computeChecksumBytes(
    header,
    encodeRecordChecksums(strokeRecords),
  );
  if (reader.hasMore || expected.some((byte, i) => byte !== stored[i])) {
    throw new CodedError('corrupt', 'strokesBlob checksum mismatch');
  }
  return yield* mapInSteps(bodies, (body, index) => {
    const stroke = decodeRecordBody(body);
    records.set(stroke, strokeRecords[index]);
    return stroke;
  });
}
