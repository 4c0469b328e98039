import {unzipSync} from 'fflate';
import {when} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {createRegistry} from '../../dev/panel/registry';
import {createFiles} from '../../dev/stand_ins/files';
import {yieldToEventLoop} from '../../src/utils/yield_to_event_loop';
import {addEntry, createPickedFile} from '../export/journal';
import {readJournal} from '../export/backups';
import {launchTestStores} from '../support/launch_test_stores';
import {createMemoryStorage} from '../support/test_services';

const EVERYTHING = {scope: {}};

async function launchWithEntry(options) {
  const launch = await launchTestStores(options);
  const {database} = getEnv(launch.root);
  await addEntry(database, {pages: [{typedText: 'river'}]});
  return {...launch, database, store: launch.root.exports};
}

function getSharedFile({share, files}) {
  const [{uri, mimeType}] = share.shareFile.mock.lastCall;
  const {fileName, chunks} = files.getFile(uri);
  return {fileName, mimeType, bytes: new Uint8Array(Buffer.concat(chunks))};
}

async function createBackupFile(prepare) {
  const {root, store, services} = await launchWithEntry();
  prepare?.(root);
  await store.backUp();
  return createPickedFile(getSharedFile(services).bytes);
}

test.each([
  ['pdf', 'Dayleaf 2026-03-02 a b.pdf', 'application/pdf'],
  ['text', 'Dayleaf 2026-03-02 a b.txt', 'text/plain'],
])(
  'shares a %s export under a safe name',
  async (format, fileName, mimeType) => {
    const {store, services} = await launchWithEntry();

    await store.exportEntries(format, {
      ...EVERYTHING,
      name: '../a/b',
      date: '2026-03-02',
    });

    expect(getSharedFile(services)).toMatchObject({fileName, mimeType});
  },
);

test('removes the file when the share sheet is cancelled', async () => {
  const {store, services} = await launchWithEntry();
  services.share.shareFile.mockResolvedValue({isCancelled: true});

  const result = await store.exportEntries('text', EVERYTHING);

  expect(result).toBeNull();
  expect(store.errorCode).toBeNull();
  expect(services.files.listUris()).toEqual([]);
});

test('removes the file when the share sheet fails', async () => {
  const {store, services} = await launchWithEntry();
  services.share.shareFile.mockRejectedValue(new Error('No activity'));

  await store.exportEntries('text', EVERYTHING);

  expect(store.errorCode).toBe('shareFailed');
  expect(services.files.listUris()).toEqual([]);
});

test('removes the file and shares nothing when cancelled partway', async () => {
  const breakLines = jest.fn();
  const {store, services} = await launchWithEntry({textRenderer: {breakLines}});
  breakLines.mockImplementation(async ({texts}) => {
    store.reset();
    return texts.map(text => [text]);
  });

  await store.exportEntries('pdf', EVERYTHING);

  expect(store.errorCode).toBeNull();
  expect(services.share.shareFile).not.toHaveBeenCalled();
  expect(services.files.listUris()).toEqual([]);
});

test('removes earlier exports at launch', async () => {
  const files = createFiles();
  await files.createTemporaryFile('Dayleaf.pdf');

  await launchTestStores({files});

  expect(files.listUris()).toEqual([]);
});

test.each([
  ['a PDF', store => store.exportEntries('pdf', EVERYTHING)],
  ['plain text', store => store.exportEntries('text', EVERYTHING)],
  ['a backup', store => store.backUp()],
])('leaves no file when the disk fills during %s', async (_, startJob) => {
  const {store, services, registry} = await launchWithEntry();
  registry.setState('disk', 'full');

  await startJob(store);

  expect(store.errorCode).toBe('writeFailed');
  expect(services.share.shareFile).not.toHaveBeenCalled();
  expect(services.files.listUris()).toEqual([]);
});

test('counts the pages whose handwriting a PDF could not include', async () => {
  const {store, database} = await launchWithEntry();
  await addEntry(database, {pages: [{strokesBlob: Uint8Array.of(9)}]});

  const result = await store.exportEntries('pdf', EVERYTHING);

  expect(result).toEqual({unreadablePageCount: 1});
});

test.each([
  ['share sheet', 'share', 'shareFile', store => store.backUp()],
  ['picker', 'documentPicker', 'pickFile', store => store.pickBackup()],
])('the %s does not lock the app', async (_, service, method, showScreen) => {
  const {root, store, services} = await launchWithEntry();
  await root.lock.setEnabled(true);
  const lockStates = [];
  services[service][method].mockImplementation(async () => {
    root.lifecycle.setAppState('background');
    lockStates.push(root.lock.isLocked);
    return {};
  });

  await showScreen(store);

  expect(lockStates).toEqual([false]);
});

test('waits for the app to be unlocked before sharing', async () => {
  const {root, store, services} = await launchWithEntry();
  await root.lock.setEnabled(true);
  root.lifecycle.setAppState('background');

  const backup = store.backUp();
  await when(() => store.progress === 1);
  await yieldToEventLoop();
  const lockedCallCount = services.share.shareFile.mock.calls.length;
  root.lifecycle.setAppState('active');
  await backup;

  expect(lockedCallCount).toBe(0);
  expect(services.share.shareFile).toHaveBeenCalledTimes(1);
});

test('a backup holds no entitlement', async () => {
  const {store, services} = await launchWithEntry({entitlement: 'active'});

  await store.backUp();

  const members = Object.values(unzipSync(getSharedFile(services).bytes));
  expect(Buffer.concat(members).toString()).not.toMatch(
    /entitle|plus|expires/i,
  );
});

test('restores the paper settings', async () => {
  const file = await createBackupFile(root =>
    root.settings.update({pageColour: '#DDE6D5'}),
  );
  const {root} = await launchTestStores();

  await root.exports.restoreBackup(await root.exports.inspectBackup(file));

  expect(root.settings.pageColour).toBe('#DDE6D5');
});

test('reports restored pages even if the settings cannot be stored', async () => {
  const file = await createBackupFile();
  const settingsStorage = createMemoryStorage();
  const {root} = await launchTestStores({settingsStorage});
  settingsStorage.setItem = () => Promise.reject(new Error('Disk full'));

  const result = await root.exports.restoreBackup(
    await root.exports.inspectBackup(file),
  );

  expect(result).toMatchObject({restoredPageCount: 1, areSettingsSaved: false});
});

test('a restore onto a full disk changes neither journal nor settings', async () => {
  const file = await createBackupFile(root =>
    root.settings.update({pageColour: '#DDE6D5'}),
  );
  const registry = createRegistry();
  const {root, store, database} = await launchWithEntry({registry});
  const expectedJournal = await readJournal(database);
  registry.setState('disk', 'full');

  await store.restoreBackup(await store.inspectBackup(file));

  expect(store.errorCode).toBe('failed');
  expect(root.settings.pageColour).toBe('#FBF5E4');
  expect(await readJournal(database)).toEqual(expectedJournal);
});
