import {refreshUploadFlags} from './sync_record_repository';
import {updateSyncState} from './sync_state_repository';

/** Returns those of `keys` that have been neither merged nor uploaded here. */
export async function filterUnknownKeys(session, keys) {
  const rows = await session.execute(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT key FROM syncObjects)`,
    [JSON.stringify(keys)],
  );
  return rows.map(row => row.value);
}

/** Notes that the cloud holds, under `key`, a state that the journal has merged. */
export async function upsertSyncObject(session, key, {type, id, stateId}) {
  await session.execute(
    `INSERT OR REPLACE INTO syncObjects (key, recordType, recordId, stateId, isSuperseded)
     VALUES (?, ?, ?, ?, 0)`,
    [key, type, id, stateId],
  );
  await deleteUnreadableObject(session, key);
  await refreshUploadFlags(session, {type, id});
}

const HAS_UNREADABLE_OBJECTS = 'EXISTS (SELECT 1 FROM unreadableSyncObjects)';

/**
 * Notes that the cloud no longer holds `keys`. Their states are queued for upload
 * again, except while an unreadable object may be what superseded them: its
 * writer would delete them again after each upload.
 */
export async function deleteSyncObjects(session, keys) {
  for (const key of keys) {
    await deleteUnreadableObject(session, key);
    const record = await session.getRow(
      `DELETE FROM syncObjects WHERE key = ?
       RETURNING recordType AS type, recordId AS id, ${HAS_UNREADABLE_OBJECTS} AS isDeferred`,
      [key],
    );
    if (record && !record.isDeferred) {
      await refreshUploadFlags(session, record);
    }
  }
}

/** Queues the uploads that `deleteSyncObjects` deferred, once no unreadable object remains. */
function queueDeferredUploads(session) {
  return session.execute(
    `UPDATE syncRecords SET isUploaded = 0
     WHERE NOT ${HAS_UNREADABLE_OBJECTS} AND isUploaded = 1
       AND stateId NOT IN (SELECT stateId FROM syncObjects)`,
  );
}

/** Forgets what the cloud holds, so that the next pull lists it from the start. */
export async function clearSyncObjects(session) {
  await session.execute('DELETE FROM syncObjects');
  await session.execute('DELETE FROM unreadableSyncObjects');
  await session.execute('UPDATE syncRecords SET isUploaded = 0');
  await updateSyncState(session, {cursor: null});
}

export async function listSupersededKeys(session, limit) {
  const rows = await session.execute(
    'SELECT key FROM syncObjects WHERE isSuperseded = 1 LIMIT ?',
    [limit],
  );
  return rows.map(row => row.key);
}

export function upsertUnreadableObject(session, {key, errorCode, bytes}) {
  return session.execute(
    'INSERT OR REPLACE INTO unreadableSyncObjects (key, errorCode, bytes) VALUES (?, ?, ?)',
    [key, errorCode, errorCode === 'newerVersion' ? bytes : null],
  );
}

async function deleteUnreadableObject(session, key) {
  const deletedRow = await session.getRow(
    'DELETE FROM unreadableSyncObjects WHERE key = ? RETURNING key',
    [key],
  );
  if (deletedRow) {
    await queueDeferredUploads(session);
  }
}

/** `errorCode` is 'newerVersion' or 'corrupt'. */
export async function listUnreadableKeys(session, errorCode) {
  const rows = await session.execute(
    'SELECT key FROM unreadableSyncObjects WHERE errorCode = ?',
    [errorCode],
  );
  return rows.map(row => row.key);
}

export async function getNewerObjectBytes(session, key) {
  const {bytes} = await session.getRow(
    'SELECT bytes FROM unreadableSyncObjects WHERE key = ?',
    [key],
  );
  return bytes;
}
