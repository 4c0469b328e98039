import {getButton, getPageBox} from '../editor/support';
import {
  createLine,
  drawStroke,
  expect,
  openApp,
  readPixels,
  reloadApp,
  toWindowPoints,
} from '../support';

export const getEditorPage = page => page.getByTestId('editor-page');

/** Opens a new page, on a tablet unless `size` says otherwise, with `settings` stored. */
export async function openBlankPage(
  page,
  {size = 'tablet', colourScheme, ...settings} = {},
) {
  await openApp(page, {size, colourScheme});
  if (Object.keys(settings).length > 0) {
    await page.evaluate(
      json => window.dayleaf.services.settingsStorage.setItem('settings', json),
      JSON.stringify(settings),
    );
    await reloadApp(page);
  }
  await getButton(page, 'New page').first().click();
  await expect(getEditorPage(page)).toBeVisible();
}

/** Draws through `points`, given from the page's top left. */
export async function drawOnPage(page, points) {
  await drawStroke(page, await toWindowPoints(getEditorPage(page), points));
}

export function drawRow(page, y, {pressure, left = 100} = {}) {
  return drawOnPage(
    page,
    createLine({x: left, y, pressure}, {x: left + 200, y}),
  );
}

/** Reads the pixels of `clip`, given from the page's top left. */
export async function readPagePixels(page, clip) {
  const {x, y} = await getPageBox(page);
  return readPixels(page, {...clip, x: x + clip.x, y: y + clip.y});
}

export function getInkPaths(page) {
  return getEditorPage(page).getByTestId('page-ink').locator('path');
}

export function getBrightness({red, green, blue}) {
  return (red + green + blue) / 3;
}
