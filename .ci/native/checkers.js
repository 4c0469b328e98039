// A checker takes a file's text and throws at its first syntax error.
const {parse: parseXcodeProject} = require('@bacons/xcode/json');
const {DOMParser, onWarningStopParsing} = require('@xmldom/xmldom');
const {Language, Parser} = require('web-tree-sitter');

const XCODE_OBJECT_ID = /\b[0-9A-F]{24}\b/g;

function findInnermostError(node) {
  const child = node.children.find(({hasError}) => hasError);
  return child ? findInnermostError(child) : node;
}

function createGrammarChecker(grammarName) {
  let language;
  return async source => {
    await Parser.init();
    language ??= await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`),
    );
    const {rootNode} = new Parser().setLanguage(language).parse(source);
    if (rootNode.hasError) {
      const {row} = findInnermostError(rootNode).startPosition;
      throw new Error(`syntax error on line ${row + 1}`);
    }
  };
}

const checkObjectiveC = createGrammarChecker('objc');

/** The grammar has no preprocessor, so React Native's macros are expanded. */
function checkObjectiveCBridge(source) {
  return checkObjectiveC(
    source
      .replace(
        /@interface RCT_EXTERN_MODULE\((\w+), \w+\)/g,
        '@implementation $1',
      )
      .replace(/^RCT_EXTERN_METHOD\((.*?)\)$/gms, '- (void)$1 {}')
      .replace(/^RCT_EXPORT_VIEW_PROPERTY\((\w+), (\w+)\)$/gm, '- ($2)$1 {}'),
  );
}

function checkXml(source) {
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    source,
    'text/xml',
  );
}

function checkXcodeProject(source) {
  const {objects} = parseXcodeProject(source);
  const undefinedId = source.match(XCODE_OBJECT_ID).find(id => !objects[id]);
  if (undefinedId) {
    throw new Error(`object ${undefinedId} is referenced but not defined`);
  }
}

const CHECKERS = [
  [/\.swift$/, createGrammarChecker('swift')],
  [/\.kt$/, createGrammarChecker('kotlin')],
  [/\.m$/, checkObjectiveCBridge],
  [/(\.podspec|Podfile|Gemfile)$/, createGrammarChecker('ruby')],
  [/\.(entitlements|plist|storyboard|svg|xcprivacy|xcscheme|xml)$/, checkXml],
  [/\.pbxproj$/, checkXcodeProject],
  [/\.json$/, JSON.parse],
];

function findChecker(filePath) {
  return CHECKERS.find(([pattern]) => pattern.test(filePath))?.[1];
}

module.exports = {findChecker};
