// Compares the PDF with the editor. Each page reaches the preview in a backup.
import {PNG} from 'pngjs';
import {highlightWords, writeText} from '../../dev/handwriting/handwriting';
import {createArchive} from '../export/backups';
import {
  addEntry,
  createTestStroke,
  openJournal,
  PAGE_SIZE,
} from '../export/journal';
import {readSheetLines, renderPage} from '../support/read_pdf';
import {getButton} from './editor/support';
import {expect, openApp, test} from './support';
import {findDifferentBlocks} from './support/compare_images';
import {restoreBackup, shareFile} from './support/export';

const SCALE = 2;
// The toolbar floats over the top of the page, and its corners are rounded.
const COMPARED_AREA = {left: 8, top: 64, right: 760, bottom: 1016};

const PROSE =
  'The lock-keeper’s well-worn AVATAR waffled — and/or shuffled, “officially” – past https://example.org/a/very/long/path?with=query; Привет, naïve café! Supercalifragilisticexpialidocious ';

test.use({deviceScaleFactor: SCALE});

async function openPage(page, content) {
  const {database} = await openJournal();
  await addEntry(database, {pages: [content]});
  await openApp(page, {size: 'tablet'});
  await restoreBackup(page, await createArchive(database));
  await page.getByTestId('entry-cell').click();
  await page.getByTestId('editor-page').waitFor();
}

async function exportPdf(page) {
  await getButton(page, 'Export').click();
  return (await shareFile(page, 'PDF')).bytes;
}

/** Returns the lines of the typed text, as the browser has laid them out. */
function readScreenLines(page) {
  return page.getByTestId('page-text').evaluate(({firstChild: node}) => {
    const range = document.createRange();
    const linesByTop = new Map();
    for (const {0: character, index} of node.data.matchAll(/\S/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + character.length);
      const top = Math.round([...range.getClientRects()].pop().top);
      linesByTop.set(top, (linesByTop.get(top) ?? '') + character);
    }
    return [...linesByTop.values()];
  });
}

/** Exports the open page, and expects the screen to settle on the same image. */
async function expectPdfToMatchScreen(page) {
  const pdf = renderPage(await exportPdf(page), {...PAGE_SIZE, scale: SCALE});
  // This window shows a page at its own size, with no control over it.
  await page.setViewportSize({width: 820, height: 1400});
  await expect(async () => {
    const screen = PNG.sync.read(
      await page.getByTestId('editor-page').screenshot(),
    );
    expect(screen.width).toBe(PAGE_SIZE.width * SCALE);
    expect(
      findDifferentBlocks(pdf, screen, {area: COMPARED_AREA, scale: SCALE}),
    ).toEqual([]);
  }).toPass({timeout: 45000});
}

test('every tool looks as it does on the screen', async ({page}) => {
  const text = 'The quick brown fox jumps over the lazy dog';
  const pen = writeText({text});
  await openPage(page, {
    strokes: [
      ...pen.strokes,
      ...highlightWords(pen.words.slice(1, 4)),
      ...writeText({text, firstLine: 3, tool: 'pencil', strokeWidth: 3})
        .strokes,
      ...writeText({text, firstLine: 5, colour: '#7A3B24', strokeWidth: 4})
        .strokes,
      createTestStroke(
        [100, 200, 300].map(x => [x, 225]),
        {tool: 'whiteInk', width: 10},
      ),
      ...Array.from({length: 100}, (_, index) =>
        createTestStroke([[80 + 6 * index, 300]], {width: 3}),
      ),
    ],
  });

  await expectPdfToMatchScreen(page);
});

test('typed text in any script looks as it does on the screen', async ({
  page,
}) => {
  await openPage(page, {
    mode: 'type',
    typedText: `${PROSE.repeat(
      2,
    )}\n\nПривет 日本語 مرحبا 😀\nمرحبا بالعالم Dayleaf!`,
  });

  await expectPdfToMatchScreen(page);
});

for (const [width, height, lineSpacing] of [
  [768, 1024, 32],
  [390, 700, 24],
  [390, 700, 48],
]) {
  test(`3,000 words break as on the screen, ${width} pt wide at ${lineSpacing} pt`, async ({
    page,
  }) => {
    const words = PROSE.trim().split(' ');
    // The stride varies the neighbours of each word, and so the line endings.
    const typedText = Array.from(
      {length: 3000},
      (_, index) => words[(index + (index >> 2) * (index >> 5)) % words.length],
    ).join(' ');
    await openPage(page, {width, height, lineSpacing, typedText});
    const screenLines = await readScreenLines(page);

    const sheets = readSheetLines(await exportPdf(page));

    const pageNumbers = new Set(sheets.map(lines => lines.pop()));
    const [, ...pdfLines] = sheets.flat();
    expect(pdfLines.map(line => line.replaceAll(' ', ''))).toEqual(screenLines);
    expect(screenLines.join('')).toBe(typedText.replaceAll(' ', ''));
    expect([...pageNumbers]).toEqual(['1']);
  });
}
