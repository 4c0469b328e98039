import {getButton, getRadio} from '../editor/support';
import {dragFinger, longPressElement} from '../support';

export function getEntryCell(page, name) {
  return page.getByTestId('entry-cell').filter({hasText: name});
}

/** Drags a finger `distance` points to the left across `locator`. */
export async function swipeLeft(page, locator, distance) {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  const start = {x: x + width - 20, y: y + height / 2};
  await dragFinger(page, start, {x: start.x - distance, y: start.y});
}

/** Opens the folder sheet, unless the window shows the sidebar. */
export async function showCollections(page) {
  await page.getByRole('button', {name: 'Calendar'}).waitFor();
  const chip = page.getByRole('button', {name: 'Folders:'});
  if (await chip.isVisible()) {
    await chip.click();
  }
  await page.getByRole('button', {name: 'New folder'}).waitFor();
}

export async function openCollection(page, name) {
  await showCollections(page);
  await page.getByRole('button', {name: new RegExp(`^${name}(,|$)`)}).click();
  await page.getByRole('button', {name: 'Close'}).waitFor({state: 'detached'});
}

/** Starts with the collections showing. */
export async function createFolder(page, name) {
  await page.getByRole('button', {name: 'New folder'}).click();
  const input = page.getByLabel('Folder name');
  await input.fill(name);
  await page.getByRole('button', {name: 'Create folder'}).click();
  await input.waitFor({state: 'detached'});
}

export async function searchFor(page, query) {
  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByRole('searchbox').fill(query);
}

export async function chooseLongPressItem(locator, name) {
  await longPressElement(locator);
  await locator.page().getByRole('menuitem', {name}).click();
}

/** Types `text` on the editor's open page, and returns to the previous screen. */
export async function typeAndGoBack(page, text) {
  await getRadio(page, 'Type').click();
  await page.getByLabel('Page text').fill(text);
  await getButton(page, 'Back').click();
}
