import {captureScreen, runStandInAction, setStandInState} from '../e2e/support';
import {openTab} from '../e2e/support/prompts';
import {
  getSyncAction,
  getSyncSwitch,
  syncNow,
  turnSyncOn,
} from '../e2e/sync/support';

const VARIANT = {isVariant: true};

function captureSection(name, options, reachState) {
  captureScreen(`sync_${name}`, {...VARIANT, ...options}, async page => {
    await reachState(page);
    await getSyncSwitch(page).evaluate(row =>
      row.scrollIntoView({block: 'center'}),
    );
  });
}

async function switchAccount(page) {
  await turnSyncOn(page);
  await setStandInState(page, 'syncAccount', 'second');
  await syncNow(page, 'Paused');
}

captureSection('off', {}, page => openTab(page, 'Settings'));
captureSection('idle', {}, page => turnSyncOn(page));
captureSection('syncing', {sync: 'stalled'}, page =>
  turnSyncOn(page, 'Syncing'),
);
captureSection(
  'signed_out',
  {sync: 'signedOut', syncProvider: 'googleDrive'},
  page => turnSyncOn(page, 'Paused'),
);
captureSection('full', {sync: 'quotaExceeded'}, page =>
  turnSyncOn(page, 'Paused'),
);
captureSection('error', {sync: 'error'}, page =>
  turnSyncOn(page, 'Not up to date'),
);
captureSection('newer_version', {}, async page => {
  await runStandInAction(page, 'sync.writeNewer');
  await turnSyncOn(page, 'Not up to date');
});
captureSection('damaged', {}, async page => {
  await runStandInAction(page, 'sync.writeDamaged');
  await turnSyncOn(page, 'Not up to date');
});
captureSection('account_changed', {}, switchAccount);

captureScreen('sync_account_question', VARIANT, async page => {
  await switchAccount(page);
  await getSyncAction(page, 'Use this account').click();
  await page.getByRole('button', {name: 'Upload my journal'}).waitFor();
});
