import {CodedError} from '../../src/utils/coded_error';
import {createFakeCloud} from './sync/fake_cloud';
import {
  editLatestPage,
  writeDamagedObject,
  writeEntry,
  writeNewerObject,
} from './sync/second_device';

const ACCOUNT_IDS = ['first', 'second'];
const ERROR_CODES = {
  signedOut: 'signedOut',
  offline: 'network',
  error: 'unknown',
};

/**
 * A SyncStore with two accounts, kept in `storage`. In the state 'stalled',
 * requests wait until the state changes.
 */
export function createSyncStore(registry, {storage}) {
  const stalledRequests = [];
  const getStatus = registry.addState({
    name: 'sync',
    label: 'Cloud',
    values: [
      'available',
      'signedOut',
      'quotaExceeded',
      'error',
      'offline',
      'stalled',
    ],
    onChange: () => stalledRequests.splice(0).forEach(resume => resume()),
  });
  const getAccountId = registry.addState({
    name: 'syncAccount',
    label: 'Cloud account',
    values: ACCOUNT_IDS,
  });
  const getProvider = registry.addState({
    name: 'syncProvider',
    label: 'Cloud provider',
    values: ['iCloud', 'googleDrive'],
  });
  const clouds = Object.fromEntries(
    ACCOUNT_IDS.map(accountId => [
      accountId,
      createFakeCloud({storage, prefix: `fakeCloud/${accountId}`}),
    ]),
  );

  [
    ['sync.writeEntry', 'Other device: write an entry', writeEntry],
    ['sync.editPage', 'Other device: edit the latest page', editLatestPage],
    ['sync.writeNewer', 'Other device: use a newer format', writeNewerObject],
    ['sync.writeDamaged', 'Cloud: add a damaged object', writeDamagedObject],
    [
      'sync.expireCursors',
      'Cloud: expire cursors',
      cloud => cloud.expireCursors(),
    ],
  ].forEach(([name, label, run]) =>
    registry.addAction({name, label, run: () => run(clouds[getAccountId()])}),
  );

  async function openCloud() {
    if (getStatus() === 'stalled') {
      await new Promise(resume => stalledRequests.push(resume));
    }
    const code = ERROR_CODES[getStatus()];
    if (code) {
      throw new CodedError(code, `The fake cloud's state is ${getStatus()}`);
    }
    return clouds[getAccountId()];
  }

  return {
    get provider() {
      return getProvider();
    },

    async connect() {
      await openCloud();
      return getAccountId();
    },

    listChanges: async cursor => (await openCloud()).listChanges(cursor),

    readObjects: async keys => (await openCloud()).readObjects(keys),

    async saveObjects(objects) {
      const cloud = await openCloud();
      if (getStatus() === 'quotaExceeded') {
        throw new CodedError('quotaExceeded', 'The fake cloud is full');
      }
      return cloud.saveObjects(objects);
    },

    deleteObjects: async keys => (await openCloud()).deleteObjects(keys),
  };
}
