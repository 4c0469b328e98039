import {
  createLine,
  expect,
  movePen,
  pressPen,
  reloadApp,
  setStandInState,
  test,
} from '../support';
import {
  drawLineAt,
  expectLineAt,
  expectNoLineAt,
  expectPageNumber,
  getButton,
  openFirstEntry,
  openNewPage,
  restartAndReopen,
} from './support';

test('acceptance check 1: a first stroke is on page 1 of today’s entry after a restart', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date(2027, 0, 11, 9));
  await openNewPage(page, {size: 'tablet'});
  await expectNoLineAt(page, 200);
  await drawLineAt(page, 200);
  await restartAndReopen(page);
  await expectLineAt(page, 200);
  await expectPageNumber(page, 1);
  await expect(
    page.getByRole('button', {name: /^Monday, 11 January\. Edit title/}),
  ).toBeVisible();
});

test('saves a stroke while the stylus is still down', async ({page}) => {
  const box = await openNewPage(page);
  const points = createLine({x: 60, y: box.y + 200}, {x: 260, y: box.y + 200});
  await pressPen(page, points[0]);
  await movePen(page, points);
  // A second's wait and a margin for a busy machine.
  await page.waitForTimeout(3000);
  await reloadApp(page);
  await openFirstEntry(page);
  await expectLineAt(page, 200);
});

test('says that the disk is full, and saves once it is not', async ({page}) => {
  await openNewPage(page);
  await setStandInState(page, 'disk', 'full');
  await drawLineAt(page, 200);
  await expect(page.getByRole('alert')).toContainText('isn’t saved yet');
  await setStandInState(page, 'disk', 'available');
  await expect(page.getByRole('alert')).toBeHidden();
  await restartAndReopen(page);
  await expectLineAt(page, 200);
});

test('a double tap on New page starts one entry', async ({page}) => {
  await openNewPage(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'New page').evaluate(button => {
    button.click();
    button.click();
  });
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('entry-cell')).toHaveCount(2);
});
