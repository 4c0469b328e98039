import {getButton} from './editor/support';
import {
  openCollection,
  showCollections,
  typeAndGoBack,
} from './library/support';
import {
  dragFinger,
  expect,
  openApp,
  setAppState,
  setStandInState,
  test,
} from './support';
import {crashScreen} from './support/crash';
import {openTab, pressButton} from './support/prompts';

const getHeading = (page, name) => page.getByRole('heading', {name});

/** Both presses arrive before the app renders, as on a busy JavaScript thread. */
function pressTwice(locator) {
  return locator.evaluate(element => {
    element.click();
    element.click();
  });
}

async function typeFolderName(page) {
  await openApp(page);
  await showCollections(page);
  await pressButton(page, 'New folder');
  await page.getByLabel('Folder name').fill('Dreams');
}

test('opens one sheet on a double tap', async ({page}) => {
  await openApp(page);
  await getButton(page, 'Calendar').evaluate(async element => {
    // Started first, so that a slow render does not lengthen the interval.
    const interval = new Promise(resolve => setTimeout(resolve, 100));
    element.click();
    await interval;
    element.click();
  });
  await getButton(page, 'Close').click();
  await expect(page.getByText('Calendar')).toHaveCount(0);
});

test('goes back one screen on a double tap', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Widths and colours');
  await pressTwice(getButton(page, 'Back'));
  await expect(getHeading(page, 'Settings')).toBeVisible();
});

test('keeps a typed folder name after a swipe down and Keep editing', async ({
  page,
}) => {
  await typeFolderName(page);
  const title = getHeading(page, 'New folder');
  await title.hover();
  const {x, y} = await title.boundingBox();
  await dragFinger(page, {x: x + 50, y: y + 10}, {x: x + 50, y: y + 160});
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Folder name')).toHaveValue('Dreams');
});

test('discards a typed folder name once that is confirmed', async ({page}) => {
  await typeFolderName(page);
  await getButton(page, 'Close').last().click();
  await pressButton(page, 'Discard');
  await expect(page.getByLabel('Folder name')).toHaveCount(0);
});

test('shows a failed save inside the open sheet', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await showCollections(page);
  await pressButton(page, 'Edit folders');
  await setStandInState(page, 'disk', 'full');
  await pressButton(page, 'Move Travel up');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'couldn’t be saved',
  );
});

test('lists a page that was started from Trash', async ({page}) => {
  await openApp(page);
  await openCollection(page, 'Trash');
  await pressButton(page, 'New page');
  await typeAndGoBack(page, 'A fresh start');
  await expect(page.getByTestId('entry-cell')).toHaveCount(1);
});

test('closes stacked sheets when the app locks', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'App lock'}).click();
  await page.getByRole('switch', {name: 'App lock', checked: true}).waitFor();
  await openTab(page, 'Library');
  await showCollections(page);
  await pressButton(page, 'New folder');
  await page.getByLabel('Folder name').waitFor();
  await setAppState(page, 'background');
  await expect(page.getByText('Your journal', {exact: true})).toHaveCount(0);
});

test('opens sheets again after the crash screen', async ({
  page,
  allowConsoleError,
}) => {
  await openApp(page);
  await crashScreen(page, allowConsoleError);
  await pressButton(page, 'Back to Library');
  await pressButton(page, 'Calendar');
  await expect(getHeading(page, 'Calendar')).toBeVisible();
});
