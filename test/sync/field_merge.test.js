import {updateEntry} from '../../src/database/operations/entry_operations';
import {
  createFolder,
  deleteFolder,
  renameFolder,
} from '../../src/database/operations/folder_operations';
import {createSyncedPair, syncDevices} from './support/device';

let first, second, entryId, folderId;

beforeEach(async () => {
  ({first, second, entryId} = await createSyncedPair());
  folderId = (await first.edit(createFolder, 'Travel')).id;
  await syncDevices(first, second);
  second.time = first.time + 60000;
});

async function readMergedJournal() {
  await syncDevices(second, first);
  const journal = await first.dump();
  expect(await second.dump()).toEqual(journal);
  return journal;
}

test('changes to different fields of an entry both survive', async () => {
  await first.edit(updateEntry, entryId, {title: 'Night train'});
  await second.edit(updateEntry, entryId, {folderId});
  expect((await readMergedJournal()).entries).toMatchObject([
    {title: 'Night train', folderId},
  ]);
});

test('the latest title of an entry wins', async () => {
  await first.edit(updateEntry, entryId, {title: 'Earlier'});
  await second.edit(updateEntry, entryId, {title: 'A later one'});
  expect((await readMergedJournal()).entries[0].title).toBe('A later one');
});

test('the latest name of a folder wins', async () => {
  await first.edit(renameFolder, folderId, 'Trips');
  await second.edit(renameFolder, folderId, 'Journeys');
  expect((await readMergedJournal()).folders[0].name).toBe('Journeys');
});

test('changes made in the same millisecond resolve alike everywhere', async () => {
  first.time = second.time;
  await first.edit(renameFolder, folderId, 'Trips');
  await second.edit(renameFolder, folderId, 'Journeys');
  expect((await readMergedJournal()).folders[0].name).toBe('Trips');
});

test('a deleted folder is deleted everywhere', async () => {
  await first.edit(deleteFolder, folderId);
  expect((await readMergedJournal()).folders).toEqual([]);
});

test('paper settings merge field by field, by latest change', async () => {
  first.changeSettings({lineSpacing: 48, rulingStyle: 'grid'});
  second.changeSettings({lineSpacing: 24});
  await syncDevices(first, second);
  expect(first.settings.sharedSnapshot).toMatchObject({
    lineSpacing: 24,
    rulingStyle: 'grid',
  });
});
