import {updateEntry} from '../../src/database/operations/entry_operations';
import {deletePage} from '../../src/database/operations/page_operations';
import {
  purgeEntry,
  purgeExpiredRecords,
  restoreEntry,
  trashEntry,
} from '../../src/database/operations/trash_operations';
import {DAY_MS} from '../../src/utils/dates';
import {
  buildPrompt,
  createDevice,
  createSyncedPair,
  expectTexts,
  readCloudText,
  syncDevices,
  syncOneBatch,
} from './support/device';
import {createBackup, restoreBackup} from './support/journal';

let cloud, first, second, pageId, entryId;

beforeEach(async () => {
  ({cloud, first, second, pageId, entryId} = await createSyncedPair());
});

async function deleteForever(device, id) {
  await device.edit(trashEntry, id);
  await device.edit(purgeEntry, id);
}

async function listTrashFlags(device) {
  const {entries} = await device.dump();
  return entries.map(entry => entry.deletedAt !== null);
}

test('a trashed entry is in Trash everywhere', async () => {
  await first.edit(trashEntry, entryId);
  await syncDevices(first, second);
  expect(await listTrashFlags(second)).toEqual([true]);
});

test('a trashed entry reaches a new device in Trash', async () => {
  await first.edit(trashEntry, entryId);
  const third = await createDevice(cloud);
  await syncDevices(first, third);
  expect(await listTrashFlags(third)).toEqual([true]);
});

test('a purged entry stays deleted when an unchanged device returns 45 days later', async () => {
  await deleteForever(first, entryId);
  await first.sync();
  first.time += 45 * DAY_MS;
  second.time += 45 * DAY_MS;
  await first.edit(purgeExpiredRecords);
  await cloud.expireCursors();
  await syncDevices(second, first);
  expect((await first.dump()).entries).toEqual([]);
  expect((await second.dump()).entries).toEqual([]);
});

describe.each([
  ['deleting', () => [first, second]],
  ['editing', () => [second, first]],
])('when the %s device syncs first', (side, getOrder) => {
  test('a concurrent edit survives Delete forever', async () => {
    await second.writePage({pageId, typedText: 'edited'});
    await deleteForever(first, entryId);
    await expectTexts(getOrder(), {pages: ['edited'], versions: []});
    expect(await listTrashFlags(first)).toEqual([false]);
  });

  test('a concurrent edit takes the entry out of Trash', async () => {
    await second.writePage({pageId, typedText: 'edited'});
    await first.edit(trashEntry, entryId);
    await syncDevices(...getOrder());
    expect(await listTrashFlags(first)).toEqual([false]);
  });

  test('an entry restored on one device survives its expiry on another', async () => {
    await first.edit(trashEntry, entryId);
    await syncDevices(first, second);
    await second.edit(restoreEntry, entryId);
    first.time += 31 * DAY_MS;
    await first.edit(purgeExpiredRecords);
    await expectTexts(getOrder(), {pages: ['original'], versions: []});
  });
});

test('an entry that both devices trashed stays deleted once one purges it', async () => {
  await second.edit(trashEntry, entryId);
  await deleteForever(first, entryId);
  await syncDevices(first, second);
  expect((await second.dump()).entries).toEqual([]);
});

describe('Delete forever', () => {
  beforeEach(async () => {
    await first.edit(updateEntry, entryId, {title: 'secret title'});
    await first.writePage({pageId, typedText: 'secret version'});
    await first.edit(deletePage, pageId);
    await first.writePage({pageId, typedText: 'secret page'});
    await syncDevices(first, second);
  });

  test('removes the pages and earlier versions on other devices', async () => {
    await deleteForever(second, entryId);
    await expectTexts([second, first], {pages: [], versions: []});
  });

  test('removes every cloud copy in the same sync', async () => {
    expect(await readCloudText(cloud)).toContain('secret version');
    await deleteForever(second, entryId);
    await second.sync();
    expect(await readCloudText(cloud)).not.toContain('secret');
  });
});

test('answering a prompt again supersedes the tombstone of its response', async () => {
  await deleteForever(first, entryId);
  const page = await first.writePage({prompt: buildPrompt(), typedText: 'old'});
  await syncDevices(first, second);
  await deleteForever(first, page.entryId);
  await syncDevices(first, second);
  second.time -= DAY_MS;
  await second.writePage({prompt: buildPrompt(), typedText: 'new'});
  await expectTexts([second, first], {pages: ['new'], versions: []});
  expect(await listTrashFlags(first)).toEqual([false]);
});

describe('restoring a backup supersedes the tombstone', () => {
  let backup;

  beforeEach(async () => {
    backup = await createBackup(first);
    await deleteForever(first, entryId);
    await first.sync();
  });

  test('on a device that has received it', async () => {
    await second.sync();
    await restoreBackup(second, backup);
    await expectTexts([second, first], {pages: ['original'], versions: []});
  });

  test('on a device that has never synced', async () => {
    const third = await createDevice(cloud);
    await restoreBackup(third, backup);
    await expectTexts([third, first], {pages: ['original'], versions: []});
  });

  test('on a device that deleted the entry too, between two syncs', async () => {
    await deleteForever(second, entryId);
    await restoreBackup(second, backup);
    await expectTexts([second, first], {pages: ['original'], versions: []});
  });
});

test('an earlier version that the trashing device had not seen takes the entry out of Trash', async () => {
  await second.writePage({pageId, typedText: 'loser'});
  first.time += 60000;
  await first.writePage({pageId, typedText: 'winner'});
  await first.sync();
  await first.edit(trashEntry, entryId);
  await syncOneBatch(second);
  await first.sync();
  expect((await first.readTexts()).versions).toEqual(['loser']);
  expect(await listTrashFlags(first)).toEqual([false]);
});

test('a concurrent change of title survives Delete forever, with a blank page', async () => {
  await second.edit(updateEntry, entryId, {title: 'Renamed'});
  await deleteForever(first, entryId);
  await expectTexts([first, second], {pages: [''], versions: []});
  expect((await first.dump()).entries).toMatchObject([{title: 'Renamed'}]);
});
