import {flow, getEnv, types} from 'mobx-state-tree';
import {purgeExpiredRecords} from '../database/operations/trash_operations';
import {Editor} from './Editor';
import {Exports} from './Exports';
import {Library} from './Library';
import {Lifecycle} from './Lifecycle';
import {Lock} from './Lock';
import {Notices} from './Notices';
import {Prompts} from './Prompts';
import {Recognition} from './Recognition';
import {Search} from './Search';
import {Settings} from './Settings';
import {Subscription} from './Subscription';
import {Sync} from './Sync';

const STORES = {
  lifecycle: Lifecycle,
  notices: Notices,
  settings: Settings,
  lock: Lock,
  editor: Editor,
  library: Library,
  search: Search,
  recognition: Recognition,
  prompts: Prompts,
  subscription: Subscription,
  exports: Exports,
  sync: Sync,
};

/**
 * Created with the environment `{services, database}`. A store may define
 * `load`, which reads local state and is awaited before the first screen, and
 * `start`, which then begins its background work.
 */
export const Root = types
  .model(
    'Root',
    Object.fromEntries(
      Object.entries(STORES).map(([name, store]) => [
        name,
        types.optional(store, {}),
      ]),
    ),
  )
  .actions(self => ({
    launch: flow(function* () {
      const stores = Object.keys(STORES).map(name => self[name]);
      // A full disk must not keep the journal shut: the next launch purges again.
      yield getEnv(self)
        .database.write(purgeExpiredRecords)
        .catch(() => {});
      yield Promise.all(stores.map(store => store.load?.()));
      stores.forEach(store => store.start?.());
    }),
  }));
