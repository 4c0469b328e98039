import {getEnv, getRoot} from 'mobx-state-tree';
import {updateEntry} from '../database/operations/entry_operations';
import {
  createFolder,
  deleteFolder,
  moveFolder,
  renameFolder,
} from '../database/operations/folder_operations';
import {
  emptyTrash,
  purgeTrashedEntry,
  restoreEntry,
  trashEntry,
} from '../database/operations/trash_operations';
import {listEntriesOnDates} from '../database/queries/library_queries';
import {getFolder} from '../database/repositories/folder_repository';
import {COLLECTION_NAMES, UNFILED} from '../utils/collections';
import {EntryList} from './models/EntryList';

export const SAVE_FAILURE_MESSAGE =
  'That change couldn’t be saved. Free some storage and try again.';

async function getFolderName(session, entry) {
  const folder = entry?.folderId && (await getFolder(session, entry.folderId));
  return folder?.name ?? COLLECTION_NAMES[UNFILED];
}

/** The Library's list, and the edits to entries and folders that it offers. */
export const Library = EntryList.named('Library').actions(self => {
  const {database} = getEnv(self);

  /** Resolves to whether `operation` was committed. A failure is shown to the user. */
  async function commitEdit(operation, onCommit) {
    const {notices} = getRoot(self);
    try {
      const result = await database.write(operation);
      onCommit?.(result, notices);
      return true;
    } catch {
      notices.showFailure(SAVE_FAILURE_MESSAGE);
      return false;
    }
  }

  return {
    listEntriesOnDate: date =>
      database.read(session => listEntriesOnDates(session, [date])),

    /** A null `folderId` makes the entry unfiled. */
    moveEntry: (entryId, folderId) =>
      commitEdit(
        async session =>
          getFolderName(
            session,
            await updateEntry(session, entryId, {folderId}),
          ),
        (folderName, notices) => notices.show(`Moved to ${folderName}`),
      ),

    trashEntry: entryId =>
      commitEdit(
        session => trashEntry(session, entryId),
        (_, notices) =>
          notices.show('Moved to Trash', {
            label: 'Undo',
            onPress: () => self.restoreEntry(entryId),
          }),
      ),

    restoreEntry: entryId =>
      commitEdit(
        async session =>
          getFolderName(session, await restoreEntry(session, entryId)),
        (folderName, notices) => notices.show(`Restored to ${folderName}`),
      ),

    // Dismissing the notice withdraws an Undo that could no longer restore anything.
    purgeEntry: entryId =>
      commitEdit(
        session => purgeTrashedEntry(session, entryId),
        (_, notices) => notices.dismiss(),
      ),

    emptyTrash: () => commitEdit(emptyTrash, (_, notices) => notices.dismiss()),

    /**
     * Renames a folder or, without `folderId`, creates one. Resolves to its id,
     * and rejects on failure so that the form can keep the name.
     */
    saveFolder: ({folderId, name}) =>
      database.write(async session => {
        if (!folderId) {
          return (await createFolder(session, name)).id;
        }
        await renameFolder(session, folderId, name);
        return folderId;
      }),

    moveFolder: (folderId, targetIndex) =>
      commitEdit(session => moveFolder(session, folderId, targetIndex)),

    deleteFolder: folderId =>
      commitEdit(session => deleteFolder(session, folderId)),
  };
});
