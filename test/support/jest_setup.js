// Factories run on first import, so tests of pure functions load none of these.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
