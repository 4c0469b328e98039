import {executeSql} from '../e2e/editor/support';
import {captureScreen, reloadApp, setStandInState} from '../e2e/support';
import {
  openCollection,
  searchFor,
  showCollections,
} from '../e2e/library/support';
import {crashScreen} from '../e2e/support/crash';
import {pressButton} from '../e2e/support/prompts';

const WEEK = {journal: 'week', isVariant: true};

async function setDiskState(page, state) {
  await page.getByTestId('entry-cell').first().waitFor();
  await setStandInState(page, 'disk', state);
}

captureScreen('launch_failure', {disk: 'unreadable'}, page =>
  page.getByText('Your journal couldn’t be opened').waitFor(),
);

captureScreen('launch_newer_version', {isVariant: true}, async page => {
  await page.getByText('Your first page is waiting').waitFor();
  await executeSql(page, 'PRAGMA user_version = 9999');
  await reloadApp(page);
  await page.getByText('Your journal needs a newer Dayleaf').waitFor();
});

captureScreen('crash', WEEK, (page, {allowConsoleError}) =>
  crashScreen(page, allowConsoleError),
);

captureScreen('library_read_failure', WEEK, async page => {
  await setDiskState(page, 'unreadable');
  await openCollection(page, 'Unfiled');
  await page.getByText('Your pages couldn’t be read').waitFor();
});

captureScreen('search_read_failure', WEEK, async page => {
  await setDiskState(page, 'unreadable');
  await searchFor(page, 'river');
  await page.getByText('Your pages couldn’t be read').waitFor();
});

captureScreen('folder_save_failure', WEEK, async page => {
  await setDiskState(page, 'full');
  await showCollections(page);
  await pressButton(page, 'Edit folders');
  await pressButton(page, 'Move Travel up');
  await page.getByText('That change couldn’t be saved').last().waitFor();
});
