import {reaction, when} from 'mobx';
import {addDisposer, getEnv, getRoot, types} from 'mobx-state-tree';
import {getPageSize} from '../ink/page_layout';
import {getResponseEntryId} from '../utils/ids';
import {SAVE_FAILURE_MESSAGE} from './models/editor/EntrySaving';
import {InputState} from './models/editor/InputState';
import {OpenEntry} from './models/editor/OpenEntry';
import {Toolbox} from './models/editor/Toolbox';

/** The entry in the editor, and any closed entry whose writing is not yet stored. */
export const Editor = types
  .model('Editor', {
    toolbox: types.optional(Toolbox, {}),
    input: types.optional(InputState, {}),
  })
  .volatile(() => ({openEntry: null}))
  .actions(self => {
    const {database} = getEnv(self);
    const entriesById = new Map();

    function getEntryId({entryId, promptId}) {
      return promptId
        ? getResponseEntryId(promptId)
        : entryId ?? database.createId();
    }

    function releaseEntry(entry) {
      const isReleasable = entry !== self.openEntry && !entry.hasUnsavedWork();
      if (isReleasable && entriesById.get(entry.entryId) === entry) {
        entry.stopSaving();
        entriesById.delete(entry.entryId);
      }
    }

    return {
      /**
       * Opens `route`, which is `{entryId, pageId}`, `{newEntry: {date, folderId}}`
       * or `{promptId}`. Resolves to the OpenEntry once it has loaded.
       */
      async open(route, windowWidth) {
        const {settings, notices} = getRoot(self);
        const entryId = getEntryId(route);
        const entry =
          entriesById.get(entryId) ??
          OpenEntry.create({entryId}, {database, settings, notices});
        entriesById.set(entryId, entry);
        self.openEntry = entry;
        self.input.reset();
        self.toolbox.closeMenus();
        await entry.load(route, getPageSize(windowWidth));
        return entry;
      },

      /** Saves `entry`. If that fails, it stays in memory and keeps retrying. */
      async close(entry = self.openEntry) {
        const {notices} = getRoot(self);
        if (self.openEntry === entry) {
          self.openEntry = null;
        }
        entry.withdrawUndoOffer();
        await entry.flush();
        if (entry.hasSaveFailed) {
          notices.show(SAVE_FAILURE_MESSAGE);
          when(
            () => entry.saveStatus === 'saved',
            () => {
              notices.show('Your writing is saved.');
              releaseEntry(entry);
            },
          );
        }
        releaseEntry(entry);
      },

      /** Saves all unsaved writing. Never rejects. */
      async flush() {
        await Promise.all(
          [...entriesById.values()].map(entry => entry.flush()),
        );
      },

      start() {
        const {lifecycle} = getRoot(self);
        addDisposer(
          self,
          reaction(() => lifecycle.isActive, self.flush),
        );
        addDisposer(
          self,
          database.subscribe(({origin, entryIds}) => {
            if (origin === 'remote') {
              entryIds.forEach(entryId => entriesById.get(entryId)?.refresh());
            }
          }),
        );
        addDisposer(self, () =>
          entriesById.forEach(entry => entry.stopSaving()),
        );
      },
    };
  });
