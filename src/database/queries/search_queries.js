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
const LISTED_ENTRY_IDS = 'SELECT value AS entryId FROM json_each(?)';
const MANY_MATCHES = 300;
const PROBED_ENTRY_COUNT = 800;

function createLikePattern(foldedQuery) {
  return `%${foldedQuery.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Scans the texts in storage order, up to MANY_MATCHES. `entryIds` is JSON. */
function scanFirstMatches(session, pattern) {
  return session.getRow(
    `SELECT count(*) AS matchCount, max(rowid) AS lastRowId,
       json_group_array(DISTINCT entryId) AS entryIds
     FROM (SELECT rowid, entryId FROM searchTexts WHERE ${TEXT_MATCHES}
           ORDER BY rowid LIMIT ?)`,
    [pattern, MANY_MATCHES],
  );
}

/**
 * A rare pattern takes one scan of the texts. A common one pauses that scan and
 * fills its batch from the newest entries, which spares sorting most of the
 * journal. If it is common in older entries alone, the scan resumes.
 */
async function listMatchingEntries(session, pattern, options) {
  const {collectionId, kind, lastEntry, limit} = options;
  const filter = combineFilters([
    createCollectionFilter(collectionId),
    kind && createFilter('kind = ?', kind),
    lastEntry && createKeysetFilter(DATE_SORT_COLUMNS, lastEntry),
  ]);

  // `matchesSql` selects `entryId`. CROSS JOIN makes SQLite start from it.
  const sortMatches = (matchesSql, parameters) =>
    session.execute(
      `SELECT entries.id, kind, date, createdAt, title,
         (SELECT name FROM folders WHERE id = folderId) AS folderName,
         (SELECT text FROM prompts WHERE id = promptId) AS promptText
       FROM (${matchesSql}) CROSS JOIN entries ON entries.id = entryId
       WHERE ${filter.sql} ORDER BY ${DATE_ORDER} LIMIT ?`,
      [...parameters, ...filter.parameters, limit],
    );

  const {matchCount, lastRowId, entryIds} = await scanFirstMatches(
    session,
    pattern,
  );
  if (matchCount < MANY_MATCHES) {
    return sortMatches(LISTED_ENTRY_IDS, [entryIds]);
  }
  const newestEntries = await sortMatches(
    `SELECT id AS entryId
     FROM (SELECT id, date, createdAt FROM entries WHERE ${filter.sql}
           ORDER BY ${DATE_ORDER} LIMIT ${PROBED_ENTRY_COUNT}) AS entries
     WHERE EXISTS (SELECT 1 FROM searchTexts
                   WHERE searchTexts.entryId = entries.id AND ${TEXT_MATCHES})
     ORDER BY ${DATE_ORDER} LIMIT ?`,
    [...filter.parameters, pattern, limit],
  );
  if (newestEntries.length === limit) {
    return newestEntries;
  }
  // NOT INDEXED keeps UNION from reading the texts out of storage order.
  return sortMatches(
    `${LISTED_ENTRY_IDS} UNION
     SELECT entryId FROM searchTexts NOT INDEXED WHERE rowid > ? AND ${TEXT_MATCHES}`,
    [entryIds, lastRowId, pattern],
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
