import {createFolder} from '../../src/database/operations/folder_operations';
import {purgeEntry} from '../../src/database/operations/trash_operations';
import {updateSyncState} from '../../src/database/repositories/sync_state_repository';
import {
  createCloud,
  createDevice,
  createSyncedPair,
  expectTexts,
  readCloudText,
  syncDevices,
  syncOneBatch,
} from './support/device';
import {cloneDatabase, createBackup, restoreBackup} from './support/journal';

let cloud, first, second, pageId, entryId;

beforeEach(async () => {
  ({cloud, first, second, pageId, entryId} = await createSyncedPair());
});

/** Runs `task` once, just before the cloud next saves objects. */
function runBeforeNextUpload(task) {
  const {saveObjects} = cloud;
  cloud.saveObjects = async objects => {
    cloud.saveObjects = saveObjects;
    await task();
    return saveObjects(objects);
  };
}

test('a sync without changes transfers no object', async () => {
  const initialCursor = await cloud.getLatestCursor();
  const onProgress = jest.fn();
  await first.sync({onProgress});
  expect(onProgress).not.toHaveBeenCalled();
  expect(await cloud.getLatestCursor()).toBe(initialCursor);
});

test('an edited page replaces its one object', async () => {
  const initialCursor = await cloud.getLatestCursor();
  await first.writePage({pageId, typedText: 'edited'});
  await first.sync();
  const {keys, deletedKeys} = await cloud.listChanges(initialCursor);
  expect([keys.length, deletedKeys.length]).toEqual([1, 1]);
});

test('a save completes during an upload, and goes out with the next sync', async () => {
  await first.writePage({pageId, typedText: 'before'});
  runBeforeNextUpload(() => first.writePage({pageId, typedText: 'during'}));
  await expectTexts([first, second], {pages: ['during'], versions: []});
});

test('a losing page stays in the cloud if its merging device is lost mid-upload', async () => {
  await first.writePage({pageId, typedText: 'loser'});
  await first.sync();
  second.time += 60000;
  await second.writePage({pageId, typedText: 'winner'});
  await syncOneBatch(second);
  await first.sync();
  expect((await first.readTexts()).versions).toEqual(['loser']);
});

test('a device uploads again what has vanished from the cloud', async () => {
  await cloud.deleteObjects(await cloud.listKeys());
  const third = await createDevice(cloud);
  await expectTexts([first, third], {pages: ['original'], versions: []});
});

test('edits on a database and its clone are a conflict, not a replacement', async () => {
  await cloneDatabase(first, second);
  await first.writePage({pageId, typedText: 'on the old device'});
  await first.sync();
  await first.writePage({pageId, typedText: 'on the old device again'});
  second.time += 60000;
  await second.writePage({pageId, typedText: 'on the clone'});
  await expectTexts([first, second], {
    pages: ['on the clone'],
    versions: ['on the old device again'],
  });
});

test('a new device that restores a backup and then syncs duplicates nothing', async () => {
  const third = await createDevice(cloud);
  await restoreBackup(third, await createBackup(first));
  await expectTexts([third, first], {pages: ['original'], versions: []});
});

test('an old backup on a new device does not replace a later edit', async () => {
  const backup = await createBackup(first);
  await first.writePage({pageId, typedText: 'later'});
  await first.sync();
  const third = await createDevice(cloud);
  await restoreBackup(third, backup);
  await expectTexts([third, first], {pages: ['later'], versions: ['original']});
});

test('turning sync off stops a run before its next upload', async () => {
  await first.writePage({typedText: 'new entry'});
  runBeforeNextUpload(() => first.edit(updateSyncState, {isEnabled: false}));
  await expect(first.sync()).rejects.toMatchObject({code: 'disabled'});
});

test('a save does not wait for all of a large edit to be stamped', async () => {
  const pendingCounts = new Set();
  runBeforeNextUpload(async () => {
    await first.edit(async session => {
      for (let index = 0; index < 120; index++) {
        await createFolder(session, `Folder ${index}`);
      }
    });
    first.database.subscribe(async () =>
      pendingCounts.add(
        (await first.query('SELECT 1 FROM pendingChanges')).length,
      ),
    );
  });
  await first.writePage({pageId, typedText: 'edited'});
  await first.sync();
  expect([...pendingCounts]).toEqual([120, 70, 20, 0]);
});

test('an entry deleted forever while sync is off leaves the cloud once it is on', async () => {
  await first.edit(updateSyncState, {isEnabled: false});
  await first.edit(purgeEntry, entryId);
  await first.edit(updateSyncState, {isEnabled: true});
  await first.sync();
  expect(await readCloudText(cloud)).not.toContain('original');
});

describe('a change of account', () => {
  let otherCloud;

  beforeEach(() => {
    otherCloud = createCloud();
    Object.assign(cloud, otherCloud, {connect: async () => 'otherAccount'});
  });

  test('pauses sync before anything is uploaded', async () => {
    await first.writePage({typedText: 'private'});
    await expect(first.sync()).rejects.toMatchObject({code: 'accountChanged'});
    expect(await otherCloud.listKeys()).toEqual([]);
  });

  test('uploads the whole journal once accepted', async () => {
    await first.acceptAccount();
    await syncDevices(first);
    expect(await readCloudText(otherCloud)).toContain('original');
  });
});
