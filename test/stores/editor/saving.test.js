import {encodeStrokes} from '../../../src/ink/codec';
import {
  advanceTime,
  createStrokeAt,
  createStrokesAt,
  drawAt,
  ENTRY,
  getOpenStrokes,
  setUpEditor,
  typeText,
} from './support';

const context = setUpEditor();

/** Opens two pages and saves once, so that the next change waits for the timer. */
async function openAfterSave() {
  const openEntry = await context.openPages([{}, {}]);
  typeText(openEntry, 'saved');
  await advanceTime(0);
  return openEntry;
}

test('saves the first change at once', async () => {
  const strokes = drawAt(await context.openPages(), 100);
  await advanceTime(0);
  expect(await context.readStrokes()).toEqual(strokes);
});

test('saves every change within 1 s during continuous writing', async () => {
  const openEntry = await context.openPages();
  for (let strokeCount = 1; strokeCount <= 50; strokeCount += 1) {
    drawAt(openEntry, strokeCount);
    await advanceTime(100);
    expect((await context.readStrokes()).length).toBeGreaterThan(
      strokeCount - 10,
    );
  }
});

test('writes a burst of changes in two transactions', async () => {
  const openEntry = await context.openPages();
  const origins = [];
  context.database.subscribe(({origin}) => origins.push(origin));
  for (let index = 0; index < 20; index += 1) {
    drawAt(openEntry, index);
    await advanceTime(10);
  }
  await advanceTime(5000);
  expect(origins.filter(origin => origin === 'local')).toHaveLength(2);
});

test('saves within 1 s after the clock moves back', async () => {
  const openEntry = await openAfterSave();
  jest.setSystemTime(Date.now() - 3_600_000);
  typeText(openEntry, 'later');
  await advanceTime(1000);
  expect(await context.readTexts()).toEqual(['later', '']);
});

test.each([
  ['leaving the editor', () => context.root.editor.close()],
  ['turning the page', openEntry => openEntry.goToPage(1)],
  ['going inactive', () => context.root.lifecycle.setAppState('inactive')],
])('saves at once on %s', async (_, leavePage) => {
  const openEntry = await openAfterSave();
  typeText(openEntry, 'unsaved');
  await leavePage(openEntry);
  await advanceTime(0);
  expect(await context.readTexts()).toEqual(['unsaved', '']);
});

test('saves a change made while a save is being written', async () => {
  const openEntry = await context.openPages();
  typeText(openEntry, 'first');
  const unsubscribe = context.database.subscribe(() => {
    unsubscribe();
    typeText(openEntry, 'second');
  });
  await advanceTime(1000);
  expect(await context.readTexts()).toEqual(['second']);
});

test('leaves the dictation placeholder out of the save but not the input', async () => {
  const openEntry = await context.openPages();
  const {textRevision} = openEntry.page;
  typeText(openEntry, 'hello \uFFFC');
  await openEntry.flush();
  expect(await context.readTexts()).toEqual(['hello ']);
  expect(openEntry.page.textRevision).toBe(textRevision);
});

test('stores no strokesBlob once all ink is erased', async () => {
  const openEntry = await context.openPages();
  openEntry.eraseStrokes('page1', drawAt(openEntry, 100));
  await openEntry.flush();
  expect((await context.readPages())[0].strokesBlob).toBeNull();
});

describe('a gesture in progress', () => {
  test('is saved every second', async () => {
    let liveStroke;
    (await context.openPages()).beginGesture(() => liveStroke);
    for (const y of [100, 200, 300]) {
      liveStroke = createStrokeAt(y);
      await advanceTime(1000);
      expect(await context.readStrokes()).toEqual([liveStroke]);
    }
  });

  test('is replaced by its finished stroke', async () => {
    const openEntry = await context.openPages();
    let liveStroke = createStrokeAt(100);
    openEntry.beginGesture(() => liveStroke);
    await advanceTime(1000);
    liveStroke = null;
    const strokes = drawAt(openEntry, 200);
    await advanceTime(1000);
    expect(await context.readStrokes()).toEqual(strokes);
  });

  test('is removed from the stored page if it is cancelled', async () => {
    let liveStroke = createStrokeAt(100);
    (await context.openPages()).beginGesture(() => liveStroke);
    await advanceTime(1000);
    liveStroke = null;
    await advanceTime(1000);
    expect(await context.readStrokes()).toEqual([]);
  });

  test('of the eraser, if cancelled, leaves its strokes stored', async () => {
    const openEntry = await context.openPages();
    const strokes = drawAt(openEntry, 100);
    openEntry.beginGesture(() => null);
    openEntry.page.getInk().remove(strokes);
    await advanceTime(1000);
    openEntry.page.getInk().restore(strokes);
    await advanceTime(1000);
    expect(await context.readStrokes()).toEqual(strokes);
  });
});

