import {trashEntry} from '../../../src/database/operations/trash_operations';
import {getEntry} from '../../../src/database/repositories/entry_repository';
import {deletePageRow} from '../../../src/database/repositories/page_repository';
import {insertPrompt} from '../../../src/database/repositories/prompt_repository';
import {getResponseEntryId} from '../../../src/utils/ids';
import {advanceTime, drawAt, ENTRY, setUpEditor, typeText} from './support';

const context = setUpEditor();
const NEW_ENTRY = {newEntry: {date: '2027-01-11', folderId: 'folder'}};

describe('a new entry', () => {
  test('is stored with page 1, on its date and in its folder', async () => {
    const {entryId} = await context.open(NEW_ENTRY);
    await advanceTime(0);
    expect(await context.read(getEntry, entryId)).toMatchObject(
      NEW_ENTRY.newEntry,
    );
    expect(await context.readPages(entryId)).toHaveLength(1);
  });

  test.each([
    [599, {width: 390, height: 700}],
    [600, {width: 768, height: 1024}],
  ])('in a window %i pt wide has pages of %j', async (windowWidth, size) => {
    const openEntry = await context.open(NEW_ENTRY, windowWidth);
    await openEntry.addPage();
    expect(await context.readPages(openEntry.entryId)).toMatchObject([
      size,
      size,
    ]);
  });

  test('keeps its date across midnight', async () => {
    const openEntry = await context.open(NEW_ENTRY);
    jest.setSystemTime(new Date(2027, 0, 12, 0, 5));
    drawAt(openEntry, 100);
    await openEntry.flush();
    const {date} = await context.read(getEntry, openEntry.entryId);
    expect(date).toBe('2027-01-11');
  });
});

describe('a stored entry', () => {
  test('opens at the requested page', async () => {
    await context.storePages([{}, {}, {}]);
    const openEntry = await context.open({entryId: ENTRY.id, pageId: 'page3'});
    expect([openEntry.page.id, openEntry.pageIndex]).toEqual(['page3', 2]);
  });

  test('opens at page 1 if the requested page is gone', async () => {
    await context.storePages([{}, {}]);
    const openEntry = await context.open({entryId: ENTRY.id, pageId: 'gone'});
    expect(openEntry.page.id).toBe('page1');
  });

  test('is not written by being read', async () => {
    const openEntry = await context.openTextPages('one', 'two');
    const pages = await context.readPages();
    await openEntry.goToPage(1);
    await context.root.editor.close();
    expect(await context.readPages()).toEqual(pages);
  });

  test('whose pages have not arrived takes writing on a new page', async () => {
    await context.storePages([{}]);
    await context.write(deletePageRow, {id: 'page1', entryId: ENTRY.id});
    const openEntry = await context.open({entryId: ENTRY.id});
    typeText(openEntry, 'hello');
    await openEntry.flush();
    expect(await context.readTexts()).toEqual(['hello']);
  });

  test('in Trash opens once it is restored', async () => {
    await context.storePages([{}]);
    await context.write(trashEntry, ENTRY.id);
    const openEntry = await context.open({entryId: ENTRY.id});
    expect(openEntry.status).toBe('trashed');
    await openEntry.restoreFromTrash();
    expect(openEntry.status).toBe('ready');
  });

  test('takes a new title and date', async () => {
    const openEntry = await context.openPages();
    await openEntry.updateDetails({title: ' Fog ', date: '2027-01-09'});
    expect(openEntry.entry).toMatchObject({title: 'Fog', date: '2027-01-09'});
  });
});

test.each([{entryId: 'missing'}, {promptId: '2027-01-11:guided:9'}])(
  'reports %j as not found',
  async route => {
    expect((await context.open(route)).status).toBe('notFound');
  },
);

test('reports pages without their entry as not found', async () => {
  await context.storePages([{}]);
  await context.database.read(async session => {
    await session.execute('PRAGMA foreign_keys = OFF');
    await session.execute('DELETE FROM entries');
  });
  expect((await context.open({entryId: ENTRY.id})).status).toBe('notFound');
});

test('reports a failed read as an error', async () => {
  await context.storePages([{}]);
  context.registry.setState('disk', 'unreadable');
  expect((await context.open({entryId: ENTRY.id})).status).toBe('error');
});

describe('a response', () => {
  const getPromptId = slot => `2027-01-11:guided:${slot}`;
  const responseId = getResponseEntryId(getPromptId(1));
  const openPrompt = slot => context.open({promptId: getPromptId(slot)});

  async function answerPrompt(slot, text) {
    typeText(await openPrompt(slot), text);
    await context.root.editor.close();
  }

  beforeEach(async () => {
    for (const slot of [1, 2]) {
      await context.write(insertPrompt, {
        id: getPromptId(slot),
        source: 'guided',
        date: '2027-01-11',
        slot,
        text: `Question ${slot}?`,
        fetchedAt: 0,
      });
    }
  });

  test('is not created by a change of mode or spacing', async () => {
    const openEntry = await openPrompt(1);
    await openEntry.setMode('type');
    openEntry.setLineSpacing(40);
    await context.root.editor.close();
    expect(await context.read(getEntry, responseId)).toBeNull();
  });

  test('is created on its first content', async () => {
    drawAt(await openPrompt(1), 100);
    await advanceTime(0);
    expect(await context.read(getEntry, responseId)).toMatchObject({
      kind: 'guided',
      promptId: getPromptId(1),
    });
  });

  test('reopens unchanged after another prompt is answered', async () => {
    await answerPrompt(1, 'first');
    await answerPrompt(2, 'second');
    const {page, pageCount} = await openPrompt(1);
    expect([page.typedText, pageCount]).toEqual(['first', 1]);
  });

  test('opened by its entry id shows its prompt', async () => {
    await answerPrompt(1, 'first');
    const {prompt} = await context.open({entryId: responseId});
    expect(prompt.text).toBe('Question 1?');
  });

  test('opened twice at once has one page', async () => {
    const [, openEntry] = await Promise.all([openPrompt(1), openPrompt(1)]);
    typeText(openEntry, 'once');
    await openEntry.flush();
    expect(await context.readTexts(responseId)).toEqual(['once']);
  });
});
