import {when} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {createRegistry} from '../../dev/panel/registry';
import {createFolder} from '../../src/database/operations/folder_operations';
import {launchStores} from '../../src/stores/use_launch';
import {createTestServices} from '../support/test_services';
import {createDevice} from '../sync/support/device';

let registry;
let services;
let app;
let sync;

const waitForRun = () => when(() => sync.status !== 'syncing');

async function turnSyncOn() {
  await sync.setEnabled(true);
  await waitForRun();
}

async function readCloudJournal() {
  const device = await createDevice(services.syncStore);
  await device.sync();
  return {...(await device.dump()), settings: device.settings.sharedSnapshot};
}

const addFolder = () =>
  getEnv(sync).database.write(session => createFolder(session, 'Travel'));

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['queueMicrotask']});
  registry = createRegistry();
  services = createTestServices({registry});
  app = await launchStores(services);
  sync = app.root.sync;
});

afterEach(async () => {
  await app.close();
  jest.useRealTimers();
});

test('never contacts the cloud until it is turned on', async () => {
  const connect = jest.spyOn(services.syncStore, 'connect');
  await addFolder();
  app.root.lifecycle.setAppState('background');
  app.root.lifecycle.setAppState('active');
  await jest.advanceTimersByTimeAsync(10 * 60 * 1000);
  expect(sync.status).toBe('off');
  expect(connect).not.toHaveBeenCalled();
});

test('is idle, with the time, after a sync', async () => {
  await turnSyncOn();
  expect([sync.status, sync.lastSyncAt]).toEqual(['idle', Date.now()]);
});

test.each([
  ['signedOut', 'unavailable'],
  ['quotaExceeded', 'unavailable'],
  ['offline', 'error'],
  ['error', 'error'],
])('reports a cloud that is %s as %s', async (cloudState, status) => {
  registry.setState('sync', cloudState);
  await turnSyncOn();
  expect(sync.status).toBe(status);
});

test('recovers by itself once the cloud is back', async () => {
  registry.setState('sync', 'error');
  await turnSyncOn();
  registry.setState('sync', 'available');
  await jest.advanceTimersByTimeAsync(10000);
  expect(sync.status).toBe('idle');
});

test('is not idle while a local record cannot be uploaded', async () => {
  await addFolder();
  await getEnv(sync).database.write(session =>
    session.execute("UPDATE folders SET createdAt = 'invalid'"),
  );
  await turnSyncOn();
  expect([sync.status, sync.problem]).toEqual(['error', 'invalidRecord']);
});

test('uploads after a save', async () => {
  await turnSyncOn();
  await addFolder();
  await jest.advanceTimersByTimeAsync(6000);
  expect((await readCloudJournal()).folders).toMatchObject([{name: 'Travel'}]);
});

test('uploads after a change of paper', async () => {
  await turnSyncOn();
  app.root.settings.update({rulingStyle: 'grid'});
  await jest.advanceTimersByTimeAsync(6000);
  expect((await readCloudJournal()).settings.rulingStyle).toBe('grid');
});

test('uploads at once when the app enters the background', async () => {
  await turnSyncOn();
  await addFolder();
  app.root.lifecycle.setAppState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect((await readCloudJournal()).folders).toHaveLength(1);
});

test('downloads on resume', async () => {
  await turnSyncOn();
  app.root.lifecycle.setAppState('inactive');
  const device = await createDevice(services.syncStore);
  device.changeSettings({lineSpacing: 40});
  await device.sync();
  app.root.lifecycle.setAppState('active');
  await waitForRun();
  expect(app.root.settings.lineSpacing).toBe(40);
});

test('stays off, and says so, when the choice cannot be stored', async () => {
  registry.setState('disk', 'full');
  await sync.setEnabled(true);
  expect(sync.status).toBe('off');
  expect(app.root.notices.current.message).toMatch(/couldn’t be changed/);
});

test('asks about another account even after being turned off and on', async () => {
  await turnSyncOn();
  await sync.setEnabled(false);
  registry.setState('syncAccount', 'second');
  await turnSyncOn();
  expect(sync.problem).toBe('accountChanged');
});

describe('turned off and on again', () => {
  async function toggleSync() {
    await sync.setEnabled(false);
    await sync.setEnabled(true);
  }

  test('is still syncing while its first run is in progress', async () => {
    jest
      .spyOn(services.syncStore, 'listChanges')
      .mockReturnValue(new Promise(() => {}));
    await sync.setEnabled(true);
    await toggleSync();
    expect(sync.status).toBe('syncing');
  });

  test('is not idle while it waits out a rate limit', async () => {
    jest
      .spyOn(services.syncStore, 'listChanges')
      .mockRejectedValue({code: 'rateLimited', retryAfterMs: 60000});
    await turnSyncOn();
    await toggleSync();
    expect(sync.status).toBe('error');
  });

  test('shows no problem for the run that turning it off stopped', async () => {
    await sync.setEnabled(true);
    await sync.setEnabled(false);
    await jest.advanceTimersByTimeAsync(0);
    await sync.setEnabled(true);
    expect(sync.problem).toBeNull();
  });
});
