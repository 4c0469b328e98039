import {CodedError} from '../utils/coded_error';

/** The most that one `append` receives. The adapter encodes each as base64. */
export const CHUNK_LENGTH = 256 * 1024;

function throwWriteFailure(cause) {
  throw new CodedError('writeFailed', 'Writing the output file failed', {
    cause,
  });
}

/**
 * Creates a temporary file and fills it by calling `writeContent(output)`, where
 * `output` is `{write(bytes), length}`. Returns `{file, result}`. A failure
 * removes the file; one of the file system has code 'writeFailed'.
 */
export async function writeTemporaryFile(files, fileName, writeContent) {
  const file = await files
    .createTemporaryFile(fileName)
    .catch(throwWriteFailure);
  const chunk = new Uint8Array(CHUNK_LENGTH);
  let chunkLength = 0;

  async function flushChunk() {
    await file.append(chunk.subarray(0, chunkLength)).catch(throwWriteFailure);
    chunkLength = 0;
  }

  const output = {
    length: 0,
    async write(bytes) {
      output.length += bytes.length;
      for (let offset = 0; offset < bytes.length; ) {
        const part = bytes.subarray(
          offset,
          offset + CHUNK_LENGTH - chunkLength,
        );
        chunk.set(part, chunkLength);
        chunkLength += part.length;
        offset += part.length;
        if (chunkLength === CHUNK_LENGTH) {
          await flushChunk();
        }
      }
    },
  };

  try {
    const result = await writeContent(output);
    await flushChunk();
    return {file, result};
  } catch (error) {
    // The next launch clears a file that cannot be removed now.
    await file.remove().catch(() => {});
    throw error;
  }
}
