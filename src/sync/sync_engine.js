import {
  clearSyncObjects,
  listUnreadableKeys,
} from '../database/repositories/sync_object_repository';
import {
  getSyncedSettings,
  getSyncState,
  updateSyncState,
} from '../database/repositories/sync_state_repository';
import {CodedError} from '../utils/coded_error';
import {retryNewerObjects} from './apply_objects';
import {mergeRecord} from './merge_object';
import {downloadObjects, pullChanges} from './pull';
import {deleteObjects, pushChanges} from './push';
import {SETTINGS_ID} from './sync_object';
import {createDerivedRecord} from './sync_record';

const ACTOR_ID_LENGTH = 12;
const RECOVERABLE_ERROR_CODES = ['cursorExpired', 'tokenExpired'];

const listDamagedKeys = session => listUnreadableKeys(session, 'corrupt');

/**
 * Deletes the objects that are still damaged at a second download. Each device
 * that holds one of their states then uploads it again.
 */
async function removeDamagedObjects(run) {
  await downloadObjects(run, await run.database.read(listDamagedKeys));
  await deleteObjects(run, async (session, limit) =>
    (await listDamagedKeys(session)).slice(0, limit),
  );
}

/**
 * Syncs `database` and `settings`, which has `sharedSnapshot` and
 * `mergeSharedSnapshot`, with the SyncStore `store`. Calls must not overlap.
 */
export function createSyncEngine({database, store, settings}) {
  const actorId = database.createId().slice(-ACTOR_ID_LENGTH);
  const writeSyncData = task => database.write(task, {origin: 'derived'});
  let hasRetriedNewerObjects = false;

  /** Precedes each batch of requests, since either condition can change during a run. */
  async function checkAccess() {
    const {isEnabled, accountId} = await database.read(getSyncState);
    if (!isEnabled) {
      throw new CodedError('disabled', 'Sync is turned off');
    }
    const currentAccountId = await store.connect();
    if (accountId === null) {
      await writeSyncData(session =>
        updateSyncState(session, {accountId: currentAccountId}),
      );
    } else if (accountId !== currentAccountId) {
      throw new CodedError('accountChanged', 'The cloud account has changed');
    }
  }

  /** Settings live outside the database, so sync merges both ways with a copy inside it. */
  async function exchangeSettings() {
    const snapshot = await writeSyncData(async session => {
      await mergeRecord(
        session,
        createDerivedRecord('settings', settings.sharedSnapshot, SETTINGS_ID),
      );
      return getSyncedSettings(session);
    });
    await settings.mergeSharedSnapshot(snapshot);
  }

  async function runOnce({onProgress = () => {}, isRepair = false}) {
    const run = {database, store, actorId, checkAccess, onProgress};
    if (!hasRetriedNewerObjects) {
      await retryNewerObjects(run);
      hasRetriedNewerObjects = true;
    }
    await pullChanges(run);
    if (isRepair) {
      await removeDamagedObjects(run);
    }
    await exchangeSettings();
    const {hasInvalidRecords} = await pushChanges(run);
    return writeSyncData(async session => {
      await updateSyncState(session, {lastSyncAt: session.time});
      const newerKeys = await listUnreadableKeys(session, 'newerVersion');
      return {
        lastSyncAt: session.time,
        hasNewerObjects: newerKeys.length > 0,
        hasDamagedObjects: (await listDamagedKeys(session)).length > 0,
        hasInvalidRecords,
      };
    });
  }

  return {
    /**
     * Pulls, then pushes, calling `options.onProgress` after each transferred
     * batch. With `options.isRepair` it also removes the damaged objects. Resolves
     * to `{lastSyncAt, hasNewerObjects, hasDamagedObjects, hasInvalidRecords}`.
     * Rejects with the store's errors, or with code 'disabled' or 'accountChanged'.
     */
    async run(options = {}) {
      try {
        return await runOnce(options);
      } catch (error) {
        if (!RECOVERABLE_ERROR_CODES.includes(error.code)) {
          throw error;
        }
        if (error.code === 'cursorExpired') {
          await writeSyncData(clearSyncObjects);
        }
        return runOnce(options);
      }
    },

    /** Makes the next run merge the whole journal with the account that is signed in. */
    async acceptAccount() {
      const accountId = await store.connect();
      await writeSyncData(async session => {
        await clearSyncObjects(session);
        await updateSyncState(session, {accountId, lastSyncAt: null});
      });
    },
  };
}
