import {getButton} from '../editor/support';
import {expect, openApp, test} from '../support';
import {getEntryCell, typeAndGoBack} from './support';

const pressDay = (page, name) =>
  page.getByRole('button', {name}).last().click();

async function expectOpenEntry(page, name) {
  await expect(page.getByTestId('editor-page')).toBeVisible();
  await expect(page.getByText(name).filter({visible: true})).toHaveCount(1);
}

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime(new Date(2027, 2, 15, 12));
  await openApp(page, {journal: 'sample', size: 'tablet'});
});

test('a day with one entry opens it', async ({page}) => {
  await pressDay(page, 'Friday, 12 March, has writing');

  await expectOpenEntry(page, 'Night train');
});

test('a day with several entries lists them', async ({page}) => {
  await pressDay(page, 'Tuesday, 9 March, has writing');

  await page.getByRole('dialog').getByText('Before the inbox').click();

  await expectOpenEntry(page, 'Before the inbox');
});

test('a day without an entry starts one on that date', async ({page}) => {
  await getButton(page, 'Wednesday, 10 March').click();

  await typeAndGoBack(page, 'Written afterwards');

  await expect(getEntryCell(page, 'Wednesday, 10 March')).toBeVisible();
  await expect(
    getButton(page, 'Wednesday, 10 March, has writing'),
  ).toBeVisible();
});

test('the calendar disables future days', async ({page}) => {
  await getButton(page, 'Calendar').click();

  await expect(getButton(page, 'Tuesday, 16 March')).toBeDisabled();
  await expect(getButton(page, 'Next month')).toBeDisabled();
});

test('the calendar opens an entry of an earlier month', async ({page}) => {
  await getButton(page, 'Calendar').click();
  await getButton(page, 'Previous month').click();

  await pressDay(page, 'Friday, 26 February, has writing');

  await expectOpenEntry(page, 'Pancakes');
});

test('the calendar lists a day with several entries', async ({page}) => {
  await getButton(page, 'Calendar').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Tuesday, 9 March'})
    .click();

  await page.getByRole('dialog').getByText('Before the inbox').click();

  await expectOpenEntry(page, 'Before the inbox');
});

test('On this day opens an entry from an earlier year', async ({page}) => {
  await page.getByRole('button', {name: 'On this day · 1 year ago'}).click();

  await expectOpenEntry(page, 'A new notebook');
});

test('scrolling reaches the oldest entry', async ({page}) => {
  await page.getByTestId('entry-cell').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getEntryCell(page, 'A new notebook')).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});
