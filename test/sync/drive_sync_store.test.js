import {Buffer} from 'node:buffer';
import {createDevice, syncDevices} from './support/device';
import {setUpDriveStore} from './support/stores';

const OBJECT = {name: 'object', bytes: Uint8Array.of(1, 2, 3)};

let service;
let store;
let drive;

beforeEach(async () => {
  service = await setUpDriveStore();
  ({store, drive} = service);
  await store.connect();
});

afterEach(() => service.close());

test.each([
  [403, 'userRateLimitExceeded', 'rateLimited'],
  [403, 'rateLimitExceeded', 'rateLimited'],
  [429, 'rateLimitExceeded', 'rateLimited'],
  [403, 'domainPolicy', 'unknown'],
  [503, 'backendError', 'unknown'],
])('reports status %i with reason %s as %s', async (status, reason, code) => {
  drive.failNextRequest(status, reason);
  await expect(store.saveObjects([OBJECT])).rejects.toMatchObject({code});
});

test('passes on the delay in Retry-After', async () => {
  drive.failNextRequest(429, 'rateLimitExceeded', {'Retry-After': '30'});
  await expect(store.listChanges(null)).rejects.toMatchObject({
    retryAfterMs: 30000,
  });
});

test('asks Play services for consent only when interactive', async () => {
  await store.connect({interactive: true});
  expect(service.authorization.getAccessToken.mock.calls).toEqual([
    [false],
    [true],
  ]);
});

test('finishes a sync across an expired access token', async () => {
  const device = await createDevice(store);
  await device.writePage({typedText: 'kept'});
  service.expireToken('account');
  await device.sync();
  const otherDevice = await createDevice(store);
  await otherDevice.sync();
  expect((await otherDevice.readTexts()).pages).toEqual(['kept']);
});

test('uploads nothing when the renewed token is of another account', async () => {
  const device = await createDevice(store);
  await device.sync();
  await device.writePage({typedText: 'private'});
  service.expireToken('otherAccount');
  await expect(device.sync()).rejects.toMatchObject({code: 'accountChanged'});
  expect(await drive.getCloud('otherAccount').listKeys()).toEqual([]);
});

test('reports a revoked grant as signed out', async () => {
  const device = await createDevice(store);
  drive.accountsByToken.clear();
  await expect(device.sync()).rejects.toMatchObject({code: 'signedOut'});
});

test('lists a file that is written while the listing is under way', async () => {
  const {cursor} = await store.listChanges(null);
  const keys = await store.saveObjects([OBJECT]);
  expect(await store.listChanges(cursor)).toMatchObject({keys});
});

test('treats a short download as a network failure', async () => {
  await store.saveObjects([OBJECT]);
  const {keys} = await store.listChanges(null);
  drive.truncatesDownloads = true;
  await expect(store.readObjects(keys)).rejects.toMatchObject({
    code: 'network',
  });
});

test('uploads an object that is too large for a multipart request', async () => {
  const bytes = new Uint8Array(6 * 1024 * 1024).fill(7);
  const [key] = await store.saveObjects([{name: 'large', bytes}]);
  const storedBytes = await drive.getCloud().readObject(key);
  expect(Buffer.compare(storedBytes, bytes)).toBe(0);
});

test('deletes every duplicate of a superseded file', async () => {
  const device = await createDevice(store);
  const page = await device.writePage({typedText: 'first'});
  await device.sync();
  const cloud = drive.getCloud();
  const originalKeys = await cloud.listKeys();
  const bytes = await cloud.readObject(originalKeys[0]);
  await cloud.saveObjects([{name: 'duplicate', bytes}]);
  await device.writePage({pageId: page.id, typedText: 'second'});
  await device.sync();
  expect(await cloud.listKeys()).toHaveLength(originalKeys.length);
});

test('syncs one edited page with the same traffic in a journal ten times as large', async () => {
  const device = await createDevice(store);
  const {id: pageId} = await device.writePage({typedText: 'edit 0'});
  const trafficBySize = [];
  for (const addedPageCount of [2, 27]) {
    for (let index = 0; index < addedPageCount; index++) {
      await device.writePage({typedText: 'filler'});
    }
    await syncDevices(device);
    await device.writePage({pageId, typedText: `edit ${trafficBySize.length}`});
    drive.traffic = {requestCount: 0, byteCount: 0};
    await device.sync();
    trafficBySize.push({...drive.traffic});
  }
  expect(trafficBySize[0].requestCount).toBe(3);
  expect(trafficBySize[1]).toEqual(trafficBySize[0]);
});
