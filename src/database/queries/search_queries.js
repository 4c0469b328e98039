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
const ENTRY_COLUMNS = `entries.id, kind, date, createdAt, title,
  (SELECT name FROM folders WHERE id = folderId) AS folderName,
  (SELECT text FROM prompts WHERE id = promptId) AS promptText`;
const PROBED_ENTRY_COUNT = 160;

function createLikePattern(foldedQuery) {
  return `%${foldedQuery.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Tests only the newest entries that pass `filter`, and stops once it has `limit`. */
function probeNewestEntries(session, {pattern, filter, limit}) {
  return session.execute(
    `SELECT ${ENTRY_COLUMNS}
     FROM (SELECT * FROM entries WHERE ${filter.sql}
           ORDER BY ${DATE_ORDER} LIMIT ${PROBED_ENTRY_COUNT}) AS entries
     WHERE EXISTS (SELECT 1 FROM searchTexts
                   WHERE entryId = entries.id AND ${TEXT_MATCHES})
     ORDER BY ${DATE_ORDER} LIMIT ?`,
    [...filter.parameters, pattern, limit],
  );
}

/** NOT INDEXED and CROSS JOIN make SQLite read the texts once, in storage order. */
function scanAllTexts(session, {pattern, filter, limit}) {
  return session.execute(
    `SELECT ${ENTRY_COLUMNS}
     FROM (SELECT DISTINCT entryId FROM searchTexts NOT INDEXED WHERE ${TEXT_MATCHES})
     CROSS JOIN entries ON entries.id = entryId
     WHERE ${filter.sql} ORDER BY ${DATE_ORDER} LIMIT ?`,
    [pattern, ...filter.parameters, limit],
  );
}

/**
 * A common pattern fills its batch from the newest entries, which spares sorting
 * most of the journal. Any other has few matches, and takes one scan.
 */
async function listMatchingEntries(session, pattern, options) {
  const {collectionId, kind, lastEntry, limit} = options;
  const filter = combineFilters([
    createCollectionFilter(collectionId),
    kind && createFilter('kind = ?', kind),
    lastEntry && createKeysetFilter(DATE_SORT_COLUMNS, lastEntry),
  ]);
  const entries = await probeNewestEntries(session, {pattern, filter, limit});
  return entries.length === limit
    ? entries
    : scanAllTexts(session, {pattern, filter, limit});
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
