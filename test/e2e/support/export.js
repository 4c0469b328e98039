import fs from 'node:fs';
import path from 'node:path';
import {getButton} from '../editor/support';

export const BACKUP_FIXTURE = fs.readFileSync(
  path.join(__dirname, '../../fixtures/backup_v1.zip'),
);

/** Taps the row of Settings whose label starts with `label`. */
export async function tapSettingsRow(page, label) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: new RegExp(`^${label}`)}).click();
}

/** Taps the button `name`; returns `{fileName, bytes}` of the file it shares. */
export async function shareFile(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, name).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: fs.readFileSync(await download.path()),
  };
}

export async function pickBackup(page, bytes) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapSettingsRow(page, 'Restore\\s*Add'),
  ]);
  await chooser.setFiles({
    name: 'Dayleaf 2026-03-02 Backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}

/** Restores `bytes` through Settings, and returns to the Library. */
export async function restoreBackup(page, bytes) {
  await pickBackup(page, bytes);
  await getButton(page, 'Restore this backup').click();
  await page.getByText('Backup restored').waitFor();
  await getButton(page, 'Done').click();
  await page.getByRole('tab', {name: 'Library'}).click();
}

/**
 * Makes an export wait after breaking `afterCallCount` texts into lines.
 * Resolves to a function that lets it continue.
 */
export async function stallExports(page, {afterCallCount}) {
  const gate = await page.evaluateHandle(maxCallCount => {
    const {textRenderer} = window.dayleaf.services;
    const {breakLines} = textRenderer;
    const resolvers = Promise.withResolvers();
    let callCount = 0;
    textRenderer.breakLines = async request => {
      if (callCount++ >= maxCallCount) {
        await resolvers.promise;
      }
      return breakLines(request);
    };
    return resolvers;
  }, afterCallCount);
  return () => gate.evaluate(({resolve}) => resolve());
}
