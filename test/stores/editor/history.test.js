import fc from 'fast-check';
import {decodeStrokes, encodeStrokes} from '../../../src/ink/codec';
import {
  advanceTime,
  createStrokesAt,
  drawAt,
  getOpenStrokes,
  setUpEditor,
  typeText,
} from './support';

const context = setUpEditor();
const STORED_STROKES = createStrokesAt(100, 200, 300, 400);
const INKED_PAGE = {strokesBlob: encodeStrokes(STORED_STROKES)};

function eraseIndexes(openEntry, indexes) {
  const strokes = getOpenStrokes(openEntry).filter((_, index) =>
    indexes.includes(index),
  );
  openEntry.eraseStrokes(openEntry.page.id, strokes);
}

test('one undo restores an eraser gesture in the original order', async () => {
  const openEntry = await context.openPages([INKED_PAGE]);
  eraseIndexes(openEntry, [0, 2]);
  await openEntry.undo();
  expect(getOpenStrokes(openEntry)).toEqual(STORED_STROKES);
});

test('an undo is saved', async () => {
  const openEntry = await context.openPages();
  const [firstStroke] = drawAt(openEntry, 100, 200);
  await openEntry.flush();
  await openEntry.undo();
  await advanceTime(1000);
  expect(await context.readStrokes()).toEqual([firstStroke]);
});

test('undo returns to a page that has left memory', async () => {
  const openEntry = await context.openPages([INKED_PAGE, {}, {}, {}]);
  eraseIndexes(openEntry, [1]);
  drawAt(openEntry, 500);
  await openEntry.goToPage(3);
  await openEntry.undo();
  await openEntry.undo();
  expect(getOpenStrokes(openEntry)).toEqual(STORED_STROKES);
});

test('undo takes back the typing since the last pause', async () => {
  const openEntry = await context.openPages();
  typeText(openEntry, 'Fog');
  await advanceTime(2000);
  ['Fog o', 'Fog on'].forEach(text => typeText(openEntry, text));
  await openEntry.undo();
  expect(openEntry.page.typedText).toBe('Fog');
});

test('a new edit discards the redo steps', async () => {
  const openEntry = await context.openPages();
  drawAt(openEntry, 100);
  await openEntry.undo();
  drawAt(openEntry, 200);
  expect(openEntry.history.canRedo).toBe(false);
});

test('an undo that fails can be tried again', async () => {
  const openEntry = await context.openTextPages('one', 'two');
  await openEntry.deletePage();
  context.registry.setState('disk', 'full');
  await openEntry.undo();
  context.registry.setState('disk', 'available');
  await openEntry.undo();
  expect(await context.readTexts()).toEqual(['one', 'two']);
});

describe('any sequence of edits', () => {
  const EDITS = {
    draw: (openEntry, value) => drawAt(openEntry, value),
    erase: (openEntry, value) => eraseIndexes(openEntry, [value % 3]),
    type: (openEntry, value) => typeText(openEntry, `text ${value}`),
    turn: (openEntry, value) => openEntry.goToPage(value % openEntry.pageCount),
    add: openEntry => openEntry.addPage(),
    delete: openEntry => openEntry.deletePage(),
    move: (openEntry, value) =>
      openEntry.movePage(openEntry.page.id, value % openEntry.pageCount),
    undo: openEntry => openEntry.undo(),
  };
  const editArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.nat(600),
  );

  async function readContent(openEntry) {
    await openEntry.flush();
    return (await context.readPages(openEntry.entryId)).map(page => [
      page.typedText,
      decodeStrokes(page.strokesBlob),
    ]);
  }

  async function checkEdits(edits) {
    const openEntry = await context.open({newEntry: {date: '2027-01-11'}});
    const initialContent = await readContent(openEntry);
    for (const [name, value] of edits) {
      await EDITS[name](openEntry, value);
    }
    const finalContent = await readContent(openEntry);
    let stepCount = 0;
    for (; openEntry.history.canUndo; stepCount += 1) {
      expect(await openEntry.undo()).toBe(true);
    }
    expect(await readContent(openEntry)).toEqual(initialContent);
    for (; stepCount > 0; stepCount -= 1) {
      await openEntry.redo();
    }
    expect(await readContent(openEntry)).toEqual(finalContent);
    await context.root.editor.close();
  }

  test('is undone and redone exactly', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(editArbitrary, {maxLength: 40, size: 'max'}),
        checkEdits,
      ),
      {seed: 1, numRuns: 30},
    );
  });
});
