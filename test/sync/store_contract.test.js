import {createDevice, syncDevices} from './support/device';
import {createInk} from './support/journal';
import {
  setUpCloudKitStore,
  setUpDriveStore,
  setUpFakeStore,
} from './support/stores';

const ALL_BYTES = Uint8Array.from({length: 256}, (unused, index) => index);

const buildObjects = count =>
  Array.from({length: count}, (unused, index) => ({
    name: `object${index}`,
    bytes: Uint8Array.of(index),
  }));

describe.each([
  ['the fake', setUpFakeStore],
  ['Google Drive', setUpDriveStore],
  ['CloudKit', setUpCloudKitStore],
])('%s', (name, setUpStore) => {
  let service;
  let store;
  let initialCursor;

  async function listAllChanges(startCursor) {
    const changes = {objects: new Map(), deletedKeys: [], cursor: startCursor};
    for (let hasMore = true; hasMore; ) {
      const page = await store.listChanges(changes.cursor);
      const contents = await store.readObjects(page.keys);
      page.keys.forEach((key, index) =>
        changes.objects.set(key, contents[index]),
      );
      changes.deletedKeys.push(...page.deletedKeys);
      changes.cursor = page.cursor;
      hasMore = page.hasMore;
    }
    return changes;
  }

  beforeEach(async () => {
    service = await setUpStore();
    store = service.store;
    await store.connect();
    initialCursor = (await listAllChanges(null)).cursor;
  });

  afterEach(() => service.close());

  test('returns every byte value under the key that saving gave', async () => {
    const [key] = await store.saveObjects([{name: 'a', bytes: ALL_BYTES}]);
    const {objects} = await listAllChanges(null);
    expect(objects).toEqual(new Map([[key, ALL_BYTES]]));
  });

  test.each([
    ['the start', () => null],
    ['a cursor', () => initialCursor],
  ])('pages through many objects from %s', async (label, getCursor) => {
    const savedObjects = buildObjects(55);
    const keys = await store.saveObjects(savedObjects);
    const {objects} = await listAllChanges(getCursor());
    expect(objects).toEqual(
      new Map(keys.map((key, index) => [key, savedObjects[index].bytes])),
    );
  });

  test('lists only what changed after the cursor', async () => {
    const [first, second] = buildObjects(2);
    await store.saveObjects([first]);
    const {cursor} = await listAllChanges(initialCursor);
    const keys = await store.saveObjects([second]);
    expect([...(await listAllChanges(cursor)).objects.keys()]).toEqual(keys);
  });

  test('reports a deletion after the cursor', async () => {
    const keys = await store.saveObjects(buildObjects(1));
    const {cursor} = await listAllChanges(initialCursor);
    await store.deleteObjects(keys);
    expect(await listAllChanges(cursor)).toMatchObject({
      objects: new Map(),
      deletedKeys: keys,
    });
  });

  test('reads null for an object deleted since it was listed', async () => {
    const keys = await store.saveObjects(buildObjects(2));
    await store.listChanges(initialCursor);
    await store.deleteObjects([keys[0]]);
    expect(await store.readObjects(keys)).toEqual([null, Uint8Array.of(1)]);
  });

  test('accepts the deletion of a missing object', async () => {
    const keys = await store.saveObjects(buildObjects(1));
    await store.deleteObjects(keys);
    await expect(store.deleteObjects(keys)).resolves.toBeUndefined();
  });

  test('lists every key of a name that was saved twice', async () => {
    const keys = [
      ...(await store.saveObjects(buildObjects(1))),
      ...(await store.saveObjects(buildObjects(1))),
    ];
    const {objects} = await listAllChanges(null);
    expect(new Set(objects.keys())).toEqual(new Set(keys));
  });

  test('reports an expired cursor', async () => {
    await service.expireCursors();
    await expect(store.listChanges(initialCursor)).rejects.toMatchObject({
      code: 'cursorExpired',
    });
  });

  test('reports being signed out', async () => {
    await service.signOut();
    await expect(store.connect()).rejects.toMatchObject({code: 'signedOut'});
  });

  test('reports full storage', async () => {
    service.fillStorage();
    await expect(store.saveObjects(buildObjects(1))).rejects.toMatchObject({
      code: 'quotaExceeded',
    });
  });

  test('reports a lost connection', async () => {
    await service.disconnect();
    await expect(store.listChanges(initialCursor)).rejects.toMatchObject({
      code: 'network',
    });
  });

  test('identifies another account differently', async () => {
    const accountId = await store.connect();
    await service.switchAccount();
    expect(await store.connect()).not.toBe(accountId);
  });

  test('carries a conflict between two devices', async () => {
    const first = await createDevice(store);
    const second = await createDevice(store);
    const {id: pageId} = await first.writePage({strokesBlob: createInk(10)});
    await syncDevices(first, second);
    await first.writePage({pageId, typedText: 'earlier'});
    second.time = first.time;
    await second.writePage({pageId, typedText: 'later'});
    await syncDevices(first, second);
    expect(await first.readTexts()).toEqual({
      pages: ['later'],
      versions: ['earlier'],
    });
    expect(await second.dump()).toEqual(await first.dump());
  });
});
