import {fetch, Headers, Request} from 'whatwg-fetch';
import PromptService from '../../src/api/PromptService';
import {createPromptList} from '../support/prompt_fixtures';

const KEY = {source: 'guided', date: '2026-03-14'};

// React Native's fetch is this polyfill, on its own XMLHttpRequest.
const xhr = {
  status: 200,
  response: JSON.stringify(createPromptList(KEY)),
  withCredentials: true,
  open: jest.fn(),
  setRequestHeader: jest.fn(),
  getAllResponseHeaders: () => 'content-type: application/json',
  send: jest.fn(() => xhr.onload()),
};
let prompts;

beforeAll(async () => {
  const XMLHttpRequest = jest.fn(() => xhr);
  Object.assign(global, {fetch, Headers, Request, XMLHttpRequest});
  const service = new PromptService({baseUrl: 'https://prompts.invalid/'});
  prompts = await service.fetchPrompts(KEY);
});

test('reads the response', () => {
  expect(prompts).toMatchObject(createPromptList(KEY).prompts);
});

test('sends the date path without a query or a body', () => {
  expect(xhr.open.mock.calls).toEqual([
    ['GET', 'https://prompts.invalid/prompts/guided/2026-03-14', true],
  ]);
  expect(xhr.send.mock.calls).toEqual([[null]]);
});

test('sends constant headers and no cookies', () => {
  expect(xhr.setRequestHeader.mock.calls).toEqual([
    ['user-agent', 'Dayleaf'],
    ['accept-language', 'en'],
  ]);
  expect(xhr.withCredentials).toBe(false);
});
