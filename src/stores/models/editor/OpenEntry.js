import {flow, getEnv, types} from 'mobx-state-tree';
import {
  buildJournalEntry,
  buildResponseEntry,
  updateEntry,
} from '../../../database/operations/entry_operations';
import {restoreEntry} from '../../../database/operations/trash_operations';
import {getPrompt} from '../../../database/repositories/prompt_repository';
import {createTaskQueue} from '../../../utils/task_queue';
import {ContentEdits} from './ContentEdits';
import {EditHistory} from './EditHistory';
import {EntryPages} from './EntryPages';
import {EntrySaving} from './EntrySaving';
import {PageEdits} from './PageEdits';

const STATUSES = ['loading', 'ready', 'trashed', 'notFound', 'error'];

/**
 * An entry in the editor, with the environment `{database, settings, notices}`.
 * Its reads and writes run one at a time, in `enqueueTask`.
 */
export const OpenEntry = types
  .compose(EntryPages, EntrySaving, ContentEdits, PageEdits)
  .named('OpenEntry')
  .props({
    entryId: types.string,
    status: types.optional(types.enumeration(STATUSES), 'loading'),
    isStored: false,
    history: types.optional(EditHistory, {}),
  })
  .volatile(() => ({entry: null, prompt: null, enqueueTask: createTaskQueue()}))
  .views(self => ({
    /** A response without content, which is not in the journal yet. */
    get isDraft() {
      return !self.isStored && self.prompt !== null;
    },

    get mode() {
      return self.page.isReadOnly ? 'ink' : self.page.mode;
    },

    get canDeletePage() {
      return self.pageCount > 1 || (!self.isDraft && self.page.hasContent);
    },
  }))
  .actions(self => {
    const {database, notices} = getEnv(self);
    let undoNotice = null;
    let pendingCommandCount = 0;
    // A neighbour that fails to load is read again when it is opened.
    const preloadNeighbours = () =>
      self.page && self.enqueueTask(self.loadNeighbours).catch(() => {});

    const readEntry = flow(function* (pageId) {
      const entry = yield self.reloadPages(self.entryId, pageId);
      if (entry) {
        self.entry = entry;
        self.isStored = true;
      }
      // Saving unsaved work brings back an entry that was trashed or purged.
      if (self.hasUnsavedWork() || (self.entry && !self.isStored)) {
        self.status = 'ready';
      } else if (!entry || !self.page) {
        self.status = 'notFound';
      } else {
        self.status = entry.deletedAt === null ? 'ready' : 'trashed';
      }
    });

    const loadRoute = flow(function* ({pageId, newEntry, promptId}, pageSize) {
      if (!newEntry) {
        yield readEntry(pageId);
      }
      const storedPromptId = self.entry?.promptId ?? promptId;
      if (storedPromptId) {
        self.prompt = yield database.read(session =>
          getPrompt(session, storedPromptId),
        );
      }
      if (self.page || !(newEntry || self.prompt || self.entry)) {
        return;
      }
      self.entry ??= newEntry
        ? buildJournalEntry({id: self.entryId, ...newEntry})
        : buildResponseEntry(self.prompt);
      self.showNewPage(pageSize);
      self.status = self.entry.deletedAt ? 'trashed' : 'ready';
      if (newEntry) {
        self.page.markChanged();
        self.scheduleSave();
      }
    });

    /**
     * Calls `transferStep(step)`. An edit to a loaded page does not wait for the
     * queue, where it would overwrite the writing that follows it.
     */
    async function runHistoryCommand(failureMessage, transferStep, step) {
      if (
        pendingCommandCount === 0 &&
        step?.isContentEdit &&
        self.getLoadedPage(step.pageId)
      ) {
        await transferStep(step);
        await preloadNeighbours();
        return true;
      }
      return self.runCommand(failureMessage, () => transferStep(step));
    }

    // A pending command may record or transfer a step, so the choice waits for it.
    const selectStep = getStep =>
      pendingCommandCount === 0 ? getStep() : undefined;

    return {
      /** `route` is the Editor route's parameters; `pageSize` is for a new entry. */
      load: flow(function* (route, pageSize) {
        try {
          yield self.enqueueTask(() => self.loadRoute(route, pageSize));
          yield Promise.resolve(preloadNeighbours());
        } catch {
          self.status = self.hasUnsavedWork() ? 'ready' : 'error';
        }
      }),
      loadRoute,
      readEntry,

      markStored() {
        self.isStored = true;
      },

      /** Runs `task` in the queue. Resolves to false, with a notice, if it fails. */
      async runCommand(failureMessage, task) {
        pendingCommandCount += 1;
        try {
          await self.enqueueTask(task).finally(() => {
            pendingCommandCount -= 1;
          });
          await preloadNeighbours();
          return true;
        } catch {
          notices.showFailure(`${failureMessage} Storage may be full.`);
          return false;
        }
      },

      /** Shows another device's changes to the pages that have no unsaved work. */
      refresh: () =>
        self.runCommand('New changes couldn’t be shown.', () =>
          self.readEntry(),
        ),

      goToPage(pageIndex) {
        const pageId = self.pageIds[pageIndex];
        if (self.getLoadedPage(pageId)) {
          self.showPage(pageIndex);
          self.flush();
          return preloadNeighbours();
        }
        self.flush();
        return self.runCommand('That page couldn’t be opened.', () =>
          self.openPage(pageId),
        );
      },

      undo: (step = selectStep(self.history.getUndoStep)) =>
        runHistoryCommand('That couldn’t be undone.', self.history.undo, step),

      redo: () =>
        runHistoryCommand(
          'That couldn’t be redone.',
          self.history.redo,
          selectStep(self.history.getRedoStep),
        ),

      offerUndo(message, step) {
        notices.show(message, {label: 'Undo', onPress: () => self.undo(step)});
        undoNotice = notices.current;
      },

      withdrawUndoOffer() {
        if (undoNotice && notices.current === undoNotice) {
          notices.dismiss();
        }
      },

      /** Changes `title` or `date`. Resolves to whether the change was stored. */
      updateDetails: changes =>
        self.runCommand('Your changes couldn’t be saved.', async () => {
          await self.writeUnsavedPages();
          await database.write(session =>
            updateEntry(session, self.entryId, changes),
          );
          await self.readEntry();
        }),

      restoreFromTrash: () =>
        self.runCommand('The entry couldn’t be restored.', async () => {
          await database.write(session => restoreEntry(session, self.entryId));
          await self.readEntry();
        }),
    };
  });
