import fs from 'node:fs';
import {
  expect,
  expectAccessible,
  openApp,
  reloadApp,
  setStandInState,
  test,
} from './support';

function authenticateUser(page) {
  return page.evaluate(() =>
    window.dayleaf.services.authentication.authenticate(),
  );
}

test('the dev panel changes the state of a stand-in', async ({page}) => {
  await openApp(page, {panel: 'visible'});
  await page.getByRole('button', {name: 'Developer panel'}).click();
  await page
    .getByRole('radiogroup', {name: 'Face ID or passcode'})
    .getByRole('radio', {name: 'cancelled'})
    .click();
  expect(await authenticateUser(page)).toBe('cancelled');
});

test('the dev panel is accessible', async ({page}) => {
  await openApp(page, {panel: 'visible'});
  await page.getByRole('button', {name: 'Developer panel'}).click();
  await expectAccessible(page);
});

test('the state of a stand-in survives a reload', async ({page}) => {
  await openApp(page);
  await setStandInState(page, 'authentication', 'cancelled');
  await reloadApp(page);
  expect(await authenticateUser(page)).toBe('cancelled');
});

test('a second tab takes over the journal when the first closes', async ({
  page,
  context,
}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'Library'}).waitFor();
  const secondPage = await context.newPage();
  await openApp(secondPage);
  await secondPage.getByText('Close the other Dayleaf tab').waitFor();
  await page.close();
  await expect(secondPage.getByRole('tab', {name: 'Library'})).toBeVisible();
});

test('sharing a file downloads its name and bytes', async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'Library'}).waitFor();
  const downloadPromise = page.waitForEvent('download');
  await page.evaluate(async () => {
    const {files, share} = window.dayleaf.services;
    const file = await files.createTemporaryFile('Summer notes.txt');
    await file.append(new TextEncoder().encode('river'));
    await file.append(new TextEncoder().encode('bank'));
    await share.shareFile({uri: file.uri, mimeType: 'text/plain'});
  });
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Summer notes.txt');
  expect(fs.readFileSync(await download.path(), 'utf8')).toBe('riverbank');
});

test('a picked file is read by offset and length', async ({page}) => {
  await openApp(page);
  page.on('filechooser', chooser =>
    chooser.setFiles({
      name: 'a.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('riverbank'),
    }),
  );
  const text = await page.evaluate(async () => {
    const file = await window.dayleaf.services.documentPicker.pickFile();
    return new TextDecoder().decode(await file.read(5, 3));
  });
  expect(text).toBe('ban');
});

test('a rendered line is a JPEG at the requested scale', async ({page}) => {
  await openApp(page);
  const {width, pixelWidth} = await page.evaluate(async () => {
    const line = await window.dayleaf.services.textRenderer.renderLine({
      text: 'نهر river',
      fontSize: 17,
      colour: '#22304A',
      backgroundColour: '#FFFFFF',
      scale: 3,
    });
    const decoder = new window.ImageDecoder({
      data: line.jpeg,
      type: 'image/jpeg',
    });
    const {image} = await decoder.decode();
    return {width: line.width, pixelWidth: image.displayWidth};
  });
  expect(pixelWidth).toBeCloseTo(3 * width);
});
