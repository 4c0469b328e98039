import fc from 'fast-check';
import {writeText} from '../../dev/handwriting/handwriting';
import {createFolder} from '../../src/database/operations/folder_operations';
import {trashEntry} from '../../src/database/operations/trash_operations';
import {writePdf} from '../../src/export/pdf/write_pdf';
import {
  countImages,
  getPixel,
  readBookmarks,
  readSheetLines,
  readSheets,
  renderPage,
} from '../support/read_pdf';
import {
  addEntry,
  collectOutput,
  createTestStroke,
  openJournal,
  PAGE_SIZE,
  PROMPT,
  SETTINGS,
} from './journal';

const CREAM = [0xfb, 0xf5, 0xe4];
const BLACK = [0, 0, 0];
const DATE_LINE = 'Monday, 2 March 2026';

async function exportEntry(entry, paper) {
  const {database} = await openJournal();
  await addEntry(database, entry);
  return collectOutput(writePdf, {database, paper: {...SETTINGS, ...paper}});
}

const exportPage = (page, paper) => exportEntry({pages: [page]}, paper);

async function renderStrokes(strokes, paper) {
  return renderPage(await exportPage({strokes}, paper), PAGE_SIZE);
}

function createRow(y, style) {
  return createTestStroke(
    [100, 200, 300].map(x => [x, y]),
    style,
  );
}

const findWord = (sheet, text) => sheet.words.find(word => word.text === text);

describe('headings and bookmarks', () => {
  test('starts an entry with its title and date', async () => {
    const pdf = await exportEntry({title: 'Fog (again) \\ rain'});

    expect(readSheetLines(pdf)).toEqual([
      ['Fog (again) \\ rain', DATE_LINE, '1'],
    ]);
  });

  test('starts a response with its prompt and credits the story', async () => {
    const [lines] = readSheetLines(await exportEntry({prompt: PROMPT}));

    expect(lines).toEqual([
      `${DATE_LINE} · Yesterday`,
      'What would you mend first?',
      'A village reopened its repair café.',
      'Example News · CC BY 4.0 · https://example.org/story',
      '1',
    ]);
  });

  test('bookmarks each of several entries, oldest first', async () => {
    const {database} = await openJournal();
    await addEntry(database, {prompt: PROMPT});
    await addEntry(database, {
      date: '2025-12-31',
      title: '雪',
      pages: [{}, {}],
    });

    const pdf = await collectOutput(writePdf, {database});

    expect(readBookmarks(pdf)).toEqual([
      {sheetNumber: 1, title: 'Wed 31 Dec 2025 · 雪'},
      {sheetNumber: 3, title: 'Mon 2 Mar 2026 · What would you mend first?'},
    ]);
  });
});

describe('scope', () => {
  async function exportScope(getScope) {
    const {database} = await openJournal();
    const folder = await database.write(session =>
      createFolder(session, 'Walks'),
    );
    const folderId = folder.id;
    await addEntry(database, {title: 'Unfiled', date: '2026-01-01'});
    const {entry} = await addEntry(database, {title: 'Filed', folderId});
    const trashed = await addEntry(database, {title: 'Trashed', folderId});
    await database.write(session => trashEntry(session, trashed.entry.id));
    const scope = getScope({entryId: entry.id, folderId});
    const pdf = await collectOutput(writePdf, {database, scope});
    return readSheetLines(pdf).map(([title]) => title);
  }

  test('everything leaves out Trash', async () => {
    expect(await exportScope(() => ({}))).toEqual(['Unfiled', 'Filed']);
  });

  test('a folder holds its own entries', async () => {
    expect(await exportScope(({folderId}) => ({folderId}))).toEqual(['Filed']);
  });

  test('an entry is exported alone', async () => {
    expect(await exportScope(({entryId}) => ({entryId}))).toEqual(['Filed']);
  });

  test('an empty scope is refused', async () => {
    await expect(
      exportScope(() => ({entryId: 'missing'})),
    ).rejects.toMatchObject({code: 'empty'});
  });
});

