import {drawAt, getOpenStrokes, setUpEditor, typeText} from './support';

const editor = setUpEditor();

/** Blocks the entry's task queue, as a slow save does. Returns its release. */
function blockQueue(openEntry) {
  let releaseQueue;
  const task = new Promise(resolve => (releaseQueue = resolve));
  openEntry.enqueueTask(() => task);
  return () => {
    releaseQueue();
    return openEntry.flush();
  };
}

/** Calls `edit` once, after the next write has committed. */
function editAfterNextWrite(edit) {
  const unsubscribe = editor.database.subscribe(() => {
    unsubscribe();
    edit();
  });
}

test('Undo during a save spares the stroke drawn after it', async () => {
  const openEntry = await editor.openPages();
  drawAt(openEntry, 10);
  const releaseQueue = blockQueue(openEntry);
  openEntry.undo();
  const expected = drawAt(openEntry, 20);
  await releaseQueue();
  expect(await editor.readStrokes()).toEqual(expected);
});

test('Undo during a save spares the text typed after it', async () => {
  const openEntry = await editor.openTextPages('fog');
  typeText(openEntry, 'fog on');
  const releaseQueue = blockQueue(openEntry);
  openEntry.undo();
  typeText(openEntry, `${openEntry.page.typedText} lifts`);
  await releaseQueue();
  expect(await editor.readTexts()).toEqual(['fog lifts']);
});

test('Redo during a save applies at once', async () => {
  const openEntry = await editor.openPages();
  const expected = drawAt(openEntry, 10);
  await openEntry.undo();
  const releaseQueue = blockQueue(openEntry);
  openEntry.redo();
  expect(getOpenStrokes(openEntry)).toEqual(expected);
  await releaseQueue();
});

test('Undo of a page move spares the stroke drawn after it', async () => {
  const openEntry = await editor.openTextPages('one', 'two');
  await openEntry.movePage('page1', 1);
  const releaseQueue = blockQueue(openEntry);
  openEntry.undo();
  const expected = drawAt(openEntry, 20);
  await releaseQueue();
  expect(await editor.readTexts()).toEqual(['one', 'two']);
  expect(await editor.readStrokes()).toEqual(expected);
});

test('Undo straight after Delete page restores the page', async () => {
  const openEntry = await editor.openTextPages('one', 'two');
  typeText(openEntry, 'one more');
  openEntry.deletePage();
  await openEntry.undo();
  expect(await editor.readTexts()).toEqual(['one more', 'two']);
});

test.each([
  ['deleted', ['one', 'two']],
  ['cleared', ['one']],
])('a stroke drawn while its page is being %s is kept', async (_, texts) => {
  const openEntry = await editor.openTextPages(...texts);
  let expected;
  editAfterNextWrite(() => (expected = drawAt(openEntry, 20)));
  await openEntry.deletePage();
  await openEntry.flush();
  expect(await editor.readStrokes()).toEqual(expected);
});

test('typing straight after Add page goes to the new page', async () => {
  const openEntry = await editor.openTextPages('one');
  const releaseQueue = blockQueue(openEntry);
  openEntry.addPage();
  typeText(openEntry, 'two');
  await releaseQueue();
  expect(await editor.readTexts()).toEqual(['one', 'two']);
});
