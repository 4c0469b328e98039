import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import uuid from 'react-native-uuid';

/**
 * Neither system backs up the cache directory, and react-native-share's file
 * provider on Android serves it.
 */
const TEMPORARY_ROOT = `${CachesDirectoryPath}/temporary`;

/** Creates an empty directory that `clearTemporaryFiles` also removes. */
export async function createTemporaryDirectory() {
  const directory = `${TEMPORARY_ROOT}/${uuid.v4()}`;
  await mkdir(directory);
  return directory;
}

/** Removes a file or directory. A missing path is not an error. */
export async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

function convertPathToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const files = {
  async createTemporaryFile(fileName) {
    if (fileName.includes('/')) {
      throw new Error('fileName must not contain "/"');
    }
    const directory = await createTemporaryDirectory();
    const path = `${directory}/${fileName}`;
    await writeFile(path, '');
    return {
      uri: convertPathToUri(path),
      append: bytes => appendFile(path, fromByteArray(bytes), 'base64'),
      remove: () => removePath(directory),
    };
  },

  clearTemporaryFiles: () => removePath(TEMPORARY_ROOT),
};
