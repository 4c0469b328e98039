// fflate reads a zip either whole or by scanning its data for signatures, which
// stroke data can contain, and checks no CRC. This reads the central directory.
import CRC32 from 'crc-32';
import {inflateSync, strFromU8} from 'fflate';
import {CodedError} from '../../utils/coded_error';

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const CENTRAL_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const STORED_METHOD = 0;

const createView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function readBytes(file, offset, length) {
  if (offset + length > file.size) {
    throw new CodedError('corrupt', `offset ${offset} is outside the file`);
  }
  return file.read(offset, length).catch(cause => {
    throw new CodedError('readFailed', `Reading offset ${offset} failed`, {
      cause,
    });
  });
}

/** Returns the central directory's `{offset, length}`, or null without an end record. */
async function findDirectory(file) {
  const tailOffset = Math.max(0, file.size - END_LENGTH - MAX_COMMENT_LENGTH);
  const tail = createView(
    await readBytes(file, tailOffset, file.size - tailOffset),
  );
  for (let index = tail.byteLength - END_LENGTH; index >= 0; index--) {
    if (tail.getUint32(index, true) === END_SIGNATURE) {
      const length = tail.getUint32(index + 12, true);
      const offset = tail.getUint32(index + 16, true);
      if (offset + length === tailOffset + index) {
        return {offset, length};
      }
    }
  }
  return null;
}

function parseDirectory(bytes) {
  const view = createView(bytes);
  const members = [];
  let start = 0;
  while (start + CENTRAL_HEADER_LENGTH <= bytes.length) {
    const nameStart = start + CENTRAL_HEADER_LENGTH;
    const nameEnd = nameStart + view.getUint16(start + 28, true);
    members.push({
      name: strFromU8(bytes.subarray(nameStart, nameEnd), true),
      isStored: view.getUint16(start + 10, true) === STORED_METHOD,
      checksum: view.getInt32(start + 16, true),
      storedLength: view.getUint32(start + 20, true),
      length: view.getUint32(start + 24, true),
      offset: view.getUint32(start + 42, true),
    });
    start =
      nameEnd +
      view.getUint16(start + 30, true) +
      view.getUint16(start + 32, true);
  }
  return members;
}

/**
 * Returns the members of the zip in `file`, a picked document, or null if it
 * has no central directory of at most `maxLength` bytes.
 */
export async function listMembers(file, maxLength) {
  const directory = await findDirectory(file);
  return directory && directory.length <= maxLength
    ? parseDirectory(await readBytes(file, directory.offset, directory.length))
    : null;
}

/** Whether `file` begins as a zip whose first member is `name` does. */
export async function startsWithMember(file, name) {
  const length = Math.min(file.size, LOCAL_HEADER_LENGTH + name.length);
  const start = strFromU8(await readBytes(file, 0, length), true);
  return (
    'PK\x03\x04'.startsWith(start.slice(0, 4)) &&
    name.startsWith(start.slice(LOCAL_HEADER_LENGTH))
  );
}

function inflateMember(bytes, {name, length}) {
  try {
    return inflateSync(bytes, {out: new Uint8Array(length)});
  } catch (cause) {
    throw new CodedError('corrupt', `${name} does not inflate`, {cause});
  }
}

/** Returns the content of `member`. Rejects with code 'corrupt' on a CRC mismatch. */
export async function readMember(file, member) {
  const header = createView(
    await readBytes(file, member.offset, LOCAL_HEADER_LENGTH),
  );
  const dataOffset =
    member.offset +
    LOCAL_HEADER_LENGTH +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  const data = await readBytes(file, dataOffset, member.storedLength);
  const bytes = member.isStored ? data : inflateMember(data, member);
  if (CRC32.buf(bytes) !== member.checksum) {
    throw new CodedError('corrupt', `${member.name} fails its CRC check`);
  }
  return bytes;
}
