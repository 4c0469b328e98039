import {chooseMenuItem, getButton, getPageBox} from '../editor/support';
import {
  drawRow,
  getBrightness,
  getInkPaths,
  getEditorPage,
  openBlankPage,
  readPagePixels,
} from './support';
import {
  createLine,
  dragFinger,
  dragFingers,
  drawStroke,
  expect,
  moveFingers,
  movePen,
  pinchFingers,
  pressFingers,
  pressPen,
  releaseFingers,
  releasePen,
  test,
  toWindowPoints,
} from '../support';

const CENTRE = {x: 400, y: 500};
const ZOOM_IN = {startDistance: 60, endDistance: 260};
const PALM = {x: 600, y: 800};

const swipeRight = page => dragFinger(page, {x: 150, y: 500}, {x: 650, y: 510});
const swipeLeft = page => dragFinger(page, {x: 650, y: 500}, {x: 150, y: 510});

async function openSecondPage(page) {
  await openBlankPage(page);
  await drawRow(page, 200);
  await getButton(page, 'Add page').click();
  await expect(page.getByTestId('page-number')).toHaveText('2');
  await expect.poll(async () => (await getPageBox(page)).x).toBe(26);
}

async function tapTwice(page, point) {
  await Promise.all([
    pressFingers(page, [point]),
    releaseFingers(page),
    pressFingers(page, [point]),
    releaseFingers(page),
  ]);
}

/** Draws a row at y = 200, and calls `moveMidStroke` halfway along. */
async function drawInterruptedRow(page, moveMidStroke) {
  const points = await toWindowPoints(
    getEditorPage(page),
    createLine({x: 100, y: 200}, {x: 300, y: 200}),
  );
  await pressPen(page, points[0]);
  await movePen(page, points.slice(1, 8));
  await moveMidStroke();
  await movePen(page, points.slice(8));
  await releasePen(page, points.at(-1));
}

async function movePalm(page) {
  for (const point of createLine(PALM, {x: 500, y: 500}, 6)) {
    await moveFingers(page, [point]);
  }
}

async function expectOnlyRow(page) {
  const pixels = await readPagePixels(page, {
    x: 20,
    y: 100,
    width: 720,
    height: 700,
  });
  const ink = pixels.findPixels(colour => getBrightness(colour) < 140);
  expect(new Set(ink.map(({x}) => x)).size).toBeGreaterThanOrEqual(200);
  expect(ink.filter(({y}) => Math.abs(y - 100) > 2)).toEqual([]);
}

for (const size of ['phone', 'tablet']) {
  test(`acceptance check 2: a finger scrolls the page on a ${size} and draws nothing`, async ({
    page,
  }) => {
    await openBlankPage(page, {size});
    const before = await getPageBox(page);
    await dragFinger(page, {x: 200, y: 500}, {x: 205, y: 300});
    expect((await getPageBox(page)).y).toBeLessThan(before.y - 100);
    await expect(getInkPaths(page)).toHaveCount(0);
  });
}

for (const mode of ['Ink', 'Type']) {
  test(`a mouse wheel scrolls the page in ${mode} mode`, async ({page}) => {
    await openBlankPage(page, {size: 'tabletLandscape'});
    await page.getByRole('radio', {name: mode}).click();
    const {y} = await getPageBox(page);
    await page.mouse.move(500, 400);
    await page.mouse.wheel(0, 120);
    await expect.poll(async () => (await getPageBox(page)).y).toBe(y - 120);
  });
}

test('the menu scrolls to the end of the page, and then to its top', async ({
  page,
}) => {
  await openBlankPage(page);
  const before = await getPageBox(page);
  const getTop = async () => (await getPageBox(page)).y;
  await chooseMenuItem(page, 'Scroll down or to top');
  await expect.poll(getTop).toBeLessThan(before.y - 260);
  await chooseMenuItem(page, 'Scroll down or to top');
  await expect.poll(getTop).toBe(before.y);
});

