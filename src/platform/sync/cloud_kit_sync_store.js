import {CodedError} from '../../utils/coded_error';
import {cloudKit} from '../cloud_kit';

const ERROR_CODES = {
  notAuthenticated: 'signedOut',
  accountRestricted: 'unavailable',
  changeTokenExpired: 'cursorExpired',
  zoneNotFound: 'cursorExpired',
  userDeletedZone: 'storeErased',
};

const ACCOUNT_ERROR_CODES = {noAccount: 'signedOut', restricted: 'unavailable'};

function rethrowAsSyncError(error) {
  throw Object.assign(error, {code: ERROR_CODES[error.code] ?? error.code});
}

/** Calls `modify(items)`, in halves for as long as CloudKit finds a batch too large. */
async function modifyInBatches(modify, items) {
  try {
    const failure = (await modify(items)).find(result => result.error);
    if (failure) {
      throw failure.error;
    }
  } catch (error) {
    if (error.code !== 'limitExceeded' || items.length === 1) {
      rethrowAsSyncError(error);
    }
    const middleIndex = Math.ceil(items.length / 2);
    await modifyInBatches(modify, items.slice(0, middleIndex));
    await modifyInBatches(modify, items.slice(middleIndex));
  }
}

/** The SyncStore (docs/sync.md) on CloudKit's private database. An object's key is its name. */
export function createCloudKitSyncStore() {
  return {
    provider: 'iCloud',

    async connect() {
      const {status, accountId} = await cloudKit
        .getAccount()
        .catch(rethrowAsSyncError);
      if (status !== 'available') {
        throw new CodedError(
          ACCOUNT_ERROR_CODES[status] ?? 'unknown',
          `The iCloud account status is ${status}`,
        );
      }
      return accountId;
    },

    async listChanges(cursor) {
      if (cursor === null) {
        await cloudKit.createZone().catch(rethrowAsSyncError);
      }
      const {names, deletedNames, token, hasMore} = await cloudKit
        .fetchChanges(cursor)
        .catch(rethrowAsSyncError);
      return {keys: names, deletedKeys: deletedNames, cursor: token, hasMore};
    },

    readObjects: keys => cloudKit.fetchObjects(keys).catch(rethrowAsSyncError),

    async saveObjects(objects) {
      await modifyInBatches(cloudKit.saveObjects, objects);
      return objects.map(({name}) => name);
    },

    deleteObjects: keys => modifyInBatches(cloudKit.deleteObjects, keys),
  };
}
