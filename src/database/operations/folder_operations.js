import {folderNameSchema} from '../../utils/validation';
import {applyFieldChanges} from '../field_times';
import {listEntryIdsInFolder} from '../repositories/entry_repository';
import {
  deleteFolderRow,
  getFolder,
  listFolders,
  upsertFolder,
} from '../repositories/folder_repository';
import {trackChange, trackDeletion} from './change_tracking';
import {updateEntry} from './entry_operations';

async function writeFolder(session, folder, changes) {
  const changedFolder = applyFieldChanges(session, folder, changes);
  await upsertFolder(session, changedFolder);
  await trackChange(session, 'folder', folder.id);
  return changedFolder;
}

export async function createFolder(session, name) {
  const lastFolder = (await listFolders(session)).pop();
  return writeFolder(
    session,
    {id: session.createId(), createdAt: session.time},
    {
      name: folderNameSchema.parse(name),
      sortIndex: lastFolder ? lastFolder.sortIndex + 1 : 0,
    },
  );
}

export async function renameFolder(session, folderId, name) {
  const folder = await getFolder(session, folderId);
  if (folder) {
    await writeFolder(session, folder, {name: folderNameSchema.parse(name)});
  }
}

/** Moves a folder to `targetIndex`, counted from 0, in the folder list. */
export async function moveFolder(session, folderId, targetIndex) {
  const folders = await listFolders(session);
  const orderedFolders = folders.filter(folder => folder.id !== folderId);
  orderedFolders.splice(
    targetIndex,
    0,
    ...folders.filter(folder => folder.id === folderId),
  );
  for (const [sortIndex, folder] of orderedFolders.entries()) {
    if (folder.sortIndex !== sortIndex) {
      await writeFolder(session, folder, {sortIndex});
    }
  }
}

/** Deletes a folder. Its entries, including those in Trash, become unfiled. */
export async function deleteFolder(session, folderId) {
  for (const entryId of await listEntryIdsInFolder(session, folderId)) {
    await updateEntry(session, entryId, {folderId: null});
  }
  await deleteFolderRow(session, folderId);
  await trackDeletion(session, 'folder', {id: folderId});
}
