import {
  chooseMenuItem,
  drawLineAt,
  expectLineAt,
  expectSaved,
  getButton,
  openFirstEntry,
  openNewPage,
} from '../editor/support';
import {
  expect,
  openApp,
  reloadApp,
  runStandInAction,
  setAppState,
  setStandInState,
  test,
} from '../support';
import {openTab} from '../support/prompts';
import {
  expectStatus,
  getSyncAction,
  getSyncSwitch,
  syncNow,
  turnSyncOn,
} from './support';

const OTHER_DEVICE_TITLE = 'From my other device';

async function resumeApp(page) {
  await setAppState(page, 'background');
  await setAppState(page, 'active');
}

/** Leaves the editor open on a synced page with a line at 120 pt. */
async function openSyncedPage(page) {
  await openNewPage(page);
  await drawLineAt(page, 120);
  await expectSaved(page);
  await getButton(page, 'Back').click();
  await turnSyncOn(page);
  await openTab(page, 'Library');
  await openFirstEntry(page);
}

test('is off on a fresh install', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(getSyncSwitch(page)).not.toBeChecked();
  await expectStatus(page, 'Off');
});

test('syncs the sample journal and shows when', async ({page}) => {
  await openApp(page, {journal: 'sample'});
  await turnSyncOn(page);
  await expect(page.getByText(/^Last synced today at \d/)).toBeVisible();
});

test('shows that it is syncing until the cloud answers', async ({page}) => {
  await openApp(page, {sync: 'stalled'});
  await turnSyncOn(page, 'Syncing');
  await setStandInState(page, 'sync', 'available');
  await expectStatus(page, 'Up to date');
});

test('fetches another device’s entry at the next launch', async ({page}) => {
  await openApp(page);
  await turnSyncOn(page);
  await runStandInAction(page, 'sync.writeEntry');
  await reloadApp(page);
  await expect(page.getByText(OTHER_DEVICE_TITLE)).toBeVisible();
});

test('keeps the journal when it is turned off', async ({page}) => {
  await openApp(page);
  await runStandInAction(page, 'sync.writeEntry');
  await turnSyncOn(page);
  await getSyncSwitch(page).click();
  await expectStatus(page, 'Off');
  await reloadApp(page);
  await expect(page.getByText(OTHER_DEVICE_TITLE)).toBeVisible();
});

for (const [state, status, message] of [
  ['signedOut', 'Paused', 'You’re not signed in to iCloud'],
  ['quotaExceeded', 'Paused', 'Your iCloud storage is full'],
  ['offline', 'Not up to date', 'iCloud can’t be reached'],
  ['error', 'Not up to date', 'Sync couldn’t finish'],
]) {
  test(`explains the state ${state} and recovers`, async ({page}) => {
    await openApp(page, {sync: state});
    await turnSyncOn(page, status);
    await expect(page.getByText(message)).toBeVisible();
    await setStandInState(page, 'sync', 'available');
    await getSyncAction(page, '(Try again|Sync now)').click();
    await expectStatus(page, 'Up to date');
    await expect(page.getByText(message)).toBeHidden();
  });
}

test('asks before uploading to another account', async ({page}) => {
  await openApp(page);
  await turnSyncOn(page);
  await setStandInState(page, 'syncAccount', 'second');
  await syncNow(page, 'Paused');
  await getSyncAction(page, 'Use this account').click();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await expectStatus(page, 'Paused');
  await getSyncAction(page, 'Use this account').click();
  await getButton(page, 'Upload my journal').click();
  await expectStatus(page, 'Up to date');
});

test('asks for an update when another device has a newer format', async ({
  page,
}) => {
  await openApp(page);
  await runStandInAction(page, 'sync.writeNewer');
  await turnSyncOn(page, 'Not up to date');
  await expect(
    page.getByText('Another device has a newer Dayleaf'),
  ).toBeVisible();
});

test('reports a damaged object, and repairs the cloud on request', async ({
  page,
}) => {
  await openApp(page);
  await runStandInAction(page, 'sync.writeDamaged');
  await turnSyncOn(page, 'Not up to date');
  await expect(page.getByText('in iCloud is damaged')).toBeVisible();

  await getSyncAction(page, 'Repair').click();
  await getButton(page, 'Replace damaged copies').click();

  await expectStatus(page, 'Up to date');
});

test('shows another device’s edit in the open editor', async ({page}) => {
  await openSyncedPage(page);
  await runStandInAction(page, 'sync.editPage');
  await resumeApp(page);
  await expect(
    page.getByText('Added on my other device.').last(),
  ).toBeVisible();
  await expectLineAt(page, 120);
});

test('keeps the loser of a conflict under Earlier versions', async ({page}) => {
  await openSyncedPage(page);
  await runStandInAction(page, 'sync.editPage');
  await drawLineAt(page, 220);
  await expectSaved(page);
  await resumeApp(page);
  await chooseMenuItem(page, 'Earlier versions');
  await expect(
    page.getByRole('button', {name: /^Replaced by a later edit/}),
  ).toContainText('Added on my other device.');
});
