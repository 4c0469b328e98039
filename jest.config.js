// Packages that publish ES modules or JSX under the `react-native` condition.
const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native[^/]*',
  '@react-navigation',
  '@sbaiahmed1/react-native-biometrics',
  '@shopify/flash-list',
  'lucide-react-native',
  'mobx[^/]*',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  // Only a guard against hangs: a cold Babel cache makes a first test slow.
  testTimeout: 120000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/jest_setup.js',
  ],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};
