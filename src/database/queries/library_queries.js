import {ALL_PAGES, TRASH, UNFILED} from '../../utils/collections';
import {
  combineFilters,
  createCollectionFilter,
  createKeysetFilter,
  DATE_SORT_COLUMNS,
  formatDescendingOrder,
} from './entry_filters';

const TRASH_SORT_COLUMNS = ['deletedAt', ...DATE_SORT_COLUMNS];
const EXCERPT_LENGTH = 160;

// What a list shows of an entry. `folderName` is null if the entry is unfiled,
// and `excerpt` if nothing is typed in it.
const SELECT_SUMMARIES = `
  SELECT entries.id, kind, entries.date, entries.createdAt, deletedAt, title,
    (SELECT name FROM folders WHERE id = folderId) AS folderName,
    (SELECT text FROM prompts WHERE id = promptId) AS promptText,
    (SELECT count(*) FROM pages WHERE entryId = entries.id) AS pageCount,
    (SELECT thumbnail FROM pages WHERE entryId = entries.id
     ORDER BY position, id LIMIT 1) AS thumbnail,
    (SELECT substr(typedText, 1, ${EXCERPT_LENGTH}) FROM pages
     WHERE entryId = entries.id AND typedText <> ''
     ORDER BY position, id LIMIT 1) AS excerpt
  FROM entries`;

/**
 * Returns `{id, folderName}` of up to `limit` entries of a collection, newest
 * first, that follow the summary `lastEntry` if it is given.
 */
export function listEntryKeys(session, {collectionId, lastEntry, limit}) {
  const sortColumns =
    collectionId === TRASH ? TRASH_SORT_COLUMNS : DATE_SORT_COLUMNS;
  const filter = combineFilters([
    createCollectionFilter(collectionId),
    lastEntry && createKeysetFilter(sortColumns, lastEntry),
  ]);
  return session.execute(
    `SELECT id, (SELECT name FROM folders WHERE id = folderId) AS folderName
     FROM entries WHERE ${filter.sql}
     ORDER BY ${formatDescendingOrder(sortColumns)} LIMIT ?`,
    [...filter.parameters, limit],
  );
}

/** Returns the summaries of `entryIds`, in no particular order. */
export function listEntrySummaries(session, entryIds) {
  return session.execute(
    `${SELECT_SUMMARIES} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entryIds)],
  );
}

/** Returns the summaries of the entries on `dates`, newest first. */
export function listEntriesOnDates(session, dates) {
  return session.execute(
    `${SELECT_SUMMARIES}
     WHERE deletedAt IS NULL AND date IN (SELECT value FROM json_each(?))
     ORDER BY ${formatDescendingOrder(DATE_SORT_COLUMNS)}`,
    [JSON.stringify(dates)],
  );
}

/** Returns the summaries of entries with the day and month of `date` in earlier years. */
export async function listAnniversaryEntries(session, date) {
  const {firstDate} = await session.getRow(
    'SELECT min(date) AS firstDate FROM entries WHERE deletedAt IS NULL',
  );
  const firstYear = parseInt(firstDate ?? date, 10);
  const dates = Array.from(
    {length: Math.max(0, parseInt(date, 10) - firstYear)},
    (_, index) => `${firstYear + index}${date.slice(4)}`,
  );
  return listEntriesOnDates(session, dates);
}

/** Returns the set of dates from `firstDate` to `lastDate` that have an entry. */
export async function getWrittenDates(session, firstDate, lastDate) {
  const rows = await session.execute(
    `SELECT DISTINCT date FROM entries
     WHERE deletedAt IS NULL AND date BETWEEN ? AND ?`,
    [firstDate, lastDate],
  );
  return new Set(rows.map(row => row.date));
}

/** Returns the number of entries in each collection, by collection id. */
export async function countEntries(session) {
  const folderRows = await session.execute(
    `SELECT id, (SELECT count(*) FROM entries
                 WHERE folderId = folders.id AND deletedAt IS NULL) AS entryCount
     FROM folders`,
  );
  const {totalCount, trashCount} = await session.getRow(
    `SELECT (SELECT count(*) FROM entries) AS totalCount,
       (SELECT count(*) FROM entries WHERE deletedAt IS NOT NULL) AS trashCount`,
  );
  const filedCount = folderRows.reduce((sum, row) => sum + row.entryCount, 0);
  return {
    ...Object.fromEntries(folderRows.map(row => [row.id, row.entryCount])),
    [ALL_PAGES]: totalCount - trashCount,
    [UNFILED]: totalCount - trashCount - filedCount,
    [TRASH]: trashCount,
  };
}
