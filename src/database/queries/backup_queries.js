// `table` is always one of the backup format's table names, never input.
import {parseFieldTimes} from '../field_times';
import {parsePromptRow} from '../repositories/prompt_repository';

const ROW_PARSERS = {
  folders: parseFieldTimes,
  entries: parseFieldTimes,
  prompts: parsePromptRow,
};

// A row of `pages` can be large, so few are read at once.
const BATCH_ROW_COUNT = 16;

export async function countRows(session, table) {
  const row = await session.getRow(`SELECT count(*) AS count FROM ${table}`);
  return row.count;
}

/** Awaits `visit(row)` for each row of `table`, which must have a rowid, as its repository returns it. */
export async function visitRows(session, table, visit) {
  let lastRowId = 0;
  let rows;
  do {
    rows = await session.execute(
      `SELECT rowid AS rowId, * FROM ${table} WHERE rowid > ?
      ORDER BY rowid LIMIT ${BATCH_ROW_COUNT}`,
      [lastRowId],
    );
    for (const {rowId, ...row} of rows) {
      lastRowId = rowId;
      await visit(ROW_PARSERS[table]?.(row) ?? row);
    }
  } while (rows.length === BATCH_ROW_COUNT);
}

export async function listPromptIds(session) {
  const rows = await session.execute('SELECT id FROM prompts');
  return rows.map(row => row.id);
}

export function listPromptSets(session) {
  return session.execute('SELECT source, date FROM promptSets');
}

/** Returns the ids that pages or earlier versions refer to, but no entry has. */
export async function listMissingEntryIds(session) {
  const rows = await session.execute(
    `SELECT entryId FROM pages UNION SELECT entryId FROM pageVersions
    EXCEPT SELECT id FROM entries`,
  );
  return rows.map(row => row.entryId);
}

export async function hasPageVersion(session, versionId) {
  const row = await session.getRow('SELECT 1 FROM pageVersions WHERE id = ?', [
    versionId,
  ]);
  return row !== null;
}

/** Whether an earlier version or another page of its entry has `page`'s content. */
export async function hasContentCopy(session, page) {
  const condition = 'entryId = ? AND typedText = ? AND strokesBlob IS ?';
  const content = [page.entryId, page.typedText, page.strokesBlob];
  const row = await session.getRow(
    `SELECT 1 FROM pageVersions WHERE ${condition}
     UNION ALL SELECT 1 FROM pages WHERE id != ? AND ${condition} LIMIT 1`,
    [...content, page.id, ...content],
  );
  return row !== null;
}
