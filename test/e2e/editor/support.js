import {
  countDarkPixels,
  createLine,
  drawStroke,
  expect,
  getRestingBox,
  openApp,
  reloadApp,
} from '../support';

export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const getRadio = (page, name) =>
  page.getByRole('radio', {name, exact: true});

export const getMenuItem = (page, name) =>
  page.getByRole('menuitem', {name, exact: true});

export async function getCentre(locator) {
  const {x, y, width, height} = await getRestingBox(locator);
  return {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
}

/** Returns the open page's box in the window, once it has come to rest. */
export const getPageBox = page =>
  getRestingBox(page.getByTestId('editor-page'));

export async function openNewPage(page, options) {
  await openApp(page, options);
  await getButton(page, 'New page').first().click();
  return getPageBox(page);
}

export async function openFirstEntry(page) {
  await page.getByTestId('entry-cell').first().click();
  return getPageBox(page);
}

export function expectSaved(page) {
  return expect(page.getByTestId('save-status')).toHaveText('Saved');
}

export async function restartAndReopen(page) {
  await expectSaved(page);
  await reloadApp(page);
  return openFirstEntry(page);
}

export async function chooseMenuItem(page, name) {
  await getButton(page, 'More').click();
  await getMenuItem(page, name).click();
}

/** Draws a horizontal line 200 pt long, `y` below the page's top. */
export async function drawLineAt(page, y) {
  const box = await getPageBox(page);
  const start = {x: box.x + 60, y: box.y + y};
  await drawStroke(page, createLine(start, {...start, x: start.x + 200}));
}

/** Returns the part of the window that `drawLineAt(page, y)` draws in. */
async function getLineClip(page, y) {
  const box = await getPageBox(page);
  return {x: box.x + 70, y: box.y + y - 8, width: 180, height: 16};
}

export async function expectLineAt(page, y, isExpected = true) {
  const hasLine = async () =>
    (await countDarkPixels(page, await getLineClip(page, y))) > 150;
  await expect.poll(hasLine).toBe(isExpected);
}

export const expectNoLineAt = (page, y) => expectLineAt(page, y, false);

export function expectPageNumber(page, number) {
  return expect(page.getByTestId('page-number')).toHaveText(String(number));
}

/** Runs one statement on a connection of its own, so the app is not notified. */
export function executeSql(page, sql) {
  return page.evaluate(async statement => {
    const connection = await window.dayleaf.services.database.open();
    const rows = await connection.execute(statement);
    await connection.close();
    return rows;
  }, sql);
}
