import {RETENTION_MS} from '../../utils/retention';
import {
  deleteEntryRow,
  getEntry,
  listEntryIdsTrashedBy,
} from '../repositories/entry_repository';
import {listPageHeaders} from '../repositories/page_repository';
import {
  listPageVersions,
  listPageVersionsReplacedBy,
} from '../repositories/page_version_repository';
import {trackDeletion} from './change_tracking';
import {updateEntry} from './entry_operations';
import {deletePageVersion} from './page_version_operations';

export function trashEntry(session, entryId) {
  return updateEntry(session, entryId, {deletedAt: session.time});
}

export function restoreEntry(session, entryId) {
  return updateEntry(session, entryId, {deletedAt: null});
}

/** Deletes an entry with its pages and earlier versions, leaving only tombstones. */
export async function purgeEntry(session, entryId) {
  for (const {id} of await listPageHeaders(session, entryId)) {
    await trackDeletion(session, 'page', {id, entryId});
  }
  for (const version of await listPageVersions(session, entryId)) {
    await trackDeletion(session, 'pageVersion', version);
  }
  await deleteEntryRow(session, entryId);
  await trackDeletion(session, 'entry', {id: entryId});
}

/** Does nothing if the entry has left Trash, as sync can cause during the confirmation. */
export async function purgeTrashedEntry(session, entryId) {
  const entry = await getEntry(session, entryId);
  if (entry && entry.deletedAt !== null) {
    await purgeEntry(session, entryId);
  }
}

async function purgeEntriesTrashedBy(session, latestTime) {
  for (const entryId of await listEntryIdsTrashedBy(session, latestTime)) {
    await purgeEntry(session, entryId);
  }
}

export function emptyTrash(session) {
  return purgeEntriesTrashedBy(session, Number.MAX_SAFE_INTEGER);
}

/** Purges the trashed entries and earlier versions whose retention has ended. */
export async function purgeExpiredRecords(session) {
  const latestTime = session.time - RETENTION_MS;
  await purgeEntriesTrashedBy(session, latestTime);
  for (const version of await listPageVersionsReplacedBy(session, latestTime)) {
    await deletePageVersion(session, version);
  }
}
