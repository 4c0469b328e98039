import {addDisposer, getEnv, isAlive, types} from 'mobx-state-tree';

/**
 * A list of entries that is read in batches and follows commits while it is
 * visible. A model that extends it defines `batchSize`, the view `criteria`,
 * and `readEntries(session, {criteria, lastEntry, limit, changedEntryIds})`.
 */
export const PagedList = types
  .model('PagedList')
  .volatile(() => ({
    entries: [],
    hasMore: false,
    /** The `criteria` that `entries` were read with; null before the first read. */
    loadedCriteria: null,
    hasFailed: false,
    /** Set by `invalidate`, until the next read. */
    hasUnreadChanges: false,
  }))
  .views(self => ({
    /** False while `entries` may lack an entry that was created meanwhile. */
    get isEmpty() {
      return self.entries.length === 0 && !self.hasUnreadChanges;
    },

    get isLoaded() {
      return (
        JSON.stringify(self.loadedCriteria) === JSON.stringify(self.criteria)
      );
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const changedEntryIds = new Set();
    let isVisible = false;
    let isStale = false;
    let queuedRefresh = null;

    // State is read and assigned inside the database task. Tasks run one at a
    // time, so a slow read cannot overwrite the result of a later one.
    async function readBatch(session, {precedingEntries, size}) {
      const {criteria} = self;
      const entries = await self.readEntries(session, {
        criteria,
        lastEntry: precedingEntries[precedingEntries.length - 1],
        limit: size,
        changedEntryIds,
      });
      if (isAlive(self)) {
        self.setState({
          entries: [...precedingEntries, ...entries],
          hasMore: entries.length === size,
          loadedCriteria: criteria,
          hasFailed: false,
          hasUnreadChanges: false,
        });
      }
    }

    function enqueueRead(task) {
      return database
        .read(session => isAlive(self) && task(session))
        .catch(() => isAlive(self) && self.setState({hasFailed: true}));
    }

    return {
      setState(state) {
        Object.assign(self, state);
      },

      /** Reads the loaded entries again, or the first batch if `criteria` changed. */
      refresh() {
        queuedRefresh ??= enqueueRead(async session => {
          queuedRefresh = null;
          isStale = false;
          const loadedCount = self.isLoaded ? self.entries.length : 0;
          await readBatch(session, {
            precedingEntries: [],
            size: Math.max(self.batchSize, loadedCount),
          });
          changedEntryIds.clear();
        });
        return queuedRefresh;
      },

      loadMore() {
        const {entries} = self;
        return enqueueRead(
          session =>
            self.isLoaded &&
            self.hasMore &&
            self.entries.length === entries.length &&
            readBatch(session, {
              precedingEntries: self.entries,
              size: self.batchSize,
            }),
        );
      },

      /** Records that an entry has changed, or is about to, behind another screen. */
      invalidate() {
        isStale = true;
        self.hasUnreadChanges = true;
      },

      /** A hidden list reads nothing, so it costs the editor's saves no time. */
      setVisible(value) {
        isVisible = value;
        return isVisible && isStale ? self.refresh() : undefined;
      },

      start() {
        addDisposer(
          self,
          database.subscribe(({entryIds}) => {
            entryIds.forEach(entryId => changedEntryIds.add(entryId));
            isStale = true;
            if (isVisible) {
              self.refresh();
            } else if (entryIds.length > 0) {
              self.invalidate();
            }
          }),
        );
      },
    };
  });
