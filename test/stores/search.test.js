import {writeSampleJournal} from '../../dev/sample_journal/write_journal';
import {updateEntry} from '../../src/database/operations/entry_operations';
import {getPageSize} from '../../src/ink/page_layout';
import {UNFILED} from '../../src/utils/collections';
import {addCalendarDays} from '../../src/utils/dates';
import {createInk, launchJournal} from '../support/journal_fixture';

let journal;
let search;

beforeEach(async () => {
  journal = await launchJournal();
  ({search} = journal);
});

async function findPageIds(query, filters) {
  await search.updateCriteria({query, ...filters});
  return search.results.map(result => result.page.id);
}

async function findAllPageIds(query) {
  await findPageIds(query);
  while (search.hasMore) {
    await search.loadMore();
  }
  return search.results.map(result => result.page.id);
}

const addTypedEntry = (typedText, fields) =>
  journal.addEntry({pages: [{typedText}], ...fields});

test.each([
  ['typed text', {pages: [{typedText: 'by the river'}]}],
  ['recognised text', {pages: [{recognisedText: 'by the river'}]}],
  ['a title', {title: 'By the river'}],
  ['a prompt', {promptText: 'Which river do you know best?'}],
])('matches %s', async (_, fields) => {
  const {pageIds} = await journal.addEntry(fields);

  expect(await findPageIds('River')).toEqual(pageIds);
});

test.each([
  ['cafe', 'Un CAFÉ noir'],
  ['CAFÉ', 'a cafe\u0301'],
  ['strasse', 'Hauptstraße'],
  ['istanbul', 'İstanbul'],
  ['ПРИВЕТ', 'привет'],
  ['οδος', 'ΟΔΌΣ'],
  ['語', '日本語'],
  ['한', '한국어'],
  ['مرحبا', 'مَرْحَبًا'],
  ['😀', 'a good day 😀'],
  ["don't", 'I don’t mind'],
  [' early  walk ', 'the early\nwalk'],
])('"%s" finds "%s"', async (query, typedText) => {
  const {pageIds} = await addTypedEntry(typedText);
  await addTypedEntry('unrelated');

  expect(await findPageIds(query)).toEqual(pageIds);
});

test.each(['%', '_', '\\', "'", '"', "'; --"])(
  'treats %s as text',
  async query => {
    const {pageIds} = await addTypedEntry(`before ${query} after`);
    await addTypedEntry('before x after');

    expect(await findPageIds(query)).toEqual(pageIds);
  },
);

test.each(['', '  ', '\u0301'])(
  'the blank query "%s" finds nothing',
  async query => {
    await addTypedEntry('two words');

    expect(await findPageIds(query)).toEqual([]);
  },
);

test('gives each matching page with its number', async () => {
  const texts = ['river', 'hill', 'river'];
  await journal.addEntry({pages: texts.map(typedText => ({typedText}))});

  await findPageIds('river');

  expect(search.results.map(({page}) => page.pageNumber)).toEqual([1, 3]);
});

test('a matching title adds no result when a page matches too', async () => {
  const {pageIds} = await journal.addEntry({
    title: 'River',
    pages: [{typedText: 'hill'}, {typedText: 'river'}],
  });

  expect(await findPageIds('river')).toEqual([pageIds[1]]);
});

test('excludes Trash', async () => {
  const {id} = await addTypedEntry('river');
  await journal.library.trashEntry(id);

  expect(await findPageIds('river')).toEqual([]);
});

test('erased handwriting stops matching', async () => {
  const {pageIds} = await journal.addEntry({
    pages: [{strokesBlob: createInk('river'), recognisedText: 'river'}],
  });

  await journal.editPage(pageIds[0], {strokesBlob: null});

  expect(await findPageIds('river')).toEqual([]);
});

test('filters by folder', async () => {
  const folderId = await journal.library.saveFolder({name: 'Travel'});
  const filed = await addTypedEntry('river', {folderId});
  const unfiled = await addTypedEntry('river');

  expect(await findPageIds('river', {collectionId: folderId})).toEqual(
    filed.pageIds,
  );
  expect(await findPageIds('river', {collectionId: UNFILED})).toEqual(
    unfiled.pageIds,
  );
});

test('filters by source', async () => {
  const {pageIds} = await addTypedEntry('river', {promptText: 'Where?'});
  await addTypedEntry('river');

  expect(await findPageIds('river', {kind: 'guided'})).toEqual(pageIds);
});

test('shows the results of the last keystroke', async () => {
  await addTypedEntry('rice');
  const {pageIds} = await addTypedEntry('river');

  search.updateCriteria({query: 'ri'});
  await Promise.resolve();

  expect(await findPageIds('riv')).toEqual(pageIds);
});

test('visible results follow a commit', async () => {
  search.setVisible(true);
  await findPageIds('river');

  await addTypedEntry('river');

  expect(search.results).toHaveLength(1);
});

test.each([
  ['a rare word', 'bread'],
  ['a common letter', 'e'],
])('paging returns every page with %s once, newest first', async (_, query) => {
  await journal.database.write(session =>
    writeSampleJournal(session, {
      size: 700,
      pageSize: getPageSize(0),
      sampleRate: 5,
    }),
  );
  const expectedRows = await journal.database.read(session =>
    session.execute(
      `SELECT pages.id FROM pages JOIN entries ON entries.id = entryId
       WHERE deletedAt IS NULL
         AND instr(lower(typedText || coalesce(recognisedText, '')), ?)
       ORDER BY date DESC, createdAt DESC, position`,
      [query],
    ),
  );

  await findAllPageIds(query);

  const textMatches = search.results.filter(({page}) =>
    `${page.typedText}${page.recognisedText ?? ''}`
      .toLowerCase()
      .includes(query),
  );
  expect(textMatches.length).toBeGreaterThan(0);
  expect(textMatches.map(({page}) => page.id)).toEqual(
    expectedRows.map(row => row.id),
  );
});

test('finds every page of a word that is common only in old entries', async () => {
  const expectedPageIds = [];
  for (let index = 0; index < 1200; index += 1) {
    const isOld = index < 350;
    const {pageIds} = await addTypedEntry(isOld ? 'lighthouse' : 'river', {
      date: addCalendarDays('2020-01-01', index),
    });
    expectedPageIds.unshift(...(isOld ? pageIds : []));
  }

  expect(await findAllPageIds('lighthouse')).toEqual(expectedPageIds);
});

test('an entry moved to a later date leads the first batch', async () => {
  const moved = await journal.addEntry({
    date: '2020-01-01',
    pages: [{typedText: 'river'}, {typedText: 'river'}],
  });
  for (let index = 0; index <= search.batchSize; index += 1) {
    await addTypedEntry('river', {date: addCalendarDays('2021-01-01', index)});
  }

  await journal.database.write(session =>
    updateEntry(session, moved.id, {date: '2022-01-01'}),
  );

  expect((await findPageIds('river')).slice(0, 2)).toEqual(moved.pageIds);
});

test('entries of one date keep the Library’s order across batches after an edit', async () => {
  const entries = [];
  for (let index = 0; index < 20; index += 1) {
    entries.push(await addTypedEntry('river'));
  }
  await journal.editPage(entries[0].pageIds[0], {typedText: 'a river'});

  await findAllPageIds('river');

  expect(search.results.map(({entry}) => entry.id)).toEqual(
    journal.library.entries.map(entry => entry.id),
  );
});
