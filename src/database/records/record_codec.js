// The byte format is specified in docs/sync.md, under "Record format".
import CRC32 from 'crc-32';
import {strFromU8, strToU8} from 'fflate';
import {CodedError} from '../../utils/coded_error';

const SIGNATURE = [0x44, 0x4c, 0x52]; // "DLR"
const VERSION = 1;
const VERSION_OFFSET = 3;
const JSON_LENGTH_OFFSET = 4;
const HEADER_LENGTH = 8;
const CHECKSUM_LENGTH = 4;

const createView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const computeChecksum = bytes => CRC32.buf(bytes.subarray(0, -CHECKSUM_LENGTH));

/** Encodes the part of `value` that `schema` describes: JSON values and Uint8Arrays. */
export function encodeRecord(schema, value) {
  const blobs = [];
  let blobByteCount = 0;
  const json = strToU8(
    JSON.stringify(schema.parse(value), (key, member) => {
      if (!(member instanceof Uint8Array)) {
        return member;
      }
      const offset = blobByteCount;
      blobs.push({offset, blob: member});
      blobByteCount += member.length;
      return {$bytes: [offset, member.length]};
    }),
  );
  const blobsOffset = HEADER_LENGTH + json.length;
  const checksumOffset = blobsOffset + blobByteCount;
  const bytes = new Uint8Array(checksumOffset + CHECKSUM_LENGTH);
  const view = createView(bytes);
  bytes.set([...SIGNATURE, VERSION]);
  view.setUint32(JSON_LENGTH_OFFSET, json.length, true);
  bytes.set(json, HEADER_LENGTH);
  blobs.forEach(({offset, blob}) => bytes.set(blob, blobsOffset + offset));
  view.setInt32(checksumOffset, computeChecksum(bytes), true);
  return bytes;
}

function checkEnvelope(bytes) {
  if (
    bytes.length < HEADER_LENGTH + CHECKSUM_LENGTH ||
    SIGNATURE.some((byte, index) => bytes[index] !== byte)
  ) {
    throw new CodedError('corrupt', 'bytes lack the record signature');
  }
  if (bytes[VERSION_OFFSET] > VERSION) {
    throw new CodedError(
      'newerVersion',
      `Record version ${bytes[VERSION_OFFSET]} exceeds the supported version ${VERSION}`,
    );
  }
  const checksumOffset = bytes.length - CHECKSUM_LENGTH;
  const storedChecksum = createView(bytes).getInt32(checksumOffset, true);
  if (storedChecksum !== computeChecksum(bytes)) {
    throw new CodedError('corrupt', 'Record checksum mismatch');
  }
}

function parseBody(bytes) {
  const blobsOffset =
    HEADER_LENGTH + createView(bytes).getUint32(JSON_LENGTH_OFFSET, true);
  const blobs = bytes.subarray(blobsOffset, -CHECKSUM_LENGTH);
  const json = strFromU8(bytes.subarray(HEADER_LENGTH, blobsOffset));
  return JSON.parse(json, (key, member) => {
    if (!member?.$bytes) {
      return member;
    }
    const [offset, length] = member.$bytes;
    const blob = new Uint8Array(blobs.subarray(offset, offset + length));
    if (blob.length !== length) {
      throw new RangeError(`$bytes of ${key} lies outside the record`);
    }
    return blob;
  });
}

/** Reverses `encodeRecord`. Throws an Error with code 'corrupt' or 'newerVersion'. */
export function decodeRecord(schema, bytes) {
  checkEnvelope(bytes);
  try {
    return schema.parse(parseBody(bytes));
  } catch (cause) {
    throw new CodedError('corrupt', 'Record does not match schema', {cause});
  }
}
