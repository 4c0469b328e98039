// Each reader returns signatures such as "DayleafPrivacy.setContentHidden/1",
// whose number counts the arguments that JavaScript passes.
import {parseSync, traverse} from '@babel/core';
import {listMatches, readSource, readSources} from './sources';

export const BRIDGE_PATH = 'native/ios/DayleafNativeBridge.m';

/** Returns the bridge's methods as "Class.label:label:". */
export function listBridgeSelectors() {
  return readSource(BRIDGE_PATH)
    .split('RCT_EXTERN_MODULE(')
    .slice(1)
    .flatMap(block =>
      listMatches(block, /RCT_EXTERN_METHOD\((.*?)\)$/gms).map(
        method => `${block.match(/\w+/)[0]}.${method.match(/\w+:/g).join('')}`,
      ),
    );
}

/** Returns the Swift classes' explicit selectors as "Class.label:label:". */
export function listSwiftSelectors() {
  return readSources('native/ios', '.swift').flatMap(source =>
    listMatches(source, /@objc\(([\w:]+:)\)/g).map(
      selector => `${source.match(/^@objc\((\w+)\)/m)[1]}.${selector}`,
    ),
  );
}

export function listIosSignatures() {
  return listBridgeSelectors().map(selector => {
    const labels = selector.split(':').slice(0, -1);
    const promiseLabelCount = labels.includes('reject') ? 2 : 0;
    return `${labels[0]}/${labels.length - promiseLabelCount}`;
  });
}

export function listAndroidSignatures() {
  return readSources('native/android/src', 'Module.kt').flatMap(source =>
    [...source.matchAll(/@ReactMethod\s+fun (\w+)\((.*?)\)/gs)].map(
      ([, method, parameters]) => {
        const [, moduleName] = source.match(/const val NAME = "(\w+)"/);
        const types = listMatches(parameters, /: (\w+)/g);
        const argumentCount = types.filter(type => type !== 'Promise').length;
        return `${moduleName}.${method}/${argumentCount}`;
      },
    ),
  );
}

/** Resolves `NativeModules.Name`, or a variable that holds it, to "Name". */
function findModuleName(expression) {
  const node = expression.isIdentifier()
    ? expression.scope.getBinding(expression.node.name)?.path.node.init
    : expression.node;
  return node?.object?.name === 'NativeModules' ? node.property.name : null;
}

export function listJavaScriptCalls() {
  const signatures = new Set();
  for (const source of readSources('src/platform', '.js')) {
    const options = {configFile: false, parserOpts: {plugins: ['jsx']}};
    traverse(parseSync(source, options), {
      CallExpression(call) {
        const callee = call.get('callee');
        const moduleName =
          callee.isMemberExpression() && findModuleName(callee.get('object'));
        // React Native defines getConstants for a module that has constants.
        if (moduleName && callee.node.property.name !== 'getConstants') {
          signatures.add(
            `${moduleName}.${callee.node.property.name}/${call.node.arguments.length}`,
          );
        }
      },
    });
  }
  return [...signatures];
}