test('a pinch zooms about the fingers', async ({page}) => {
  await openBlankPage(page);
  const before = await getPageBox(page);
  await pinchFingers(page, CENTRE, ZOOM_IN);
  const after = await getPageBox(page);
  const zoom = after.width / before.width;
  expect(zoom).toBeGreaterThan(2);
  expect(
    Math.abs((CENTRE.y - after.y) / zoom - (CENTRE.y - before.y)),
  ).toBeLessThan(8);
});

test('zoomed ink is drawn at screen resolution, in Svgs smaller than the screen', async ({
  page,
}) => {
  await openBlankPage(page);
  await drawRow(page, 400);
  await pinchFingers(page, {x: 220, y: 500}, ZOOM_IN);
  const measureSvgs = () =>
    getEditorPage(page)
      .locator('svg')
      .evaluateAll(svgs =>
        svgs.map(svg => ({
          magnification: svg.getBoundingClientRect().width / svg.clientWidth,
          size: svg.clientWidth,
        })),
      );
  await expect
    .poll(async () => (await measureSvgs())[0].magnification)
    .toBeCloseTo(1);
  expect((await measureSvgs()).filter(({size}) => size > 360)).toEqual([]);
});

test('the stylus draws under its tip on a zoomed page', async ({page}) => {
  await openBlankPage(page);
  await pinchFingers(page, CENTRE, ZOOM_IN);
  const {x, y} = await getPageBox(page);
  await drawRow(page, 500 - y, {left: 100 - x});
  const pixels = await readPagePixels(page, {
    x: 200 - x,
    y: 500 - y,
    width: 1,
    height: 1,
  });
  expect(getBrightness(pixels.getColour({x: 0, y: 0}))).toBeLessThan(80);
});

test('a double tap zooms in, and another zooms out', async ({page}) => {
  await openBlankPage(page);
  const getWidth = async () => (await getPageBox(page)).width;
  await tapTwice(page, CENTRE);
  await expect.poll(getWidth).toBe(768 * 2.5);
  await tapTwice(page, CENTRE);
  await expect.poll(getWidth).toBe(768);
});

test('a swipe turns to the previous page and back', async ({page}) => {
  await openSecondPage(page);
  await swipeRight(page);
  await expect(page.getByTestId('page-number')).toHaveText('1');
  await expect.poll(async () => (await getPageBox(page)).x).toBe(26);
  await expectOnlyRow(page);
  await swipeLeft(page);
  await expect(page.getByTestId('page-number')).toHaveText('2');
});

test('a double tap zooms and redraws the ink under Reduce Motion', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openBlankPage(page);
  await tapTwice(page, {x: 400, y: 400});
  await expect(getEditorPage(page).getByTestId('page-ink')).toHaveCSS(
    'width',
    `${768 * 2.5}px`,
  );
});

test('a swipe past the last page springs back', async ({page}) => {
  await openSecondPage(page);
  await swipeLeft(page);
  await expect.poll(async () => (await getPageBox(page)).x).toBe(26);
  await expect(page.getByTestId('page-number')).toHaveText('2');
});

test('a zoomed page pans instead of turning', async ({page}) => {
  await openSecondPage(page);
  await pinchFingers(page, CENTRE, ZOOM_IN);
  const before = await getPageBox(page);
  await swipeRight(page);
  expect((await getPageBox(page)).x).toBeGreaterThan(before.x + 300);
  await expect(page.getByTestId('page-number')).toHaveText('2');
});

for (const drawWithFinger of [false, true]) {
  test(`a palm that rests before a stroke does nothing (drawWithFinger ${drawWithFinger})`, async ({
    page,
  }) => {
    await openBlankPage(page, {drawWithFinger});
    const before = await getPageBox(page);
    await pressFingers(page, [PALM]);
    await drawInterruptedRow(page, () => movePalm(page));
    await movePalm(page);
    await releaseFingers(page);
    expect(await getPageBox(page)).toEqual(before);
    await expectOnlyRow(page);
  });
}

