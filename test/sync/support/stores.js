// Each function returns a SyncStore and controls for the service behind it. For
// the real adapters, only the native module and the remote service are replaced.
import {fromByteArray, toByteArray} from 'base64-js';
import {NativeModules} from 'react-native';
import {createRegistry} from '../../../dev/panel/registry';
import {createSyncStore} from '../../../dev/stand_ins/sync_store';
import {createCloudKitSyncStore} from '../../../src/platform/sync/cloud_kit_sync_store';
import {createDriveSyncStore} from '../../../src/platform/sync/drive_sync_store';
import {CodedError} from '../../../src/utils/coded_error';
import {createMemoryStorage} from '../../support/memory_storage';
import {createCloud} from './device';
import {startDriveServer} from './drive_server';

export function setUpFakeStore() {
  const registry = createRegistry();
  return {
    store: createSyncStore(registry, {storage: createMemoryStorage()}),
    signOut: () => registry.setState('sync', 'signedOut'),
    fillStorage: () => registry.setState('sync', 'quotaExceeded'),
    disconnect: () => registry.setState('sync', 'offline'),
    switchAccount: () => registry.setState('syncAccount', 'second'),
    expireCursors: () => registry.runAction('sync.expireCursors'),
    close() {},
  };
}

export async function setUpDriveStore() {
  const drive = await startDriveServer();
  const authorization = {
    cachedToken: 'token',
    nextToken: null,
    getAccessToken: jest.fn(async () => authorization.cachedToken),
    async clearAccessToken(accessToken) {
      if (accessToken === authorization.cachedToken) {
        authorization.cachedToken = authorization.nextToken;
      }
    },
  };
  NativeModules.DayleafDriveAuthorization = authorization;
  NativeModules.DayleafHeadlessTask = {startTask() {}};

  /** Expires the cached token. Play services then issues one for `accountId`. */
  function expireToken(accountId) {
    drive.accountsByToken = new Map([['nextToken', accountId]]);
    authorization.nextToken = 'nextToken';
  }

  return {
    store: createDriveSyncStore({baseUrl: drive.baseUrl}),
    drive,
    authorization,
    expireToken,
    signOut: () => authorization.clearAccessToken('token'),
    fillStorage: () => Object.assign(drive, {isFull: true}),
    disconnect: drive.close,
    switchAccount() {
      expireToken('otherAccount');
      return authorization.clearAccessToken('token');
    },
    expireCursors: () => drive.getCloud().expireCursors(),
    close: drive.close,
  };
}

export function setUpCloudKitStore() {
  const service = {
    account: {status: 'available', accountId: 'account'},
    zones: new Map(),
    missingZoneCode: 'zoneNotFound',
    isOffline: false,
    recordError: null,
    maxBatchSize: 400,
  };

  function getZone(batch = []) {
    const zone = service.zones.get(service.account.accountId);
    const code =
      (service.isOffline && 'network') ||
      (!zone && service.missingZoneCode) ||
      (batch.length > service.maxBatchSize && 'limitExceeded');
    if (code) {
      throw new CodedError(code, `CKError ${code}`);
    }
    return zone;
  }

  const listResults = (names, getErrorCode) =>
    names.map(name => ({
      name,
      error: getErrorCode(name) ? {code: getErrorCode(name)} : null,
    }));

  NativeModules.DayleafCloudKit = {
    getAccount: async () => service.account,

    async createZone() {
      const {zones, account} = service;
      if (!zones.has(account.accountId)) {
        zones.set(account.accountId, createCloud({pageSize: 3}));
      }
    },

    async saveObjects(objects) {
      const zone = getZone(objects);
      const names = objects.map(({name}) => name);
      if (service.recordError) {
        return names.map(name => ({name, error: service.recordError}));
      }
      const storedNames = await zone.listKeys();
      await zone.saveObjects(
        objects.map(({name, base64}) => ({name, bytes: toByteArray(base64)})),
      );
      return listResults(
        names,
        name => storedNames.includes(name) && 'serverRecordChanged',
      );
    },

    async deleteObjects(names) {
      const zone = getZone(names);
      const storedNames = await zone.listKeys();
      await zone.deleteObjects(names);
      return listResults(
        names,
        name => !storedNames.includes(name) && 'unknownItem',
      );
    },

    async fetchChanges(token) {
      const page = await getZone()
        .listChanges(token)
        .catch(() => {
          throw new CodedError('changeTokenExpired', 'CKError 21');
        });
      const {keys: names, deletedKeys: deletedNames, cursor, hasMore} = page;
      return {names, deletedNames, token: cursor, hasMore};
    },

    async fetchObjects(names) {
      const base64ByName = {};
      for (const name of names) {
        const bytes = await getZone(names).readObject(name);
        if (bytes) {
          base64ByName[name] = fromByteArray(bytes);
        }
      }
      return base64ByName;
    },
  };

  const updateService = changes => () => Object.assign(service, changes);
  return {
    store: createCloudKitSyncStore(),
    service,
    signOut: updateService({account: {status: 'noAccount'}}),
    fillStorage: updateService({recordError: {code: 'quotaExceeded'}}),
    disconnect: updateService({isOffline: true}),
    switchAccount: updateService({
      account: {status: 'available', accountId: 'otherAccount'},
    }),
    expireCursors: () => getZone().expireCursors(),
    close() {},
  };
}
