import {flow, getEnv, types} from 'mobx-state-tree';
import {buildPage} from '../../../database/operations/page_operations';
import {getEntry} from '../../../database/repositories/entry_repository';
import {
  getPage,
  listPageHeaders,
} from '../../../database/repositories/page_repository';
import {OpenPage} from './OpenPage';

/**
 * The order of an open entry's pages, and which of them are in memory: the open
 * page, its neighbours and any page with unsaved work. The flows must run in the
 * entry's task queue.
 */
export const EntryPages = types
  .model('EntryPages')
  .volatile(() => ({
    pageIds: [],
    /** The open page's index in `pageIds`. */
    pageIndex: 0,
    page: null,
    previousPage: null,
    nextPage: null,
    /** Also holds unloaded pages, if the undo history may refer to them. */
    pagesById: new Map(),
  }))
  .views(self => ({
    get pageCount() {
      return self.pageIds.length;
    },

    /** Returns the pages of `pagesById` in the entry's order. */
    listKnownPages() {
      const getIndex = page => self.pageIds.indexOf(page.id);
      return [...self.pagesById.values()].sort(
        (first, second) => getIndex(first) - getIndex(second),
      );
    },

    getLoadedPage(pageId) {
      const page = self.pagesById.get(pageId);
      return page?.isLoaded ? page : null;
    },
  }))
  .actions(self => {
    const {database, settings} = getEnv(self);

    /** Discards the pages that differ from `headers`, unless they hold unsaved work. */
    function reconcilePages(headers, removedPage) {
      const revisions = new Map(headers.map(row => [row.id, row.revision]));
      const pageIds = headers.map(header => header.id);
      for (const page of self.listKnownPages()) {
        if (!page.isUnsaved && revisions.get(page.id) !== page.revision) {
          self.pagesById.delete(page.id);
          if (page !== removedPage) {
            self.history.forgetPage(page.id);
          }
        } else if (!revisions.has(page.id)) {
          pageIds.splice(self.pageIds.indexOf(page.id), 0, page.id);
        }
      }
      self.pageIds = pageIds;
    }

    return {
      /** Puts a stored or new page in memory, unless it would replace unsaved work. */
      adoptRow(row) {
        const knownPage = self.pagesById.get(row.id);
        if (knownPage?.isUnsaved) {
          return;
        }
        if (knownPage?.revision !== row.revision) {
          if (knownPage) {
            self.history.forgetPage(row.id);
          }
          self.pagesById.set(row.id, OpenPage.create({id: row.id}, {settings}));
        }
        if (!self.getLoadedPage(row.id)) {
          self.pagesById.get(row.id).load(row);
        }
      },

      /** Opens the page at `pageIndex`, which must be loaded. */
      showPage(pageIndex) {
        self.pageIndex = pageIndex;
        [self.previousPage, self.page, self.nextPage] = [-1, 0, 1].map(offset =>
          self.getLoadedPage(self.pageIds[pageIndex + offset]),
        );
      },

      /** Opens an empty page at `pageIndex`. Its first save stores it. */
      showNewPage({width, height, mode}, pageIndex = 0) {
        const id = database.createId();
        const pageIds = [...self.pageIds];
        pageIds.splice(pageIndex, 0, id);
        self.pageIds = pageIds;
        self.adoptRow(buildPage({id, width, height, mode}));
        self.showPage(pageIndex);
      },

      loadPage: flow(function* (pageId) {
        if (pageId && !self.getLoadedPage(pageId)) {
          const row = yield database.read(session => getPage(session, pageId));
          if (row) {
            self.adoptRow(row);
          }
        }
        return self.getLoadedPage(pageId);
      }),

      /** Loads and opens a page. Returns it, or null if it no longer exists. */
      openPage: flow(function* (pageId) {
        const page = yield self.loadPage(pageId);
        if (page && page !== self.page) {
          self.showPage(self.pageIds.indexOf(pageId));
        }
        return page;
      }),

      loadNeighbours: flow(function* () {
        yield self.loadPage(self.pageIds[self.pageIndex + 1]);
        yield self.loadPage(self.pageIds[self.pageIndex - 1]);
        self.showPage(self.pageIndex);
        self.unloadDistantPages();
      }),

      unloadDistantPages() {
        const nearbyPages = [self.previousPage, self.page, self.nextPage];
        for (const page of [...self.pagesById.values()]) {
          if (nearbyPages.includes(page) || page.isUnsaved) {
            continue;
          }
          if (page.wasEdited) {
            page.unload();
          } else {
            self.pagesById.delete(page.id);
          }
        }
      },

      /**
       * Reads the entry and its page order again, and returns the stored entry.
       * Opens `pageId`, by default the open page, or else the page at its index.
       * `removedPage` is a page that the user has just deleted; it keeps its undo steps.
       */
      reloadPages: flow(function* (entryId, pageId, removedPage) {
        const {entry, headers, row} = yield database.read(async session => {
          const rows = await listPageHeaders(session, entryId);
          const header =
            rows.find(({id}) => id === (pageId ?? self.page?.id)) ??
            rows[Math.min(self.pageIndex, rows.length - 1)];
          return {
            entry: await getEntry(session, entryId),
            headers: rows,
            row: header && (await getPage(session, header.id)),
          };
        });
        reconcilePages(headers, removedPage);
        if (row) {
          self.adoptRow(row);
        }
        const openId = [pageId ?? self.page?.id, row?.id, self.pageIds[0]].find(
          self.getLoadedPage,
        );
        if (openId) {
          self.showPage(self.pageIds.indexOf(openId));
        } else if (self.page) {
          self.showNewPage(self.page);
        }
        return entry;
      }),
    };
  });
