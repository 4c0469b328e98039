export function getTombstone(session, recordType, recordId) {
  return session.getRow(
    'SELECT * FROM tombstones WHERE recordType = ? AND recordId = ?',
    [recordType, recordId],
  );
}

export function upsertTombstone(session, tombstone) {
  return session.execute(
    `INSERT OR REPLACE INTO tombstones (recordType, recordId, entryId, deletedAt)
     VALUES (?, ?, ?, ?)`,
    [
      tombstone.recordType,
      tombstone.recordId,
      tombstone.entryId,
      tombstone.deletedAt,
    ],
  );
}

export function deleteTombstone(session, recordType, recordId) {
  return session.execute(
    'DELETE FROM tombstones WHERE recordType = ? AND recordId = ?',
    [recordType, recordId],
  );
}
