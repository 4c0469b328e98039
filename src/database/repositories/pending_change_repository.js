/** Marks a record as locally dirty. */
export function upsertPendingChange(session, recordType, recordId) {
  return session.execute(
    'INSERT OR IGNORE INTO pendingChanges (recordType, recordId) VALUES (?, ?)',
    [recordType, recordId],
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
