import {NativeModules} from 'react-native';
import {createDevice} from './support/device';
import {setUpCloudKitStore} from './support/stores';

let service;
let store;

beforeEach(() => {
  ({service, store} = setUpCloudKitStore());
});

async function createSyncedDevice() {
  const device = await createDevice(store);
  await device.writePage({typedText: 'kept'});
  await device.sync();
  return device;
}

async function readCloudPages() {
  const device = await createDevice(store);
  await device.sync();
  return (await device.readTexts()).pages;
}

test.each([
  ['noAccount', 'signedOut'],
  ['restricted', 'unavailable'],
  ['temporarilyUnavailable', 'unknown'],
  ['couldNotDetermine', 'unknown'],
])('reports the account status %s as %s', async (status, code) => {
  service.account = {status};
  await expect(store.connect()).rejects.toMatchObject({code});
});

test('reports a managed account that refuses a save as unavailable', async () => {
  await store.listChanges(null);
  service.recordError = {code: 'accountRestricted'};
  await expect(
    store.saveObjects([{name: 'a', bytes: Uint8Array.of(1)}]),
  ).rejects.toMatchObject({code: 'unavailable'});
});

test('splits a batch that CloudKit finds too large', async () => {
  await store.listChanges(null);
  service.maxBatchSize = 2;
  const names = ['a', 'b', 'c', 'd', 'e'];
  await store.saveObjects(names.map(name => ({name, bytes: Uint8Array.of(1)})));
  expect(await service.zones.get('account').listKeys()).toEqual(names);
});

test('passes on the delay of a rate-limited record', async () => {
  await store.listChanges(null);
  service.recordError = {code: 'rateLimited', retryAfterSeconds: 12};
  await expect(
    store.saveObjects([{name: 'a', bytes: Uint8Array.of(1)}]),
  ).rejects.toMatchObject({code: 'rateLimited', retryAfterMs: 12000});
});

test('does not download the objects that this device uploaded', async () => {
  const device = await createSyncedDevice();
  const fetchObjects = jest.spyOn(
    NativeModules.DayleafCloudKit,
    'fetchObjects',
  );
  await device.sync();
  expect(fetchObjects).not.toHaveBeenCalled();
});

test('recreates and refills a zone that has gone missing', async () => {
  const device = await createSyncedDevice();
  service.zones.clear();
  await device.sync();
  expect(await readCloudPages()).toEqual(['kept']);
});

describe('after the user deletes the data in iCloud settings', () => {
  let device;

  beforeEach(async () => {
    device = await createSyncedDevice();
    service.zones.clear();
    service.missingZoneCode = 'userDeletedZone';
  });

  test('does not upload it again unasked', async () => {
    await expect(device.sync()).rejects.toMatchObject({code: 'storeErased'});
    expect(service.zones.size).toBe(0);
  });

  test('uploads it again once the user agrees', async () => {
    await device.acceptAccount();
    await device.sync();
    expect(await readCloudPages()).toEqual(['kept']);
  });
});
