import {getButton} from '../editor/support';
import {expect, openApp, reloadApp, test} from '../support';
import {
  chooseLongPressItem,
  getEntryCell,
  openCollection,
  swipeLeft,
} from './support';

for (const size of ['phone', 'tabletLandscape']) {
  test(`acceptance check 4: Trash shows 30 days left and Restore returns the entry to its folder (${size})`, async ({
    page,
  }) => {
    await openApp(page, {size, journal: 'week'});
    const cell = getEntryCell(page, 'Night train');
    await swipeLeft(page, cell, 100);
    await getButton(page, 'Move to Trash').click();
    await expect(cell).toBeHidden();

    await openCollection(page, 'Trash');
    await expect(cell).toContainText('30 days left');
    await cell.getByRole('button', {name: 'Restore'}).click();
    await expect(cell).toBeHidden();

    await openCollection(page, 'Travel');
    await expect(cell).toContainText('Travel');
  });
}

test('a full swipe moves an entry to Trash, and Undo brings it back', async ({
  page,
}) => {
  await openApp(page, {journal: 'week'});
  const cell = getEntryCell(page, 'Fog on the river');
  const {x} = await cell.boundingBox();

  await swipeLeft(page, cell, 300);
  await expect(cell).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect.poll(async () => (await cell.boundingBox())?.x).toBe(x);
});

test('swiping a second entry closes the first', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await swipeLeft(page, getEntryCell(page, 'Fog on the river'), 100);

  await swipeLeft(page, getEntryCell(page, 'Night train'), 100);

  await expect(getButton(page, 'Move to Trash')).toHaveCount(1);
});

test('the long-press menu moves an entry to Trash', async ({page}) => {
  await openApp(page, {journal: 'week'});
  const cell = getEntryCell(page, 'Fog on the river');

  await chooseLongPressItem(cell, 'Move to Trash');

  await expect(cell).toBeHidden();
});

test.describe('with an entry in Trash', () => {
  test.beforeEach(async ({page}) => {
    await openApp(page, {journal: 'week'});
    await openCollection(page, 'Trash');
  });

  test('cancelling Delete forever keeps it', async ({page}) => {
    await getButton(page, 'Delete forever').click();

    await getButton(page, 'Cancel').click();

    await expect(getButton(page, 'Cancel')).toBeHidden();
    await expect(getEntryCell(page, 'Shopping')).toBeVisible();
  });

  test('confirming Delete forever removes it for good', async ({page}) => {
    await getButton(page, 'Delete forever').click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete forever'})
      .click();
    await expect(page.getByText('Trash is empty')).toBeVisible();

    await reloadApp(page);
    await openCollection(page, 'Trash');

    await expect(page.getByText('Trash is empty')).toBeVisible();
  });

  test('Empty Trash removes it after confirmation', async ({page}) => {
    await getButton(page, 'Empty Trash').click();

    await getButton(page, 'Delete all forever').click();

    await expect(page.getByText('Trash is empty')).toBeVisible();
  });
});
