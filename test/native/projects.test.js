import {execFileSync, spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import fontkit from '@pdf-lib/fontkit';
import {name as appName} from '../../app.json';
import {listMatches, readSource, ROOT} from './support/sources';

const FONT_FILE_NAMES = fs
  .readdirSync(path.join(ROOT, 'assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));
const ANDROID_SOURCES = 'android/app/src/main/java/app/dayleaf';

describe('fonts', () => {
  // iOS finds a family by its PostScript name, and Android by its file name.
  test.each(FONT_FILE_NAMES)('%s has its PostScript name', fileName => {
    const bytes = fs.readFileSync(path.join(ROOT, 'assets/fonts', fileName));

    expect(`${fontkit.create(bytes).postscriptName}.ttf`).toBe(fileName);
  });

  test.each([
    ['ios/Dayleaf/Info.plist', /<string>(.+\.ttf)</g],
    ['ios/Dayleaf.xcodeproj/project.pbxproj', /(\S+\.ttf) in Resources \*\/,/g],
  ])('%s lists every font', (filePath, pattern) => {
    expect(listMatches(readSource(filePath), pattern).sort()).toEqual(
      FONT_FILE_NAMES,
    );
  });
});

test.each([
  'ios/Dayleaf/SceneDelegate.swift',
  `${ANDROID_SOURCES}/MainActivity.kt`,
])('%s starts the component that JavaScript registers', filePath => {
  expect(readSource(filePath)).toContain(`"${appName}"`);
});

test.each([
  'ios/Dayleaf/AppDelegate.swift',
  `${ANDROID_SOURCES}/MainApplication.kt`,
])('%s names a debug entry that exists', filePath => {
  const [entry] = listMatches(readSource(filePath), /"(dev\/\w+)"/g);

  expect(fs.existsSync(path.join(ROOT, `${entry}.js`))).toBe(true);
});

test('the local library is autolinked on both platforms', () => {
  const output = execFileSync('npx', ['react-native', 'config'], {cwd: ROOT});

  expect(
    JSON.parse(output).dependencies['dayleaf-native'].platforms,
  ).toMatchObject({
    ios: {podspecPath: path.join(ROOT, 'native/DayleafNative.podspec')},
    android: {packageInstance: 'new DayleafNativePackage()'},
  });
});

test.each([
  ['Release', 'https://prompts.example', 0],
  ['Release', 'http://prompts.example', 1],
  ['Release', 'https://', 1],
  ['Release', '', 1],
  ['Debug', '', 0],
])(
  'the iOS %s build check of the server address "%s" exits with %i',
  (configuration, url, expectedStatus) => {
    const {status} = spawnSync('ios/scripts/check_prompt_server_url.sh', {
      cwd: ROOT,
      env: {CONFIGURATION: configuration, DAYLEAF_PROMPT_SERVER_URL: url},
    });

    expect(status).toBe(expectedStatus);
  },
);
