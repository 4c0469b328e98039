import {CodedError} from '../utils/coded_error';
import {MAX_WIDTH, WIDTH_UNITS_PER_POINT} from './stroke';
import {PAPER_COLOUR} from './tools';

// The index is the stored code: append to this list, never reorder it.
const TOOL_CODES = ['pen', 'pencil', 'highlighter', 'eraser', 'whiteInk'];

/** Appends `value` to the array `bytes` as an unsigned LEB128 varint. */
export function writeUnsigned(bytes, value) {
  let remainder = value;
  while (remainder >= 128) {
    bytes.push((remainder % 128) + 128);
    remainder = Math.floor(remainder / 128);
  }
  bytes.push(remainder);
}

/** Appends the 32-bit integer `value` as a zigzag varint. */
export function writeSigned(bytes, value) {
  writeUnsigned(bytes, value < 0 ? -2 * value - 1 : 2 * value);
}

export function writeStrokeStyle(bytes, {tool, colour, width}) {
  bytes.push(TOOL_CODES.indexOf(tool));
  if (tool !== 'whiteInk') {
    const rgb = parseInt(colour.slice(1), 16);
    bytes.push(rgb >> 16, (rgb >> 8) & 255, rgb & 255);
  }
  writeUnsigned(bytes, Math.round(width * WIDTH_UNITS_PER_POINT));
}

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Reads what the functions above write. Throws code 'corrupt' past the end. */
export class ByteReader {
  constructor(bytes) {
    this.bytes = bytes;
    this.offset = 0;
  }

  get hasMore() {
    return this.offset < this.bytes.length;
  }

  readBytes(length) {
    if (this.offset + length > this.bytes.length) {
      throw new CodedError('corrupt', `truncated at offset ${this.offset}`);
    }
    this.offset += length;
    return this.bytes.subarray(this.offset - length, this.offset);
  }

  readUnsigned() {
    let byte = this.bytes[this.offset++];
    if (byte < 128) {
      return byte;
    }
    let value = byte - 128;
    for (let factor = 128; byte >= 128; factor *= 128) {
      byte = this.bytes[this.offset++];
      value += (byte % 128) * factor;
    }
    // A read past the end gives undefined, which makes `value` NaN.
    if (!(value <= Number.MAX_SAFE_INTEGER)) {
      throw new CodedError('corrupt', `bad varint at offset ${this.offset}`);
    }
    return value;
  }

  readSigned() {
    const value = this.readUnsigned();
    return (value >>> 1) ^ -(value & 1);
  }

  readStrokeStyle() {
    const tool = TOOL_CODES[this.readUnsigned()];
    let colour = PAPER_COLOUR;
    if (tool !== 'whiteInk') {
      const rgb = this.readBytes(3);
      const value = (rgb[0] << 16) | (rgb[1] << 8) | rgb[2];
      colour = `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
    }
    const width = this.readUnsigned() / WIDTH_UNITS_PER_POINT;
    if (tool === undefined || width === 0 || width > MAX_WIDTH) {
      throw new CodedError('corrupt', `bad style at offset ${this.offset}`);
    }
    return {tool, colour, width};
  }

  /** Checks the `signature` bytes and the version byte that start a format. */
  readHeader(signature, supportedVersion) {
    const header = this.readBytes(signature.length + 1);
    const version = header[signature.length];
    if (signature.some((byte, index) => header[index] !== byte) || !version) {
      throw new CodedError('corrupt', 'unknown signature');
    }
    if (version > supportedVersion) {
      throw new CodedError(
        'newerVersion',
        `version ${version} is newer than ${supportedVersion}`,
      );
    }
  }
}
