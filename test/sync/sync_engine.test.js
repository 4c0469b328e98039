import {updateSyncState} from '../../src/database/repositories/sync_state_repository';
import {decodeSyncObject, encodeSyncObject} from '../../src/sync/sync_object';
import {
  createCloud,
  createDevice,
  createSyncedPair,
  expectTexts,
  readCloudText,
  syncDevices,
  syncOneBatch,
} from './support/device';
import {cloneDatabase} from './support/journal';

let cloud, first, second, pageId;

beforeEach(async () => {
  ({cloud, first, second, pageId} = await createSyncedPair());
});

/** Runs `task` once, just before the cloud next saves objects. */
function runBeforeNextUpload(task) {
  const {saveObjects} = cloud;
  cloud.saveObjects = async objects => {
    cloud.saveObjects = saveObjects;
    await task();
    return saveObjects(objects);
  };
}

test('a sync without changes transfers no object', async () => {
  const initialCursor = await cloud.getLatestCursor();
  const onProgress = jest.fn();
  await first.sync({onProgress});
  expect(onProgress).not.toHaveBeenCalled();
  expect(await cloud.getLatestCursor()).toBe(initialCursor);
});

test('an edited page replaces its one object', async () => {
  const initialCursor = await cloud.getLatestCursor();
  await first.writePage({pageId, typedText: 'edited'});
  await first.sync();
  const {objects, deletedKeys} = await cloud.listChanges(initialCursor);
  expect([objects.length, deletedKeys.length]).toEqual([1, 1]);
});

test('a save completes during an upload, and goes out with the next sync', async () => {
  await first.writePage({pageId, typedText: 'before'});
  runBeforeNextUpload(() => first.writePage({pageId, typedText: 'during'}));
  await expectTexts([first, second], {pages: ['during'], versions: []});
});

test('a losing page stays in the cloud if its merging device is lost mid-upload', async () => {
  await first.writePage({pageId, typedText: 'loser'});
  await first.sync();
  second.time += 60000;
  await second.writePage({pageId, typedText: 'winner'});
  await syncOneBatch(second);
  await first.sync();
  expect((await first.readTexts()).versions).toEqual(['loser']);
});

test('a device uploads again what has vanished from the cloud', async () => {
  await cloud.deleteObjects(await cloud.listKeys());
  const third = await createDevice(cloud);
  await expectTexts([first, third], {pages: ['original'], versions: []});
});

test('edits on a database and its clone are a conflict, not a replacement', async () => {
  await cloneDatabase(first, second);
  await first.writePage({pageId, typedText: 'on the old device'});
  await first.sync();
  await first.writePage({pageId, typedText: 'on the old device again'});
  second.time += 60000;
  await second.writePage({pageId, typedText: 'on the clone'});
  await expectTexts([first, second], {
    pages: ['on the clone'],
    versions: ['on the old device again'],
  });
});

test('turning sync off stops a run before its next upload', async () => {
  await first.writePage({typedText: 'new entry'});
  runBeforeNextUpload(() => first.edit(updateSyncState, {isEnabled: false}));
  await expect(first.sync()).rejects.toMatchObject({code: 'disabled'});
});

describe('a remote record that cannot be read', () => {
  async function uploadAlteredEdit(alterBytes) {
    const initialCursor = await cloud.getLatestCursor();
    await second.writePage({pageId, typedText: 'remote'});
    await second.sync();
    const [{key, read}] = (await cloud.listChanges(initialCursor)).objects;
    const bytes = await read();
    await cloud.deleteObjects([key]);
    await cloud.saveObjects([{name: 'altered', bytes: alterBytes(bytes)}]);
    return bytes;
  }

  const setVersion = bytes => Uint8Array.from(bytes).fill(2, 3, 4);

  const replaceInk = strokesBlob => bytes => {
    const object = decodeSyncObject(bytes);
    object.records[0].value.strokesBlob = strokesBlob;
    return encodeSyncObject(object);
  };

  test.each([
    ['empty', () => new Uint8Array(0), false],
    ['truncated', bytes => bytes.subarray(0, -20), false],
    ['of a newer format', setVersion, true],
    ['holding damaged ink', replaceInk(Uint8Array.of(1, 2, 3)), false],
    ['holding newer ink', replaceInk(Uint8Array.of(68, 76, 83, 2, 0)), true],
  ])(
    '%s, replaces nothing and stays in the cloud',
    async (label, alter, hasNewerObjects) => {
      await uploadAlteredEdit(alter);
      expect(await first.sync()).toMatchObject({hasNewerObjects});
      expect(await first.readTexts()).toEqual({
        pages: ['original'],
        versions: [],
      });
      expect(await cloud.listKeys()).toContain('altered');
    },
  );

  test('is merged at the first launch that can read it', async () => {
    const readableBytes = await uploadAlteredEdit(setVersion);
    await first.sync();
    const updated = await createDevice(cloud);
    await first.query('UPDATE unreadableSyncObjects SET bytes = ?', [
      readableBytes,
    ]);
    await cloneDatabase(first, updated);
    expect(await updated.sync()).toMatchObject({hasNewerObjects: false});
    expect((await updated.readTexts()).pages).toEqual(['remote']);
  });
});

describe('a change of account', () => {
  let otherCloud;

  beforeEach(() => {
    otherCloud = createCloud();
    Object.assign(cloud, otherCloud, {connect: async () => 'otherAccount'});
  });

  test('pauses sync before anything is uploaded', async () => {
    await first.writePage({typedText: 'private'});
    await expect(first.sync()).rejects.toMatchObject({code: 'accountChanged'});
    expect(await otherCloud.listKeys()).toEqual([]);
  });

  test('uploads the whole journal once accepted', async () => {
    await first.acceptAccount();
    await syncDevices(first);
    expect(await readCloudText(otherCloud)).toContain('original');
  });
});
