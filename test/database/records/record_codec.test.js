import {z} from 'zod';
import {
  decodeRecord,
  encodeRecord,
} from '../../../src/database/records/record_codec';

const schema = z.object({
  text: z.string(),
  blobs: z.array(z.instanceof(Uint8Array)),
});
const value = {
  text: 'Привет 日本語 مرحبا 😀 \0 {"$bytes":[0,1]}',
  blobs: [Uint8Array.of(0, 255, 7), new Uint8Array(0), Uint8Array.of(9)],
};

function getErrorCode(bytes, decodingSchema = schema) {
  try {
    decodeRecord(decodingSchema, bytes);
    return null;
  } catch (error) {
    return error.code;
  }
}

test('decodes the text and bytes that were encoded', () => {
  expect(decodeRecord(schema, encodeRecord(schema, value))).toEqual(value);
});

test('leaves out properties that the schema does not name', () => {
  expect(encodeRecord(schema, {...value, extra: 1})).toEqual(
    encodeRecord(schema, value),
  );
});

test('rejects every truncation as corrupt', () => {
  const bytes = encodeRecord(schema, value);
  const codes = Array.from(bytes, (byte, length) =>
    getErrorCode(bytes.subarray(0, length)),
  );
  expect(new Set(codes)).toEqual(new Set(['corrupt']));
});

test('rejects a change to any byte', () => {
  const bytes = encodeRecord(schema, value);
  const codes = Array.from(bytes, (byte, changedIndex) =>
    getErrorCode(bytes.map((old, i) => (i === changedIndex ? old ^ 1 : old))),
  );
  expect(new Set(codes)).toEqual(new Set(['corrupt']));
});

test('reports a newer version', () => {
  const bytes = encodeRecord(schema, value);
  bytes[3] = 2;
  expect(getErrorCode(bytes)).toBe('newerVersion');
});

test('rejects a record of another schema as corrupt', () => {
  const bytes = encodeRecord(schema, value);
  expect(getErrorCode(bytes, z.object({id: z.string()}))).toBe('corrupt');
});
