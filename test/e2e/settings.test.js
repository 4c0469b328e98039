import {
  dragFinger,
  expect,
  openApp,
  reloadApp,
  setAppState,
  setStandInState,
  test,
} from './support';
import {openTab} from './support/prompts';

test.beforeEach(async ({page}) => {
  await openApp(page, {size: 'phone'});
  await openTab(page, 'Settings');
});

test('the page colour is kept after a restart', async ({page}) => {
  await page.getByRole('radio', {name: 'Sage'}).click();

  await reloadApp(page);
  await openTab(page, 'Settings');

  await expect(page.getByRole('radio', {name: 'Sage'})).toBeChecked();
});

test('the line spacing slider ends at 48 pt', async ({page}) => {
  const slider = page.getByRole('slider', {name: 'Line spacing'});
  await slider.scrollIntoViewIfNeeded();
  const {width, height} = await slider.boundingBox();

  await slider.click({position: {x: width - 1, y: height / 2}});

  await expect(page.getByText('48 pt')).toBeVisible();
});

test.describe('colour picker', () => {
  test.beforeEach(({page}) =>
    page.getByRole('button', {name: 'Custom ink colour'}).click(),
  );

  test('a typed hex code becomes the ink colour', async ({page}) => {
    await page.getByRole('textbox', {name: 'Hex code'}).fill('2a7f8e');
    await page.getByRole('button', {name: 'Use this colour'}).click();

    await expect(
      page.getByRole('radio', {name: 'Colour #2A7F8E'}),
    ).toBeChecked();
  });

  test('an invalid hex code is explained', async ({page}) => {
    await page.getByRole('textbox', {name: 'Hex code'}).fill('teal');
    await page.getByRole('button', {name: 'Use this colour'}).click();

    await expect(page.getByRole('alert')).toContainText('Use six digits');
  });

  test('dragging past the top left corner picks white', async ({page}) => {
    const field = page.getByRole('slider', {name: 'Shade'});
    await field.hover();
    const {x, y} = await field.boundingBox();

    await dragFinger(page, {x: x + 80, y: y + 80}, {x: x - 8, y: y - 8});

    await expect(page.getByRole('textbox', {name: 'Hex code'})).toHaveValue(
      '#FFFFFF',
    );
  });
});

test.describe('app lock', () => {
  test.beforeEach(async ({page}) => {
    await page.getByRole('switch', {name: 'App lock'}).click();
    await expect(page.getByRole('switch', {name: 'App lock'})).toBeChecked();
    await setStandInState(page, 'authentication', 'cancelled');
    await setAppState(page, 'background');
    await setAppState(page, 'active');
  });

  test('a locked journal exposes none of its screens', async ({page}) => {
    await expect(page.getByText('Dayleaf is locked')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });

  test('unlocking returns to the same screen', async ({page}) => {
    await setStandInState(page, 'authentication', 'success');

    await page.getByRole('button', {name: 'Unlock'}).click();

    await expect(page.getByRole('switch', {name: 'App lock'})).toBeVisible();
  });
});
