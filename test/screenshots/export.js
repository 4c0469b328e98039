import {getButton} from '../e2e/editor/support';
import {captureScreen, longPressElement, setStandInState} from '../e2e/support';
import {
  BACKUP_FIXTURE,
  pickBackup,
  stallExports,
  tapSettingsRow,
} from '../e2e/support/export';

captureScreen('export', {journal: 'sample'}, async page => {
  await longPressElement(page.getByTestId('entry-cell').first());
  await page.getByRole('menuitem', {name: 'Export'}).click();
  await getButton(page, 'PDF').waitFor();
});

captureScreen('export_empty', {}, async page => {
  await tapSettingsRow(page, 'Export all');
  await page.getByText('Nothing to export yet').waitFor();
});

captureScreen('export_progress', {journal: 'sample'}, async page => {
  await stallExports(page, {afterCallCount: 30});
  await tapSettingsRow(page, 'Export all');
  await getButton(page, 'PDF').click();
  await page.getByText(/^[1-9]\d%$/).waitFor();
});

captureScreen('export_full_disk', {journal: 'sample'}, async page => {
  await tapSettingsRow(page, 'Export all');
  await setStandInState(page, 'disk', 'full');
  await getButton(page, 'Plain text').click();
  await page.getByText('The file couldn’t be saved').waitFor();
});

captureScreen('backup', {}, page => tapSettingsRow(page, 'Back up'));

captureScreen('restore_summary', {}, async page => {
  await pickBackup(page, BACKUP_FIXTURE);
  await getButton(page, 'Restore this backup').waitFor();
});

captureScreen('restore_result', {}, async page => {
  await pickBackup(page, BACKUP_FIXTURE);
  await getButton(page, 'Restore this backup').click();
  await page.getByText('Backup restored').waitFor();
});

captureScreen('restore_truncated', {}, async page => {
  await pickBackup(page, BACKUP_FIXTURE.subarray(0, 4000));
  await page.getByText('This backup is incomplete').waitFor();
});
