import {getButton} from '../editor/support';
import {
  drawOnPage,
  drawRow,
  getBrightness,
  getInkPaths,
  getEditorPage,
  openBlankPage,
  readPagePixels,
} from './support';
import {
  createLine,
  drawStroke,
  expect,
  movePen,
  pressPen,
  releasePen,
  reloadApp,
  test,
  toWindowPoints,
} from '../support';

const NIGHT = '#23272E';

async function readColour(page, point) {
  const pixels = await readPagePixels(page, {...point, width: 1, height: 1});
  return pixels.getColour({x: 0, y: 0});
}

/** Returns the summed darkness, against the paper, of the row drawn at `y`. */
async function measureRowDarkness(page, y) {
  const pixels = await readPagePixels(page, {
    x: 120,
    y: y - 5,
    width: 160,
    height: 10,
  });
  const paper = getBrightness(pixels.getColour({x: 0, y: 0}));
  return pixels
    .findPixels(() => true)
    .reduce(
      (sum, point) => sum + paper - getBrightness(pixels.getColour(point)),
      0,
    );
}

async function countDots(page) {
  const pixels = await readPagePixels(page, {
    x: 90,
    y: 190,
    width: 200,
    height: 200,
  });
  const cells = pixels
    .findPixels(colour => getBrightness(colour) < 170)
    .map(({x, y}) => `${Math.floor(x / 20)},${Math.floor(y / 20)}`);
  return new Set(cells).size;
}

test('100 taps leave 100 dots, also after a restart', async ({page}) => {
  await openBlankPage(page);
  const taps = Array.from({length: 100}, (_, index) => ({
    x: 100 + (index % 10) * 20,
    y: 200 + Math.floor(index / 10) * 20,
    pressure: 0.1,
  }));
  for (const tap of await toWindowPoints(getEditorPage(page), taps)) {
    await drawStroke(page, [tap]);
  }
  await expect.poll(() => countDots(page)).toBe(100);

  await getButton(page, 'Back').click();
  await page.getByTestId('entry-cell').waitFor();
  await reloadApp(page);
  await page.getByTestId('entry-cell').click();
  await expect.poll(() => countDots(page)).toBe(100);
});

for (const tool of ['Pen', 'Pencil']) {
  test(`${tool} is darker under more pressure`, async ({page}) => {
    await openBlankPage(page);
    if (tool !== 'Pen') {
      await getButton(page, tool).click();
    }
    await drawRow(page, 216, {pressure: 0.1});
    await drawRow(page, 248, {pressure: 0.9});
    expect(await measureRowDarkness(page, 248)).toBeGreaterThan(
      1.5 * (await measureRowDarkness(page, 216)),
    );
  });
}

test('a highlighter has one tint where it crosses itself, live and finished', async ({
  page,
}) => {
  await openBlankPage(page);
  await getButton(page, 'Highlighter').click();
  const points = await toWindowPoints(getEditorPage(page), [
    ...createLine({x: 100, y: 280}, {x: 300, y: 280}, 40),
    ...createLine({x: 200, y: 200}, {x: 200, y: 400}, 40),
  ]);
  const readTints = async () => [
    await readColour(page, {x: 150, y: 280}),
    await readColour(page, {x: 200, y: 280}),
  ];
  await pressPen(page, points[0]);
  await movePen(page, points.slice(1));
  const [liveTint, liveCrossing] = await readTints();
  await releasePen(page, points.at(-1));
  const [tint, crossing] = await readTints();
  expect(tint.blue).toBeLessThan(190);
  expect(crossing).toEqual(tint);
  expect(liveCrossing).toEqual(liveTint);
  expect(Math.abs(liveTint.blue - tint.blue)).toBeLessThanOrEqual(2);
});

test('a highlighter does not tint earlier ink', async ({page}) => {
  await openBlankPage(page);
  await drawRow(page, 216, {pressure: 1});
  const before = await readColour(page, {x: 200, y: 216});
  await getButton(page, 'Highlighter').click();
  await drawRow(page, 216);
  expect(await readColour(page, {x: 200, y: 216})).toEqual(before);
});

test('white ink covers earlier ink', async ({page}) => {
  await openBlankPage(page);
  await drawRow(page, 216);
  await getButton(page, 'White ink').click();
  await drawRow(page, 216);
  expect(await measureRowDarkness(page, 216)).toBe(0);
});

test('the eraser removes the whole of a stroke that it crosses', async ({
  page,
}) => {
  await openBlankPage(page);
  await drawRow(page, 216);
  await getButton(page, 'Eraser').click();
  await drawOnPage(page, createLine({x: 110, y: 180}, {x: 110, y: 260}, 2));
  await expect(getInkPaths(page)).toHaveCount(0);
});

test('ink has no seam between tiles at a fractional scale', async ({page}) => {
  await openBlankPage(page, {size: 'tabletLandscape'});
  await drawRow(page, 316, {pressure: 1});
  const pixels = await readPagePixels(page, {
    x: 110,
    y: 316,
    width: 180,
    height: 1,
  });
  expect(pixels.findPixels(colour => getBrightness(colour) > 60)).toEqual([]);
});

test('navy ink is light on dark paper, also over a highlighter', async ({
  page,
}) => {
  await openBlankPage(page, {pageColour: NIGHT});
  await drawRow(page, 216, {pressure: 1});
  await getButton(page, 'Highlighter').click();
  await drawRow(page, 216);
  const paper = getBrightness(await readColour(page, {x: 400, y: 216}));
  const tint = getBrightness(await readColour(page, {x: 200, y: 222}));
  const ink = getBrightness(await readColour(page, {x: 200, y: 216}));
  expect(tint).toBeGreaterThan(paper + 25);
  expect(ink).toBeGreaterThan(tint + 100);
});
