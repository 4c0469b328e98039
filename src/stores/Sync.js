import {reaction} from 'mobx';
import {
  addDisposer,
  flow,
  getEnv,
  getRoot,
  isAlive,
  types,
} from 'mobx-state-tree';
import {
  getSyncState,
  updateSyncState,
} from '../database/repositories/sync_state_repository';
import {createSyncEngine} from '../sync/sync_engine';
import {createSyncScheduler} from '../sync/sync_scheduler';

/** Problems that last until the user acts. Any other is an error that a retry may clear. */
const UNAVAILABLE_PROBLEMS = [
  'signedOut',
  'quotaExceeded',
  'unavailable',
  'accountChanged',
  'storeErased',
];

/** Returns what a completed run left unsynced, or null. */
function findProblem({hasNewerObjects, hasDamagedObjects, hasInvalidRecords}) {
  if (hasNewerObjects) {
    return 'newerVersion';
  }
  if (hasDamagedObjects) {
    return 'damagedObject';
  }
  return hasInvalidRecords ? 'invalidRecord' : null;
}

/** Cloud sync's state for Settings, and the triggers that run it. */
export const Sync = types
  .model('Sync', {
    enabled: false,
    isRunning: false,
    isSigningIn: false,
    lastSyncAt: types.maybeNull(types.number),
    // The `code` of the last run's error, or the result of `findProblem`.
    problem: types.maybeNull(types.string),
  })
  .views(self => ({
    get provider() {
      return getEnv(self).services.syncStore.provider;
    },

    get status() {
      if (!self.enabled) {
        return 'off';
      }
      if (self.isRunning || self.isSigningIn) {
        return 'syncing';
      }
      if (self.problem === null) {
        return 'idle';
      }
      return UNAVAILABLE_PROBLEMS.includes(self.problem)
        ? 'unavailable'
        : 'error';
    },
  }))
  .actions(self => ({
    updateState(changes) {
      Object.assign(self, changes);
    },
  }))
  .actions(self => {
    const {database, services} = getEnv(self);
    const {syncStore} = services;
    let engine;
    let isAccountAccepted = false;
    let isRepairRequested = false;

    function reportState(changes) {
      if (isAlive(self)) {
        self.updateState(changes);
      }
    }

    async function runSync({onProgress}) {
      const isRepair = isRepairRequested;
      isRepairRequested = false;
      reportState({isRunning: true});
      try {
        if (isAccountAccepted) {
          isAccountAccepted = false;
          await engine.acceptAccount();
          reportState({lastSyncAt: null});
        }
        const result = await engine.run({onProgress, isRepair});
        reportState({
          lastSyncAt: result.lastSyncAt,
          problem: findProblem(result),
        });
      } catch (error) {
        if (error.code !== 'disabled') {
          reportState({problem: String(error.code ?? 'unknown')});
        }
        throw error;
      } finally {
        reportState({isRunning: false});
      }
    }

    const scheduler = createSyncScheduler(runSync);

    /** Sends the last strokes before the system suspends the app, and fetches on return. */
    async function handleAppState(appState, editor) {
      if (appState === 'background') {
        await editor.flush();
      }
      if (appState !== 'inactive') {
        scheduler.requestRun();
      }
    }

    /** Shows the provider's sign-in if it has one. The run that follows reports a failure. */
    function requestAuthorization() {
      return getRoot(self)
        .lock.runWithoutLocking(() => syncStore.connect({interactive: true}))
        .catch(() => {});
    }

    return {
      load: flow(function* () {
        const {isEnabled, lastSyncAt} = yield database.read(getSyncState);
        self.enabled = isEnabled;
        self.lastSyncAt = lastSyncAt;
      }),

      start() {
        const {editor, lifecycle, settings} = getRoot(self);
        engine = createSyncEngine({database, store: syncStore, settings});
        [
          scheduler.stop,
          database.subscribe(
            ({origin}) => origin === 'local' && scheduler.notifySave(),
          ),
          reaction(() => settings.fieldTimes, scheduler.notifySave),
          reaction(
            () => lifecycle.appState,
            appState => handleAppState(appState, editor),
          ),
        ].forEach(disposer => addDisposer(self, disposer));
        if (self.enabled) {
          scheduler.start();
        }
      },

      setEnabled: flow(function* (isEnabled) {
        try {
          yield database.write(
            session => updateSyncState(session, {isEnabled}),
            {origin: 'derived'},
          );
        } catch {
          getRoot(self).notices.show(
            'Sync couldn’t be changed. Storage may be full.',
          );
          return;
        }
        self.enabled = isEnabled;
        isAccountAccepted = false;
        isRepairRequested = false;
        scheduler.stop();
        if (isEnabled) {
          yield self.signIn();
        }
      }),

      signIn: flow(function* () {
        self.isSigningIn = true;
        yield requestAuthorization();
        self.isSigningIn = false;
        if (self.enabled) {
          scheduler.start();
        }
      }),

      syncNow() {
        scheduler.requestRun();
      },

      /** The user's consent to remove the damaged objects from the cloud. */
      repairCloud() {
        isRepairRequested = true;
        scheduler.requestRun();
      },

      /** The user's consent to upload the journal to a changed or erased account. */
      acceptAccount() {
        isAccountAccepted = true;
        scheduler.requestRun();
      },
    };
  });
