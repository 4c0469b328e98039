import {getEnv} from 'mobx-state-tree';
import {createRegistry} from '../../../dev/panel/registry';
import {buildJournalEntry} from '../../../src/database/operations/entry_operations';
import {
  addPage,
  buildPage,
} from '../../../src/database/operations/page_operations';
import {
  getPage,
  listPageHeaders,
} from '../../../src/database/repositories/page_repository';
import {listPageVersions} from '../../../src/database/repositories/page_version_repository';
import {decodeStrokes} from '../../../src/ink/codec';
import {createStroke} from '../../../src/ink/stroke';
import {launchStores} from '../../../src/stores/use_launch';
import {createTestServices} from '../../support/test_services';

export const ENTRY = buildJournalEntry({id: 'entry', date: '2027-01-11'});

/** Returns a short horizontal stroke, which tests tell apart by `y`. */
export function createStrokeAt(y) {
  return createStroke({
    tool: 'pen',
    colour: '#22304A',
    width: 2,
    points: [40, 60, 80].map(x => ({x, y, pressure: 0.5, t: x})),
  });
}

export const createStrokesAt = (...positions) => positions.map(createStrokeAt);

/** Launches the stores for each test, on fake timers. Returns their accessors. */
export function setUpEditor() {
  let closeStores;
  const context = {
    read: (query, argument) =>
      context.database.read(session => query(session, argument)),

    write: (operation, argument, options) =>
      context.database.write(session => operation(session, argument), options),

    open: (route, windowWidth = 390) =>
      context.root.editor.open(route, windowWidth),

    /** Stores ENTRY with a page for each of `contents`. Their ids are 'page1' and so on. */
    async storePages(contents) {
      for (const [index, content] of contents.entries()) {
        const id = `page${index + 1}`;
        const page = {...buildPage({id, width: 390, height: 700}), ...content};
        await context.write(addPage, {entry: ENTRY, page});
      }
    },

    async openPages(contents = [{}]) {
      await context.storePages(contents);
      return context.open({entryId: ENTRY.id});
    },

    openTextPages: (...texts) =>
      context.openPages(texts.map(typedText => ({typedText}))),

    readPages: (entryId = ENTRY.id) =>
      context.database.read(async session => {
        const headers = await listPageHeaders(session, entryId);
        return Promise.all(headers.map(({id}) => getPage(session, id)));
      }),

    readTexts: async entryId =>
      (await context.readPages(entryId)).map(page => page.typedText),

    readStrokes: async (pageId = 'page1') =>
      decodeStrokes((await context.read(getPage, pageId)).strokesBlob),

    readVersions: () => context.read(listPageVersions, ENTRY.id),
  };

  beforeEach(async () => {
    jest.useFakeTimers({
      now: new Date(2027, 0, 11, 9),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    context.registry = createRegistry();
    const {root, close} = await launchStores(
      createTestServices({registry: context.registry}),
    );
    Object.assign(context, {root, database: getEnv(root).database});
    closeStores = close;
  });

  afterEach(async () => {
    await closeStores();
    jest.useRealTimers();
  });

  return context;
}

export const advanceTime = duration => jest.advanceTimersByTimeAsync(duration);

export function drawAt(openEntry, ...positions) {
  const strokes = createStrokesAt(...positions);
  strokes.forEach(stroke => openEntry.addStroke(openEntry.page.id, stroke));
  return strokes;
}

export const typeText = (openEntry, text) =>
  openEntry.setText(openEntry.page.id, text);

export const getOpenStrokes = openEntry => openEntry.page.getInk().getStrokes();
