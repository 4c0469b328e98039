import {getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {
  hasPromptSet,
  insertPromptSet,
} from '../../../database/repositories/prompt_repository';
import {ResponseArchive} from './ResponseArchive';

const STATUSES = ['loading', 'cached', 'empty', 'unreachable', 'storageFailed'];

/** One source's selected date, its requests to the server and its archive. */
export const PromptFeed = types
  .model('PromptFeed', {
    source: types.enumeration(['guided', 'yesterday']),
    view: types.optional(types.enumeration(['day', 'archive']), 'day'),
    /** Null follows today across midnight. */
    pastDate: types.maybeNull(types.string),
    // Keyed by date, so that a late response cannot affect another date.
    statusesByDate: types.map(types.enumeration(STATUSES)),
    archive: types.optional(ResponseArchive, {}),
  })
  .views(self => ({
    get date() {
      return self.pastDate ?? getRoot(self).lifecycle.today;
    },

    get status() {
      return self.statusesByDate.get(self.date) ?? 'loading';
    },
  }))
  .actions(self => {
    const {database, services} = getEnv(self);

    /** Fetches and stores a set unless it is stored. Resolves to its status. */
    async function cachePromptSet(key) {
      try {
        if (await database.read(session => hasPromptSet(session, key))) {
          return 'cached';
        }
        const prompts = await services.promptService.fetchPrompts(key);
        if (prompts.length === 0) {
          return 'empty';
        }
        await database.write(
          session => insertPromptSet(session, {...key, prompts}),
          {origin: 'derived'},
        );
        return 'cached';
      } catch (error) {
        return error.code === 'unreachable' ? 'unreachable' : 'storageFailed';
      }
    }

    return {
      selectView(view) {
        self.view = view;
        return view === 'archive' && !self.archive.isLoaded
          ? self.archive.refresh()
          : undefined;
      },

      selectDate(date) {
        self.pastDate = date < getRoot(self).lifecycle.today ? date : null;
        self.view = 'day';
      },

      setStatus(date, status) {
        self.statusesByDate.set(date, status);
      },

      /** Makes the prompts of `date` available locally. Never rejects. */
      async loadDate(date) {
        if (['loading', 'cached'].includes(self.statusesByDate.get(date))) {
          return;
        }
        self.setStatus(date, 'loading');
        const status = await cachePromptSet({source: self.source, date});
        if (isAlive(self)) {
          self.setStatus(date, status);
        }
      },
    };
  });
