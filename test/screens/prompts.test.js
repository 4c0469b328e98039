import {fireEventAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createRegistry} from '../../dev/panel/registry';
import {toCalendarDate} from '../../src/utils/dates';
import {createPromptList} from '../support/prompt_fixtures';
import {startPromptServer} from '../support/prompt_server';
import {renderApp} from '../support/render_app';

async function press(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, {name}));
}

async function showTab(name, {reply, ...states} = {}) {
  const {promptService} = await startPromptServer(reply);
  await renderApp({promptService, registry: createRegistry(states)});
  await press('tab', name);
}

function showStoryWithUrl(url) {
  const date = toCalendarDate(Date.now());
  const body = createPromptList({source: 'yesterday', date, promptCount: 1});
  body.prompts[0].storyAttribution.url = url;
  return showTab('Yesterday', {reply: {body}});
}

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

test('without entitlement, a card leads to the Paywall', async () => {
  await showTab('Guided');
  await press('button', /^New, needs Dayleaf Plus.*prompt 1 /);
  expect(
    await screen.findByRole('radio', {name: 'Monthly, £2.99 a month'}),
  ).toBeOnTheScreen();
});

test('a story credit opens its web address', async () => {
  await showStoryWithUrl('https://example.org/otters');
  await press('link', 'Read the story: A. Sample, Example Observer');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://example.org/otters',
  );
});

test('a story credit with another scheme is plain text', async () => {
  await showStoryWithUrl('tel:5550100');
  await screen.findByText('A. Sample, Example Observer');
  expect(screen.queryByRole('link', {name: /^Read the story/})).toBeNull();
});

test('Settings links to the store’s management page', async () => {
  await showTab('Settings', {entitlement: 'active'});
  await press('link', /Manage subscription/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});
