import {updateEntry} from '../../src/database/operations/entry_operations';
import {
  createFolder,
  renameFolder,
} from '../../src/database/operations/folder_operations';
import {savePage} from '../../src/database/operations/page_operations';
import {
  purgeEntry,
  purgeExpiredRecords,
  trashEntry,
} from '../../src/database/operations/trash_operations';
import {createJob} from '../../src/export/job';
import {DAY_MS} from '../../src/utils/dates';
import {createArchive, readJournal, readTable, restoreArchive} from './backups';
import {addEntry, openJournal, PROMPT} from './journal';

/** Returns two journals, on one clock, that hold the same folder and entry. */
async function openTwoDevices() {
  const {database: first, clock} = await openJournal();
  const {database: second} = await openJournal({clock});
  const folder = await first.write(session => createFolder(session, 'Walks'));
  const {
    entry,
    pages: [page],
  } = await addEntry(first, {pages: [{typedText: 'original'}]});
  await restoreArchive(second, await createArchive(first));

  function edit(database, operation) {
    clock.time += 1000;
    return database.write(operation);
  }

  return {
    first,
    second,
    clock,
    folder,
    entry,
    edit,
    type: (database, typedText) =>
      edit(database, session =>
        savePage(session, {entry, page: {...page, typedText}}),
      ),
    restoreFirstOntoSecond: async () =>
      restoreArchive(second, await createArchive(first)),
  };
}

async function readTexts(database) {
  const {pages, pageVersions} = await readJournal(database);
  return {
    pages: pages.map(page => page.typedText).sort(),
    versions: pageVersions.map(version => version.typedText).sort(),
  };
}

test('keeps a newer local page, with the backup’s as an earlier version', async () => {
  const {second, type, restoreFirstOntoSecond} = await openTwoDevices();
  await type(second, 'newer');

  await restoreFirstOntoSecond();

  expect(await readTexts(second)).toEqual({
    pages: ['newer'],
    versions: ['original'],
  });
});

test('takes a newer page, with the local one as an earlier version', async () => {
  const {first, second, type, restoreFirstOntoSecond} = await openTwoDevices();
  await type(second, 'older');
  await type(first, 'newer');

  await restoreFirstOntoSecond();

  expect(await readTexts(second)).toEqual({
    pages: ['newer'],
    versions: ['older'],
  });
});

test.each(['first', 'second'])(
  'adds nothing the second time after an edit on the %s device',
  async name => {
    const devices = await openTwoDevices();
    await devices.type(devices[name], 'edited');
    await devices.restoreFirstOntoSecond();
    const expectedJournal = await readJournal(devices.second);

    const result = await devices.restoreFirstOntoSecond();

    expect(result.hasChanges).toBe(false);
    expect(await readJournal(devices.second)).toEqual(expectedJournal);
  },
);

test('merges an entry field by field', async () => {
  const {first, second, entry, edit, restoreFirstOntoSecond} =
    await openTwoDevices();
  await edit(first, session =>
    updateEntry(session, entry.id, {title: 'Older', date: '2026-01-01'}),
  );
  await edit(second, session =>
    updateEntry(session, entry.id, {title: 'Newer'}),
  );

  await restoreFirstOntoSecond();

  expect(await readTable(second, 'entries')).toMatchObject([
    {title: 'Newer', date: '2026-01-01'},
  ]);
});

test('keeps a folder’s newer name', async () => {
  const {second, folder, edit, restoreFirstOntoSecond} = await openTwoDevices();
  await edit(second, session => renameFolder(session, folder.id, 'Hikes'));

  await restoreFirstOntoSecond();

  expect(await readTable(second, 'folders')).toMatchObject([{name: 'Hikes'}]);
});

