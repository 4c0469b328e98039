import {loadPlatform} from './support/load_platform';
import {createNativeFileSystem} from './support/native_file_system';
import {createNativeSqlite} from './support/native_sqlite';

const SCREEN_TIMEOUT_MS = 20000;
// Each platform transforms and loads the whole app once more.
const TEST_TIMEOUT_MS = 180000;

const EVENT_EMITTER = {addListener() {}, removeListeners() {}};
const NO_CONSTANTS = {getConstants: () => ({})};

const MODULES_BY_PLATFORM = {
  ios: {
    DayleafStoreKit: {
      ...EVENT_EMITTER,
      getCurrentEntitlements: async () => [],
      getProducts: async () => [],
    },
    RNSimpleToast: NO_CONSTANTS,
  },
  android: {
    DayleafPlayBilling: {getPurchases: async () => []},
    ToastAndroid: NO_CONSTANTS,
  },
};

function createNativeModules(os, fileSystem) {
  return {
    ...MODULES_BY_PLATFORM[os],
    DayleafBuildConfiguration: {
      getConstants: () => ({promptServerUrl: 'https://prompts.invalid'}),
    },
    DayleafPrivacy: {setContentHidden() {}},
    DayleafRecognizer: {prepare: jest.fn(async () => {})},
    OPSQLite: createNativeSqlite(),
    ReactNativeBiometrics: {},
    ReactNativeFs: fileSystem.nativeModule,
    RNAsyncStorage: {
      legacy_multiGet: async () => [],
      legacy_multiSet: async () => {},
    },
    RNDatePicker: EVENT_EMITTER,
    RNDocumentPicker: {},
    RNShare: NO_CONSTANTS,
  };
}

let fileSystem;
let testingLibrary;

/** Runs index.js and mounts the component that it registers. */
async function launchApp(os) {
  const {AppRegistry, NativeModules} = loadPlatform(
    os,
    createNativeModules(os, fileSystem),
  );
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  require('../../index');
  const [[, getComponent]] = registerComponent.mock.calls;

  testingLibrary = require('@testing-library/react-native/pure');
  const screen = await testingLibrary.renderAsync(
    require('react').createElement(getComponent()),
  );
  await screen.findByText(
    'Your first page is waiting',
    {},
    {timeout: SCREEN_TIMEOUT_MS},
  );
  return {NativeModules, screen};
}

beforeEach(() => {
  fileSystem = createNativeFileSystem();
  jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Offline'));
});

afterEach(async () => {
  await testingLibrary?.cleanupAsync();
  fileSystem.remove();
});

test.each(['ios', 'android'])(
  'a fresh install on %s opens a new page on the native stylus view',
  async os => {
    const {screen} = await launchApp(os);

    await testingLibrary.fireEventAsync.press(
      screen.getAllByRole('button', {name: 'New page'})[0],
    );

    await testingLibrary.waitFor(
      () =>
        expect(screen.UNSAFE_getByType('StylusView')).toHaveProperty(
          'props.captureEnabled',
          true,
        ),
      {timeout: SCREEN_TIMEOUT_MS},
    );
  },
  TEST_TIMEOUT_MS,
);

test(
  'a fresh install on android leaves ML Kit uninitialised',
  async () => {
    const {NativeModules} = await launchApp('android');

    expect(NativeModules.DayleafRecognizer.prepare).not.toHaveBeenCalled();
  },
  TEST_TIMEOUT_MS,
);
