import {writePlainText} from '../../src/export/plain_text';
import {
  addEntry,
  collectOutput,
  createTestStroke,
  openJournal,
  PROMPT,
} from './journal';

const RULE = '='.repeat(40);

async function exportEntry(entry) {
  const {database} = await openJournal();
  await addEntry(database, entry);
  return Buffer.from(
    await collectOutput(writePlainText, {database}),
  ).toString();
}

test('writes the title, date and typed text as UTF-8', async () => {
  const typedText = 'Привет 日本語 مرحبا 😀\n\n  indented';

  const text = await exportEntry({title: 'Fog', pages: [{typedText}]});

  expect(text).toBe(
    `${RULE}\nFog\nMonday, 2 March 2026\n${RULE}\n\n${typedText}\n\n`,
  );
});

test('writes a response under its prompt', async () => {
  expect(await exportEntry({prompt: PROMPT})).toContain(
    'Monday, 2 March 2026 · Yesterday\nWhat would you mend first?\n',
  );
});

test('marks each page whose handwriting it leaves out', async () => {
  const text = await exportEntry({
    pages: [
      {typedText: 'typed'},
      {strokes: [createTestStroke([[10, 10]])], recognisedText: 'river'},
    ],
  });

  expect(text.split(RULE).pop().trim().split('\n\n')).toEqual([
    '--- Page 1 ---',
    'typed',
    '--- Page 2 ---',
    '[This page has handwriting, which plain text leaves out.]',
  ]);
});
