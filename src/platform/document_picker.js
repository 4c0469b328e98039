import {moveFile, read, stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';

import {createTemporaryDirectory, removePath} from './files';

const COPY_NAME = 'picked';

/** Android's document providers label zip files inconsistently. */
const ZIP_TYPES = Platform.select({
  ios: [types.zip],
  android: [
    types.zip,
    'application/x-zip-compressed',
    'application/octet-stream',
  ],
});

async function pickDocument() {
  try {
    const [pickedDocument] = await pick({type: ZIP_TYPES});
    return pickedDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/**
 * A provider's stream need not be seekable, so the document is copied. The copy
 * is moved under the temporary root, which the next launch clears after a kill.
 */
async function copyToTemporaryDirectory(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    const directory = await createTemporaryDirectory();
    await moveFile(copyPath, `${directory}/${COPY_NAME}`);
    return directory;
  } finally {
    await removePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export const documentPicker = {
  async pickFile() {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
      return null;
    }
    const directory = await copyToTemporaryDirectory(pickedDocument.uri);
    const path = `${directory}/${COPY_NAME}`;
    const {size} = await stat(path);
    return {
      name: pickedDocument.name ?? '',
      size,
      async read(offset, length) {
        // react-native-fs reads the whole file for a length of 0 on iOS, and
        // rejects an offset at the end of the file on Android.
        const byteCount = Math.min(length, size - offset);
        return byteCount > 0
          ? toByteArray(await read(path, byteCount, offset, 'base64'))
          : new Uint8Array();
      },
      release: () => removePath(directory),
    };
  },
};
