import {parseFieldTimes, serialiseFieldTimes} from '../field_times';
import {upsertRow} from '../upsert_row';

const COLUMNS = ['id', 'name', 'sortIndex', 'createdAt', 'fieldTimes'];

export async function getFolder(session, folderId) {
  return parseFieldTimes(
    await session.getRow('SELECT * FROM folders WHERE id = ?', [folderId]),
  );
}

export async function listFolders(session) {
  const rows = await session.execute(
    'SELECT * FROM folders ORDER BY sortIndex, createdAt, id',
  );
  return rows.map(parseFieldTimes);
}

export function upsertFolder(session, folder) {
  return upsertRow(session, 'folders', COLUMNS, serialiseFieldTimes(folder));
}

export function deleteFolderRow(session, folderId) {
  return session.execute('DELETE FROM folders WHERE id = ?', [folderId]);
}
