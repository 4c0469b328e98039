import {flow, getEnv, types} from 'mobx-state-tree';
import {savePage} from '../../../database/operations/page_operations';
import {hasPageContent} from '../../../database/operations/page_version_operations';

// Leaves the write itself time to finish within 1 s of the change.
const SAVE_INTERVAL_MS = 600;
const RETRY_INTERVAL_MS = 3000;

export const SAVE_FAILURE_MESSAGE =
  'Your latest writing isn’t saved yet. Free up some storage and keep Dayleaf open.';

/** Writes an open entry's changed pages, on a timer, until each is stored. */
export const EntrySaving = types
  .model('EntrySaving', {
    saveStatus: types.optional(
      types.enumeration(['saved', 'saving', 'failed']),
      'saved',
    ),
  })
  .views(self => ({
    get hasSaveFailed() {
      return self.saveStatus === 'failed';
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    let getLiveStroke = () => null;
    let timer = null;
    let dueTime = Infinity;
    let lastSaveTime = -Infinity;

    function cancelTimer() {
      clearTimeout(timer);
      dueTime = Infinity;
    }

    /** Starts the timer, unless it is due sooner already. */
    function startTimer(delay) {
      if (Date.now() + delay < dueTime) {
        cancelTimer();
        dueTime = Date.now() + delay;
        timer = setTimeout(self.flush, delay);
      }
    }

    function getRemainingInterval() {
      // Clamped, because the clock can move back.
      const elapsedTime = Math.max(0, Date.now() - lastSaveTime);
      return Math.max(0, SAVE_INTERVAL_MS - elapsedTime);
    }

    const listUnsavedPages = () =>
      self.listKnownPages().filter(page => page.isUnsaved);

    const writePage = flow(function* (page) {
      const save = page.prepareSave(
        page === self.page ? getLiveStroke() : null,
      );
      if (!save) {
        return;
      }
      // A response is created on its first content.
      if (!self.isDraft || hasPageContent(save.row)) {
        const index = self.pageIds.indexOf(page.id) + 1;
        const {revision} = yield database.write(session =>
          savePage(session, {entry: self.entry, page: save.row, index}),
        );
        page.setRevision(revision);
        self.markStored();
      }
      page.markSaved(save);
    });

    return {
      /** Saves at once, or when the interval since the last save has passed. */
      scheduleSave() {
        if (self.hasSaveFailed) {
          startTimer(SAVE_INTERVAL_MS);
        } else {
          self.saveStatus = 'saving';
          startTimer(getRemainingInterval());
        }
      },

      /**
       * Saves the open page with `getStroke()`, its stroke in progress, until the
       * gesture ends. The first save waits, so that it does not delay the first ink.
       */
      beginGesture(getStroke) {
        getLiveStroke = getStroke;
        self.page.beginGesture();
        startTimer(SAVE_INTERVAL_MS);
      },

      /** Must run in the task queue. Rejects if a write fails, and then retries. */
      writeUnsavedPages: flow(function* () {
        cancelTimer();
        const pages = listUnsavedPages();
        if (pages.length > 0) {
          lastSaveTime = Date.now();
        }
        try {
          for (const page of pages) {
            yield writePage(page);
          }
        } catch (error) {
          self.saveStatus = 'failed';
          startTimer(RETRY_INTERVAL_MS);
          throw error;
        }
        const remainingPages = listUnsavedPages();
        self.saveStatus = remainingPages.some(page => page.isDirty)
          ? 'saving'
          : 'saved';
        if (remainingPages.length > 0) {
          startTimer(getRemainingInterval());
        }
        self.unloadDistantPages();
      }),

      /** Saves now. Never rejects: `saveStatus` reports a failure. */
      flush() {
        return self.enqueueTask(self.writeUnsavedPages).catch(() => {});
      },

      hasUnsavedWork: () => listUnsavedPages().length > 0,

      stopSaving: cancelTimer,
    };
  });
