import {executeSql, getButton} from '../e2e/editor/support';
import {captureScreen, longPressElement, setStandInState} from '../e2e/support';
import {
  BACKUP_FIXTURE,
  pickBackup,
  shareFile,
  stallExports,
  tapSettingsRow,
} from '../e2e/support/export';

const VARIANT = {isVariant: true};

captureScreen('export', {journal: 'week'}, async page => {
  await longPressElement(page.getByTestId('entry-cell').first());
  await page.getByRole('menuitem', {name: 'Export'}).click();
  await getButton(page, 'PDF').waitFor();
});

captureScreen('export_empty', VARIANT, async page => {
  await tapSettingsRow(page, 'Export all');
  await page.getByText('Nothing to export yet').waitFor();
});

captureScreen(
  'export_progress',
  {...VARIANT, journal: 'sample'},
  async page => {
    await stallExports(page, {afterCallCount: 30});
    await tapSettingsRow(page, 'Export all');
    await getButton(page, 'PDF').click();
    await page
      .getByRole('progressbar', {name: 'Preparing your pages'})
      .waitFor();
  },
);

captureScreen('export_full_disk', {...VARIANT, journal: 'week'}, async page => {
  await tapSettingsRow(page, 'Export all');
  await setStandInState(page, 'disk', 'full');
  await getButton(page, 'Plain text').click();
  await page.getByText('The file couldn’t be saved').waitFor();
});

captureScreen('backup', {}, page => tapSettingsRow(page, 'Back up'));

captureScreen('backup_damage', {...VARIANT, journal: 'week'}, async page => {
  await page.getByTestId('entry-cell').first().waitFor();
  await executeSql(page, 'UPDATE pages SET lineSpacing = -1');
  await tapSettingsRow(page, 'Back up');
  await shareFile(page, 'Create backup');
  await page.getByText('Backed up, with some damage').waitFor();
});

captureScreen('restore_summary', {}, async page => {
  await pickBackup(page, BACKUP_FIXTURE);
  await getButton(page, 'Restore this backup').waitFor();
});

captureScreen('restore_result', VARIANT, async page => {
  await pickBackup(page, BACKUP_FIXTURE);
  await getButton(page, 'Restore this backup').click();
  await page.getByText('Backup restored').waitFor();
});

captureScreen('restore_truncated', VARIANT, async page => {
  await pickBackup(page, BACKUP_FIXTURE.subarray(0, 4000));
  await page.getByText('This backup is incomplete').waitFor();
});