test('joins two responses to one prompt', async () => {
  const {first, second, restoreFirstOntoSecond} = await openTwoDevices();
  await addEntry(first, {prompt: PROMPT, pages: [{typedText: 'first'}]});
  await addEntry(second, {prompt: PROMPT, pages: [{typedText: 'second'}]});

  await restoreFirstOntoSecond();

  expect(await readTable(second, 'entries')).toHaveLength(2);
  expect((await readTexts(second)).pages).toEqual([
    'first',
    'original',
    'second',
  ]);
});

test('never moves a local entry to Trash', async () => {
  const {first, second, entry, edit, restoreFirstOntoSecond} =
    await openTwoDevices();
  await edit(first, session => trashEntry(session, entry.id));

  await restoreFirstOntoSecond();

  expect(await readTable(second, 'entries')).toMatchObject([{deletedAt: null}]);
});

test('gives an entry whose time in Trash has ended 30 more days', async () => {
  const {first, clock, entry, edit} = await openTwoDevices();
  await edit(first, session => trashEntry(session, entry.id));
  clock.time += 90 * DAY_MS;
  const {database} = await openJournal({clock});

  await restoreArchive(database, await createArchive(first));
  await database.write(purgeExpiredRecords);

  expect(await readTable(database, 'entries')).toMatchObject([
    {deletedAt: clock.time},
  ]);
});

test('supersedes the tombstones of an entry deleted forever', async () => {
  const {second, entry, edit, restoreFirstOntoSecond} = await openTwoDevices();
  await edit(second, session => purgeEntry(session, entry.id));

  await restoreFirstOntoSecond();

  expect((await readTexts(second)).pages).toEqual(['original']);
  expect(await readTable(second, 'tombstones')).toEqual([]);
});

test('queues what it adds for sync', async () => {
  const {second} = await openTwoDevices();

  const changes = await readTable(second, 'pendingChanges');

  expect(changes.map(change => change.recordType)).toEqual([
    'entry',
    'folder',
    'page',
  ]);
});

test('changes nothing when cancelled at its last row', async () => {
  const {first} = await openTwoDevices();
  const {database} = await openJournal();
  const expectedJournal = await readJournal(database);
  const job = createJob();
  let rowCount = 0;
  const cancellingJob = {
    checkpoint() {
      rowCount += 1;
      if (rowCount === 3) {
        job.cancel();
      }
      return job.checkpoint();
    },
  };

  await expect(
    restoreArchive(database, await createArchive(first), cancellingJob),
  ).rejects.toMatchObject({code: 'cancelled'});

  expect(await readJournal(database)).toEqual(expectedJournal);
});

test('changes nothing when SQLite runs out of space partway', async () => {
  const {first} = await openTwoDevices();
  const typedText = 'x'.repeat(50000);
  await addEntry(first, {pages: Array(10).fill({typedText})});
  const {database} = await openJournal();
  await addEntry(database, {title: 'Local'});
  const expectedJournal = await readJournal(database);
  await database.read(async session => {
    const {page_count: pageCount} = await session.getRow('PRAGMA page_count');
    await session.execute(`PRAGMA max_page_count = ${pageCount + 100}`);
  });

  await expect(
    restoreArchive(database, await createArchive(first)),
  ).rejects.toMatchObject({code: 'SQLITE_FULL'});

  expect(await readJournal(database)).toEqual(expectedJournal);
});

test('returns an entry from Trash if the backup has later writing in it', async () => {
  const {first, second, entry, edit, type, restoreFirstOntoSecond} =
    await openTwoDevices();
  await edit(second, session => trashEntry(session, entry.id));
  await type(first, 'written after it was trashed');

  await restoreFirstOntoSecond();

  expect(await readTable(second, 'entries')).toMatchObject([{deletedAt: null}]);
});

test('leaves in Trash an entry that was trashed after the backup', async () => {
  const {second, entry, edit, restoreFirstOntoSecond} = await openTwoDevices();
  const trashedEntry = await edit(second, session =>
    trashEntry(session, entry.id),
  );

  await restoreFirstOntoSecond();

  expect(await readTable(second, 'entries')).toMatchObject([
    {deletedAt: trashedEntry.deletedAt},
  ]);
});