describe('paper and ink', () => {
  test('draws the paper and its ruling', async () => {
    const paper = {pageColour: '#DDE6D5', rulingColour: '#FF0000'};
    const pdf = await exportPage({}, paper);
    const image = renderPage(pdf, {...PAGE_SIZE, scale: 4});

    expect(getPixel(image, 40, 4 * 90)).toEqual([0xdd, 0xe6, 0xd5]);
    expect(getPixel(image, 40, 4 * 104)).toEqual([255, 0, 0]);
  });

  test('keeps handwriting and typed text as vectors', async () => {
    const strokes = ['pen', 'pencil', 'highlighter', 'whiteInk'].map(tool =>
      createRow(150, {tool}),
    );

    const pdf = await exportPage({strokes, typedText: 'Привет, café'});

    expect(countImages(pdf)).toBe(0);
  });

  test('does not dim the ink of a page in Type mode', async () => {
    const pdf = await exportPage({mode: 'type', strokes: [createRow(150)]});

    expect(getPixel(renderPage(pdf, PAGE_SIZE), 200, 150)).toEqual(BLACK);
  });

  test('draws white ink in the page colour over earlier ink', async () => {
    const image = await renderStrokes([
      createRow(150),
      createRow(150, {tool: 'whiteInk', width: 12}),
    ]);

    expect(getPixel(image, 200, 150)).toEqual(CREAM);
  });

  test('draws a later highlighter under the ink', async () => {
    const image = await renderStrokes([
      createRow(150),
      createRow(150, {tool: 'highlighter', colour: '#FFD84D', width: 20}),
    ]);

    expect(getPixel(image, 200, 150)).toEqual(BLACK);
    expect(getPixel(image, 200, 157)).not.toEqual(CREAM);
  });

  test('gives a highlighter one tint where it crosses itself', async () => {
    const loop = createTestStroke(
      [
        [100, 150],
        [300, 150],
        [200, 80],
        [200, 220],
      ],
      {tool: 'highlighter', colour: '#FFD84D', width: 20},
    );

    const image = await renderStrokes([loop]);

    expect(getPixel(image, 200, 150)).toEqual(getPixel(image, 120, 150));
    expect(getPixel(image, 200, 150)).not.toEqual(CREAM);
  });

  test('lightens dark ink on dark paper', async () => {
    const image = await renderStrokes([createRow(150)], {
      pageColour: '#23272E',
    });

    expect(Math.min(...getPixel(image, 200, 150))).toBeGreaterThan(150);
  });

  test('draws 100 taps as 100 dots', async () => {
    const positions = Array.from({length: 100}, (_, index) => [
      100 + 20 * (index % 10),
      120 + 32 * Math.floor(index / 10),
    ]);

    const image = await renderStrokes(
      positions.map(position => createTestStroke([position])),
    );

    for (const [x, y] of positions) {
      expect(getPixel(image, x, y)).toEqual(BLACK);
      expect(getPixel(image, x + 10, y)).toEqual(CREAM);
    }
  });

  test('marks a page whose handwriting is unreadable, and keeps its text', async () => {
    const pdf = await exportPage({
      strokesBlob: Uint8Array.of(1, 2, 3),
      typedText: 'Still here',
    });

    expect(readSheetLines(pdf)[0]).toEqual([
      DATE_LINE,
      'Still here',
      'The handwriting on this page couldn’t be read.',
      '1',
    ]);
  });
});

