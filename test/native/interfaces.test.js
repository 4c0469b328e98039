import {PURCHASES_CHANGED_EVENT} from '../../src/platform/billing/billing_contract';
import {
  BRIDGE_PATH,
  listAndroidSignatures,
  listBridgeSelectors,
  listIosSignatures,
  listJavaScriptCalls,
  listSwiftSelectors,
} from './support/native_interfaces';
import {listMatches, readSource, readSources} from './support/sources';

const KOTLIN_DIRECTORY =
  'native/android/src/main/java/app/dayleaf/nativemodules';
const IOS_ONLY = /^Dayleaf(CloudKit|StoreKit)\./;
const ANDROID_ONLY = /^Dayleaf(DriveAuthorization|HeadlessTask|PlayBilling)\./;

const readKotlin = name => readSource(`${KOTLIN_DIRECTORY}/${name}.kt`);
const readSwift = name => readSource(`native/ios/${name}.swift`);

describe('modules', () => {
  test.each([
    ['iOS', listIosSignatures, ANDROID_ONLY],
    ['Android', listAndroidSignatures, IOS_ONLY],
  ])(
    '%s has exactly the methods that JavaScript calls',
    (_, listSignatures, otherPlatformPattern) => {
      const calls = listJavaScriptCalls().filter(
        call => !otherPlatformPattern.test(call),
      );

      expect(calls).toContain('DayleafPrivacy.setContentHidden/1');
      expect(listSignatures().sort()).toEqual(calls.sort());
    },
  );

  test('Swift implements each selector that the bridge declares', () => {
    expect(listSwiftSelectors().sort()).toEqual(listBridgeSelectors().sort());
  });

  test('the bridge declares each exported Swift class', () => {
    const swift = readSources('native/ios', '.swift').join('\n');

    expect(
      listMatches(readSource(BRIDGE_PATH), /RCT_EXTERN_MODULE\((\w+)/g).sort(),
    ).toEqual(listMatches(swift, /^@objc\((\w+)\)/gm).sort());
  });

  test('the Android package registers each module', () => {
    const kotlin = readSources(KOTLIN_DIRECTORY, 'Module.kt').join('\n');

    expect(
      listMatches(readKotlin('DayleafNativePackage'), /(\w+)\.NAME/g).sort(),
    ).toEqual(listMatches(kotlin, /^class (\w+)/gm).sort());
  });

  test.each([
    ['iOS', readSwift('DayleafStoreKit')],
    ['Android', readKotlin('PlayBillingModule')],
  ])('%s emits the billing event that JavaScript listens to', (_, source) => {
    expect(source).toContain(`"${PURCHASES_CHANGED_EVENT}"`);
  });

  test.each([
    ['iOS', readSwift('DayleafBuildConfiguration')],
    ['Android', readKotlin('BuildConfigurationModule')],
  ])('%s exports the constant that JavaScript reads', (_, source) => {
    const [, moduleName, constantName] = readSource(
      'src/platform/build_configuration.js',
    ).match(/NativeModules\.(\w+)\.getConstants\(\)\.(\w+)/);

    expect(source).toContain(moduleName);
    expect(source).toContain(`"${constantName}"`);
  });
});

describe('StylusView', () => {
  const javaScript = readSource('src/platform/stylus_view.js');
  const [componentName] = listMatches(
    javaScript,
    /requireNativeComponent\('(\w+)'\)/g,
  );
  const [nativeElement] = javaScript.match(/<NativeStylusView.*?>\n/s);
  const propNames = listMatches(nativeElement, /(\w+)=\{/g).sort();

  test('has the same component name on both platforms', () => {
    expect(readSwift('StylusViewManager')).toContain(
      `@objc(${componentName}Manager)`,
    );
    expect(readKotlin('StylusViewManager')).toContain(
      `NAME = "${componentName}"`,
    );
  });

  test.each([
    ['the bridge', readSource(BRIDGE_PATH), /VIEW_PROPERTY\((\w+)/g],
    ['Swift', readSwift('StylusView'), /@objc var (\w+)/g],
    [
      'Kotlin',
      readKotlin('StylusViewManager'),
      /(?:ReactProp\(name =|"registrationName" to) "(\w+)"/g,
    ],
  ])('%s has the props and events of JavaScript', (_, source, pattern) => {
    expect(propNames).toContain('onStylusSamples');
    expect(listMatches(source, pattern).sort()).toEqual(propNames);
  });
});
