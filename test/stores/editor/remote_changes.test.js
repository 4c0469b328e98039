import {
  addPage,
  buildPage,
  savePage,
} from '../../../src/database/operations/page_operations';
import {
  purgeEntry,
  trashEntry,
} from '../../../src/database/operations/trash_operations';
import {
  deletePageRow,
  getPage,
} from '../../../src/database/repositories/page_repository';
import {getPageVersion} from '../../../src/database/repositories/page_version_repository';
import {
  advanceTime,
  createStrokeAt,
  ENTRY,
  setUpEditor,
  typeText,
} from './support';

const context = setUpEditor();

async function writeRemotely(operation, argument) {
  await context.write(operation, argument, {origin: 'remote'});
  await advanceTime(0);
}

async function editRemotely(pageId, typedText) {
  const page = {...(await context.read(getPage, pageId)), typedText};
  await writeRemotely(savePage, {entry: ENTRY, page});
}

const deleteRemotely = id =>
  writeRemotely(deletePageRow, {id, entryId: ENTRY.id});

describe('without unsaved work', () => {
  test('the open page is reloaded', async () => {
    const openEntry = await context.openTextPages('one');
    await editRemotely('page1', 'remote');
    expect(openEntry.page.typedText).toBe('remote');
  });

  test('undo cannot overwrite the remote content', async () => {
    const openEntry = await context.openTextPages('one');
    typeText(openEntry, 'local');
    await openEntry.flush();
    await editRemotely('page1', 'remote');
    await openEntry.undo();
    expect(openEntry.page.typedText).toBe('remote');
  });

  test('a change to another page leaves the input and history alone', async () => {
    const openEntry = await context.openTextPages('one', 'two');
    typeText(openEntry, 'local');
    await openEntry.flush();
    const {textRevision} = openEntry.page;
    await editRemotely('page2', 'remote');
    expect(openEntry.page.textRevision).toBe(textRevision);
    expect(openEntry.history.canUndo).toBe(true);
  });

  test('a page added before the open one renumbers it', async () => {
    const openEntry = await context.openTextPages('one');
    const page = buildPage({id: 'remote', width: 390, height: 700});
    await writeRemotely(addPage, {entry: ENTRY, page, index: 1});
    expect([openEntry.page.id, openEntry.pageIndex]).toEqual(['page1', 1]);
  });

  test('a deleted page gives way to the next', async () => {
    const openEntry = await context.openTextPages('one', 'two');
    await deleteRemotely('page1');
    expect(openEntry.page.id).toBe('page2');
  });

  test('an empty page replaces the last one when that is deleted', async () => {
    const openEntry = await context.openTextPages('one');
    await deleteRemotely('page1');
    expect([openEntry.page.typedText, openEntry.pageCount]).toEqual(['', 1]);
  });

  test.each([
    ['trashed', trashEntry],
    ['notFound', purgeEntry],
  ])('a removed entry becomes %s', async (status, removeEntry) => {
    const openEntry = await context.openTextPages('one');
    await writeRemotely(removeEntry, ENTRY.id);
    expect(openEntry.status).toBe(status);
  });
});

describe('with unsaved work', () => {
  async function openWithUnsavedText() {
    const openEntry = await context.openTextPages('one', 'two');
    typeText(openEntry, 'saved');
    await advanceTime(0);
    typeText(openEntry, 'unsaved');
    return openEntry;
  }

  test('a remote edit becomes an earlier version', async () => {
    await openWithUnsavedText();
    await editRemotely('page1', 'remote');
    await advanceTime(1000);
    const [{id}] = await context.readVersions();
    expect(await context.readTexts()).toEqual(['unsaved', 'two']);
    expect((await context.read(getPageVersion, id)).typedText).toBe('remote');
  });

  test('a deleted page returns at its index', async () => {
    await openWithUnsavedText();
    await deleteRemotely('page1');
    await advanceTime(1000);
    expect(await context.readTexts()).toEqual(['unsaved', 'two']);
  });

  test('a purged entry returns with that page alone', async () => {
    const openEntry = await openWithUnsavedText();
    await writeRemotely(purgeEntry, ENTRY.id);
    await advanceTime(1000);
    expect(await context.readTexts()).toEqual(['unsaved']);
    expect([openEntry.status, openEntry.pageCount]).toEqual(['ready', 1]);
  });

  test('a stroke in progress keeps its page', async () => {
    const openEntry = await context.openTextPages('one');
    const {page} = openEntry;
    openEntry.beginGesture(() => createStrokeAt(100));
    await editRemotely('page1', 'remote');
    expect(openEntry.page).toBe(page);
  });
});
