// A directory of src/ may import from its own layer and from those below it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['stores'],
  ['database', 'sync', 'export', 'recognition', 'api'],
  ['ink', 'utils', 'theme'],
];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-documents/picker',
  '@react-native-masked-view/masked-view',
  '@react-native-menu/menu',
  '@sbaiahmed1/react-native-biometrics',
  'react-native-date-picker',
  'react-native-share',
  'react-native-simple-toast',
];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/benchmarks/**'],
  message: 'Release code must not import development code.',
};

const NOT_ON_DEVICE = 'Hermes and React Native do not provide this.';

function createImportRule(higherDirectories) {
  return [
    'error',
    {
      paths: [
        ...NATIVE_ONLY_PACKAGES.map(name => ({
          name,
          message: 'Wrap it in src/platform/ and pass it in as a service.',
        })),
        {
          name: 'lucide-react-native',
          message:
            'Import lucide-react-native/icons/NAME: the index is 1.9 MB.',
        },
      ],
      patterns: [
        DEVELOPMENT_IMPORTS,
        {
          group: ['**/platform/**'],
          message: 'Only entry points import src/platform/. Use the services.',
        },
        ...higherDirectories.map(directory => ({
          group: [`**/../${directory}/**`],
          message: `src/${directory}/ is in a higher layer than this file.`,
        })),
      ],
    },
  ];
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  globals: {performance: false, TextEncoder: false, btoa: false, atob: false},
  ignorePatterns: [
    '!.ci',
    '!.eslintrc.js',
    '/android',
    '/ios',
    '/server',
    '/build',
    '*.d.ts',
  ],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-bitwise': 'off',
    'no-undef': 'error',
  },
  overrides: [
    {
      files: ['index.js', 'src/**/*.js'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS]}],
        'no-restricted-globals': [
          'error',
          ...[
            'alert',
            'document',
            'navigator',
            'structuredClone',
            'TextDecoder',
            'window',
          ].map(name => ({name, message: NOT_ON_DEVICE})),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: NOT_ON_DEVICE},
          {object: 'AbortSignal', property: 'any', message: NOT_ON_DEVICE},
          {object: 'AbortSignal', property: 'timeout', message: NOT_ON_DEVICE},
          {object: 'Intl', property: 'Segmenter', message: NOT_ON_DEVICE},
          {object: 'Map', property: 'groupBy', message: NOT_ON_DEVICE},
          {object: 'Object', property: 'groupBy', message: NOT_ON_DEVICE},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'Browser differences belong in dev/.',
          },
        ],
      },
    },
    ...LAYERS.map((directories, index) => ({
      files: directories.map(directory => `src/${directory}/**/*.js`),
      rules: {
        'no-restricted-imports': createImportRule(
          LAYERS.slice(0, index).flat(),
        ),
      },
    })),
    {
      files: ['dev/**/*.js', 'test/e2e/**/*.js', 'test/screenshots/**/*.js'],
      env: {browser: true, node: true},
    },
    {
      files: [
        '*.config.js',
        '.ci/**/*.js',
        'benchmarks/**/*.js',
        'test/**/*.js',
      ],
      env: {node: true},
    },
    {
      files: ['test/**/*.js'],
      excludedFiles: ['test/e2e/**', 'test/screenshots/**'],
      env: {jest: true},
    },
    {
      // Playwright's `expect` differs from Jest's, and passes fixtures to `use`.
      files: ['test/e2e/**/*.js', 'test/screenshots/**/*.js'],
      rules: {'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off'},
    },
  ],
};
