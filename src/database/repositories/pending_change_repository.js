/** Marks a record as locally dirty. Each change gets a new `changeId`. */
export function upsertPendingChange(session, recordType, recordId) {
  return session.execute(
    `INSERT OR REPLACE INTO pendingChanges (recordType, recordId, changeId)
     VALUES (?, ?, ?)`,
    [recordType, recordId, session.createId()],
  );
}