describe('text', () => {
  test('keeps typed text selectable, ligatures and PDF syntax included', async () => {
    const typedText = 'The office waffle) Tj ET <41> \\n 100%';

    const [lines] = readSheetLines(await exportPage({typedText}));

    expect(lines).toContain(typedText);
  });

  test.each([24, 36, 48])(
    'puts a line after 15 blank lines on the ruling at %i pt',
    async lineSpacing => {
      const typedText = `${'\n'.repeat(15)}HHHH`;
      const pdf = await exportPage(
        {typedText, lineSpacing},
        {rulingStyle: 'blank'},
      );
      const image = renderPage(pdf, PAGE_SIZE);
      const hasInk = y =>
        Array.from({length: 60}, (_, x) => getPixel(image, 72 + x, y)).some(
          ([red]) => red < 128,
        );
      const baseline = 72 + 16 * lineSpacing;

      expect(hasInk(baseline - 2)).toBe(true);
      expect(hasInk(baseline + 1)).toBe(false);
    },
  );

  test('draws only a line outside the font as an image, still searchable', async () => {
    const typedText = 'Plain\nПривет 日本語 مرحبا 😀';

    const pdf = await exportPage({typedText});

    expect(countImages(pdf)).toBe(1);
    expect(readSheetLines(pdf)[0]).toContain('Привет 日本語 مرحبا 😀');
  });

  test.each(['नमस्ते', 'สวัสดี', '안녕', 'ខ្មែរ', 'a\tb', 'co\u00ADoperate'])(
    'leaves the shaping of %j to the system',
    async typedText => {
      expect(countImages(await exportPage({typedText}))).toBe(1);
    },
  );

  test('writes a valid PDF for any text', async () => {
    const {database} = await openJournal();
    const texts = ['binary', 'grapheme', 'binary-ascii'].flatMap(unit =>
      fc.sample(fc.string({unit}), {seed: 7, numRuns: 30}),
    );
    for (const text of texts) {
      await addEntry(database, {pages: [{typedText: text}]});
    }

    const pdf = await collectOutput(writePdf, {database});

    expect(readBookmarks(pdf)).toHaveLength(texts.length);
  });

  test('lets dark paper show through the black background of an image', async () => {
    const pdf = await exportPage(
      {typedText: '日本語'},
      {pageColour: '#23272E'},
    );

    const image = renderPage(pdf, PAGE_SIZE);

    expect(getPixel(image, 85, 95)).toEqual([0x23, 0x27, 0x2e]);
  });

  test('aligns a right-to-left paragraph to the right margin', async () => {
    const [sheet] = readSheets(await exportPage({typedText: 'שלום'}));

    expect(sheet.words.map(word => Math.round(word.right))).toContain(768 - 72);
  });

  test('makes recognised handwriting searchable where it is written', async () => {
    const lines = [
      writeText({text: 'river', firstLine: 2}),
      writeText({text: 'grey heron', firstLine: 20}),
    ];
    const pdf = await exportPage({
      strokes: lines.flatMap(line => line.strokes),
      recognisedText: 'river\n灰色の鷺',
    });
    const [sheet] = readSheets(pdf);
    const headingHeight = sheet.height - PAGE_SIZE.height;

    ['river', '灰色の鷺'].forEach((text, index) => {
      const {words} = lines[index];
      const box = findWord(sheet, text);
      expect(box.left).toBeCloseTo(words[0].left, -1);
      expect(box.right).toBeCloseTo(words.at(-1).right, -1);
      expect(box.top - headingHeight).toBeLessThan(words[0].baseline - 4);
      expect(box.bottom - headingHeight).toBeGreaterThan(words[0].baseline - 4);
    });
  });

  test('does not show recognised handwriting', async () => {
    const {strokes} = writeText({text: 'river'});
    const pdf = await exportPage({strokes, recognisedText: 'river'});

    const image = renderPage(pdf, PAGE_SIZE);

    expect(image.data.equals((await renderStrokes(strokes)).data)).toBe(true);
  });
});

describe('an extended page', () => {
  const words = Array.from({length: 3000}, (_, index) => `word${index}`);

  test('keeps 3,000 words in order on further sheets', async () => {
    const sheets = readSheetLines(
      await exportPage({typedText: words.join(' ')}),
    );

    expect(sheets.length).toBeGreaterThan(10);
    expect(
      sheets
        .flat()
        .join(' ')
        .match(/word\d+/g),
    ).toEqual(words);
  });

  test('gives its sheets the same page number', async () => {
    const pdf = await exportEntry({pages: [{typedText: 'a\n'.repeat(60)}, {}]});

    const numbers = readSheetLines(pdf).map(lines => lines.pop());

    expect(numbers).toEqual(['1', '1', '1', '2']);
  });

  test('draws ink once, on the sheet of its line', async () => {
    // A sheet holds 28 lines, so line 29, at y = 1000, starts the second.
    const pdf = await exportPage({
      typedText: 'a\n'.repeat(30),
      strokes: [createRow(990)],
    });

    const [first, second] = [1, 2].map(sheetNumber =>
      renderPage(pdf, {...PAGE_SIZE, sheetNumber}),
    );

    expect(getPixel(first, 200, 990)).toEqual(CREAM);
    expect(getPixel(second, 200, 990 - 28 * 32)).toEqual(BLACK);
  });

  test('keeps ink on an extension whose text was deleted', async () => {
    const pdf = await exportPage({strokes: [createRow(2000)]});

    const image = renderPage(pdf, {...PAGE_SIZE, sheetNumber: 3});

    expect(getPixel(image, 200, 2000 - 2 * 28 * 32)).toEqual(BLACK);
  });
});
