import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {trashEntry} from '../../src/database/operations/trash_operations';
import {LIMITS} from '../../src/export/backup/format';
import {inspectBackup} from '../../src/export/backup/inspect_backup';
import {createJob} from '../../src/export/job';
import {createArchive, inspectArchive} from './backups';
import {addEntry, openJournal} from './journal';

let database;
let archive;

beforeAll(async () => {
  ({database} = await openJournal());
  await addEntry(database, {date: '2024-05-06', pages: [{typedText: 'river'}]});
  await addEntry(database, {date: '2026-03-02', pages: [{}, {}]});
  const {entry} = await addEntry(database, {date: '2020-01-01'});
  await database.write(session => trashEntry(session, entry.id));
  archive = await createArchive(database);
});

afterEach(() => jest.restoreAllMocks());

function getErrorCode(promise) {
  return promise.then(
    () => null,
    error => error.code,
  );
}

function editManifest(edit) {
  const members = unzipSync(archive);
  const manifest = JSON.parse(strFromU8(members['dayleaf.json']));
  edit(manifest);
  return zipSync({
    ...members,
    'dayleaf.json': strToU8(JSON.stringify(manifest)),
  });
}

test('summarises what the file holds', async () => {
  expect((await inspectArchive(archive)).summary).toEqual({
    entryCount: 3,
    pageCount: 4,
    trashedEntryCount: 1,
    folderCount: 0,
    versionCount: 0,
    firstDate: '2020-01-01',
    lastDate: '2026-03-02',
  });
});

test('accepts a backup that was unpacked and compressed again', async () => {
  const repacked = zipSync({'My backup': unzipSync(archive)});

  expect((await inspectArchive(repacked)).summary.entryCount).toBe(3);
});

test('reports a file cut at any length as truncated', async () => {
  const codes = new Set();

  for (let length = 0; length < archive.length; length++) {
    codes.add(await getErrorCode(inspectArchive(archive.subarray(0, length))));
  }

  expect([...codes]).toEqual(['truncated']);
});

test('never accepts changed content after a flipped byte', async () => {
  const {summary, settings} = await inspectArchive(archive);
  const outcomes = new Set();

  for (let offset = 0; offset < archive.length; offset++) {
    const damaged = archive.slice();
    damaged[offset] ^= 0x55;
    outcomes.add(
      await inspectArchive(damaged).then(
        backup => JSON.stringify([backup.summary, backup.settings]),
        error => error.name,
      ),
    );
  }

  expect([...outcomes].sort()).toEqual([
    'CodedError',
    JSON.stringify([summary, settings]),
  ]);
});

test.each([
  ['a text file', 'foreign', () => strToU8('Dear diary')],
  ['another zip', 'foreign', () => zipSync({'a.txt': strToU8('a')})],
  [
    'another format',
    'foreign',
    () => editManifest(manifest => (manifest.format = 'other')),
  ],
  [
    'a newer version',
    'newerVersion',
    () => editManifest(manifest => (manifest.version = 2)),
  ],
  [
    'a missing member',
    'corrupt',
    () => editManifest(manifest => (manifest.rowCounts.pages += 1)),
  ],
  [
    'a page without its entry',
    'corrupt',
    () => editManifest(manifest => (manifest.rowCounts.entries = 0)),
  ],
])('refuses %s as %s', async (_, expectedCode, createBytes) => {
  expect(await getErrorCode(inspectArchive(createBytes()))).toBe(expectedCode);
});

test('refuses a file past the size limit without reading it', async () => {
  const file = {size: LIMITS.archiveLength + 1, read: jest.fn()};

  const code = await getErrorCode(inspectBackup({file, job: createJob()}));

  expect(code).toBe('tooLarge');
  expect(file.read).not.toHaveBeenCalled();
});

test('reports a file that cannot be read', async () => {
  const file = {size: 100, read: () => Promise.reject(new Error('EIO'))};

  const code = await getErrorCode(inspectBackup({file, job: createJob()}));

  expect(code).toBe('readFailed');
});

describe.each([
  ['archiveLength', () => archive.length],
  ['memberCount', () => Object.keys(unzipSync(archive)).length],
  [
    'memberLength',
    () =>
      Math.max(...Object.values(unzipSync(archive)).map(bytes => bytes.length)),
  ],
])('the %s limit', (name, getSize) => {
  test('admits a backup that reaches it, in writing and reading', async () => {
    jest.replaceProperty(LIMITS, name, getSize());

    const backup = await inspectArchive(await createArchive(database));

    expect(backup.summary.entryCount).toBe(3);
  });

  test('refuses a backup that passes it, in writing and reading', async () => {
    jest.replaceProperty(LIMITS, name, getSize() - 1);

    expect(await getErrorCode(createArchive(database))).toBe('tooLarge');
    expect(await getErrorCode(inspectArchive(archive))).toBe('tooLarge');
  });
});
