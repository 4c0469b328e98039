import {
  createLine,
  dragFinger,
  expect,
  moveFingers,
  pressFingers,
  releaseFingers,
  test,
} from '../support';
import {
  chooseMenuItem,
  drawLineAt,
  expectLineAt,
  expectNoLineAt,
  expectPageNumber,
  getButton,
  getCentre,
  getMenuItem,
  openNewPage,
  restartAndReopen,
} from './support';

/** Leaves page 2 open. Page 1 has a line at y 150, and page 2 one at y 250. */
async function writeTwoPages(page) {
  await openNewPage(page);
  await drawLineAt(page, 150);
  await getButton(page, 'Add page').click();
  await expectPageNumber(page, 2);
  await drawLineAt(page, 250);
}

test('a swipe turns back to the previous page', async ({page}) => {
  await writeTwoPages(page);
  await dragFinger(page, {x: 60, y: 500}, {x: 340, y: 500});
  await expectPageNumber(page, 1);
  await expectLineAt(page, 150);
});

test('deleting a page renumbers the next, and Undo restores it', async ({
  page,
}) => {
  await writeTwoPages(page);
  await chooseMenuItem(page, 'Previous page');
  await chooseMenuItem(page, 'Delete page');
  await page.getByText('Page 1 deleted').waitFor();
  await expectLineAt(page, 250);
  await expectPageNumber(page, 1);
  await page.getByRole('status').getByRole('button', {name: 'Undo'}).click();
  await page.getByText('1/2').waitFor();
  await expectLineAt(page, 150);
});

test('a cleared page is restored from Earlier versions', async ({page}) => {
  await openNewPage(page);
  await drawLineAt(page, 150);
  await chooseMenuItem(page, 'Delete page');
  await expectNoLineAt(page, 150);
  await restartAndReopen(page);
  await chooseMenuItem(page, 'Earlier versions');
  await page.getByRole('button', {name: /Cleared page/}).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByTestId('page-preview')).toBeHidden();
  await expectLineAt(page, 150);
});

test.describe('the page overview', () => {
  test.beforeEach(async ({page}) => {
    await writeTwoPages(page);
    await chooseMenuItem(page, 'Page overview');
  });

  test('opens the tapped page', async ({page}) => {
    await getButton(page, 'Page 1').tap();
    await expectPageNumber(page, 1);
  });

  test('moves a page from its menu', async ({page}) => {
    await getButton(page, 'Move page 2').click();
    await getMenuItem(page, 'Move earlier').click();
    await expectPageNumber(page, 1);
    await restartAndReopen(page);
    await expectLineAt(page, 250);
  });

  test('moves a page by hold and drag', async ({page}) => {
    const start = await getCentre(getButton(page, 'Page 2'));
    const end = await getCentre(getButton(page, 'Page 1'));
    await pressFingers(page, [start]);
    await page.getByTestId('dragged-page').waitFor();
    for (const point of createLine(start, end)) {
      await moveFingers(page, [point]);
    }
    await releaseFingers(page);
    await expectPageNumber(page, 1);
    await restartAndReopen(page);
    await expectLineAt(page, 250);
  });
});

test('a title is kept when its sheet is dismissed', async ({page}) => {
  await openNewPage(page);
  await page.getByRole('button', {name: /Edit title and date/}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Fog');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('button', {name: /^Fog, /})).toBeVisible();
});

test('the date can be changed', async ({page}) => {
  await page.clock.setSystemTime(new Date(2027, 0, 11, 9));
  await openNewPage(page);
  await chooseMenuItem(page, 'Title and date');
  await page.getByRole('button', {name: /^Date/}).click();
  await getButton(page, '5 January 2027').click();
  await getButton(page, 'Done').click();
  await expect(
    page.getByRole('button', {name: /^Tue 5 Jan\. Edit/}),
  ).toBeVisible();
});

test('Move to Trash leaves the editor, and Undo returns the entry', async ({
  page,
}) => {
  await openNewPage(page);
  await drawLineAt(page, 150);
  await chooseMenuItem(page, 'Move to Trash');
  await expect(page.getByText('Your first page is waiting')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('entry-cell')).toHaveCount(1);
});