describe('on a full disk', () => {
  async function drawOnFullDisk() {
    const openEntry = await context.openPages([{}, {}, {}, {}]);
    context.registry.setState('disk', 'full');
    const strokes = drawAt(openEntry, 100);
    await advanceTime(1000);
    return {openEntry, strokes};
  }

  async function freeDisk() {
    context.registry.setState('disk', 'available');
    await advanceTime(3000);
  }

  test('the editor reports the failure until a retry succeeds', async () => {
    const {openEntry, strokes} = await drawOnFullDisk();
    expect(openEntry.saveStatus).toBe('failed');
    await freeDisk();
    expect(openEntry.saveStatus).toBe('saved');
    expect(await context.readStrokes()).toEqual(strokes);
  });

  test('a distant page keeps its unsaved work', async () => {
    const {openEntry, strokes} = await drawOnFullDisk();
    await openEntry.goToPage(3);
    await freeDisk();
    expect(await context.readStrokes()).toEqual(strokes);
  });

  test('leaving the editor warns, and the retries continue', async () => {
    const {strokes} = await drawOnFullDisk();
    await context.root.editor.close();
    expect(context.root.notices.current.message).toMatch(/isn’t saved yet/);
    await advanceTime(60_000);
    await freeDisk();
    expect(await context.readStrokes()).toEqual(strokes);
  });

  test('reopening the entry shows the unsaved work', async () => {
    const {strokes} = await drawOnFullDisk();
    await context.root.editor.close();
    const openEntry = await context.open({entryId: ENTRY.id});
    expect(getOpenStrokes(openEntry)).toEqual(strokes);
  });

  test('deleting a page is refused', async () => {
    const {openEntry, strokes} = await drawOnFullDisk();
    expect(await openEntry.deletePage()).toBe(false);
    expect(getOpenStrokes(openEntry)).toEqual(strokes);
  });

  test('a new entry takes writing and is stored later', async () => {
    context.registry.setState('disk', 'full');
    const openEntry = await context.open({newEntry: {date: '2027-01-11'}});
    typeText(openEntry, 'kept');
    await context.root.editor.close();
    await freeDisk();
    expect(await context.readTexts(openEntry.entryId)).toEqual(['kept']);
  });
});

describe.each([
  ['corrupt', blob => blob.slice(0, -1)],
  ['newerVersion', blob => blob.map((byte, index) => (index === 3 ? 9 : byte))],
])('a %s strokesBlob', (errorCode, alterBlob) => {
  const strokesBlob = alterBlob(encodeStrokes(createStrokesAt(100)));

  test('is reported for its page only', async () => {
    const {page, nextPage} = await context.openPages([{strokesBlob}, {}]);
    expect([page.errorCode, nextPage.errorCode]).toEqual([errorCode, null]);
  });

  test('is never overwritten', async () => {
    const openEntry = await context.openPages([{strokesBlob}]);
    openEntry.beginGesture(() => createStrokeAt(50));
    drawAt(openEntry, 200);
    typeText(openEntry, 'hello');
    openEntry.setLineSpacing(40);
    await context.root.editor.close();
    expect((await context.readPages())[0].strokesBlob).toEqual(strokesBlob);
  });
});

describe('line spacing', () => {
  test('is not stored by typing', async () => {
    await openAfterSave();
    expect((await context.readPages())[0].lineSpacing).toBeNull();
  });

  test('is stored at the first stroke and ignores later settings', async () => {
    const openEntry = await context.openPages();
    context.root.settings.update({lineSpacing: 40});
    drawAt(openEntry, 100);
    context.root.settings.update({lineSpacing: 24});
    drawAt(openEntry, 200);
    await openEntry.flush();
    expect((await context.readPages())[0].lineSpacing).toBe(40);
  });

  test('can be changed for the open page alone', async () => {
    const openEntry = await context.openPages([{}, {}]);
    openEntry.setLineSpacing(48);
    await openEntry.flush();
    const pages = await context.readPages();
    expect(pages.map(page => page.lineSpacing)).toEqual([48, null]);
  });
});
