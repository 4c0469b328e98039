import {isAlive} from 'mobx-state-tree';
import {
  listEntryKeys,
  listEntrySummaries,
} from '../../database/queries/library_queries';
import {listFolders} from '../../database/repositories/folder_repository';
import {ALL_PAGES, COLLECTION_NAMES, isFolderId} from '../../utils/collections';
import {PagedList} from './PagedList';

const indexById = records =>
  new Map(records.map(record => [record.id, record]));

/** The folders, and the entry summaries of the open collection. */
export const EntryList = PagedList.named('EntryList')
  .props({collectionId: ALL_PAGES})
  .volatile(() => ({batchSize: 24, folders: []}))
  .views(self => ({
    get criteria() {
      return {collectionId: self.collectionId};
    },

    /** Undefined unless the open collection is a folder. */
    get openFolder() {
      return self.folders.find(folder => folder.id === self.collectionId);
    },

    get collectionName() {
      return self.openFolder?.name ?? COLLECTION_NAMES[self.collectionId];
    },
  }))
  .actions(self => ({
    load() {
      return self.refresh();
    },

    openCollection(collectionId) {
      self.collectionId = collectionId;
      return self.refresh();
    },

    setFolders(folders) {
      self.folders = folders;
      if (isFolderId(self.collectionId) && !self.openFolder) {
        self.openCollection(ALL_PAGES);
      }
    },

    /** Unchanged summaries are reused, so their thumbnails are not read or drawn again. */
    async readEntries(session, {criteria, changedEntryIds, ...range}) {
      const summaries = indexById(self.entries);
      const folders = await listFolders(session);
      const keys = await listEntryKeys(session, {...criteria, ...range});
      const staleIds = keys
        .filter(
          ({id, folderName}) =>
            changedEntryIds.has(id) ||
            summaries.get(id)?.folderName !== folderName,
        )
        .map(key => key.id);
      for (const summary of await listEntrySummaries(session, staleIds)) {
        summaries.set(summary.id, summary);
      }
      if (isAlive(self)) {
        self.setFolders(folders);
      }
      return keys.map(key => summaries.get(key.id));
    },
  }));
