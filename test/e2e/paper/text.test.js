import {getPageBox, getRadio} from '../editor/support';
import {getBrightness, getEditorPage, openBlankPage} from './support';
import {dragFinger, expect, readPixels, test} from '../support';

const getInput = page => page.getByRole('textbox', {name: 'Page text'});

async function typeText(page, text) {
  await getRadio(page, 'Type').click();
  await expect(getInput(page)).toBeFocused();
  await page.keyboard.insertText(text);
}

/** Returns how far the flat foot of the H's on `lineNumber` is from its ruling line. */
async function measureBaselineError(page, lineNumber, lineSpacing) {
  const sheet = await getPageBox(page);
  const pixels = await readPixels(page, {
    x: sheet.x,
    y: sheet.y + 72 + (lineNumber - 0.7) * lineSpacing,
    width: 140,
    height: lineSpacing,
  });
  const ruling = pixels
    .findPixels(colour => getBrightness(colour) < 225)
    .filter(({x}) => x === 30);
  const letters = pixels.findPixels(({red}) => red < 212);
  expect(ruling).toHaveLength(1);
  return Math.abs(Math.max(...letters.map(({y}) => y + 1)) - ruling[0].y);
}

for (const lineSpacing of [24, 36, 48]) {
  for (const [lineNumber, text] of [
    [1, 'HHH'],
    [40, `${'HHH\n'.repeat(24)}${'\n'.repeat(15)}HHH`],
  ]) {
    test(`line ${lineNumber} sits on the ruling at ${lineSpacing} pt, in both modes`, async ({
      page,
    }) => {
      await openBlankPage(page, {lineSpacing});
      await typeText(page, text);
      const measureError = () =>
        measureBaselineError(page, lineNumber, lineSpacing);
      await expect(async () =>
        expect(await measureError()).toBeLessThanOrEqual(1),
      ).toPass({timeout: 10000});
      await getRadio(page, 'Ink').click();
      await expect(getInput(page)).toHaveCount(0);
      expect(await measureError()).toBeLessThanOrEqual(1);
    });
  }
}

test('3,000 pasted words extend the page by whole lines, with the caret in view', async ({
  page,
}) => {
  await openBlankPage(page, {size: 'phone'});
  await typeText(page, 'a heron standing very still '.repeat(600));
  const canvas = await page.getByTestId('page-canvas').boundingBox();
  const getLastLineY = async () => {
    const {y, height} = await getPageBox(page);
    return y + height - 68;
  };
  await expect
    .poll(async () => (await getPageBox(page)).height)
    .toBeGreaterThan(10000);
  await expect.poll(getLastLineY).toBeLessThan(canvas.y + canvas.height);
  expect(await getLastLineY()).toBeGreaterThan(canvas.y + canvas.height / 2);
  expect(((await getPageBox(page)).height - 700) % 32).toBe(0);
  expect(await getInput(page).evaluate(input => input.scrollTop)).toBe(0);
});

test('the caret stays in view when the keyboard takes half the window', async ({
  page,
}) => {
  await openBlankPage(page, {size: 'phone'});
  await typeText(page, `${'\n'.repeat(14)}HHH`);
  await page.setViewportSize({width: 390, height: 420});
  await expect(async () => {
    const canvas = await page.getByTestId('page-canvas').boundingBox();
    const baseline = (await getPageBox(page)).y + 24 + 15 * 32;
    expect(baseline).toBeLessThan(canvas.y + canvas.height);
  }).toPass({timeout: 10000});
});

test('a finger scrolls over the text in Type mode', async ({page}) => {
  await openBlankPage(page, {size: 'phone'});
  await typeText(page, 'river');
  const before = await getPageBox(page);
  await dragFinger(page, {x: 200, y: 500}, {x: 200, y: 300});
  expect((await getPageBox(page)).y).toBeLessThan(before.y - 100);
});

test('typing continues at the end after a switch of mode', async ({page}) => {
  await openBlankPage(page);
  await typeText(page, 'fog on');
  await getRadio(page, 'Ink').click();
  await typeText(page, ' the river');
  await expect(getInput(page)).toHaveValue('fog on the river');
});

test('a narrower window scales the text without rewrapping it', async ({
  page,
}) => {
  await openBlankPage(page);
  await typeText(page, 'a heron standing very still '.repeat(20));
  await getRadio(page, 'Ink').click();
  const getTextHeight = () =>
    getEditorPage(page)
      .getByTestId('page-text')
      .evaluate(text => text.offsetHeight);
  const before = await getTextHeight();
  await page.setViewportSize({width: 384, height: 1180});
  await expect.poll(async () => (await getPageBox(page)).width).toBe(384);
  expect(await getTextHeight()).toBe(before);
});

test('a long paste in paragraphs has the same height in Ink mode', async ({
  page,
}) => {
  await openBlankPage(page);
  await getRadio(page, 'Type').click();
  const input = page.getByLabel('Page text');
  await input.fill(`${'fog on the river '.repeat(80)}\n\n`.repeat(9) + 'end');
  const {lineCount, top} = await input.evaluate(element => {
    element.style.height = '0';
    return {lineCount: element.scrollHeight / 32, top: element.offsetTop};
  });
  await getRadio(page, 'Ink').click();
  const lastBlock = await page.getByTestId('page-text').last().boundingBox();
  const sheet = await getEditorPage(page).boundingBox();
  expect(lastBlock.y + lastBlock.height - sheet.y - top).toBeCloseTo(
    lineCount * 32,
    -1,
  );
});
