// Every release must open the files in test/fixtures. Never regenerate them: a
// new format version gets new files.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import {MIGRATIONS} from '../../src/database/migrations';
import {decodeStrokes} from '../../src/ink/codec';
import {decodeThumbnail} from '../../src/ink/thumbnail';
import {createSqliteDriver} from '../support/sqlite_driver';
import {inspectArchive, readJournal, restoreArchive} from './backups';
import {openJournal, PROMPT} from './journal';

const getDatabasePath = version =>
  path.join(__dirname, `../fixtures/journal_v${version}.sqlite`);
const ARCHIVE = new Uint8Array(
  fs.readFileSync(path.join(__dirname, '../fixtures/backup_v1.zip')),
);

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayleaf-fixture-'));
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

async function openDatabaseFixture(version) {
  const copyPath = path.join(directory, 'journal.sqlite');
  fs.copyFileSync(getDatabasePath(version), copyPath);
  return (await openJournal({driver: createSqliteDriver(copyPath)})).database;
}

async function restoreArchiveFixture() {
  const {database} = await openJournal();
  await restoreArchive(database, ARCHIVE);
  return database;
}

function describePage({typedText, strokesBlob, thumbnail}) {
  const tools = decodeStrokes(strokesBlob).map(stroke => stroke.tool);
  return `${decodeThumbnail(thumbnail).width}: ${typedText || tools}`;
}

test('the version 1 database is migrated to the latest schema', async () => {
  const original = new Database(getDatabasePath(1), {readonly: true});
  const originalVersion = original.pragma('user_version', {simple: true});
  original.close();

  const database = await openDatabaseFixture(1);

  expect(originalVersion).toBe(1);
  expect(
    await database.read(session => session.getRow('PRAGMA user_version')),
  ).toEqual({user_version: MIGRATIONS.length});
});

test.each([
  ['version 1 database', () => openDatabaseFixture(1)],
  ['version 3 database', () => openDatabaseFixture(3)],
  ['version 1 archive', restoreArchiveFixture],
])('the %s opens whole', async (_, openFixture) => {
  const journal = await readJournal(await openFixture());

  expect(journal.folders).toMatchObject([{name: 'Walks'}]);
  expect(journal.prompts).toMatchObject([{id: PROMPT.id, text: PROMPT.text}]);
  expect(
    journal.entries.sort((a, b) => a.date.localeCompare(b.date)),
  ).toMatchObject([
    {title: 'Fog on the river', folderId: journal.folders[0].id},
    {title: 'Shopping', deletedAt: expect.any(Number)},
    {kind: 'yesterday', promptId: PROMPT.id, deletedAt: null},
  ]);
  expect(journal.pages.map(describePage).sort()).toEqual([
    '390: The garden gate.',
    '768: Lemons',
    '768: pen,pen,highlighter,pencil,pencil,whiteInk',
    '768: Привет 日本語 مرحبا 😀',
  ]);
  expect(journal.pageVersions.map(describePage)).toEqual([
    '768: A deleted page',
  ]);
});

test('the version 1 database has the search texts that a restore writes', async () => {
  const migrated = await readJournal(await openDatabaseFixture(1));
  const restored = await readJournal(await restoreArchiveFixture());

  expect(migrated.searchTexts).not.toHaveLength(0);
  expect(migrated.searchTexts).toEqual(restored.searchTexts);
});

test('the version 1 archive holds its settings', async () => {
  const {settings} = await inspectArchive(ARCHIVE);

  expect(settings).toMatchObject({pageColour: '#DDE6D5', lineSpacing: 32});
});
