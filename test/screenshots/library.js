import {captureScreen} from '../e2e/support';
import {
  chooseLongPressItem,
  createFolder,
  getEntryCell,
  openCollection,
  showCollections,
  swipeLeft,
  typeAndGoBack,
} from '../e2e/library/support';

const SAMPLE = {journal: 'sample'};
const WEEK = {journal: 'week'};
const VARIANT = {isVariant: true};
const LONG_NAME =
  'Letters I meant to send, and other things I thought too late';

const pressButton = (page, name) => page.getByRole('button', {name}).click();

captureScreen('library_empty', {}, page =>
  page.getByText('Your first page is waiting').waitFor(),
);

captureScreen('library_entries', SAMPLE, page =>
  page.getByTestId('entry-cell').first().waitFor(),
);

captureScreen('library_typed_entry', VARIANT, async page => {
  await pressButton(page, 'New page');
  await typeAndGoBack(
    page,
    'Rain all day.\nMade soup, and finally wrote back to Ada about the summer.',
  );
  await page.getByTestId('entry-cell').waitFor();
});

captureScreen('library_swipe', WEEK, async page => {
  await swipeLeft(page, getEntryCell(page, 'Fog on the river'), 100);
  await page.getByRole('button', {name: 'Move to Trash'}).waitFor();
});

captureScreen('library_undo', {...WEEK, ...VARIANT}, async page => {
  await chooseLongPressItem(
    getEntryCell(page, 'Fog on the river'),
    'Move to Trash',
  );
  await page.getByRole('button', {name: 'Undo'}).waitFor();
});

captureScreen('library_move', WEEK, async page => {
  await chooseLongPressItem(
    getEntryCell(page, 'Fog on the river'),
    'Move to folder',
  );
  await page.getByRole('heading', {name: 'Move to folder'}).waitFor();
});

captureScreen(
  'library_folders',
  {...WEEK, sizes: ['smallPhone', 'phone']},
  showCollections,
);

captureScreen('library_folders_editing', WEEK, async page => {
  await showCollections(page);
  await pressButton(page, 'Edit folders');
});

captureScreen('library_folder_name', {}, async page => {
  await showCollections(page);
  await pressButton(page, 'New folder');
  await pressButton(page, 'Create folder');
  await page.getByText('Give the folder a name.').waitFor();
});

captureScreen('library_folder_discard', VARIANT, async page => {
  await showCollections(page);
  await pressButton(page, 'New folder');
  await page.getByLabel('Folder name').fill('Dreams');
  await page.getByRole('button', {name: 'Close'}).last().click();
  await page.getByText('Discard your changes?').waitFor();
});

captureScreen('library_folder_empty', VARIANT, async page => {
  await showCollections(page);
  await createFolder(page, LONG_NAME);
  await pressButton(page, LONG_NAME);
  await page.getByText('This folder is empty').waitFor();
});

captureScreen('library_long_content', {journal: 'overflow'}, page =>
  page.getByTestId('entry-cell').first().waitFor(),
);

captureScreen(
  'library_many_folders',
  {journal: 'overflow', sizes: ['smallPhone', 'phone']},
  showCollections,
);

captureScreen('library_calendar', SAMPLE, async page => {
  await pressButton(page, 'Calendar');
  await page.getByRole('button', {name: 'Previous month'}).waitFor();
});

captureScreen('library_day', WEEK, async page => {
  await page.getByRole('button', {name: 'has writing'}).first().click();
  await page.getByRole('button', {name: 'New page for this day'}).waitFor();
});

captureScreen('trash_entries', SAMPLE, async page => {
  await openCollection(page, 'Trash');
  await page.getByText('29 days left').waitFor();
});

captureScreen('trash_empty', VARIANT, async page => {
  await openCollection(page, 'Trash');
  await page.getByText('Trash is empty').waitFor();
});

captureScreen('trash_confirmation', {...WEEK, ...VARIANT}, async page => {
  await openCollection(page, 'Trash');
  await pressButton(page, 'Delete forever');
  await page.getByText('Delete forever?').waitFor();
});
