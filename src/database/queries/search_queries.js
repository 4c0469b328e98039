import {formatLastKey} from '../repositories/search_text_repository';
import {
  combineFilters,
  createCollectionFilter,
  createFilter,
  createKeysetFilter,
  DATE_SORT_COLUMNS,
  formatDescendingOrder,
} from './entry_filters';

const TEXT_MATCHES = "foldedText LIKE ? ESCAPE '\\'";
const DATE_ORDER = formatDescendingOrder(DATE_SORT_COLUMNS);

function createLikePattern(foldedQuery) {
  return `%${foldedQuery.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * The texts are scanned from the newest date until `limit` entries match. They
 * are unordered within a date, so the entries of those dates are then sorted.
 */
function listMatchingEntries(session, pattern, options) {
  const {collectionId, kind, lastEntry, limit} = options;
  const entryFilter = combineFilters([
    createCollectionFilter(collectionId),
    kind && createFilter('kind = ?', kind),
    lastEntry && createKeysetFilter(DATE_SORT_COLUMNS, lastEntry),
  ]);
  const scanFilter = combineFilters([
    lastEntry &&
      createFilter(`sortKey <= ${formatLastKey('?')}`, lastEntry.date),
    createFilter(TEXT_MATCHES, pattern),
    entryFilter,
  ]);
  // CROSS JOIN makes SQLite start from the texts.
  return session.execute(
    `SELECT id, kind, date, createdAt, title,
       (SELECT name FROM folders WHERE id = folderId) AS folderName,
       (SELECT text FROM prompts WHERE id = promptId) AS promptText
     FROM entries
     WHERE date IN (SELECT date FROM (
         SELECT DISTINCT entryId, date
         FROM searchTexts CROSS JOIN entries ON entries.id = entryId
         WHERE ${scanFilter.sql} ORDER BY sortKey DESC LIMIT ?))
       AND ${entryFilter.sql}
       AND EXISTS (SELECT 1 FROM searchTexts
                   WHERE entryId = entries.id AND ${TEXT_MATCHES})
     ORDER BY ${DATE_ORDER} LIMIT ?`,
    [
      ...scanFilter.parameters,
      limit,
      ...entryFilter.parameters,
      pattern,
      limit,
    ],
  );
}

/** An entry that matches only by its title or prompt contributes its first page. */
function listMatchingPages(session, pattern, entryIds) {
  return session.execute(
    `WITH candidates AS (
       SELECT id, entryId,
         row_number() OVER (PARTITION BY entryId ORDER BY position, id) AS pageNumber,
         EXISTS (SELECT 1 FROM searchTexts
                 WHERE pageId = pages.id AND ${TEXT_MATCHES}) AS isMatch
       FROM pages WHERE entryId IN (SELECT value FROM json_each(?))
     )
     SELECT id, candidates.entryId, pageNumber, revision, thumbnail, typedText,
       recognisedText
     FROM candidates CROSS JOIN pages USING (id)
     WHERE isMatch OR (pageNumber = 1 AND candidates.entryId NOT IN
       (SELECT entryId FROM candidates WHERE isMatch))
     ORDER BY pageNumber`,
    [pattern, JSON.stringify(entryIds)],
  );
}

/**
 * Returns up to `limit` entries that contain `foldedQuery`, newest first, each
 * with its matching `pages`. `kind` and `lastEntry` are optional.
 */
export async function searchEntries(session, {foldedQuery, ...options}) {
  const pattern = createLikePattern(foldedQuery);
  const entries = await listMatchingEntries(session, pattern, options);
  if (entries.length === 0) {
    return entries;
  }
  const entryIds = entries.map(entry => entry.id);
  const pages = await listMatchingPages(session, pattern, entryIds);
  return entries.map(entry => ({
    ...entry,
    pages: pages.filter(page => page.entryId === entry.id),
  }));
}
