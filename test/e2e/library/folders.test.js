import {getButton} from '../editor/support';
import {expect, openApp, setStandInState, test} from '../support';
import {
  chooseLongPressItem,
  createFolder,
  getEntryCell,
  openCollection,
  showCollections,
  typeAndGoBack,
} from './support';

const getFolderRow = (page, name) =>
  page.getByRole('button', {name: new RegExp(`^${name}, \\d`)});

test('New page files the entry in the open folder', async ({page}) => {
  await openApp(page);
  await showCollections(page);
  await createFolder(page, 'Dreams');
  await getButton(page, 'Dreams').click();

  await getButton(page, 'New page').click();
  await typeAndGoBack(page, 'Flying again');

  await expect(page.getByTestId('entry-cell')).toHaveText([/Dreams/]);
});

test('a long press moves an entry to another folder', async ({page}) => {
  await openApp(page, {journal: 'week'});
  const cell = getEntryCell(page, 'Fog on the river');

  await chooseLongPressItem(cell, 'Move to folder');
  await getButton(page, 'Garden').click();

  await expect(cell).toContainText('Garden');
});

test('an entry moves to a folder created on the way', async ({page}) => {
  await openApp(page, {journal: 'week'});
  const cell = getEntryCell(page, 'Fog on the river');

  await chooseLongPressItem(cell, 'Move to folder');
  await createFolder(page, 'Walks');

  await expect(cell).toContainText('Walks');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a folder name that cannot be saved stays in the form', async ({page}) => {
  await openApp(page, {size: 'tablet'});
  await getButton(page, 'New folder').click();
  await page.getByLabel('Folder name').fill('Dreams');
  await setStandInState(page, 'disk', 'full');

  await getButton(page, 'Create folder').click();

  await expect(page.getByRole('alert')).toContainText('couldn’t be saved');
  await expect(page.getByLabel('Folder name')).toHaveValue('Dreams');
});

test('a folder is renamed from its long-press menu', async ({page}) => {
  await openApp(page, {journal: 'week', size: 'tablet'});

  await chooseLongPressItem(getFolderRow(page, 'Travel'), 'Rename');
  await page.getByLabel('Folder name').fill('Trips');
  await getButton(page, 'Save').click();

  await expect(getEntryCell(page, 'Night train')).toContainText('Trips');
});

test('folders are reordered with buttons', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await showCollections(page);
  await getButton(page, 'Edit folders').click();

  await getButton(page, 'Move Travel up').click();

  await expect(page.getByRole('button', {name: 'Rename'})).toHaveText([
    'Travel',
    'Morning pages',
    'Garden',
    'Kitchen',
  ]);
});

test('a deleted folder’s entries are in Unfiled', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await showCollections(page);
  await getButton(page, 'Edit folders').click();

  await getButton(page, 'Delete Travel').click();
  await getButton(page, 'Delete folder').click();
  await expect(getButton(page, 'Delete Travel')).toBeHidden();
  await getButton(page, 'Close').click();
  await openCollection(page, 'Unfiled');

  await expect(getEntryCell(page, 'Night train')).toBeVisible();
});
