import {types} from 'mobx-state-tree';
import {searchEntries} from '../database/queries/search_queries';
import {ALL_PAGES} from '../utils/collections';
import {foldText} from '../utils/fold_text';
import {PagedList} from './models/PagedList';

export const MAX_QUERY_LENGTH = 200;

const listPages = entries => entries.flatMap(entry => entry.pages);

/** A page that stays in the results keeps its thumbnail object, so it is not drawn again. */
function reuseThumbnails(entries, shownEntries) {
  const shownPages = new Map(
    listPages(shownEntries).map(page => [page.id, page]),
  );
  for (const page of listPages(entries)) {
    const shownPage = shownPages.get(page.id);
    if (shownPage?.revision === page.revision) {
      page.thumbnail = shownPage.thumbnail;
    }
  }
}

/** Search as you type. Keystrokes that arrive during a read share the next one. */
export const Search = PagedList.named('Search')
  .props({
    query: '',
    collectionId: ALL_PAGES,
    kind: types.maybeNull(types.string),
  })
  .volatile(() => ({batchSize: 12}))
  .views(self => ({
    get criteria() {
      const {collectionId, kind} = self;
      return {foldedQuery: foldText(self.query).trim(), collectionId, kind};
    },

    get hasFilters() {
      return self.collectionId !== ALL_PAGES || self.kind !== null;
    },

    /** One `{entry, page}` for each matching page. */
    get results() {
      return self.entries.flatMap(entry =>
        entry.pages.map(page => ({entry, page})),
      );
    },
  }))
  .actions(self => ({
    /** `changes` may hold `query`, `collectionId` and `kind`. */
    updateCriteria(changes) {
      Object.assign(self, changes);
      return self.refresh();
    },

    clearFilters() {
      return self.updateCriteria({collectionId: ALL_PAGES, kind: null});
    },

    reset() {
      self.query = '';
      return self.clearFilters();
    },

    async readEntries(session, {criteria, lastEntry, limit}) {
      if (!criteria.foldedQuery) {
        return [];
      }
      const shownEntries = self.entries;
      const entries = await searchEntries(session, {
        ...criteria,
        lastEntry,
        limit,
      });
      reuseThumbnails(entries, shownEntries);
      return entries;
    },
  }));
