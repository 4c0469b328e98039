import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {createNativeError, loadPlatform} from './support/load_platform';
import {createNativeFileSystem} from './support/native_file_system';

let fileSystem;
let nativePicker;
let documentPicker;

beforeEach(() => {
  fileSystem = createNativeFileSystem();
  nativePicker = {
    pick: jest.fn(async () => [{uri: 'content://backup', name: 'Backup.zip'}]),
    keepLocalCopy: jest.fn(async ({files: [{fileName}]}) => {
      const directory = fs.mkdtempSync(`${fileSystem.cacheDirectory}/copy `);
      const copyPath = `${directory}/${fileName}`;
      fs.writeFileSync(copyPath, Uint8Array.of(10, 11, 12, 13));
      return [{status: 'success', localUri: pathToFileURL(copyPath).href}];
    }),
  };
  loadPlatform('android', {
    ReactNativeFs: fileSystem.nativeModule,
    RNDocumentPicker: nativePicker,
  });
  ({documentPicker} = require('../../src/platform/document_picker'));
});

afterEach(() => fileSystem.remove());

test('reports the name and size of the picked file', async () => {
  expect(await documentPicker.pickFile()).toMatchObject({
    name: 'Backup.zip',
    size: 4,
  });
});

test.each([
  {offset: 1, length: 2, expected: [11, 12]},
  {offset: 3, length: 10, expected: [13]},
  {offset: 4, length: 1, expected: []},
  {offset: 0, length: 0, expected: []},
])('reads $length bytes at $offset', async ({offset, length, expected}) => {
  const file = await documentPicker.pickFile();

  expect(await file.read(offset, length)).toEqual(Uint8Array.from(expected));
});

test('removes its copy on release', async () => {
  const file = await documentPicker.pickFile();

  await file.release();

  expect(fileSystem.listFiles()).toEqual([]);
});

test('leaves an unreleased copy where the next launch clears it', async () => {
  await documentPicker.pickFile();

  await require('../../src/platform/files').files.clearTemporaryFiles();

  expect(fs.readdirSync(fileSystem.cacheDirectory)).toEqual([]);
});

test('gives null when the user cancels', async () => {
  nativePicker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await documentPicker.pickFile()).toBeNull();
});

test('rejects when the document cannot be copied', async () => {
  nativePicker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No space left on device'},
  ]);

  await expect(documentPicker.pickFile()).rejects.toThrow('No space left');
});
