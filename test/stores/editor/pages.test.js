import {
  advanceTime,
  drawAt,
  getOpenStrokes,
  setUpEditor,
  typeText,
} from './support';

const context = setUpEditor();

const listLoadedPageIds = openEntry =>
  openEntry.pageIds.filter(pageId => openEntry.getLoadedPage(pageId));

test('keeps only the open page and its neighbours in memory', async () => {
  const openEntry = await context.openPages(Array(8).fill({}));
  for (const pageIndex of [1, 2, 6]) {
    drawAt(openEntry, 100);
    await openEntry.goToPage(pageIndex);
  }
  expect(listLoadedPageIds(openEntry)).toEqual(['page6', 'page7', 'page8']);
});

test('adds a page after the open one and opens it', async () => {
  const openEntry = await context.openTextPages('one', 'two');
  await openEntry.addPage();
  expect(await context.readTexts()).toEqual(['one', '', 'two']);
  expect(openEntry.pageIndex).toBe(1);
});

test('typing straight after Add page goes to the new page', async () => {
  const openEntry = await context.openTextPages('one');
  openEntry.addPage();
  typeText(openEntry, 'two');
  await openEntry.flush();
  expect(await context.readTexts()).toEqual(['one', 'two']);
});

test('pages added on a full disk are stored in their order', async () => {
  const openEntry = await context.openTextPages('one', 'four');
  context.registry.setState('disk', 'full');
  for (const text of ['three', 'two']) {
    await openEntry.goToPage(0);
    await openEntry.addPage();
    typeText(openEntry, text);
  }
  context.registry.setState('disk', 'available');
  await openEntry.flush();
  expect(await context.readTexts()).toEqual(['one', 'two', 'three', 'four']);
});

test('deleting a page opens the next, which takes its number', async () => {
  const openEntry = await context.openTextPages('one', 'two', 'three');
  await openEntry.deletePage();
  expect([openEntry.page.typedText, openEntry.pageIndex]).toEqual(['two', 0]);
});

test('deleting the only page clears it and replaces the input', async () => {
  const openEntry = await context.openTextPages('one');
  const {textRevision} = openEntry.page;
  await openEntry.deletePage();
  expect(await context.readTexts()).toEqual(['']);
  expect(openEntry.page.textRevision).not.toBe(textRevision);
});

test('the offered Undo restores the page, not a later edit', async () => {
  const openEntry = await context.openTextPages('one', 'two');
  await openEntry.deletePage();
  typeText(openEntry, 'two, edited');
  context.root.notices.runAction();
  await advanceTime(0);
  expect(await context.readTexts()).toEqual(['one', 'two, edited']);
});

test('an earlier version holds writing that was unsaved at deletion', async () => {
  const openEntry = await context.openPages([{}, {}]);
  const strokes = drawAt(openEntry, 100);
  await openEntry.deletePage();
  await openEntry.restoreVersion((await context.readVersions())[0]);
  expect(getOpenStrokes(openEntry)).toEqual(strokes);
});

test('restoring a cleared page keeps what was written since', async () => {
  const openEntry = await context.openTextPages('old');
  await openEntry.deletePage();
  typeText(openEntry, 'new');
  await openEntry.restoreVersion((await context.readVersions())[0]);
  expect(await context.readTexts()).toEqual(['new', 'old']);
});

test('the open page stays open when it is moved', async () => {
  const openEntry = await context.openTextPages('one', 'two', 'three');
  await openEntry.movePage('page1', 2);
  expect(await context.readTexts()).toEqual(['two', 'three', 'one']);
  expect([openEntry.page.id, openEntry.pageIndex]).toEqual(['page1', 2]);
});

test('a change of mode is stored without a new revision', async () => {
  const openEntry = await context.openPages();
  const [{revision}] = await context.readPages();
  await openEntry.setMode('type');
  expect(await context.readPages()).toMatchObject([{mode: 'type', revision}]);
});
