import {upsertRow} from '../upsert_row';
import {CONTENT_COLUMNS} from './page_repository';

const COLUMNS = [
  'id',
  'entryId',
  'pageId',
  'reason',
  'replacedAt',
  'position',
  'updatedAt',
  ...CONTENT_COLUMNS,
];

export function getPageVersion(session, versionId) {
  return session.getRow('SELECT * FROM pageVersions WHERE id = ?', [versionId]);
}

/** Returns the entry's earlier versions, newest first, without text or strokes. */
export function listPageVersions(session, entryId) {
  return session.execute(
    `SELECT id, entryId, pageId, reason, replacedAt, updatedAt, thumbnail
     FROM pageVersions WHERE entryId = ? ORDER BY replacedAt DESC, id`,
    [entryId],
  );
}

export function listPageVersionsReplacedBy(session, latestTime) {
  return session.execute(
    'SELECT id, entryId FROM pageVersions WHERE replacedAt <= ?',
    [latestTime],
  );
}

export async function upsertPageVersion(session, version) {
  await upsertRow(session, 'pageVersions', COLUMNS, version);
  session.changedEntryIds.add(version.entryId);
}

export async function deletePageVersionRow(session, version) {
  await session.execute('DELETE FROM pageVersions WHERE id = ?', [version.id]);
  session.changedEntryIds.add(version.entryId);
}
