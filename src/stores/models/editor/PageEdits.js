import {getEnv, types} from 'mobx-state-tree';
import {
  addPage,
  buildPage,
  deletePage,
  restorePageVersion,
} from '../../../database/operations/page_operations';
import {movePage} from '../../../database/operations/page_order_operations';

/**
 * Adds, deletes, moves and restores an open entry's pages. An edit to a stored
 * page is written before it is shown, and after any unsaved writing.
 */
export const PageEdits = types.model('PageEdits').actions(self => {
  const {database, notices} = getEnv(self);

  async function writeAfterSaving(task) {
    await self.writeUnsavedPages();
    return database.write(task);
  }

  function insertEmptyPage({id, width, height, mode}, pageIndex) {
    return writeAfterSaving(session =>
      addPage(session, {
        entry: self.entry,
        page: buildPage({id, width, height, mode}),
        index: pageIndex + 1,
      }),
    );
  }

  /**
   * Returns what `reinsertPage` needs. Returns null if the page is gone, or was
   * written on meanwhile, in which case its next save stores it again.
   */
  async function removePage(pageId) {
    const page = await self.openPage(pageId);
    if (!page) {
      return null;
    }
    const {pageIndex} = self;
    const result = await writeAfterSaving(session =>
      deletePage(session, pageId),
    );
    await self.reloadPages(self.entry.id, pageId, page);
    if (page.isUnsaved) {
      return null;
    }
    page.unload();
    return {...result, page, pageIndex};
  }

  /** Returns the id of the page that now holds the content. */
  async function reinsertPage({page, pageIndex, versionId}) {
    const {id, revision} = await (versionId
      ? writeAfterSaving(session => restorePageVersion(session, versionId))
      : insertEmptyPage(page, pageIndex));
    if (id === page.id) {
      page.setRevision(revision);
      self.pagesById.set(id, page);
    }
    await self.reloadPages(self.entry.id, id);
    return id;
  }

  /** Returns `{remove, reinsert}`, which undo each other. */
  function createPageToggle(initialPageId) {
    let pageId = initialPageId;
    let removal = null;
    return {
      async remove() {
        removal = await removePage(pageId);
        return removal;
      },
      async reinsert() {
        if (removal) {
          pageId = await reinsertPage(removal);
        }
      },
    };
  }

  function recordInsertion(pageId) {
    const {remove, reinsert} = createPageToggle(pageId);
    self.history.record({pageId, undo: remove, redo: reinsert});
  }

  async function writePageIndex(pageId, pageIndex) {
    const entryId = self.entry.id;
    await writeAfterSaving(session =>
      movePage(session, {entryId, pageId, index: pageIndex + 1}),
    );
    await self.reloadPages(entryId);
  }

  return {
    /** Opens a new page after the open one, of the same size and mode, and then saves it. */
    addPage() {
      if (self.page.revision === null) {
        self.page.markChanged();
      }
      self.showNewPage(self.page, self.pageIndex + 1);
      self.page.markChanged();
      recordInsertion(self.page.id);
      self.scheduleSave();
      return self.flush();
    },

    /** Deletes a page, or clears the only one, and offers Undo. */
    deletePage: (pageId = self.page.id) =>
      self.runCommand('The page couldn’t be deleted.', async () => {
        const {remove, reinsert} = createPageToggle(pageId);
        const removal = await remove();
        if (removal) {
          const step = {pageId, undo: reinsert, redo: remove};
          self.history.record(step);
          self.offerUndo(
            removal.isCleared
              ? 'Page cleared'
              : `Page ${removal.pageIndex + 1} deleted`,
            step,
          );
        }
      }),

    movePage: (pageId, pageIndex) =>
      self.runCommand('The page couldn’t be moved.', async () => {
        const previousIndex = self.pageIds.indexOf(pageId);
        await writePageIndex(pageId, pageIndex);
        self.history.record({
          pageId,
          undo: () => writePageIndex(pageId, previousIndex),
          redo: () => writePageIndex(pageId, pageIndex),
        });
      }),

    /** `version` is a row of `listPageVersions`. */
    restoreVersion: version =>
      self.runCommand('That version couldn’t be restored.', async () => {
        const {id} = await writeAfterSaving(session =>
          restorePageVersion(session, version.id),
        );
        // An undo step may refer to the version, which no longer exists.
        self.history.forgetPage(version.pageId);
        await self.reloadPages(self.entry.id, id);
        recordInsertion(id);
        notices.show(`Restored as page ${self.pageIndex + 1}`);
      }),
  };
});