test('a palm that slides before a stroke leaves the page where it was', async ({
  page,
}) => {
  await openBlankPage(page);
  const before = await getPageBox(page);
  const row = await toWindowPoints(
    getEditorPage(page),
    createLine({x: 100, y: 200}, {x: 300, y: 200}),
  );
  await pressFingers(page, [PALM]);
  for (const point of createLine(PALM, {...PALM, y: PALM.y - 50}, 10)) {
    await moveFingers(page, [point]);
  }
  await drawStroke(page, row);
  await releaseFingers(page);
  expect(await getPageBox(page)).toEqual(before);
  await expectOnlyRow(page);
});

test('a stroke keeps a long scroll whose finger is still down', async ({
  page,
}) => {
  await openBlankPage(page, {size: 'tabletLandscape'});
  await pressFingers(page, [{x: 600, y: 700}]);
  for (const point of createLine({x: 600, y: 700}, {x: 600, y: 400}, 10)) {
    await moveFingers(page, [point]);
  }
  const scrolled = await getPageBox(page);
  await drawRow(page, 600);
  await releaseFingers(page);
  expect(await getPageBox(page)).toEqual(scrolled);
});

test('the page number is clear of the toolbar on a small phone', async ({
  page,
}) => {
  await openBlankPage(page, {size: 'smallPhone'});
  const number = await page.getByTestId('page-number').boundingBox();
  const toolbar = await page.getByRole('toolbar').boundingBox();
  expect(number.y + number.height).toBeLessThan(toolbar.y);
});

test('a palm that lands during a stroke does nothing', async ({page}) => {
  await openBlankPage(page);
  const before = await getPageBox(page);
  await drawInterruptedRow(page, async () => {
    await pinchFingers(page, PALM, ZOOM_IN);
    await pressFingers(page, [PALM]);
    await movePalm(page);
    await releaseFingers(page);
  });
  expect(await getPageBox(page)).toEqual(before);
  await expectOnlyRow(page);
});

test.describe('with "Draw with finger"', () => {
  test.beforeEach(({page}) => openBlankPage(page, {drawWithFinger: true}));

  test('one finger draws', async ({page}) => {
    const row = createLine({x: 100, y: 200}, {x: 300, y: 200});
    await dragFingers(page, await toWindowPoints(getEditorPage(page), row));
    await expectOnlyRow(page);
  });

  test('a stroke that the system interrupts is kept', async ({page}) => {
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});
    await sendTouch('touchStart', {x: 200, y: 400});
    await page.waitForTimeout(600);
    await sendTouch('touchMove', {x: 300, y: 400});
    await expect(getInkPaths(page)).toHaveCount(1);
    await sendTouch('touchCancel');
    await expect(page.getByRole('button', {name: 'Undo'})).toBeEnabled();
  });

  test('a tap leaves a dot', async ({page}) => {
    await page.touchscreen.tap(CENTRE.x, CENTRE.y);
    await expect(getInkPaths(page)).toHaveCount(1);
  });

  test('two fingers scroll and draw nothing', async ({page}) => {
    const before = await getPageBox(page);
    await dragFingers(
      page,
      ...[300, 400].map(x => createLine({x, y: 600}, {x, y: 400})),
    );
    const after = await getPageBox(page);
    expect(after.y).toBeLessThan(before.y - 100);
    expect(after.width).toBe(before.width);
    await expect(getInkPaths(page)).toHaveCount(0);
  });

  test('one finger scrolls again once a stylus has touched the page', async ({
    page,
  }) => {
    await drawRow(page, 400);
    const before = await getPageBox(page);
    await dragFinger(page, {x: 500, y: 700}, {x: 500, y: 500});
    expect((await getPageBox(page)).y).toBeLessThan(before.y - 100);
  });
});
