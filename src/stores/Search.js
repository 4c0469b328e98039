import {types} from 'mobx-state-tree';
import {searchEntries} from '../database/queries/search_queries';
import {ALL_PAGES} from '../utils/collections';
import {foldText} from '../utils/fold_text';
import {PagedList} from './models/PagedList';

export const MAX_QUERY_LENGTH = 200;

/** Search as you type. Keystrokes that arrive during a read share the next one. */
export const Search = PagedList.named('Search')
  .props({
    query: '',
    collectionId: ALL_PAGES,
    kind: types.maybeNull(types.string),
  })
  .volatile(() => ({batchSize: 16}))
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

    readEntries(session, {criteria, lastEntry, limit}) {
      return criteria.foldedQuery
        ? searchEntries(session, {...criteria, lastEntry, limit})
        : [];
    },
  }));
