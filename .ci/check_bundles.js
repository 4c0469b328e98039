/**
 * Builds the release bundle for each platform, fails if it holds development
 * code, and compiles it with hermesc.
 */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_MODULE = /^(benchmarks|dev|test)\//;
// hermes-compiler has no build for Linux on Arm.
const HERMESC_DIRECTORY = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
}[`${process.platform}-${process.arch}`];

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle leave minification to hermesc too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkModules(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  if (!modulePaths.includes('src/screens/App.js')) {
    throw new Error(`${bundlePath}.map does not list src/screens/App.js`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} holds ${developmentPaths.join(', ')}`);
  }
}

function compileBundle(bundlePath) {
  if (!HERMESC_DIRECTORY) {
    console.warn(`Not compiling ${bundlePath}: no hermesc for ${process.arch}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
  console.log(`${bytecodePath}: ${fs.statSync(bytecodePath).size} bytes`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  checkModules(bundlePath);
  compileBundle(bundlePath);
}
