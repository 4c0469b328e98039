const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Neither holds app code, and the server's packages are many files to watch.
    blockList: [
      defaultConfig.resolver.blockList,
      ...['build', 'server'].map(createDirectoryPattern),
    ].flat(),
  },
});
