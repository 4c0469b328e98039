import {getBaseline} from '../../../src/ink/page_layout';
import {expect, readPixels, test} from '../support';
import {isDarkColour} from '../support/pixels';
import {
  drawLineAt,
  expectLineAt,
  expectSaved,
  getButton,
  getPageBox,
  getRadio,
  openNewPage,
  restartAndReopen,
} from './support';

const getInput = page => page.getByLabel('Page text');

async function typeText(page, text) {
  await getRadio(page, 'Type').click();
  await expect(getInput(page)).toBeFocused();
  await page.keyboard.type(text);
}

test('acceptance check 3: ink and typed text both survive a mode switch, with the text on a ruling line', async ({
  page,
}) => {
  await openNewPage(page);
  await drawLineAt(page, 200);
  await typeText(page, 'hello');
  await getRadio(page, 'Ink').click();
  await expectLineAt(page, 200);
  await expect(page.getByTestId('page-text')).toHaveText('hello');

  const box = await getPageBox(page);
  const firstLineY = getBaseline({width: 390, lineSpacing: 32}, 1);
  const pixels = await readPixels(page, {...box, height: firstLineY + 16});
  const paper = pixels.getColour({x: 300, y: 5});
  // Dimmed text is darker than the ruling, which is darker than the paper.
  const textRows = pixels.findPixels(({red}) => red < 205).map(({y}) => y);
  const rulingRows = pixels
    .findPixels(({blue}) => blue < paper.blue - 8)
    .filter(({x}) => x === 300)
    .map(({y}) => y);
  const textBottom = Math.max(...textRows) + 1;
  expect(Math.abs(textBottom - Math.max(...rulingRows))).toBeLessThanOrEqual(1);
});

test('Type mode dims the ink and takes no strokes', async ({page}) => {
  const box = await openNewPage(page);
  await drawLineAt(page, 200);
  await getRadio(page, 'Type').click();
  await drawLineAt(page, 300);
  const pixels = await readPixels(page, {...box, y: box.y + 150, height: 200});
  const inkRows = pixels.findPixels(({red}) => red < 205).map(({y}) => y + 150);
  expect(pixels.findPixels(isDarkColour)).toEqual([]);
  expect(Math.max(...inkRows)).toBeCloseTo(200, -1);
});

test('undo and redo replace the text in the input', async ({page}) => {
  await openNewPage(page);
  await typeText(page, 'a');
  await getButton(page, 'Undo').click();
  await expect(getInput(page)).toHaveValue('');
  await getButton(page, 'Redo').click();
  await expect(getInput(page)).toHaveValue('a');
});

test('a save does not interrupt a composition', async ({page}) => {
  await openNewPage(page);
  await typeText(page, 'a ');
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await expectSaved(page);
  await session.send('Input.insertText', {text: '日本'});
  await expect(getInput(page)).toHaveValue('a 日本');
});

test('3,000 pasted words are whole after a restart', async ({page}) => {
  const text = Array.from({length: 3000}, (_, index) => `w${index}`).join(' ');
  await openNewPage(page);
  await typeText(page, '');
  await page.keyboard.insertText(text);
  const box = await restartAndReopen(page);
  await expect(getInput(page)).toHaveValue(text);
  expect(box.height).toBeGreaterThan(5000);
});
