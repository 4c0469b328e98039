const {createHash} = require('node:crypto');
const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./dev/find_chromium');
const {HOST, getPorts} = require('./dev/ports');
const {SERVER_DIRECTORY, getServerToolPath} = require('./dev/server_tools');

/** Ports derived from this checkout's path, so that no other one answers. */
function getTestPorts() {
  const hash = createHash('sha256').update(__dirname).digest().readUInt16BE();
  const firstPort = 20000 + 2 * (hash % 5000);
  return getPorts({preview: firstPort, api: firstPort + 1});
}

/** A zone in which it is now about noon, so that no test meets midnight. */
function getNoonTimeZone() {
  // The names of the Etc zones invert the sign of their offsets.
  const hourCount = new Date().getUTCHours() - 12;
  return `Etc/GMT${hourCount < 0 ? '' : '+'}${hourCount}`;
}

// Each worker evaluates this file again, and inherits the first choice.
process.env.TEST_TIME_ZONE ??= getNoonTimeZone();
process.env.TZ = process.env.TEST_TIME_ZONE;

const ports = getTestPorts();

const previewServer = {
  name: 'preview',
  // One bundle loads faster than the development server's many modules.
  command: 'vite build --logLevel error && vite preview',
  // Development mode keeps the checks of React and MobX State Tree.
  env: {
    NODE_ENV: 'development',
    PREVIEW_PORT: ports.preview,
    API_PORT: ports.api,
  },
  url: `http://${HOST}:${ports.preview}`,
  reuseExistingServer: true,
  timeout: 300000,
};

function createApiServer() {
  return {
    name: 'api',
    command: `"${getServerToolPath('python')}" -m dev --host ${HOST} --port ${
      ports.api
    } --temporary-database`,
    cwd: SERVER_DIRECTORY,
    url: `http://${HOST}:${ports.api}/health`,
    reuseExistingServer: true,
    timeout: 120000,
    // The server drops its temporary database on SIGTERM.
    gracefulShutdown: {signal: 'SIGTERM', timeout: 10000},
  };
}

module.exports = defineConfig({
  outputDir: 'build/test_results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 90000,
  expect: {timeout: 10000},
  metadata: {apiUrl: `http://${HOST}:${ports.api}`},
  use: {
    baseURL: previewServer.url,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {
      name: 'accessibility',
      testDir: 'test/screenshots',
      testMatch: '*.js',
      grep: /@scanned/,
      // Reaching every scene this way also tests Reduce Motion.
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.js',
      fullyParallel: false,
      use: {deviceScaleFactor: 2},
    },
  ],
  webServer: process.env.SKIP_API
    ? [previewServer]
    : [previewServer, createApiServer()],
});
