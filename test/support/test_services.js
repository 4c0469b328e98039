import fs from 'node:fs';
import path from 'node:path';
import {createRegistry} from '../../dev/panel/registry';
import {createAuthentication} from '../../dev/stand_ins/authentication';
import {createBilling} from '../../dev/stand_ins/billing';
import {addDiskFailures} from '../../dev/stand_ins/disk_failures';
import {createFiles} from '../../dev/stand_ins/files';
import {createRecognizer} from '../../dev/stand_ins/recognizer';
import {createSyncStore} from '../../dev/stand_ins/sync_store';
import PromptService from '../../src/api/PromptService';
import {createMemoryStorage} from './memory_storage';
import {createSqliteDriver} from './sqlite_driver';
import {textRenderer} from './text_renderer';

const FONTS_DIRECTORY = path.join(__dirname, '../../assets/fonts');

export {createMemoryStorage};

async function rejectRequest() {
  throw new TypeError('Network request failed');
}

/**
 * Creates the services of an offline device with an empty journal. The fakes
 * declare their states in `registry`; any other option replaces a service.
 */
export function createTestServices({
  registry = createRegistry(),
  entitlement,
  database = createSqliteDriver(),
  settingsStorage: storage = createMemoryStorage(),
  ...overrides
} = {}) {
  return {
    ...addDiskFailures(registry, {database, files: createFiles()}),
    settingsStorage: storage,
    promptService: new PromptService({
      baseUrl: 'http://prompts.invalid',
      fetch: rejectRequest,
    }),
    billing: createBilling(registry, {storage, entitlement}),
    syncStore: createSyncStore(registry, {storage}),
    recognizer: createRecognizer(registry),
    authentication: {
      ...createAuthentication(registry),
      setContentHidden: jest.fn(),
    },
    share: {shareFile: jest.fn(async () => ({isCancelled: false}))},
    documentPicker: {pickFile: jest.fn(async () => null)},
    textRenderer,
    fonts: {
      readFont: async name =>
        new Uint8Array(
          fs.readFileSync(path.join(FONTS_DIRECTORY, `${name}.ttf`)),
        ),
    },
    toast: {show: jest.fn()},
    // Host components, as Jest renders any native view. Tests fire their events.
    views: {
      DatePicker: 'DatePicker',
      MenuView: 'MenuView',
      StylusView: 'StylusView',
    },
    ...overrides,
  };
}
