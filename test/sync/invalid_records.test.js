import {movePage} from '../../src/database/operations/page_order_operations';
import {decodeSyncObject, encodeSyncObject} from '../../src/sync/sync_object';
import {
  createDevice,
  createSyncedPair,
  expectTexts,
  readCloudText,
  syncDevices,
} from './support/device';
import {cloneDatabase, createInk} from './support/journal';

let cloud, first, second, pageId, entryId;

beforeEach(async () => {
  ({cloud, first, second, pageId, entryId} = await createSyncedPair());
});

/** Once the devices have settled, returns whether further syncs change the cloud. */
async function isCloudStillChanging() {
  await syncDevices(first, second);
  const cursor = await cloud.getLatestCursor();
  await syncDevices(first, second);
  return (await cloud.getLatestCursor()) !== cursor;
}

describe('a remote record that cannot be read', () => {
  async function uploadAlteredEdit(alterBytes) {
    const initialCursor = await cloud.getLatestCursor();
    await second.writePage({pageId, typedText: 'remote'});
    await second.sync();
    const [key] = (await cloud.listChanges(initialCursor)).keys;
    const bytes = await cloud.readObject(key);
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
    ['holding newer ink', replaceInk(Uint8Array.of(68, 76, 83, 2, 0)), true],
  ])(
    '%s, replaces nothing and stays in the cloud',
    async (label, alter, hasNewerObjects) => {
      await uploadAlteredEdit(alter);
      expect(await first.sync()).toMatchObject({
        hasNewerObjects,
        hasDamagedObjects: !hasNewerObjects,
      });
      expect(await first.readTexts()).toEqual({
        pages: ['original'],
        versions: [],
      });
      expect(await cloud.listKeys()).toContain('altered');
    },
  );

  test('of a newer format is not answered with the state that it replaced', async () => {
    await uploadAlteredEdit(setVersion);
    await first.sync();
    expect(await readCloudText(cloud)).not.toContain('original');
  });

  test('of a newer format stops holding back that state once it is gone', async () => {
    await uploadAlteredEdit(setVersion);
    await first.sync();
    await cloud.deleteObjects(['altered']);
    await first.sync();
    expect(await readCloudText(cloud)).toContain('original');
  });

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

describe('an object that is damaged after its upload', () => {
  beforeEach(async () => {
    jest
      .spyOn(cloud, 'saveObjects')
      .mockImplementationOnce(objects =>
        cloud.saveObjects(
          objects.map(({name}) => ({name, bytes: Uint8Array.of(0)})),
        ),
      );
    await second.writePage({pageId, typedText: 'remote'});
    await second.sync();
    await first.sync();
  });

  test('causes no repeated uploads', async () => {
    expect(await isCloudStillChanging()).toBe(false);
  });

  test('is uploaded again by its writer after a repair', async () => {
    await first.sync({isRepair: true});
    await expectTexts([second, first], {pages: ['remote'], versions: []});
  });

  test('is replaced by the previous state after a repair without its writer', async () => {
    await first.sync({isRepair: true});
    await expectTexts([await createDevice(cloud)], {
      pages: ['original'],
      versions: [],
    });
  });

  test('is no longer reported once its page is edited again', async () => {
    await second.writePage({pageId, typedText: 'again'});
    await second.sync();
    expect(await first.sync()).toMatchObject({hasDamagedObjects: false});
  });
});

test('a repair merges an object that only its first download damaged', async () => {
  await second.writePage({pageId, typedText: 'remote'});
  await second.sync();
  jest.spyOn(cloud, 'readObjects').mockResolvedValueOnce([Uint8Array.of(0)]);
  await first.sync();
  await first.sync({isRepair: true});
  expect((await first.readTexts()).pages).toEqual(['remote']);
});

describe('ink that is damaged on one device', () => {
  const DAMAGED_INK = Uint8Array.of(1, 2, 3);
  const readInk = async device =>
    (
      await device.query('SELECT strokesBlob FROM pages WHERE id = ?', [pageId])
    )[0].strokesBlob;

  beforeEach(async () => {
    await first.writePage({pageId, strokesBlob: createInk(10)});
    await syncDevices(first, second);
  });

  describe('in a new revision', () => {
    beforeEach(async () => {
      await second.writePage({
        pageId,
        typedText: 'remote',
        strokesBlob: DAMAGED_INK,
      });
      await second.sync();
    });

    test('causes no repeated uploads', async () => {
      expect(await isCloudStillChanging()).toBe(false);
    });

    test('becomes an earlier version of the readable page', () =>
      expectTexts([first, second], {
        pages: ['original'],
        versions: ['remote'],
      }));
  });

  test('in a page that it then moves is repaired by the other device', async () => {
    await second.query('UPDATE pages SET strokesBlob = ?', [DAMAGED_INK]);
    await second.edit(movePage, {entryId, pageId, index: 1});
    await expectTexts([second, first], {pages: ['original'], versions: []});
    expect(await readInk(second)).toEqual(createInk(10));
  });
});

test('a page with damaged ink reaches a device that lacks it', async () => {
  const strokesBlob = Uint8Array.of(1, 2, 3);
  await first.writePage({pageId, typedText: 'still readable', strokesBlob});
  await expectTexts([first, await createDevice(cloud)], {
    pages: ['still readable'],
    versions: [],
  });
});

describe('a local record that cannot be encoded', () => {
  beforeEach(() => first.writePage({pageId, lineSpacing: -1}));

  test('is reported', async () => {
    expect(await first.sync()).toMatchObject({hasInvalidRecords: true});
  });

  test('does not hold back the other records', async () => {
    first.changeSettings({rulingStyle: 'grid'});
    await first.writePage({typedText: 'valid'});
    await first.sync();
    await second.sync();
    expect((await second.readTexts()).pages).toContain('valid');
    expect(second.settings.sharedSnapshot.rulingStyle).toBe('grid');
  });
});
