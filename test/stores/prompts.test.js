import {getEnv} from 'mobx-state-tree';
import {
  buildResponseEntry,
  ensureEntry,
} from '../../src/database/operations/entry_operations';
import {getPromptDay} from '../../src/database/queries/prompt_queries';
import {insertPrompt} from '../../src/database/repositories/prompt_repository';
import {addCalendarDays} from '../../src/utils/dates';
import {getPromptId} from '../../src/utils/ids';
import {createDeferred} from '../support/deferred';
import {launchTestStores} from '../support/launch_test_stores';
import {createPromptList} from '../support/prompt_fixtures';
import {startPromptServer} from '../support/prompt_server';

const DATE = '2026-03-14';

async function launch({reply, source = 'guided'} = {}) {
  const server = await startPromptServer(reply);
  const {root, registry} = await launchTestStores({
    promptService: server.promptService,
  });
  const {database} = getEnv(root);
  const feed = root.prompts[source];
  feed.selectDate(DATE);
  return {
    root,
    registry,
    server,
    feed,
    readDay: (date = DATE) =>
      database.read(session => getPromptDay(session, {source, date})),

    /** Stores a response with its prompt alone, as sync and restore do. */
    writeResponse(properties) {
      const key = {source, date: DATE, slot: 1, ...properties};
      const prompt = {
        id: getPromptId(key),
        text: 'A synced prompt',
        storySummary: null,
        storyAttribution: null,
        fetchedAt: 0,
        ...key,
      };
      return database.write(async session => {
        await insertPrompt(session, prompt);
        return ensureEntry(session, buildResponseEntry(prompt));
      });
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe('loading a date', () => {
  test('stores the prompts with their attribution and fetchedAt', async () => {
    const {feed, readDay} = await launch({source: 'yesterday'});
    await feed.loadDate(DATE);
    const {prompts} = createPromptList({source: 'yesterday', date: DATE});
    expect(await readDay()).toMatchObject({
      isCached: true,
      prompts: prompts.map(prompt => ({
        ...prompt,
        fetchedAt: expect.any(Number),
        response: null,
      })),
    });
  });

  test('makes one request for concurrent and repeated loads', async () => {
    const {feed, server} = await launch();
    await Promise.all([feed.loadDate(DATE), feed.loadDate(DATE)]);
    await feed.loadDate(DATE);
    expect(server.requests).toHaveLength(1);
  });

  test('caches a set with fewer prompts than expected', async () => {
    const {feed, readDay} = await launch({reply: {promptCount: 3}});
    await feed.loadDate(DATE);
    const {isCached, prompts} = await readDay();
    expect([isCached, prompts.length]).toEqual([true, 3]);
  });

  test.each([
    ['an empty list', {promptCount: 0}, 'empty'],
    ['status 500', {status: 500}, 'unreachable'],
    ['a malformed 200', {body: {prompts: [{slot: 1}]}}, 'unreachable'],
  ])('caches nothing after %s', async (_, reply, expectedStatus) => {
    const {feed, readDay} = await launch({reply});
    await feed.loadDate(DATE);
    expect(feed.status).toBe(expectedStatus);
    expect(await readDay()).toEqual({isCached: false, prompts: []});
  });

  test.each([{promptCount: 0}, {status: 500}])(
    'a retry after %j asks the server again',
    async reply => {
      const {feed, server, readDay} = await launch({reply});
      await feed.loadDate(DATE);
      server.setReply({});
      await feed.loadDate(DATE);
      expect((await readDay()).prompts).toHaveLength(5);
    },
  );

  test('tells a full disk from an unreachable server', async () => {
    const {feed, registry} = await launch();
    registry.setState('disk', 'full');
    await feed.loadDate(DATE);
    expect(feed.status).toBe('storageFailed');
  });

  test('a late failure leaves the status of the selected date', async () => {
    const delay = createDeferred();
    const {root, feed} = await launch();
    jest
      .spyOn(getEnv(root).services.promptService, 'fetchPrompts')
      .mockReturnValueOnce(delay.promise);
    const slowLoad = feed.loadDate('2026-03-01');
    await feed.loadDate(DATE);
    delay.reject({code: 'unreachable'});
    await slowLoad;
    expect(feed.status).toBe('cached');
  });
});

describe('the selected date', () => {
  function passMidnight(lifecycle) {
    const tomorrow = addCalendarDays(lifecycle.today, 1);
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${tomorrow}T00:00`));
    lifecycle.refreshToday();
    return tomorrow;
  }

  test('follows today across midnight', async () => {
    const {root, feed} = await launch();
    feed.selectDate(root.lifecycle.today);
    const tomorrow = passMidnight(root.lifecycle);
    expect(feed.date).toBe(tomorrow);
  });

  test('stays on a past date across midnight', async () => {
    const {root, feed} = await launch();
    passMidnight(root.lifecycle);
    expect(feed.date).toBe(DATE);
  });

  test('is never in the future', async () => {
    const {root, feed} = await launch();
    feed.selectDate(addCalendarDays(root.lifecycle.today, 1));
    expect(feed.date).toBe(root.lifecycle.today);
  });
});

describe('a response that arrived with its prompt alone', () => {
  test('is listed while its date is not cached', async () => {
    const {writeResponse, readDay} = await launch();
    const {id: entryId} = await writeResponse({slot: 2});
    expect(await readDay()).toMatchObject({
      isCached: false,
      prompts: [{slot: 2, response: {entryId, isTrashed: false}}],
    });
  });

  test('keeps its prompt when the rest of the set arrives', async () => {
    const {feed, writeResponse, readDay} = await launch();
    await writeResponse({slot: 2});
    await feed.loadDate(DATE);
    const {prompts} = await readDay();
    expect(prompts.map(prompt => prompt.slot)).toEqual([1, 2, 3, 4, 5]);
    expect(prompts[1].text).toBe('A synced prompt');
  });

  test('is listed without an attribution that is malformed', async () => {
    const {writeResponse, readDay} = await launch({source: 'yesterday'});
    await writeResponse({storyAttribution: {publisher: {}}});
    expect((await readDay()).prompts[0].storyAttribution).toBeNull();
  });
});

describe('the archive', () => {
  test('groups the responses of its source by date, newest first', async () => {
    const {feed, writeResponse} = await launch();
    await writeResponse({date: '2026-02-01'});
    await writeResponse({slot: 1});
    await writeResponse({slot: 2});
    await writeResponse({source: 'yesterday'});
    await feed.selectView('archive');
    expect(
      feed.archive.days.map(day => [day.date, day.entries.length]),
    ).toEqual([
      [DATE, 2],
      ['2026-02-01', 1],
    ]);
  });

  test('reads further batches without a gap or a repeat', async () => {
    const {feed, writeResponse} = await launch();
    const dates = Array.from({length: 30}, (_, index) =>
      addCalendarDays(DATE, -index),
    );
    await Promise.all(dates.map(date => writeResponse({date})));
    await feed.selectView('archive');
    await feed.archive.loadMore();
    expect(feed.archive.entries.map(entry => entry.date)).toEqual(dates);
  });

  test('drops a response that moves to Trash', async () => {
    const {root, feed, writeResponse} = await launch();
    const entry = await writeResponse();
    await feed.selectView('archive');
    await root.library.trashEntry(entry.id);
    await feed.archive.setVisible(true);
    expect(feed.archive.days).toEqual([]);
  });
});
