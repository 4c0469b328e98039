import {ALL_PAGES} from '../../utils/collections';
import {storyAttributionSchema} from '../../utils/prompt_sources';
import {hasPromptSet, parsePromptRow} from '../repositories/prompt_repository';
import {
  combineFilters,
  createCollectionFilter,
  createFilter,
  createKeysetFilter,
  DATE_SORT_COLUMNS,
  formatDescendingOrder,
} from './entry_filters';
import {listEntrySummaries} from './library_queries';

// Sync and backups accept any object as an attribution.
const storedAttributionSchema = storyAttributionSchema.nullable().catch(null);

function parsePromptWithResponse(row) {
  const {entryId, deletedAt, thumbnail, ...prompt} = parsePromptRow(row);
  return {
    ...prompt,
    storyAttribution: storedAttributionSchema.parse(prompt.storyAttribution),
    response: entryId && {entryId, thumbnail, isTrashed: deletedAt !== null},
  };
}

/**
 * Returns the stored `prompts` of a date, each with its `response` or null.
 * Unless `isCached`, they are only those that came with a synced or restored
 * response.
 */
export async function getPromptDay(session, {source, date}) {
  const rows = await session.execute(
    `SELECT prompts.*, entries.id AS entryId, deletedAt,
       (SELECT thumbnail FROM pages WHERE pages.entryId = entries.id
        ORDER BY position, pages.id LIMIT 1) AS thumbnail
     FROM prompts LEFT JOIN entries ON promptId = prompts.id
     WHERE source = ? AND prompts.date = ? ORDER BY slot`,
    [source, date],
  );
  return {
    isCached: await hasPromptSet(session, {source, date}),
    prompts: rows.map(parsePromptWithResponse),
  };
}

/**
 * Returns the summaries of up to `limit` responses of `source`, newest first,
 * that follow the summary `lastEntry` if it is given.
 */
export async function listResponses(session, {source, lastEntry, limit}) {
  const filter = combineFilters([
    createFilter('entries.kind = ?', source),
    createCollectionFilter(ALL_PAGES),
    lastEntry && createKeysetFilter(DATE_SORT_COLUMNS, lastEntry),
  ]);
  const rows = await session.execute(
    `SELECT id FROM entries WHERE ${filter.sql}
     ORDER BY ${formatDescendingOrder(DATE_SORT_COLUMNS)} LIMIT ?`,
    [...filter.parameters, limit],
  );
  const entryIds = rows.map(row => row.id);
  const summaries = await listEntrySummaries(session, entryIds);
  const summariesById = new Map(summaries.map(entry => [entry.id, entry]));
  return entryIds.map(entryId => summariesById.get(entryId));
}
