/**
 * Resets the module registry and makes React Native report `os`, with
 * `nativeModules` as the native side. Modules must then be loaded by `require`.
 */
export function loadPlatform(os, nativeModules = {}) {
  jest.resetModules();
  jest.doMock('react-native/Libraries/Utilities/Platform', () =>
    jest.requireActual(`react-native/Libraries/Utilities/Platform.${os}`),
  );
  const reactNative = require('react-native');
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** An error as a native module's rejection delivers it. */
export function createNativeError(code, properties) {
  return Object.assign(new Error(`Native failure ${code}`), {
    code,
    ...properties,
  });
}
