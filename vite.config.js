// Serves the app in a browser for development and tests. Releases use Metro.
const path = require('node:path');
const babel = require('@babel/core');
const {transformWithOxc} = require('vite');
const {HOST, getPorts} = require('./dev/ports');

const APP_SOURCE = /^(?!.*\/node_modules\/)[^\0]*\.js$/;
const LIBRARY_SOURCE =
  /node_modules\/(@react-native|@shopify|react-native-(?!web\/)).*\.js$/;
const WORKLET_CODE =
  /['"]worklet['"]|['"]react-native-(reanimated|gesture-handler|worklets)|use(Animated|Derived)\w+\(/;
const EXTENSIONS = [
  '.web.js',
  '.web.tsx',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];

/** Compiles the worklets and JSX that React Native allows in `.js` files. */
function createCompilerPlugin(id) {
  return {
    name: 'react-native-syntax',
    enforce: 'pre',
    transform: {
      filter: {id},
      async handler(source, filename) {
        const {code, map} = WORKLET_CODE.test(source)
          ? await babel.transformAsync(source, {
              filename,
              configFile: false,
              inputSourceMap: false,
              sourceMaps: true,
              parserOpts: {plugins: ['jsx']},
              plugins: [
                ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
              ],
            })
          : {code: source};
        return transformWithOxc(code, filename, {lang: 'jsx'}, map);
      },
    },
  };
}

// op-sqlite imports its WebAssembly file the way Metro does, without `?url`.
const wasmUrlPlugin = {
  name: 'wasm-url',
  enforce: 'pre',
  transform: {
    filter: {id: /opsqlite-web-wasm-asset/},
    handler: code => code.replace('sqlite3.wasm"', 'sqlite3.wasm?url"'),
  },
};

// SQLite warns at every start about an optional file system that op-sqlite
// does not use. Its worker has its own console, and this is its `warn` option.
const sqliteWarningPlugin = {
  name: 'sqlite-warning',
  transform: {
    filter: {id: /opsqlite-web\.worker/},
    handler: code => `globalThis.sqlite3ApiConfig = {warn() {}};${code}`,
  },
};

module.exports = ({command}) => {
  const ports = getPorts();
  const define = {__DEV__: 'true', global: 'globalThis'};
  return {
    root: path.join(__dirname, 'dev'),
    cacheDir: path.join(__dirname, 'node_modules/.vite'),
    clearScreen: false,
    define: {
      ...define,
      'import.meta.env.PROMPT_SERVER_URL': JSON.stringify(
        `http://${HOST}:${ports.api}`,
      ),
    },
    plugins: [
      sqliteWarningPlugin,
      createCompilerPlugin(
        command === 'build' ? [APP_SOURCE, LIBRARY_SOURCE] : APP_SOURCE,
      ),
    ],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The scan misses this import, and finding it late reloads the first page.
      include: ['react/jsx-runtime'],
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: {'.js': 'jsx'},
        plugins: [createCompilerPlugin(LIBRARY_SOURCE)],
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    server: {
      host: HOST,
      port: ports.preview,
      strictPort: true,
    },
    preview: {port: ports.preview},
    worker: {
      format: 'es',
      plugins: () => [sqliteWarningPlugin, wasmUrlPlugin],
      // SQLite locates its WebAssembly file by name.
      rolldownOptions: {output: {assetFileNames: 'assets/[name][extname]'}},
    },
    build: {
      outDir: path.join(__dirname, 'build/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
};
