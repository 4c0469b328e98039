import {
  deletePage,
  restorePageVersion,
  savePage,
} from '../../src/database/operations/page_operations';
import {movePage} from '../../src/database/operations/page_order_operations';
import {purgeExpiredRecords} from '../../src/database/operations/trash_operations';
import {getEntry} from '../../src/database/repositories/entry_repository';
import {
  getPage,
  updateRecognisedText,
} from '../../src/database/repositories/page_repository';
import {DAY_MS} from '../../src/utils/dates';
import {
  buildPrompt,
  createSyncedPair,
  expectTexts,
  readCloudText,
  syncDevices,
} from './support/device';
import {createInk} from './support/journal';

let cloud, first, second, pageId, entryId;

beforeEach(async () => {
  ({cloud, first, second, pageId, entryId} = await createSyncedPair());
});

async function addSyncedPage(typedText) {
  const page = await first.writePage({entryId, typedText});
  await syncDevices(first, second);
  return page.id;
}

test('an edit on one side is no conflict, even from a clock that is behind', async () => {
  second.time -= DAY_MS;
  await second.writePage({pageId, typedText: 'edited'});
  await expectTexts([second, first], {pages: ['edited'], versions: []});
});

test('ink arrives byte for byte', async () => {
  await first.writePage({pageId, strokesBlob: createInk(90)});
  await syncDevices(first, second);
  expect((await second.dump()).pages[0].strokesBlob).toEqual(createInk(90));
});

test('the same change on both sides is no conflict', async () => {
  await first.writePage({pageId, typedText: 'same'});
  await second.writePage({pageId, typedText: 'same'});
  await expectTexts([first, second], {pages: ['same'], versions: []});
});

test('moving a page does not conflict with editing it', async () => {
  await addSyncedPage('other');
  await second.writePage({pageId, typedText: 'edited'});
  await first.edit(movePage, {entryId, pageId, index: 2});
  await expectTexts([first, second], {
    pages: ['other', 'edited'],
    versions: [],
  });
});

describe('a page changed on both sides', () => {
  beforeEach(async () => {
    await first.writePage({pageId, typedText: 'earlier'});
    second.time += 5000;
    await second.writePage({pageId, typedText: 'later'});
  });

  test.each([
    ['earlier', () => [first, second]],
    ['later', () => [second, first]],
  ])(
    'keeps the latest when the %s side syncs first',
    async (side, getOrder) => {
      await expectTexts(getOrder(), {pages: ['later'], versions: ['earlier']});
    },
  );

  test('keeps the loser out of search', async () => {
    await syncDevices(first, second);
    expect(await first.query('SELECT foldedText FROM searchTexts')).toEqual([
      {foldedText: 'later'},
    ]);
  });

  test('lets the loser be restored', async () => {
    await syncDevices(first, second);
    const [version] = (await first.dump()).versions;
    await first.edit(restorePageVersion, version.id);
    await expectTexts([first, second], {
      pages: ['later', 'earlier'],
      versions: [],
    });
  });

  test.each([
    [29, ['earlier']],
    [31, []],
  ])(
    'after %i days has the earlier versions %j',
    async (dayCount, versions) => {
      await syncDevices(first, second);
      first.time += dayCount * DAY_MS;
      await first.edit(purgeExpiredRecords);
      await expectTexts([first, second], {pages: ['later'], versions});
    },
  );
});

test('a remote change under the open editor is kept beside the next save', async () => {
  const opened = await first.database.read(async session => ({
    entry: await getEntry(session, entryId),
    page: await getPage(session, pageId),
  }));
  await second.writePage({pageId, typedText: 'remote'});
  await syncDevices(second, first);
  await first.edit(savePage, {
    ...opened,
    page: {...opened.page, typedText: 'unsaved'},
  });
  await expectTexts([first, second], {
    pages: ['unsaved'],
    versions: ['remote'],
  });
});

test('two answers to one prompt become one response with both pages', async () => {
  await first.writePage({prompt: buildPrompt(), typedText: 'first answer'});
  await second.writePage({prompt: buildPrompt(), typedText: 'second answer'});
  await syncDevices(first, second);
  const {entries, pages} = await first.dump();
  const responses = entries.filter(entry => entry.promptId);
  expect(responses).toHaveLength(1);
  expect(
    pages
      .filter(page => page.entryId === responses[0].id)
      .map(page => page.typedText)
      .sort(),
  ).toEqual(['first answer', 'second answer']);
});

test('a response travels with its prompt', async () => {
  await first.writePage({prompt: buildPrompt(), typedText: 'answer'});
  await syncDevices(first, second);
  const [prompt] = await first.query('SELECT * FROM prompts');
  expect(await second.query('SELECT * FROM prompts')).toEqual([prompt]);
});

test('two devices that each add a page 2 keep both, in one order', async () => {
  const addedPages = [
    await first.writePage({entryId, typedText: 'from first'}),
    await second.writePage({entryId, typedText: 'from second'}),
  ].sort((left, right) => (left.id < right.id ? -1 : 1));
  await expectTexts([first, second], {
    pages: ['original', ...addedPages.map(page => page.typedText)],
    versions: [],
  });
});

test('an edit survives a concurrent deletion of its page', async () => {
  await addSyncedPage('other');
  await second.writePage({pageId, typedText: 'edited'});
  await first.edit(deletePage, pageId);
  await expectTexts([first, second], {
    pages: ['edited', 'other'],
    versions: ['original'],
  });
});

test('an edit survives a later, concurrent clearing of its page', async () => {
  await second.writePage({pageId, typedText: 'edited'});
  first.time += DAY_MS;
  await first.edit(deletePage, pageId);
  await expectTexts([first, second], {
    pages: ['edited'],
    versions: ['original'],
  });
});

test('an entry whose two pages are deleted on different devices keeps a blank one', async () => {
  const otherPageId = await addSyncedPage('original');
  await first.edit(deletePage, pageId);
  await second.edit(deletePage, otherPageId);
  await expectTexts([first, second], {
    pages: [''],
    versions: ['original', 'original'],
  });
});

describe('recognised handwriting', () => {
  beforeEach(async () => {
    const {revision} = await first.writePage({
      pageId,
      strokesBlob: createInk(20),
    });
    await first.edit(updateRecognisedText, {
      pageId,
      revision,
      recognisedText: 'river',
    });
    await syncDevices(first, second);
  });

  test('is not uploaded', async () => {
    const cloudText = await readCloudText(cloud);
    expect(cloudText).toContain('original');
    expect(cloudText).not.toContain('river');
  });

  test('is queued for the receiving device to recognise', async () => {
    expect(await second.query('SELECT needsRecognition FROM pages')).toEqual([
      {needsRecognition: 1},
    ]);
  });

  test('is kept when only the typed text changes remotely', async () => {
    await second.writePage({pageId, typedText: 'edited'});
    await syncDevices(second, first);
    expect(await first.query('SELECT recognisedText FROM pages')).toEqual([
      {recognisedText: 'river'},
    ]);
  });
});
