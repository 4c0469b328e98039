// The result of a merge is the same whichever record comes first, and merging it
// again with either of them changes nothing.
import {hasPageContent} from '../database/operations/page_version_operations';
import {
  hasSameContent,
  mergeEntries,
  mergeFolders,
  mergeLatestFields,
  mergePositions,
  selectGreatest,
} from '../database/records/record_merge';
import {SHARED_FIELDS} from '../utils/settings_schema';
import {dominatesClock, includesClock, joinClocks} from './clock';
import {isTrashedEntry} from './sync_record';

/** For each type, merges two values of which neither supersedes the other. */
const VALUE_MERGERS = {
  folder: mergeFolders,
  entry: mergeEntries,
  settings: (first, second) => mergeLatestFields(first, second, SHARED_FIELDS),
  // Clearing is how an entry's only page is deleted, so writing outranks it.
  page: (first, second) =>
    selectGreatest(first, second, page => [
      hasPageContent(page),
      page.updatedAt,
      page.revision,
    ]),
  pageVersion: (first, second) =>
    selectGreatest(first, second, version => [
      version.replacedAt,
      version.position,
    ]),
};

/** An edit survives a concurrent deletion, unless it left the entry in Trash. */
function mergeWithTombstone(record, tombstone) {
  return isTrashedEntry(record) && !includesClock(record.clock, tombstone.clock)
    ? null
    : record.value;
}

function mergeConcurrentValues(first, second) {
  if (first.value && second.value) {
    return VALUE_MERGERS[first.type](first.value, second.value);
  }
  return first.value
    ? mergeWithTombstone(first, second)
    : mergeWithTombstone(second, first);
}

function mergeConcurrentRecords(first, second) {
  const merged = {
    ...first,
    clock: joinClocks(first.clock, second.clock),
    value: mergeConcurrentValues(first, second),
  };
  const trashClock = isTrashedEntry(merged)
    ? joinClocks(first.trashClock ?? {}, second.trashClock ?? {})
    : null;
  return {...merged, trashClock};
}

function findDominantRecord(first, second) {
  if (dominatesClock(first.clock, second.clock)) {
    return first;
  }
  return dominatesClock(second.clock, first.clock) ? second : null;
}

/**
 * Merges two states of one record. Returns `{record, loser}`, where `loser` is
 * the state of a page whose content lost a conflict, or null.
 */
export function mergeRecords(first, second) {
  const dominantRecord = findDominantRecord(first, second);
  const record = dominantRecord ?? mergeConcurrentRecords(first, second);
  if (record.type !== 'page' || !first.value || !second.value) {
    return {record, loser: null};
  }
  const other = record.value === first.value ? second : first;
  const isConflict =
    !dominantRecord &&
    hasPageContent(other.value) &&
    !hasSameContent(record.value, other.value);
  // Moving a page does not advance its clock: positions merge by time alone.
  const value = {...record.value, ...mergePositions(first.value, second.value)};
  return {record: {...record, value}, loser: isConflict ? other : null};
}
