import {openDatabase} from '../../src/database/database';
import {buildJournalEntry} from '../../src/database/operations/entry_operations';
import {
  addPage,
  buildPage,
  deletePage,
  restorePageVersion,
  savePage,
} from '../../src/database/operations/page_operations';
import {movePage} from '../../src/database/operations/page_order_operations';
import {
  purgeEntry,
  purgeExpiredRecords,
  trashEntry,
} from '../../src/database/operations/trash_operations';
import {getEntry} from '../../src/database/repositories/entry_repository';
import {
  getPage,
  listPageHeaders,
  updateRecognisedText,
} from '../../src/database/repositories/page_repository';
import {listPageVersions} from '../../src/database/repositories/page_version_repository';
import {RETENTION_MS} from '../../src/utils/retention';
import {createSqliteDriver} from '../support/sqlite_driver';

const entry = buildJournalEntry({id: 'entry', date: '2027-01-11'});
let database;
let currentTime;

beforeEach(async () => {
  currentTime = 1_800_000_000_000;
  database = await openDatabase(createSqliteDriver(), {
    getTime: () => currentTime,
  });
});

const write = (operation, argument) =>
  database.write(session => operation(session, argument));
const read = (query, argument) =>
  database.read(session => query(session, argument));

function addTextPage(typedText, index) {
  const page = buildPage({id: database.createId(), width: 390, height: 700});
  return write(addPage, {entry, page: {...page, typedText}, index});
}

const editPage = (page, changes) =>
  write(savePage, {entry, page: {...page, ...changes}});

async function listPageTexts() {
  const headers = await read(listPageHeaders, entry.id);
  const pages = await Promise.all(headers.map(({id}) => read(getPage, id)));
  return pages.map(page => page.typedText);
}

describe('order', () => {
  test('a page is inserted at its index', async () => {
    await addTextPage('first');
    await addTextPage('third');
    await addTextPage('second', 2);

    expect(await listPageTexts()).toEqual(['first', 'second', 'third']);
  });

  test('repeated insertion at one index keeps the order', async () => {
    await addTextPage('first');
    const texts = Array.from({length: 70}, (_, index) => `page ${index}`);
    for (const text of texts) {
      await addTextPage(text, 2);
    }

    expect(await listPageTexts()).toEqual(['first', ...texts.reverse()]);
  });

  test('a page moves to its index', async () => {
    const page = await addTextPage('moved');
    await addTextPage('first');
    await addTextPage('third');

    await write(movePage, {entryId: entry.id, pageId: page.id, index: 2});

    expect(await listPageTexts()).toEqual(['first', 'moved', 'third']);
  });

  test('deleting a page renumbers the rest from 1', async () => {
    const firstPage = await addTextPage('first');
    const secondPage = await addTextPage('second');

    await write(deletePage, firstPage.id);

    expect(await read(listPageHeaders, entry.id)).toMatchObject([
      {id: secondPage.id, index: 1},
    ]);
  });
});

describe('earlier versions', () => {
  test('deleting the only page clears it', async () => {
    const page = await addTextPage('only');

    await write(deletePage, page.id);

    expect(await listPageTexts()).toEqual(['']);
  });

  test('a deleted page is restored to its index', async () => {
    await addTextPage('first');
    const page = await addTextPage('second');
    await addTextPage('third');
    const {versionId} = await write(deletePage, page.id);

    await write(restorePageVersion, versionId);

    expect(await listPageTexts()).toEqual(['first', 'second', 'third']);
  });

  test('restoring a cleared page keeps what was written since', async () => {
    const page = await addTextPage('before');
    const {versionId} = await write(deletePage, page.id);
    await editPage(await read(getPage, page.id), {typedText: 'after'});

    await write(restorePageVersion, versionId);

    expect(await listPageTexts()).toEqual(['after', 'before']);
  });

  test.each([
    [RETENTION_MS - 1, 1],
    [RETENTION_MS, 0],
  ])('%i ms after a deletion, %i versions remain', async (age, count) => {
    await write(deletePage, (await addTextPage('text')).id);
    currentTime += age;

    await write(purgeExpiredRecords);

    expect(await read(listPageVersions, entry.id)).toHaveLength(count);
  });
});

describe('saving', () => {
  test('saving over an unseen revision keeps it as an earlier version', async () => {
    const page = await addTextPage('common');
    await editPage(page, {typedText: 'other device'});
    await editPage(page, {typedText: 'this device'});

    const [version] = await read(listPageVersions, entry.id);
    await write(restorePageVersion, version.id);

    expect(await listPageTexts()).toEqual(['this device', 'other device']);
  });

  test('saving a page of a purged entry recreates the entry', async () => {
    const page = await addTextPage('before');
    await write(purgeEntry, entry.id);

    await editPage(page, {typedText: 'after'});

    expect(await listPageTexts()).toEqual(['after']);
  });

  test('saving a page takes its entry out of Trash', async () => {
    const page = await addTextPage('before');
    await write(trashEntry, entry.id);

    await editPage(page, {typedText: 'after'});

    expect((await read(getEntry, entry.id)).deletedAt).toBeNull();
  });

  test('updatedAt advances when the clock moves back', async () => {
    const page = await addTextPage('before');
    currentTime -= 60_000;

    const savedPage = await editPage(page, {typedText: 'after'});

    expect(savedPage.updatedAt).toBeGreaterThan(page.updatedAt);
  });

  test.each([
    ['typing keeps', {typedText: 'typed'}, 'river'],
    ['changing ink clears', {strokesBlob: Uint8Array.of(2)}, null],
  ])('%s the recognised text', async (_, changes, expectedText) => {
    const page = await editPage(await addTextPage(''), {
      strokesBlob: Uint8Array.of(1),
    });
    await write(updateRecognisedText, {
      pageId: page.id,
      revision: page.revision,
      recognisedText: 'river',
    });

    await editPage(page, changes);

    expect((await read(getPage, page.id)).recognisedText).toBe(expectedText);
  });
});
