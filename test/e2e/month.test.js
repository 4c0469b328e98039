// A new user's first month, with the app left running between days.
import {DAY_MS} from '../../src/utils/dates';
import {drawLineAt, expectSaved, getButton} from './editor/support';
import {
  chooseLongPressItem,
  getEntryCell,
  openCollection,
  typeAndGoBack,
} from './library/support';
import {expect, openApp, setAppState, test} from './support';
import {getPromptCards, openTab, pressButton} from './support/prompts';

const getEvening = day => new Date(Date.UTC(2026, 2, day, 20, 30));

async function resumeOnDay(page, day) {
  await setAppState(page, 'background');
  await page.clock.setSystemTime(getEvening(day));
  await setAppState(page, 'active');
}

/** Sorted by position, because the list recycles its elements. */
function listEntryNames(page) {
  return page.getByTestId('entry-cell').evaluateAll(cells =>
    cells
      .map(cell => ({label: cell.ariaLabel, box: cell.getBoundingClientRect()}))
      .sort(
        (first, second) =>
          first.box.y - second.box.y || first.box.x - second.box.x,
      )
      .map(({label}) => label.split(', ', 2).join(', ')),
  );
}

const WRITE_PAGE_BY_SIZE = {
  phone: page => typeAndGoBack(page, 'A quiet evening.'),
  async tablet(page) {
    await drawLineAt(page, 200);
    await expectSaved(page);
    await pressButton(page, 'Back');
  },
};

test.use({timezoneId: 'Europe/London'});
test.beforeEach(({page}) => page.clock.install({time: getEvening(10)}));

for (const [size, writePage] of Object.entries(WRITE_PAGE_BY_SIZE)) {
  test(`dates each page of a month on a ${size}`, async ({page}) => {
    await openApp(page, {size});
    // Days are counted from 1 March. Summer time begins on day 29.
    for (const day of [10, 11, 19, 29, 33]) {
      await resumeOnDay(page, day);
      await getButton(page, 'New page').click();
      await writePage(page);
    }
    await resumeOnDay(page, 40);
    await expect
      .poll(() => listEntryNames(page))
      .toEqual([
        'Thursday, 2 April',
        'Sunday, 29 March',
        'Thursday, 19 March',
        'Wednesday, 11 March',
        'Tuesday, 10 March',
      ]);
  });
}

test('counts down the days in Trash while it stays open', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'New page');
  await typeAndGoBack(page, 'Second thoughts');
  await chooseLongPressItem(getEntryCell(page, '10 March'), 'Move to Trash');
  await openCollection(page, 'Trash');
  await page.getByText('30 days left').waitFor();
  await page.clock.fastForward(12 * DAY_MS);
  await expect(page.getByText('18 days left')).toBeVisible();
});

test('shows the new day’s prompts at midnight', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Guided');
  const firstCard = getPromptCards(page).first();
  const previousText = await firstCard.textContent();
  await page.clock.fastForward('04:00:00');
  await expect(firstCard).not.toHaveText(previousText);
});
