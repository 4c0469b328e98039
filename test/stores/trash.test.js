import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {deletePage} from '../../src/database/operations/page_operations';
import {trashEntry} from '../../src/database/operations/trash_operations';
import {SAVE_FAILURE_MESSAGE} from '../../src/stores/Library';
import {ALL_PAGES, TRASH, UNFILED} from '../../src/utils/collections';
import {DAY_MS} from '../../src/utils/dates';
import {createInk, launchJournal} from '../support/journal_fixture';
import {createSqliteDriver} from '../support/sqlite_driver';

let directory;
let journal;
let library;

async function launchOnFile() {
  journal = await launchJournal({
    database: createSqliteDriver(path.join(directory, 'journal.sqlite')),
  });
  ({library} = journal);
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayleaf-trash-'));
  return launchOnFile();
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

async function listIds(collectionId) {
  await library.openCollection(collectionId);
  return library.entries.map(entry => entry.id);
}

async function addTrashedEntry({daysAgo = 0, ...fields} = {}) {
  const {id} = await journal.addEntry(fields);
  await journal.database.write(session =>
    trashEntry({...session, time: session.time - daysAgo * DAY_MS}, id),
  );
  return id;
}

/** Returns the bytes of the database file and of any journal file beside it. */
function readStoredBytes() {
  return Buffer.concat(
    fs
      .readdirSync(directory)
      .map(name => fs.readFileSync(path.join(directory, name))),
  );
}

test('a trashed entry moves from All pages to Trash', async () => {
  const {id} = await journal.addEntry();

  await library.trashEntry(id);

  expect(await listIds(ALL_PAGES)).toEqual([]);
  expect(await listIds(TRASH)).toEqual([id]);
});

test('Undo restores a trashed entry', async () => {
  const {id} = await journal.addEntry();
  await library.trashEntry(id);

  journal.notices.runAction();

  expect(await listIds(ALL_PAGES)).toEqual([id]);
});

test('on a full disk the entry stays and the user is told', async () => {
  const {id} = await journal.addEntry();
  journal.registry.setState('disk', 'full');

  await library.trashEntry(id);

  expect(journal.notices.current.message).toBe(SAVE_FAILURE_MESSAGE);
  expect(await listIds(ALL_PAGES)).toEqual([id]);
});

test('Trash lists the most recently deleted entry first', async () => {
  const earlierId = await addTrashedEntry({date: '2027-01-11', daysAgo: 5});
  const laterId = await addTrashedEntry({date: '2020-01-01', daysAgo: 1});

  expect(await listIds(TRASH)).toEqual([laterId, earlierId]);
});

test('Restore returns an entry to its folder', async () => {
  const folderId = await library.saveFolder({name: 'Travel'});
  const id = await addTrashedEntry({folderId});

  await library.restoreEntry(id);

  expect(await listIds(folderId)).toEqual([id]);
});

test('restoring an entry whose folder is gone puts it in Unfiled', async () => {
  const folderId = await library.saveFolder({name: 'Travel'});
  const id = await addTrashedEntry({folderId});
  await library.deleteFolder(folderId);

  await library.restoreEntry(id);

  expect(await listIds(UNFILED)).toEqual([id]);
});

test('emptying Trash deletes only the entries in it', async () => {
  await addTrashedEntry();
  const {id} = await journal.addEntry();

  await library.emptyTrash();

  expect(await listIds(TRASH)).toEqual([]);
  expect(await listIds(ALL_PAGES)).toEqual([id]);
});

test('Delete forever spares an entry that has left Trash', async () => {
  const id = await addTrashedEntry();
  await library.restoreEntry(id);

  await library.purgeEntry(id);

  expect(await listIds(ALL_PAGES)).toEqual([id]);
});

test('launch purges entries after 30 days, and none sooner', async () => {
  await addTrashedEntry({daysAgo: 30});
  const keptId = await addTrashedEntry({daysAgo: 29.9});

  await launchOnFile();

  expect(await listIds(TRASH)).toEqual([keptId]);
});

test('purged writing is absent from the database file', async () => {
  const strokesBlob = createInk('a private page');
  const {id, pageIds} = await journal.addEntry({
    title: 'secrettitle',
    pages: [
      {typedText: 'secretdraft'},
      {typedText: 'secretversion'},
      {strokesBlob, recognisedText: 'secretink'},
    ],
  });
  await journal.addEntry({title: 'A neighbouring row'});
  await journal.editPage(pageIds[0], {typedText: 'secrettext '.repeat(5000)});
  await journal.database.write(session => deletePage(session, pageIds[1]));
  const fragments = ['secret', Buffer.from(strokesBlob.slice(40, 72))];
  const findFragments = () =>
    fragments.filter(fragment => readStoredBytes().includes(fragment));
  await library.trashEntry(id);
  expect(findFragments()).toEqual(fragments);

  await library.purgeEntry(id);

  expect(findFragments()).toEqual([]);
});
