// Backs journals up, restores them and compares them.
import {inspectBackup} from '../../src/export/backup/inspect_backup';
import {restoreBackup} from '../../src/export/backup/restore_backup';
import {writeBackup} from '../../src/export/backup/write_backup';
import {createJob} from '../../src/export/job';
import {collectOutput, createPickedFile} from './journal';

const JOURNAL_TABLES = [
  'folders',
  'prompts',
  'promptSets',
  'entries',
  'pages',
  'pageVersions',
];

export const createArchive = database => collectOutput(writeBackup, {database});

export function inspectArchive(archive) {
  return inspectBackup({file: createPickedFile(archive), job: createJob()});
}

export async function restoreArchive(database, archive, job = createJob()) {
  return restoreBackup({database, backup: await inspectArchive(archive), job});
}

export async function readTable(database, table) {
  const rows = await database.read(session =>
    session.execute(`SELECT * FROM ${table} ORDER BY 1, 2`),
  );
  return rows.map(row =>
    row.fieldTimes ? {...row, fieldTimes: JSON.parse(row.fieldTimes)} : row,
  );
}

/** Returns every column of every row that makes up the journal, by table. */
export async function readJournal(database) {
  const journal = {};
  for (const table of JOURNAL_TABLES) {
    journal[table] = await readTable(database, table);
  }
  // The low bits of `sortKey` follow the order of writes, which a restore changes.
  journal.searchTexts = await database.read(session =>
    session.execute(
      `SELECT entryId, pageId, foldedText, sortKey >> 32 AS julianDay
       FROM searchTexts ORDER BY 1, 2`,
    ),
  );
  return journal;
}
