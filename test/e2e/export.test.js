import {readSheetLines, readSheets} from '../support/read_pdf';
import {
  drawLineAt,
  expectPageNumber,
  getButton,
  openNewPage,
} from './editor/support';
import {expect, openApp, setStandInState, test} from './support';
import {shareFile, stallExports, tapSettingsRow} from './support/export';

const listTemporaryFiles = page =>
  page.evaluate(() => window.dayleaf.services.files.listUris());

test('acceptance check 12: a two-page entry is shared as a two-page PDF with page numbers at the bottom', async ({
  page,
}) => {
  await openNewPage(page, {size: 'tablet'});
  await drawLineAt(page, 150);
  await getButton(page, 'Add page').click();
  await expectPageNumber(page, 2);
  await page.getByRole('radio', {name: 'Type'}).click();
  await page.getByRole('textbox', {name: 'Page text'}).fill('Second page');

  await getButton(page, 'Export').click();
  const {fileName, bytes} = await shareFile(page, 'PDF');

  const footers = readSheets(bytes).map(({words, height}) =>
    words.filter(word => word.top > height - 44).map(word => word.text),
  );
  expect(fileName).toMatch(/\.pdf$/);
  expect(footers).toEqual([['1'], ['2']]);
  expect(readSheetLines(bytes)[1]).toEqual(['Second page', '2']);
});

test('exports the folder of the open entry', async ({page}) => {
  await openApp(page, {size: 'tablet', journal: 'sample'});
  await page.getByTestId('entry-cell').first().click();
  await getButton(page, 'Export').click();

  await page.getByRole('radio', {name: /^Morning pages/}).click();
  const {fileName, bytes} = await shareFile(page, 'Plain text');

  expect(fileName).toMatch(/ Morning pages\.txt$/);
  expect(bytes.toString()).toContain('Fog on the river');
  expect(bytes.toString()).not.toContain('Night train');
});

test('Cancel stops a long export and leaves no file', async ({page}) => {
  await openApp(page, {journal: 'sample'});
  const resumeExports = await stallExports(page, {afterCallCount: 30});
  await tapSettingsRow(page, 'Export all');
  await getButton(page, 'PDF').click();
  await expect.poll(() => listTemporaryFiles(page)).toHaveLength(1);

  await getButton(page, 'Cancel').click();
  await resumeExports();

  await expect(getButton(page, 'PDF')).toBeVisible();
  await expect.poll(() => listTemporaryFiles(page)).toEqual([]);
});

test('an export that meets a full disk can be tried again', async ({page}) => {
  await openApp(page, {journal: 'sample'});
  await tapSettingsRow(page, 'Export all');
  await setStandInState(page, 'disk', 'full');
  await getButton(page, 'PDF').click();
  await expect(page.getByText('The file couldn’t be saved')).toBeVisible();
  expect(await listTemporaryFiles(page)).toEqual([]);

  await setStandInState(page, 'disk', 'available');
  const {bytes} = await shareFile(page, 'Plain text');

  expect(bytes.toString()).toContain('Fog on the river');
});
