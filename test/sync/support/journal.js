import {ROW_RESTORERS} from '../../../src/database/operations/restore_operations';
import {parseFieldTimes} from '../../../src/database/field_times';
import {parsePromptRow} from '../../../src/database/repositories/prompt_repository';
import {encodeStrokes} from '../../../src/ink/codec';
import {createStroke} from '../../../src/ink/stroke';

/** Returns the strokesBlob of one line whose length is `length`. */
export function createInk(length) {
  const points = [0, length].map(x => ({x, y: 40, pressure: 0.5, t: x}));
  return encodeStrokes([
    createStroke({tool: 'pen', colour: '#22304A', width: 2, points}),
  ]);
}

const ROW_PARSERS = {
  folders: parseFieldTimes,
  prompts: parsePromptRow,
  entries: parseFieldTimes,
  pageVersions: row => row,
  pages: row => row,
};

/** Returns the rows that a backup file holds, by table. */
export async function createBackup(device) {
  const backup = {};
  for (const [table, parseRow] of Object.entries(ROW_PARSERS)) {
    const rows = await device.query(`SELECT * FROM ${table} ORDER BY id`);
    backup[table] = rows.map(parseRow);
  }
  return backup;
}

/** Merges `backup` as Restore does, and returns the pages that it added. */
export function restoreBackup(device, backup) {
  return device.edit(async session => {
    const addedPages = [];
    for (const [table, rows] of Object.entries(backup)) {
      for (const row of rows) {
        const outcome = await ROW_RESTORERS[table](session, row);
        if (table === 'pages' && outcome === 'added') {
          addedPages.push(row);
        }
      }
    }
    return addedPages;
  });
}

/** Replaces `target`'s database with `source`'s, as the operating system's backup does. */
export async function cloneDatabase(source, target) {
  const tables = await source.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  await target.edit(async session => {
    for (const {name} of [...tables].reverse()) {
      await session.execute(`DELETE FROM ${name}`);
    }
    for (const {name} of tables) {
      // `sortKey` exceeds the integers that a JavaScript number holds exactly.
      const columns =
        name === 'searchTexts'
          ? 'CAST(sortKey AS TEXT), entryId, pageId, foldedText'
          : '*';
      for (const row of await source.query(`SELECT ${columns} FROM ${name}`)) {
        const values = Object.values(row);
        await session.execute(
          `INSERT INTO ${name} VALUES (${values.map(() => '?')})`,
          values,
        );
      }
    }
  });
  await target.launch();
}
