import {expect} from '../support';
import {openTab} from '../support/prompts';

export const getSyncSwitch = page =>
  page.getByRole('switch', {name: /^Sync with/});

export const getSyncAction = (page, label) =>
  page.getByRole('button', {name: new RegExp(`^${label}`)});

export const expectStatus = (page, text) =>
  expect(getSyncSwitch(page)).toContainText(text, {timeout: 30000});

export async function turnSyncOn(page, expectedStatus = 'Up to date') {
  await openTab(page, 'Settings');
  await getSyncSwitch(page).click();
  await expectStatus(page, expectedStatus);
}

export async function syncNow(page, expectedStatus = 'Up to date') {
  await getSyncAction(page, 'Sync now').click();
  await expectStatus(page, expectedStatus);
}
