import {createDeferred} from '../support/deferred';
import {createPromptList} from '../support/prompt_fixtures';
import {startPromptServer} from '../support/prompt_server';

const GUIDED = {source: 'guided', date: '2026-03-14'};
const YESTERDAY = {source: 'yesterday', date: '2026-03-14'};

afterEach(() => jest.useRealTimers());

test('builds each id from the date, source and slot', async () => {
  const {promptService} = await startPromptServer({promptCount: 2});
  const prompts = await promptService.fetchPrompts(GUIDED);
  expect(prompts.map(prompt => prompt.id)).toEqual([
    '2026-03-14:guided:1',
    '2026-03-14:guided:2',
  ]);
});

test('returns a Yesterday prompt with its story and attribution', async () => {
  const {promptService} = await startPromptServer();
  expect(await promptService.fetchPrompts(YESTERDAY)).toMatchObject(
    createPromptList(YESTERDAY).prompts,
  );
});

test('accepts a prompt without the storyAttribution property', async () => {
  const {promptService} = await startPromptServer({
    body: {prompts: [{slot: 1, text: 'Why?', storySummary: null}]},
  });
  const [prompt] = await promptService.fetchPrompts(GUIDED);
  expect(prompt).toMatchObject({text: 'Why?', storyAttribution: null});
});

test('sends only the date path and constant headers', async () => {
  const {promptService, requests} = await startPromptServer();
  await promptService.fetchPrompts(GUIDED);
  expect(requests).toEqual([
    {
      method: 'GET',
      url: '/prompts/guided/2026-03-14',
      body: '',
      headers: {
        'user-agent': 'Dayleaf',
        'accept-language': 'en',
        // Added by Node's fetch.
        accept: '*/*',
        'accept-encoding': expect.any(String),
        connection: 'keep-alive',
        host: expect.any(String),
        'sec-fetch-mode': 'cors',
      },
    },
  ]);
});

test('gives up after 10 s', async () => {
  const {promptService} = await startPromptServer({
    delay: createDeferred().promise,
  });
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const onFailure = jest.fn();
  const result = promptService.fetchPrompts(GUIDED).catch(onFailure);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await result;
  expect(onFailure.mock.calls[0][0].code).toBe('unreachable');
});

const createBody = (...prompts) => ({
  prompts: prompts.map(prompt => ({slot: 1, text: 'Why?', ...prompt})),
});

test.each([
  ['status 500', {status: 500}],
  ['status 404', {status: 404, body: {detail: 'Not found'}}],
  ['an HTML body', {body: '<html>Sign in to this network</html>'}],
  ['an empty body', {body: ''}],
  ['no prompts property', {body: {}}],
  ['blank text', {body: createBody({text: ' '})}],
  ['a repeated slot', {body: createBody({}, {})}],
  ['slot 6 of Guided', {body: createBody({slot: 6})}],
])('rejects a response with %s as unreachable', async (_, reply) => {
  const {promptService} = await startPromptServer(reply);
  await expect(promptService.fetchPrompts(GUIDED)).rejects.toMatchObject({
    code: 'unreachable',
  });
});
