import {createFolder} from '../../src/database/operations/folder_operations';
import {deletePage} from '../../src/database/operations/page_operations';
import {insertPromptSet} from '../../src/database/repositories/prompt_repository';
import {writeBackup} from '../../src/export/backup/write_backup';
import {writePdf} from '../../src/export/pdf/write_pdf';
import {readSheetLines} from '../support/read_pdf';
import {createArchive, readJournal, restoreArchive} from './backups';
import {
  addEntry,
  collectOutput,
  createTestStroke,
  openJournal,
  PROMPT,
  runWriter,
} from './journal';

const TABLE_COLUMNS = {
  folders: 'id name sortIndex createdAt fieldTimes',
  prompts: 'id source date slot text storySummary storyAttribution fetchedAt',
  promptSets: 'source date',
  entries:
    'id kind date folderId promptId title createdAt updatedAt deletedAt fieldTimes',
  pages:
    'id entryId position positionUpdatedAt revision updatedAt width height lineSpacing mode thumbnail recognisedText',
  pageVersions: 'id entryId pageId reason replacedAt position updatedAt',
};
const COLUMNS = Object.entries(TABLE_COLUMNS).flatMap(([table, columns]) =>
  columns.split(' ').map(column => [table, column]),
);
const ODD_VALUES = ['', 'x'.repeat(200), -1.5, 1e300, Uint8Array.of(0, 255)];

/** Returns a journal with one row in each table, after running `sql` on it. */
async function createDamagedJournal(sql, parameters) {
  const {database} = await openJournal();
  const folder = await database.write(session => createFolder(session, 'Sea'));
  const {pages} = await addEntry(database, {
    prompt: PROMPT,
    title: 'Harbour',
    folderId: folder.id,
    pages: [
      {typedText: 'kept', strokes: [createTestStroke([[1, 2]])]},
      {typedText: 'deleted'},
    ],
  });
  await database.write(async session => {
    await insertPromptSet(session, {...PROMPT, prompts: []});
    await deletePage(session, pages[1].id);
  });
  await database.read(async session => {
    await session.execute('PRAGMA foreign_keys = OFF');
    await session.execute('PRAGMA ignore_check_constraints = ON');
    await session.execute(sql, parameters);
  });
  return database;
}

async function restoreIntoEmptyJournal(source) {
  const {database} = await openJournal();
  await restoreArchive(database, await createArchive(source));
  return readJournal(database);
}

async function findDamage(database) {
  const output = {length: 0, async write() {}};
  return (await runWriter(writeBackup, output, {database})).damageByTable;
}

const listWriting = ({pages, pageVersions}) =>
  [...pages, ...pageVersions].map(row => [row.typedText, row.strokesBlob]);

test.each(COLUMNS)(
  'all the writing is restored whatever %s.%s holds',
  async (table, column) => {
    for (const value of ODD_VALUES) {
      const source = await createDamagedJournal(
        `UPDATE ${table} SET ${column} = ?`,
        [value],
      );
      const writing = await source.read(async session => ({
        pages: await session.execute('SELECT * FROM pages'),
        pageVersions: await session.execute('SELECT * FROM pageVersions'),
      }));

      const journal = await restoreIntoEmptyJournal(source);

      expect(listWriting(journal)).toEqual(listWriting(writing));
    }
  },
);

test('an entry with a damaged date takes the date of its creation', async () => {
  const source = await createDamagedJournal("UPDATE entries SET date = '?'");

  const {entries} = await restoreIntoEmptyJournal(source);

  expect(entries).toMatchObject([
    {
      title: 'Harbour',
      date: new Date(entries[0].createdAt).toLocaleDateString('sv'),
    },
  ]);
});

test('typed text that is stored as bytes is restored as text', async () => {
  const source = await createDamagedJournal(
    'UPDATE pages SET typedText = CAST(typedText AS BLOB)',
  );

  expect((await restoreIntoEmptyJournal(source)).pages).toMatchObject([
    {typedText: 'kept'},
  ]);
});

test.each([
  ['SELECT 1', {}],
  [
    'UPDATE pages SET lineSpacing = -1, width = 0',
    {pages: {rowCount: 1, fields: ['width', 'lineSpacing']}},
  ],
  [
    "UPDATE prompts SET id = '?'",
    {
      prompts: {rowCount: 1, fields: ['text']},
      entries: {rowCount: 1, fields: ['kind', 'promptId']},
    },
  ],
])('reports the damage after %s', async (sql, expectedDamage) => {
  expect(await findDamage(await createDamagedJournal(sql))).toEqual(
    expectedDamage,
  );
});

test.each([
  "UPDATE folders SET createdAt = '?'",
  "UPDATE entries SET date = '?', fieldTimes = '{'",
  "UPDATE pages SET position = '?'",
])('a journal accepts its own backup after %s', async sql => {
  const database = await createDamagedJournal(sql);

  const result = await restoreArchive(database, await createArchive(database));

  expect(result.hasChanges).toBe(false);
});

test.each([
  "UPDATE entries SET date = '?', title = x'00'",
  "UPDATE pages SET lineSpacing = 0, width = '?'",
])('a PDF holds the writing after %s', async sql => {
  const database = await createDamagedJournal(sql);

  const pdf = await collectOutput(writePdf, {database});

  expect(readSheetLines(pdf)[0]).toContain('kept');
});
