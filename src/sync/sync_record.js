import {v5 as createNameBasedId} from 'uuid';
import {ENTRY_FIELDS, FOLDER_FIELDS} from '../database/records/record_schemas';
import {SHARED_FIELDS} from '../utils/settings_schema';
import {serialiseClock} from './clock';

/**
 * @typedef {object} SyncRecord One state of a folder, entry, page, earlier
 *   version or the settings.
 * @property {'folder' | 'entry' | 'page' | 'pageVersion' | 'settings'} type
 * @property {string} id
 * @property {string | null} entryId The entry of a page or an earlier version.
 * @property {object} clock The edits that this state includes.
 * @property {object | null} trashClock For an entry in Trash, the writing in it
 *   that had been seen when it was trashed.
 * @property {object | null} value The row, or null for a tombstone.
 */

// Part of the stored format: every device must derive the same ids.
const SYNC_NAMESPACE = 'b3e5d0c4-7a61-4f29-9c58-21d8e6a4f7b3';

const listFields = (value, fields) =>
  fields.map(field => [value[field], value.fieldTimes[field] ?? 0]);

/** For each type, the parts of a value on which all devices must agree. */
const STATE_KEY_GETTERS = {
  folder: folder => [folder.createdAt, listFields(folder, FOLDER_FIELDS)],
  entry: entry => [entry.createdAt, listFields(entry, ENTRY_FIELDS)],
  page: page => [page.revision, page.positionUpdatedAt, page.position],
  pageVersion: version => [version.replacedAt, version.position],
  settings: settings => listFields(settings, SHARED_FIELDS),
};

/** Returns the id that every device derives from `parts`. */
export function deriveId(...parts) {
  return createNameBasedId(JSON.stringify(parts), SYNC_NAMESPACE);
}

/** Returns an id that two records share exactly when they are the same state. */
export function getStateId({type, id, clock, trashClock, value}) {
  return deriveId(
    type,
    id,
    serialiseClock(clock),
    trashClock && serialiseClock(trashClock),
    value && STATE_KEY_GETTERS[type](value),
  );
}

/**
 * Returns the record of a `value` that sync itself produced. Its clock is empty,
 * so devices that produce it independently agree, and any edit supersedes it.
 */
export function createDerivedRecord(type, value, id = value.id) {
  const entryId = value.entryId ?? null;
  return {type, id, entryId, clock: {}, trashClock: null, value};
}

export function isTrashedEntry({type, value}) {
  return type === 'entry' && value !== null && value.deletedAt !== null;
}

/**
 * A phase is uploaded only after those before it. A deleted entry goes first,
 * because its object deletes all its pages at once. An earlier version reaches
 * the cloud before the page that replaced it, and a page before any deletion of
 * its neighbours, so an upload may stop for good at any point.
 */
export function getUploadPhase({type, value}) {
  if (value === null) {
    return type === 'entry' ? 0 : 3;
  }
  return {pageVersion: 1, page: 2}[type] ?? 3;
}
