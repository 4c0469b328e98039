import {
  combineFilters,
  createCollectionFilter,
  createFilter,
  createKeysetFilter,
  DATE_SORT_COLUMNS,
  formatDescendingOrder,
} from './entry_filters';

const TEXT_MATCHES = "foldedText LIKE ? ESCAPE '\\'";
const MAX_SORTED_MATCH_COUNT = 300;

function createLikePattern(foldedQuery) {
  return `%${foldedQuery.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * Returns the `{tables, filter}` that select the entries with matching text.
 * A rare pattern takes one scan of the texts, and its few entries are sorted. A
 * common one ends that scan early; entries are then tested in date order, which
 * stops as soon as a batch is full.
 */
async function planEntrySelection(session, pattern) {
  const {matchCount, entryIds} = await session.getRow(
    `SELECT count(*) AS matchCount, json_group_array(DISTINCT entryId) AS entryIds
     FROM (SELECT entryId FROM searchTexts WHERE ${TEXT_MATCHES} LIMIT ?)`,
    [pattern, MAX_SORTED_MATCH_COUNT + 1],
  );
  if (matchCount <= MAX_SORTED_MATCH_COUNT) {
    // CROSS JOIN makes SQLite start from the left table.
    return {
      tables: 'json_each(?) AS matches CROSS JOIN entries',
      filter: createFilter('entries.id = matches.value', entryIds),
    };
  }
  return {
    tables: 'entries',
    filter: createFilter(
      `EXISTS (SELECT 1 FROM searchTexts
               WHERE entryId = entries.id AND ${TEXT_MATCHES})`,
      pattern,
    ),
  };
}

async function listMatchingEntries(session, pattern, options) {
  const {collectionId, kind, lastEntry, limit} = options;
  const selection = await planEntrySelection(session, pattern);
  const filter = combineFilters([
    selection.filter,
    createCollectionFilter(collectionId),
    kind && createFilter('kind = ?', kind),
    lastEntry && createKeysetFilter(DATE_SORT_COLUMNS, lastEntry),
  ]);
  return session.execute(
    `SELECT entries.id, kind, date, createdAt, title,
       (SELECT name FROM folders WHERE id = folderId) AS folderName,
       (SELECT text FROM prompts WHERE id = promptId) AS promptText
     FROM ${selection.tables} WHERE ${filter.sql}
     ORDER BY ${formatDescendingOrder(DATE_SORT_COLUMNS)} LIMIT ?`,
    [...filter.parameters, limit],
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
