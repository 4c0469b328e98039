import {strToU8, zipSync} from 'fflate';
import {executeSql, getButton} from './editor/support';
import {expect, openApp, reloadApp, setStandInState, test} from './support';
import {
  BACKUP_FIXTURE,
  pickBackup,
  restoreBackup,
  shareFile,
  tapSettingsRow,
} from './support/export';

const EMPTY_LIBRARY = 'Your first page is waiting';

async function exportText(page) {
  await tapSettingsRow(page, 'Export all');
  return (await shareFile(page, 'Plain text')).bytes.toString();
}

async function expectEmptyJournal(page) {
  await reloadApp(page);
  await expect(page.getByText(EMPTY_LIBRARY)).toBeVisible();
}

test('a backup carries the journal to another device', async ({
  page,
  browser,
  baseURL,
}) => {
  await openApp(page, {journal: 'sample'});
  await tapSettingsRow(page, 'Back up');
  const backup = await shareFile(page, 'Create backup');
  const otherDevice = await browser.newPage({baseURL});
  await openApp(otherDevice, {size: 'tablet'});

  await restoreBackup(otherDevice, backup.bytes);

  expect(backup.fileName).toMatch(/^Dayleaf \d{4}-\d\d-\d\d Backup\.zip$/);
  expect(await exportText(otherDevice)).toBe(await exportText(page));
  await otherDevice.close();
});

test('a backup says what it could not read', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await page.getByTestId('entry-cell').first().waitFor();
  await executeSql(page, 'UPDATE pages SET lineSpacing = -1 WHERE rowid = 1');
  await tapSettingsRow(page, 'Back up');

  await shareFile(page, 'Create backup');

  await expect(
    page.getByText('Couldn’t be read in full: line spacing'),
  ).toBeVisible();
});

test('shows what a backup holds before it changes anything', async ({page}) => {
  await openApp(page);

  await pickBackup(page, BACKUP_FIXTURE);

  await expect(page.getByText('14 Feb 2026 to 2 Mar 2026')).toBeVisible();
  await expectEmptyJournal(page);
});

test('restoring twice adds nothing', async ({page}) => {
  await openApp(page);
  await restoreBackup(page, BACKUP_FIXTURE);

  await pickBackup(page, BACKUP_FIXTURE);
  await getButton(page, 'Restore this backup').click();

  await expect(page.getByText('Nothing to add')).toBeVisible();
});

for (const [title, bytes] of [
  ['This backup is incomplete', BACKUP_FIXTURE.subarray(0, 4000)],
  ['This isn’t a Dayleaf backup', zipSync({'photo.jpg': strToU8('photo')})],
  [
    'This backup needs a newer Dayleaf',
    zipSync({
      'dayleaf.json': strToU8('{"format": "dayleaf-backup", "version": 2}'),
    }),
  ],
]) {
  test(`refuses a file with "${title}"`, async ({page}) => {
    await openApp(page);

    await pickBackup(page, bytes);

    await expect(page.getByText(title)).toBeVisible();
    await expectEmptyJournal(page);
  });
}

test('a restore that meets a full disk can be tried again', async ({page}) => {
  await openApp(page);
  await pickBackup(page, BACKUP_FIXTURE);
  await setStandInState(page, 'disk', 'full');
  await getButton(page, 'Restore this backup').click();
  await expect(page.getByText('Storage may be full')).toBeVisible();

  await setStandInState(page, 'disk', 'available');
  await getButton(page, 'Try again').click();

  await expect(page.getByText('3 entries added')).toBeVisible();
});
