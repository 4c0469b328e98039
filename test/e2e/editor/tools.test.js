import {
  createLine,
  dragFinger,
  drawStroke,
  expect,
  longPressElement,
  moveFingers,
  movePen,
  pressFingers,
  pressPen,
  readPixels,
  releaseFingers,
  releasePen,
  squeezePen,
  test,
} from '../support';
import {SIZES} from '../support/app';
import {
  chooseMenuItem,
  drawLineAt,
  expectLineAt,
  expectNoLineAt,
  getButton,
  getCentre,
  getMenuItem,
  getRadio,
  openNewPage,
} from './support';

const SAGE = {red: 0xdd, green: 0xe6, blue: 0xd5};

const expectTool = (page, name) =>
  expect(getButton(page, name)).toHaveAttribute('aria-pressed', 'true');

test('acceptance check 11: white ink follows the page colour to sage', async ({
  page,
}) => {
  const box = await openNewPage(page, {size: 'tablet'});
  const getColourAt = async (x, y) =>
    (await readPixels(page)).getColour({x: box.x + x, y: box.y + y});
  await drawLineAt(page, 220);
  await expectLineAt(page, 220);
  await getButton(page, 'White ink').click();
  await drawLineAt(page, 220);
  await expectNoLineAt(page, 220);

  await chooseMenuItem(page, 'Paper');
  await page
    .getByRole('radiogroup', {name: 'Page colour'})
    .getByRole('radio', {name: 'Sage'})
    .click();
  await getButton(page, 'Close').click();
  await expect.poll(() => getColourAt(500, 220)).toEqual(SAGE);
  expect(await getColourAt(160, 220)).toEqual(SAGE);
});

test('one undo restores every stroke of an eraser gesture', async ({page}) => {
  const box = await openNewPage(page);
  await drawLineAt(page, 200);
  await drawLineAt(page, 260);
  await getButton(page, 'Eraser').click();
  await drawStroke(
    page,
    createLine({x: 150, y: box.y + 180}, {x: 150, y: box.y + 280}),
  );
  await expectNoLineAt(page, 260);
  await getButton(page, 'Undo').click();
  await expectLineAt(page, 200);
  await expectLineAt(page, 260);
});

test('a phone reaches every tool from the tool button', async ({page}) => {
  await openNewPage(page);
  await getButton(page, 'Pen').tap();
  await getRadio(page, 'Highlighter').tap();
  await expectTool(page, 'Highlighter');
});

test('a stroke closes the tool options and is drawn', async ({page}) => {
  await openNewPage(page);
  await getButton(page, 'Pen').click();
  await drawLineAt(page, 100);
  await expect(page.getByTestId('tool-options')).toBeHidden();
  await expectLineAt(page, 100);
});

test('a finger on the page closes the tool options', async ({page}) => {
  await openNewPage(page);
  await getButton(page, 'Pen').tap();
  await expect(page.getByTestId('tool-options')).toBeVisible();
  await page.touchscreen.tap(200, 150);
  await expect(page.getByTestId('tool-options')).toBeHidden();
});

test('a double tap of the stylus switches to the eraser', async ({page}) => {
  await openNewPage(page);
  await page.mouse.click(200, 300, {button: 'middle'});
  await expectTool(page, 'Eraser');
});

test('the finger hint turns on drawing with a finger', async ({page}) => {
  const box = await openNewPage(page);
  await dragFinger(page, {x: 200, y: 300}, {x: 200, y: 360});
  // Chromium sends no click for a tap that closely follows a fling.
  await getButton(page, 'Draw with finger').click();
  await dragFinger(page, {x: 60, y: box.y + 200}, {x: 260, y: box.y + 200});
  await expectLineAt(page, 200);
});

test('a palm on the toolbar during a stroke presses nothing', async ({
  page,
}) => {
  const box = await openNewPage(page);
  const points = createLine({x: 60, y: box.y + 200}, {x: 260, y: box.y + 200});
  await pressFingers(page, [await getCentre(getButton(page, 'Eraser'))]);
  await drawStroke(page, points);
  await releaseFingers(page);
  await expectLineAt(page, 200);
  await expectTool(page, 'Pen');
});

test('a palm that taps a tool during a stroke presses nothing', async ({
  page,
}) => {
  const box = await openNewPage(page);
  const points = createLine({x: 60, y: box.y + 200}, {x: 260, y: box.y + 200});
  const eraserCentre = await getCentre(getButton(page, 'Eraser'));
  await pressPen(page, points[0]);
  await pressFingers(page, [eraserCentre]);
  await releaseFingers(page);
  await movePen(page, points);
  await releasePen(page, points.at(-1));
  await expectLineAt(page, 200);
  await expectTool(page, 'Pen');
});

test.describe('the radial menu', () => {
  const getMenu = page => page.getByTestId('radial-menu');

  test('opens at the stylus', async ({page}) => {
    await openNewPage(page, {size: 'tablet'});
    await squeezePen(page, {x: 400, y: 600});
    expect(await getCentre(getMenu(page))).toEqual({x: 400, y: 600});
  });

  test('stays on screen in a corner', async ({page}) => {
    await openNewPage(page);
    await squeezePen(page, {x: SIZES.phone.width - 2, y: 60});
    await getCentre(getMenu(page));
    for (const item of await page.getByRole('menuitem').all()) {
      await expect(item).toBeInViewport({ratio: 1});
    }
  });

  test('chooses a tool by a tap', async ({page}) => {
    await openNewPage(page);
    await squeezePen(page, {x: 200, y: 400});
    await getMenuItem(page, 'Pencil').click();
    await expectTool(page, 'Pencil');
  });

  test('chooses a colour by drag and release', async ({page}) => {
    await openNewPage(page, {size: 'tablet'});
    await squeezePen(page, {x: 400, y: 600});
    const target = await getCentre(getMenuItem(page, 'Forest'));
    await drawStroke(page, createLine({x: 400, y: 600}, target));
    await expect(getRadio(page, 'Forest')).toBeChecked();
  });

  test('stays open after a long press on the tool button', async ({page}) => {
    await openNewPage(page);
    await longPressElement(getButton(page, 'Pen'));
    await getMenuItem(page, 'White ink').tap();
    await expectTool(page, 'White ink');
  });

  test('follows the drag of a long press', async ({page}) => {
    await openNewPage(page);
    const start = await getCentre(getButton(page, 'Pen'));
    await pressFingers(page, [start]);
    const target = await getCentre(getMenuItem(page, 'Pencil'));
    for (const point of createLine(start, target)) {
      await moveFingers(page, [point]);
    }
    await releaseFingers(page);
    await expectTool(page, 'Pencil');
  });

  test('closes on a tap outside it, which draws nothing', async ({page}) => {
    await openNewPage(page);
    await squeezePen(page, {x: 200, y: 500});
    await getCentre(getMenu(page));
    await page.mouse.click(200, 150);
    await expect(getMenu(page)).toBeHidden();
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });
});
