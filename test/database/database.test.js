import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {openDatabase} from '../../src/database/database';
import {MIGRATIONS} from '../../src/database/migrations';
import {createFolder} from '../../src/database/operations/folder_operations';
import {listFolders} from '../../src/database/repositories/folder_repository';
import {createSqliteDriver} from '../support/sqlite_driver';

let directory;
let filePath;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayleaf-database-'));
  filePath = path.join(directory, 'journal.sqlite');
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

const openFile = () => openDatabase(createSqliteDriver(filePath));

async function listFolderNames(database) {
  return (await database.read(listFolders)).map(folder => folder.name);
}

test('a new database is at the latest schema version', async () => {
  const database = await openFile();

  const row = await database.read(session =>
    session.getRow('PRAGMA user_version'),
  );

  expect(row.user_version).toBe(MIGRATIONS.length);
});

test('a committed write is present after reopening', async () => {
  const database = await openFile();
  await database.write(session => createFolder(session, 'Travel'));
  await database.close();

  expect(await listFolderNames(await openFile())).toEqual(['Travel']);
});

test('a write that throws is rolled back', async () => {
  const database = await openFile();

  const write = database.write(async session => {
    await createFolder(session, 'Travel');
    throw new Error('task failed');
  });

  await expect(write).rejects.toThrow('task failed');
  expect(await listFolderNames(database)).toEqual([]);
});

test('a write that fills the disk reports that error and keeps earlier data', async () => {
  const database = await openFile();
  await database.write(session => createFolder(session, 'Travel'));
  await database.read(session => session.execute('PRAGMA max_page_count = 1'));

  const write = database.write(async session => {
    for (let index = 0; index < 200; index += 1) {
      await createFolder(session, `Folder ${index}`);
    }
  });

  await expect(write).rejects.toMatchObject({code: 'SQLITE_FULL'});
  expect(await listFolderNames(database)).toEqual(['Travel']);
});

test('a read does not see a transaction in progress', async () => {
  const database = await openFile();
  const write = database.write(async session => {
    await createFolder(session, 'Uncommitted');
    throw new Error('task failed');
  });

  const [, read] = await Promise.allSettled([write, listFolderNames(database)]);

  expect(read.value).toEqual([]);
});

test('listeners receive the origin of a commit', async () => {
  const database = await openFile();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(session => createFolder(session, 'Travel'), {
    origin: 'remote',
  });

  expect(listener.mock.calls).toEqual([[{origin: 'remote', entryIds: []}]]);
});

test('a database of a newer version is refused and unchanged', async () => {
  const database = await openFile();
  await database.read(session => session.execute('PRAGMA user_version = 999'));
  await database.close();
  const expectedBytes = fs.readFileSync(filePath);

  await expect(openFile()).rejects.toMatchObject({code: 'newerVersion'});
  expect(fs.readFileSync(filePath).equals(expectedBytes)).toBe(true);
});

test('a file that is not a database is refused and unchanged', async () => {
  const expectedText = 'not a database '.repeat(100);
  fs.writeFileSync(filePath, expectedText);

  await expect(openFile()).rejects.toMatchObject({code: 'SQLITE_NOTADB'});
  expect(fs.readFileSync(filePath, 'utf8')).toBe(expectedText);
});
