import {
  countEntries,
  getWrittenDates,
  listAnniversaryEntries,
} from '../../src/database/queries/library_queries';
import {ALL_PAGES, TRASH, UNFILED} from '../../src/utils/collections';
import {addCalendarDays} from '../../src/utils/dates';
import {launchJournal} from '../support/journal_fixture';

let journal;
let library;

beforeEach(async () => {
  journal = await launchJournal();
  ({library} = journal);
});

async function listTitles(collectionId = library.collectionId) {
  await library.openCollection(collectionId);
  return library.entries.map(entry => entry.title);
}

async function addEntries(entryCount, getDate) {
  for (let index = 0; index < entryCount; index += 1) {
    await journal.addEntry({date: getDate(index), title: `Entry ${index}`});
  }
}

async function listFolderNames() {
  await journal.waitForReads();
  return library.folders.map(folder => folder.name);
}

describe('the entry list', () => {
  test('is ordered by date, newest first', async () => {
    await journal.addEntry({date: '2027-01-05', title: 'Middle'});
    await journal.addEntry({date: '2027-01-09', title: 'Newest'});
    await journal.addEntry({date: '2026-12-31', title: 'Oldest'});

    expect(await listTitles()).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  test('takes the excerpt from the first page with typed text', async () => {
    await journal.addEntry({
      pages: [{}, {typedText: 'Rain.'}, {typedText: 'Sun.'}],
    });
    await library.refresh();

    expect(library.entries[0].excerpt).toBe('Rain.');
  });

  test('gives the folder, page count and first thumbnail', async () => {
    const folderId = await library.saveFolder({name: 'Travel'});
    const pages = [
      {thumbnail: Uint8Array.of(1)},
      {thumbnail: Uint8Array.of(2)},
    ];

    await journal.addEntry({folderId, pages});

    expect(library.entries).toMatchObject([
      {folderName: 'Travel', pageCount: 2, thumbnail: Uint8Array.of(1)},
    ]);
  });

  test('includes responses, with their prompt', async () => {
    await journal.addEntry({promptText: 'What went well?'});

    expect(library.entries).toMatchObject([
      {kind: 'guided', promptText: 'What went well?'},
    ]);
  });

  test('starts with one batch', async () => {
    await addEntries(30, index => addCalendarDays('2027-01-11', -index));

    expect(library.entries).toHaveLength(library.batchSize);
  });

  test('pages through entries of one date without a gap or a repeat', async () => {
    await addEntries(60, () => '2027-01-11');

    while (library.hasMore) {
      await Promise.all([library.loadMore(), library.loadMore()]);
    }

    expect(library.entries).toHaveLength(60);
    expect(new Set(library.entries.map(entry => entry.id)).size).toBe(60);
  });

  test('keeps its loaded length after a commit', async () => {
    await addEntries(60, () => '2027-01-11');
    await library.loadMore();

    await journal.addEntry();

    expect(library.entries).toHaveLength(2 * library.batchSize);
  });

  test('reads only the changed entry again', async () => {
    await journal.addEntry({date: '2027-01-01'});
    const {pageIds} = await journal.addEntry();
    const [, unchangedSummary] = library.entries;

    await journal.editPage(pageIds[0], {thumbnail: Uint8Array.of(7)});

    expect(library.entries[0].thumbnail).toEqual(Uint8Array.of(7));
    expect(library.entries[1]).toBe(unchangedSummary);
  });

  test('defers commits until it is visible', async () => {
    library.setVisible(false);
    await journal.addEntry();
    expect(library.entries).toHaveLength(0);

    await library.setVisible(true);

    expect(library.entries).toHaveLength(1);
  });

  test('is not empty once an entry is added while it is hidden', async () => {
    library.setVisible(false);

    await journal.addEntry();

    expect(library.isEmpty).toBe(false);
  });

  test('is not empty while an announced entry is being saved', () => {
    library.invalidate();

    expect(library.isEmpty).toBe(false);
  });

  test('is empty after reading a change that added nothing to it', async () => {
    await library.openCollection(TRASH);
    library.setVisible(false);
    await journal.addEntry();

    await library.setVisible(true);

    expect(library.isEmpty).toBe(true);
  });

  test('reports a failed read, and recovers on retry', async () => {
    journal.registry.setState('disk', 'unreadable');
    await library.refresh();
    expect(library.hasFailed).toBe(true);

    journal.registry.setState('disk', 'available');
    await library.refresh();

    expect(library.hasFailed).toBe(false);
  });
});

describe('folders', () => {
  test('an entry moves to a folder', async () => {
    const folderId = await library.saveFolder({name: 'Travel'});
    const {id} = await journal.addEntry({title: 'Lisbon'});

    await library.moveEntry(id, folderId);

    expect(await listTitles(folderId)).toEqual(['Lisbon']);
    expect(await listTitles(UNFILED)).toEqual([]);
  });

  test('an entry whose folderId names no folder is unfiled', async () => {
    await journal.addEntry({title: 'Orphan', folderId: 'missing'});

    expect(await listTitles(UNFILED)).toEqual(['Orphan']);
  });

  test('a new name appears on the folder’s entries', async () => {
    const folderId = await library.saveFolder({name: 'Travel'});
    await journal.addEntry({folderId});

    await library.saveFolder({folderId, name: 'Trips'});

    expect(await listFolderNames()).toEqual(['Trips']);
    expect(library.entries[0].folderName).toBe('Trips');
  });

  test.each(['x', '🌿'.repeat(60)])('accepts the name %s', async name => {
    await library.saveFolder({name});

    expect(await listFolderNames()).toEqual([name]);
  });

  test.each(['', '   ', 'x'.repeat(61)])(
    'rejects the name "%s"',
    async name => {
      await expect(library.saveFolder({name})).rejects.toThrow();
    },
  );

  test('a folder moves to another index', async () => {
    await library.saveFolder({name: 'A'});
    await library.saveFolder({name: 'B'});
    const folderId = await library.saveFolder({name: 'C'});

    await library.moveFolder(folderId, 0);

    expect(await listFolderNames()).toEqual(['C', 'A', 'B']);
  });

  test('deleting a folder moves its entries to Unfiled', async () => {
    const folderId = await library.saveFolder({name: 'Travel'});
    await journal.addEntry({title: 'Lisbon', folderId});

    await library.deleteFolder(folderId);

    expect(await listTitles(UNFILED)).toEqual(['Lisbon']);
  });

  test('deleting the open folder opens All pages', async () => {
    const folderId = await library.saveFolder({name: 'Travel'});
    await library.openCollection(folderId);

    await library.deleteFolder(folderId);
    await journal.waitForReads();

    expect(library.collectionId).toBe(ALL_PAGES);
  });

  test('each collection counts its own entries', async () => {
    const folderId = await library.saveFolder({name: 'Travel'});
    await journal.addEntry({folderId});
    await journal.addEntry();
    await journal.addEntry({folderId: 'missing'});
    await library.trashEntry((await journal.addEntry({folderId})).id);

    expect(await journal.database.read(countEntries)).toEqual({
      [ALL_PAGES]: 3,
      [UNFILED]: 2,
      [TRASH]: 1,
      [folderId]: 1,
    });
  });
});

describe('days', () => {
  test('a date has writing only if an entry outside Trash is on it', async () => {
    await journal.addEntry({date: '2027-01-01'});
    await journal.addEntry({date: '2027-02-01'});
    await library.trashEntry((await journal.addEntry({date: '2027-01-02'})).id);

    const dates = await journal.database.read(session =>
      getWrittenDates(session, '2027-01-01', '2027-01-31'),
    );

    expect([...dates]).toEqual(['2027-01-01']);
  });

  test('On this day has the same date of earlier years only', async () => {
    for (const date of [
      '2027-01-11',
      '2026-01-11',
      '2026-01-12',
      '2019-01-11',
    ]) {
      await journal.addEntry({date});
    }

    const entries = await journal.database.read(session =>
      listAnniversaryEntries(session, '2027-01-11'),
    );

    expect(entries.map(entry => entry.date)).toEqual([
      '2026-01-11',
      '2019-01-11',
    ]);
  });
});
