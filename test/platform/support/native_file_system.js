import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ASSETS_DIRECTORY = path.join(__dirname, '../../../assets');

/** The native side of react-native-fs, on a new directory of the real disk. */
export function createNativeFileSystem() {
  const cacheDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayleaf-'));
  const nativeModule = {
    getConstants: () => ({
      CachesDirectoryPath: cacheDirectory,
      MainBundlePath: path.join(ASSETS_DIRECTORY, 'fonts'),
    }),
    appendFile: async (filePath, base64) =>
      fs.appendFileSync(filePath, base64, 'base64'),
    exists: async filePath => fs.existsSync(filePath),
    mkdir: async directory => fs.mkdirSync(directory, {recursive: true}),
    moveFile: async (source, target) => fs.renameSync(source, target),
    async read(filePath, length, position) {
      const bytes = fs.readFileSync(filePath);
      if (position >= bytes.length) {
        throw new Error('Android rejects a read at the end of the file');
      }
      return bytes.subarray(position, position + length).toString('base64');
    },
    readFile: async filePath => fs.readFileSync(filePath, 'base64'),
    readFileAssets: async assetPath =>
      fs.readFileSync(path.join(ASSETS_DIRECTORY, assetPath), 'base64'),
    stat: async filePath => ({size: fs.statSync(filePath).size}),
    unlink: async filePath => fs.rmSync(filePath, {recursive: true}),
    writeFile: async (filePath, base64) =>
      fs.writeFileSync(filePath, base64, 'base64'),
  };
  return {
    nativeModule,
    cacheDirectory,
    listFiles: () =>
      fs
        .readdirSync(cacheDirectory, {recursive: true, withFileTypes: true})
        .filter(entry => entry.isFile())
        .map(entry => entry.name),
    remove: () => fs.rmSync(cacheDirectory, {recursive: true}),
  };
}
