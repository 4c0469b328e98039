// Each merge gives the same result whichever argument comes first, so that every
// device chooses alike.
import {ENTRY_FIELDS, FOLDER_FIELDS} from './record_schemas';

/** Returns the record whose `getKey` array is greater at the first difference. */
export function selectGreatest(first, second, getKey) {
  const firstKey = getKey(first);
  const secondKey = getKey(second);
  const index = firstKey.findIndex((part, i) => part !== secondKey[i]);
  return index >= 0 && secondKey[index] > firstKey[index] ? second : first;
}

/** Takes each of `fields` from the record that changed it last. Equal times are ordered by value. */
export function mergeLatestFields(first, second, fields) {
  const merged = {...first, fieldTimes: {}};
  for (const field of fields) {
    const getTime = record => record.fieldTimes[field] ?? 0;
    const latest = selectGreatest(first, second, record => [
      getTime(record),
      JSON.stringify(record[field]),
    ]);
    merged[field] = latest[field];
    merged.fieldTimes[field] = getTime(latest);
  }
  return merged;
}

export function mergeFolders(first, second) {
  return {
    ...mergeLatestFields(first, second, FOLDER_FIELDS),
    createdAt: Math.min(first.createdAt, second.createdAt),
  };
}

export function mergeEntries(first, second) {
  return {
    ...mergeLatestFields(first, second, ENTRY_FIELDS),
    createdAt: Math.min(first.createdAt, second.createdAt),
    updatedAt: Math.max(first.updatedAt, second.updatedAt),
  };
}

/** Returns `{position, positionUpdatedAt}` of the page that moved last. */
export function mergePositions(first, second) {
  const {position, positionUpdatedAt} = selectGreatest(first, second, page => [
    page.positionUpdatedAt,
    page.position,
  ]);
  return {position, positionUpdatedAt};
}

/** Either may be null. */
export function areBytesEqual(first, second) {
  return first && second
    ? first.length === second.length &&
        first.every((byte, index) => byte === second[index])
    : first === second;
}

/** Compares the typed text and ink of two pages or earlier versions. */
export function hasSameContent(first, second) {
  return (
    first.typedText === second.typedText &&
    areBytesEqual(first.strokesBlob, second.strokesBlob)
  );
}
