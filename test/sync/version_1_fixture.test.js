// fixtures/version_1 holds a cloud's objects as format version 1 wrote them.
// Every later release must read them, so they are never regenerated.
import fs from 'node:fs';
import path from 'node:path';
import {decodeStrokes} from '../../src/ink/codec';
import {getStrokePoints} from '../../src/ink/stroke';
import {createCloud, createDevice} from './support/device';

const DIRECTORY = path.join(__dirname, 'fixtures/version_1');

const objects = fs.readdirSync(DIRECTORY).map(fileName => ({
  name: path.parse(fileName).name,
  bytes: fs.readFileSync(path.join(DIRECTORY, fileName)),
}));

describe.each([
  ['in order of name', objects],
  ['in reverse order', [...objects].reverse()],
])('version 1 objects %s', (label, orderedObjects) => {
  let cloud, device, journal;

  beforeAll(async () => {
    cloud = createCloud();
    await cloud.saveObjects(orderedObjects);
    device = await createDevice(cloud);
    await device.sync();
    journal = await device.dump();
  });

  function findEntryOf(typedText) {
    const page = journal.pages.find(other => other.typedText === typedText);
    return journal.entries.find(entry => entry.id === page.entryId);
  }

  test('give an entry in its folder', () => {
    expect(journal.folders).toMatchObject([{name: 'Travel'}]);
    expect(findEntryOf('Привет 日本語 مرحبا 😀')).toMatchObject({
      title: 'Night train',
      date: '2027-01-11',
      folderId: journal.folders[0].id,
    });
  });

  test('give its ink', () => {
    const {strokesBlob} = journal.pages.find(page => page.strokesBlob);
    expect(decodeStrokes(strokesBlob).map(getStrokePoints)).toMatchObject([
      [
        {x: 0, y: 40},
        {x: 120, y: 40},
      ],
    ]);
  });

  test('give its earlier version', () => {
    expect(journal.versions).toMatchObject([
      {typedText: 'The losing version', reason: 'conflict'},
    ]);
  });

  test('give a response with its prompt', () => {
    expect(findEntryOf('An answer')).toMatchObject({
      kind: 'yesterday',
      promptText: 'What did you notice today?',
    });
  });

  test('give an entry in Trash', () => {
    expect(findEntryOf('In Trash').deletedAt).toEqual(expect.any(Number));
  });

  test('give the tombstones', async () => {
    const rows = await device.query('SELECT recordType FROM tombstones');
    expect(rows.map(row => row.recordType)).toEqual([
      'entry',
      'folder',
      'page',
    ]);
  });

  test('give the settings', () => {
    expect(device.settings.sharedSnapshot.rulingStyle).toBe('grid');
  });

  test('are neither replaced nor deleted', async () => {
    expect(await cloud.listKeys()).toEqual(
      orderedObjects.map(({name}) => name),
    );
  });
});
