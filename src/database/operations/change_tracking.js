// Every local write reports its record here, in the same transaction, so that
// sync finds it. `recordType` is 'folder', 'entry', 'page' or 'pageVersion'.
import {upsertPendingChange} from '../repositories/pending_change_repository';
import {clearSyncRevision} from '../repositories/sync_record_repository';
import {
  deleteTombstone,
  upsertTombstone,
} from '../repositories/tombstone_repository';

/** Writing a record supersedes an earlier deletion of it. */
export async function trackChange(session, recordType, recordId) {
  await deleteTombstone(session, recordType, recordId);
  await upsertPendingChange(session, recordType, recordId);
}

export async function trackDeletion(session, recordType, record) {
  await upsertTombstone(session, {
    recordType,
    recordId: record.id,
    entryId: record.entryId ?? null,
    deletedAt: session.time,
  });
  // A page that is restored with the same revision must still count as edited.
  await clearSyncRevision(session, recordType, record.id);
  await upsertPendingChange(session, recordType, record.id);
}
