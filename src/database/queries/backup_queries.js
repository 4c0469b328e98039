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

/** Awaits `visit(row)` for each row of `table`, as its repository returns it. */
export async function visitRows(session, table, visit) {
  const keyColumns = table === 'promptSets' ? ['source', 'date'] : ['id'];
  const key = keyColumns.join(', ');
  let lastKey = keyColumns.map(() => '');
  let rows;
  do {
    rows = await session.execute(
      `SELECT * FROM ${table} WHERE (${key}) > (${lastKey.map(() => '?')})
       ORDER BY ${key} LIMIT ${BATCH_ROW_COUNT}`,
      lastKey,
    );
    for (const row of rows) {
      lastKey = keyColumns.map(column => row[column]);
      await visit(ROW_PARSERS[table]?.(row) ?? row);
    }
  } while (rows.length === BATCH_ROW_COUNT);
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
