/** Marks a record as locally dirty. Each change gets a new `changeId`. */
export function upsertPendingChange(session, recordType, recordId) {
  return session.execute(
    `INSERT OR REPLACE INTO pendingChanges (recordType, recordId, changeId)
     VALUES (?, ?, ?)`,
    [recordType, recordId, session.createId()],
  );
}

/** Removes and returns up to `limit` pending changes, pages and versions before entries. */
export async function takePendingChanges(session, limit) {
  const changes = await session.execute(
    `SELECT recordType AS type, recordId AS id FROM pendingChanges
     ORDER BY recordType DESC LIMIT ?`,
    [limit],
  );
  for (const {type, id} of changes) {
    await session.execute(
      'DELETE FROM pendingChanges WHERE recordType = ? AND recordId = ?',
      [type, id],
    );
  }
  return changes;
}
