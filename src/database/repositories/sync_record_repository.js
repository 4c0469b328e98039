const HEADER_COLUMNS = `recordType AS type, recordId AS id, entryId, clock,
  trashClock, revision, stateId, isDeleted`;

function parseHeader(row) {
  return (
    row && {
      ...row,
      clock: JSON.parse(row.clock),
      trashClock: JSON.parse(row.trashClock),
      isDeleted: row.isDeleted === 1,
    }
  );
}

export async function getSyncHeader(session, {type, id}) {
  return parseHeader(
    await session.getRow(
      `SELECT ${HEADER_COLUMNS} FROM syncRecords
       WHERE recordType = ? AND recordId = ?`,
      [type, id],
    ),
  );
}

/** Returns the headers of the entry's pages and earlier versions, deleted ones included. */
export async function listChildSyncHeaders(session, entryId) {
  const rows = await session.execute(
    `SELECT ${HEADER_COLUMNS} FROM syncRecords WHERE entryId = ?
     ORDER BY recordType, recordId`,
    [entryId],
  );
  return rows.map(parseHeader);
}

/**
 * Returns up to `limit` headers that the cloud lacks, all of the earliest upload
 * phase, leaving out the records in `excludedIds`.
 */
export async function listSyncHeadersToUpload(session, {limit, excludedIds}) {
  const rows = await session.execute(
    `SELECT ${HEADER_COLUMNS}, uploadPhase FROM syncRecords
     WHERE isUploaded = 0 AND recordId NOT IN (SELECT value FROM json_each(?))
     ORDER BY uploadPhase LIMIT ?`,
    [JSON.stringify(excludedIds), limit],
  );
  return rows
    .filter(row => row.uploadPhase === rows[0].uploadPhase)
    .map(parseHeader);
}

/** Returns the entries that have lost all their pages to deletions. */
export async function listEmptiedEntryIds(session) {
  const rows = await session.execute(
    `SELECT DISTINCT entries.id
     FROM syncRecords INDEXED BY deletedPagesByEntry
       CROSS JOIN entries ON entries.id = entryId
     WHERE recordType = 'page' AND isDeleted = 1
       AND NOT EXISTS (SELECT 1 FROM pages WHERE pages.entryId = entries.id)`,
  );
  return rows.map(row => row.id);
}

/**
 * Recomputes whether the cloud holds the record's current state. Only when it
 * does are the record's other objects superseded.
 */
export async function refreshUploadFlags(session, {type, id}) {
  const {stateId, isUploaded} = await session.getRow(
    `UPDATE syncRecords SET isUploaded = EXISTS (
       SELECT 1 FROM syncObjects
       WHERE recordType = syncRecords.recordType
         AND recordId = syncRecords.recordId
         AND stateId = syncRecords.stateId)
     WHERE recordType = ? AND recordId = ?
     RETURNING stateId, isUploaded`,
    [type, id],
  );
  await session.execute(
    `UPDATE syncObjects SET isSuperseded = (? AND stateId <> ?)
     WHERE recordType = ? AND recordId = ?`,
    [isUploaded, stateId, type, id],
  );
}

export async function upsertSyncHeader(session, header) {
  await session.execute(
    `INSERT OR REPLACE INTO syncRecords (recordType, recordId, entryId, clock,
       trashClock, revision, stateId, isDeleted, uploadPhase, isUploaded)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 0)`,
    [
      header.type,
      header.id,
      header.entryId,
      JSON.stringify(header.clock),
      header.trashClock && JSON.stringify(header.trashClock),
      header.revision,
      header.stateId,
      Number(header.isDeleted),
      header.uploadPhase,
    ],
  );
  await refreshUploadFlags(session, header);
}

export function clearSyncRevision(session, recordType, recordId) {
  return session.execute(
    'UPDATE syncRecords SET revision = NULL WHERE recordType = ? AND recordId = ?',
    [recordType, recordId],
  );
}
