import {decodeSyncObject, encodeSyncObject} from '../../src/sync/sync_object';
import {
  createDevice,
  createSyncedPair,
  expectTexts,
  readCloudText,
} from './support/device';
import {cloneDatabase} from './support/journal';

let cloud, first, second, pageId;

beforeEach(async () => {
  ({cloud, first, second, pageId} = await createSyncedPair());
});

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
    await first.launch();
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
