import fontkit from '@pdf-lib/fontkit';
import {loadPlatform} from './support/load_platform';
import {createNativeFileSystem} from './support/native_file_system';

let fileSystem;

beforeEach(() => {
  fileSystem = createNativeFileSystem();
});

afterEach(() => fileSystem.remove());

test.each(['ios', 'android'])('reads a bundled font on %s', async os => {
  loadPlatform(os, {ReactNativeFs: fileSystem.nativeModule});
  const {fonts} = require('../../src/platform/fonts');

  const bytes = await fonts.readFont('Literata-Italic');

  expect(fontkit.create(bytes).postscriptName).toBe('Literata-Italic');
});
