/**
 * `npm run generate:licences`: writes the notices that Acknowledgements shows.
 * The packages are those in the source maps of `npm run check:bundles`. With
 * `--check` it writes nothing, and fails if the file is stale.
 */
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_PATH = 'src/screens/legal/licences.json';
const PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENCE_FILE = /^(licen[cs]e|notice)/i;
// These carry no licence file, and are under React Native's notice.
const META_PACKAGE = /^(@react-native\/|metro-runtime$)/;
const META_LICENCE_PATH = 'node_modules/react-native/LICENSE';
const APACHE_LICENCE_PATH = 'assets/licences/Apache-2.0.txt';
// A horizontal rule, or the marker of a Markdown heading.
const MARKUP = /^[\s*=_-]{3,}$|^#+ /gm;
// A copyright line, a list item, or the line after a one-word heading.
const PARAGRAPH_START = /^ *(Copyright [(©\d]|\* )|(?<=^[A-Z]+\n)/gm;

const TYPEFACES = ['Inter', 'Literata'];

// What CocoaPods and Gradle link in: [name, licence, path of the notice].
const NATIVE_LIBRARIES = [
  ['AndroidX', 'Apache-2.0', APACHE_LICENCE_PATH],
  ['double-conversion', 'BSD-3-Clause'],
  ['fast_float', 'MIT'],
  ['fbjni', 'Apache-2.0', APACHE_LICENCE_PATH],
  ['fmt', 'MIT'],
  ['Folly', 'Apache-2.0', APACHE_LICENCE_PATH],
  ['Fresco', 'MIT', META_LICENCE_PATH],
  ['glog', 'BSD-3-Clause'],
  ['Hermes', 'MIT', META_LICENCE_PATH],
  ['Kotlin', 'Apache-2.0', APACHE_LICENCE_PATH],
  ['OkHttp and Okio', 'Apache-2.0', APACHE_LICENCE_PATH],
  ['SocketRocket', 'BSD-3-Clause'],
  ['SoLoader', 'Apache-2.0', APACHE_LICENCE_PATH],
  ['Yoga', 'MIT', META_LICENCE_PATH],
];

const resolvePath = relativePath => path.join(ROOT_DIRECTORY, relativePath);
const readText = relativePath =>
  fs.readFileSync(resolvePath(relativePath), 'utf8');

/** Removes hard line breaks and rules, so that `text` wraps at any width. */
function unwrapText(text) {
  return text
    .replace(MARKUP, '')
    .replace(PARAGRAPH_START, '\n$&')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function listPackageDirectories() {
  const bundledDirectories = ['ios', 'android']
    .map(platform => readText(`build/bundles/${platform}.jsbundle.map`))
    .flatMap(sourceMap => JSON.parse(sourceMap).sources)
    .flatMap(source => source.match(PACKAGE_DIRECTORY)?.[0] ?? []);
  // A dependency's native code is linked even if no module imports it.
  const linkedDirectories = Object.keys(dependencies).map(
    name => `node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...linkedDirectories])].sort();
}

function findLicencePaths(directory, name) {
  if (META_PACKAGE.test(name)) {
    return [META_LICENCE_PATH];
  }
  // For a package whose licence file is missing or is not plain text.
  const overridePath = `assets/licences/packages/${name}.txt`;
  if (fs.existsSync(resolvePath(overridePath))) {
    return [overridePath];
  }
  const fileNames = fs
    .readdirSync(resolvePath(directory))
    .filter(fileName => LICENCE_FILE.test(fileName));
  if (fileNames.length === 0) {
    throw new Error(`${name} has no licence file. Add ${overridePath}`);
  }
  return fileNames.map(fileName => `${directory}/${fileName}`);
}

function listPackages() {
  const packagesByName = new Map();
  for (const directory of listPackageDirectories()) {
    const {name, license} = JSON.parse(readText(`${directory}/package.json`));
    packagesByName.set(name, [
      name,
      license.replace(/[()]/g, ''),
      ...findLicencePaths(directory, name),
    ]);
  }
  return [...packagesByName.values()];
}

/** Each notice has the `textIndex` of its text, since many share one. */
function generateLicences() {
  const textIndexes = new Map();

  function createNotice([name, licence, ...licencePaths]) {
    const text = unwrapText(licencePaths.map(readText).join('\n\n'));
    if (!textIndexes.has(text)) {
      textIndexes.set(text, textIndexes.size);
    }
    return {name, licence, textIndex: textIndexes.get(text)};
  }

  const getSortKey = name => name.replace('@', '');
  const typefaces = TYPEFACES.map(name =>
    createNotice([name, 'OFL-1.1', `assets/fonts/${name}-OFL.txt`]),
  );
  const libraries = NATIVE_LIBRARIES.map(
    ([name, licence, licencePath = `assets/licences/native/${name}.txt`]) => [
      name,
      licence,
      licencePath,
    ],
  )
    .concat(listPackages())
    .sort(([a], [b]) => getSortKey(a).localeCompare(getSortKey(b), 'en'))
    .map(createNotice);
  return {typefaces, libraries, texts: [...textIndexes.keys()]};
}

const output = `${JSON.stringify(generateLicences(), null, 2)}\n`;
if (!process.argv.includes('--check')) {
  fs.writeFileSync(resolvePath(OUTPUT_PATH), output);
} else if (readText(OUTPUT_PATH) !== output) {
  console.error(`${OUTPUT_PATH} is stale. Run: npm run generate:licences`);
  process.exitCode = 1;
}
