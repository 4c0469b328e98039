import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {loadPlatform} from './support/load_platform';
import {createNativeFileSystem} from './support/native_file_system';

let fileSystem;
let files;

beforeEach(() => {
  fileSystem = createNativeFileSystem();
  loadPlatform('ios', {ReactNativeFs: fileSystem.nativeModule});
  files = require('../../src/platform/files').files;
});

afterEach(() => fileSystem.remove());

test('appends chunks in order', async () => {
  const file = await files.createTemporaryFile('Journal.pdf');

  await file.append(Uint8Array.of(0, 1));
  await file.append(Uint8Array.of(9, 255, 9).subarray(1, 2));

  expect([...fs.readFileSync(fileURLToPath(file.uri))]).toEqual([0, 1, 255]);
});

test('gives a uri that addresses a name with reserved characters', async () => {
  const file = await files.createTemporaryFile('Été #1, 100% done?.txt');

  expect(fs.existsSync(fileURLToPath(file.uri))).toBe(true);
});

test('keeps two files of one name apart', async () => {
  const firstFile = await files.createTemporaryFile('Journal.pdf');
  await files.createTemporaryFile('Journal.pdf');

  await firstFile.remove();

  expect(fileSystem.listFiles()).toEqual(['Journal.pdf']);
});

test('refuses a name that holds a path', async () => {
  await expect(files.createTemporaryFile('a/b.pdf')).rejects.toThrow(
    'fileName must not contain "/"',
  );
});

test('clears every temporary file and nothing else', async () => {
  fs.writeFileSync(`${fileSystem.cacheDirectory}/unrelated`, '');
  await files.createTemporaryFile('Journal.pdf');

  await files.clearTemporaryFiles();

  expect(fileSystem.listFiles()).toEqual(['unrelated']);
});

test('clears without error when no file was ever created', async () => {
  await expect(files.clearTemporaryFiles()).resolves.toBeUndefined();
});
