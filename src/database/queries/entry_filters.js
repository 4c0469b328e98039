// A filter is `{sql, parameters}`: a condition on the `entries` table.
import {ALL_PAGES, TRASH, UNFILED} from '../../utils/collections';

export const DATE_SORT_COLUMNS = ['date', 'createdAt', 'id'];

export function createFilter(sql, ...parameters) {
  return {sql, parameters};
}

/** Returns the conjunction of `filters`; falsy filters are skipped. */
export function combineFilters(filters) {
  const activeFilters = filters.filter(Boolean);
  return {
    sql: activeFilters.map(filter => `(${filter.sql})`).join(' AND '),
    parameters: activeFilters.flatMap(filter => filter.parameters),
  };
}

export function createCollectionFilter(collectionId) {
  switch (collectionId) {
    case ALL_PAGES:
      return createFilter('entries.deletedAt IS NULL');
    case TRASH:
      return createFilter('entries.deletedAt IS NOT NULL');
    case UNFILED:
      return createFilter(
        `entries.deletedAt IS NULL
         AND NOT EXISTS (SELECT 1 FROM folders WHERE id = entries.folderId)`,
      );
    default:
      return createFilter(
        'entries.deletedAt IS NULL AND entries.folderId = ?',
        collectionId,
      );
  }
}

/** Matches the entries that follow `lastEntry` in descending `sortColumns` order. */
export function createKeysetFilter(sortColumns, lastEntry) {
  const columns = sortColumns.map(column => `entries.${column}`);
  return createFilter(
    `(${columns.join(', ')}) < (${columns.map(() => '?').join(', ')})`,
    ...sortColumns.map(column => lastEntry[column]),
  );
}

export function formatDescendingOrder(sortColumns) {
  return sortColumns.map(column => `entries.${column} DESC`).join(', ');
}
