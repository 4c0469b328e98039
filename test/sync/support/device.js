import {createFakeCloud} from '../../../dev/stand_ins/sync/fake_cloud';
import {openDatabase} from '../../../src/database/database';
import {applyFieldChanges} from '../../../src/database/field_times';
import {
  buildJournalEntry,
  buildResponseEntry,
} from '../../../src/database/operations/entry_operations';
import {
  buildPage,
  savePage,
} from '../../../src/database/operations/page_operations';
import {mergeLatestFields} from '../../../src/database/records/record_merge';
import {getEntry} from '../../../src/database/repositories/entry_repository';
import {getPage} from '../../../src/database/repositories/page_repository';
import {insertPrompt} from '../../../src/database/repositories/prompt_repository';
import {updateSyncState} from '../../../src/database/repositories/sync_state_repository';
import {createSyncEngine} from '../../../src/sync/sync_engine';
import {CodedError} from '../../../src/utils/coded_error';
import {getPromptId} from '../../../src/utils/ids';
import {parseSettings, SHARED_FIELDS} from '../../../src/utils/settings_schema';
import {createMemoryStorage} from '../../support/memory_storage';
import {createSqliteDriver} from '../../support/sqlite_driver';

const START_TIME = Date.UTC(2027, 0, 11, 9);

export function buildPrompt(slot = 1) {
  const fields = {date: '2027-01-11', source: 'yesterday', slot};
  return {
    ...fields,
    id: getPromptId(fields),
    text: 'What did you notice today?',
    storySummary: 'A river returns to its old course.',
    storyAttribution: {publisher: 'A publisher', author: null},
    fetchedAt: START_TIME,
  };
}

/** Returns a fake cloud that is also a SyncStore of one account. */
export function createCloud(options) {
  const cloud = createFakeCloud({storage: createMemoryStorage(), ...options});
  return {...cloud, connect: async () => 'account'};
}

function createSettings() {
  return {
    sharedSnapshot: parseSettings({}),
    async mergeSharedSnapshot(snapshot) {
      this.sharedSnapshot = mergeLatestFields(
        this.sharedSnapshot,
        snapshot,
        SHARED_FIELDS,
      );
    },
  };
}

const DUMP_QUERIES = {
  folders: 'SELECT * FROM folders ORDER BY id',
  entries: `SELECT entries.id, kind, entries.date, folderId, promptId, title, createdAt,
      deletedAt, prompts.text AS promptText
    FROM entries LEFT JOIN prompts ON prompts.id = promptId ORDER BY entries.id`,
  pages: `SELECT id, entryId, position, revision, updatedAt, width, typedText, strokesBlob
    FROM pages ORDER BY entryId, position, id`,
  versions: `SELECT id, entryId, pageId, reason, replacedAt, typedText, strokesBlob
    FROM pageVersions ORDER BY id`,
};

/** A journal on SQLite with sync turned on, and a clock that tests set through `time`. */
export async function createDevice(
  store,
  {driver = createSqliteDriver(), createId} = {},
) {
  const connection = await driver.open();
  let engine;
  const device = {
    time: START_TIME,
    settings: createSettings(),
    store,

    /** Opens the database and starts a new engine, as a launch of the app does. */
    async launch() {
      device.database = await openDatabase(
        {open: () => connection},
        {
          getTime: () => device.time,
          createId,
        },
      );
      engine = createSyncEngine(device);
    },

    sync: options => engine.run(options),
    acceptAccount: () => engine.acceptAccount(),

    /** Runs `operation(session, ...parameters)` as a local edit, a second after the last. */
    edit(operation, ...parameters) {
      device.time += 1000;
      return device.database.write(session =>
        operation(session, ...parameters),
      );
    },

    changeSettings(changes) {
      device.time += 1000;
      const {settings} = device;
      settings.sharedSnapshot = applyFieldChanges(
        device,
        settings.sharedSnapshot,
        changes,
      );
    },

    query: (sql, parameters) =>
      device.database.read(session => session.execute(sql, parameters)),

    /**
     * Saves `content` to a page, as the editor does. Without `pageId` the page is
     * new; without `entryId` or `prompt`, so is its entry. Returns the page.
     */
    writePage: ({entryId, pageId, prompt, ...content}) =>
      device.edit(async session => {
        const page = pageId
          ? await getPage(session, pageId)
          : buildPage({id: session.createId(), width: 768, height: 1024});
        const id = page.entryId ?? entryId ?? session.createId();
        if (prompt) {
          await insertPrompt(session, prompt);
        }
        const entry = prompt
          ? buildResponseEntry(prompt)
          : (await getEntry(session, id)) ??
            buildJournalEntry({id, date: '2027-01-11'});
        return savePage(session, {entry, page: {...page, ...content}});
      }),

    /** Returns everything on which synced devices must agree. */
    async dump() {
      const journal = {};
      for (const [name, sql] of Object.entries(DUMP_QUERIES)) {
        journal[name] = await device.query(sql);
      }
      const {sharedSnapshot} = device.settings;
      return {
        ...journal,
        settings: SHARED_FIELDS.map(field => sharedSnapshot[field]),
      };
    },

    /** Returns the typed text of the pages, in order, and of the earlier versions. */
    async readTexts() {
      const {pages, versions} = await device.dump();
      return {
        pages: pages.map(page => page.typedText),
        versions: versions.map(version => version.typedText),
      };
    },
  };
  await device.launch();
  await device.edit(updateSyncState, {isEnabled: true});
  return device;
}

/** Syncs `devices` in order, twice, so that each has what all the others had. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

/** Returns a cloud and two devices that have both synced one page, 'original'. */
export async function createSyncedPair() {
  const cloud = createCloud();
  const first = await createDevice(cloud);
  const second = await createDevice(cloud);
  const page = await first.writePage({typedText: 'original'});
  await syncDevices(first, second);
  second.time = first.time;
  return {cloud, first, second, pageId: page.id, entryId: page.entryId};
}

/** Syncs `devices` in order, and expects each to hold the `pages` and `versions` of `texts`. */
export async function expectTexts(devices, texts) {
  await syncDevices(...devices);
  for (const device of devices) {
    expect(await device.readTexts()).toEqual(texts);
  }
}

/** Returns the bytes of all the cloud's objects as one string. */
export async function readCloudText(cloud) {
  const objects = await cloud.readObjects(await cloud.listKeys());
  return objects.map(bytes => String.fromCharCode(...bytes)).join();
}

/** Runs a sync that loses its connection after uploading one batch. */
export async function syncOneBatch(device) {
  const {store} = device;
  const {saveObjects} = store;
  store.saveObjects = jest
    .fn()
    .mockImplementationOnce(saveObjects)
    .mockRejectedValue(new CodedError('network', 'The connection is lost'));
  await expect(device.sync()).rejects.toMatchObject({code: 'network'});
  store.saveObjects = saveObjects;
}
