import {createDeferred} from '../support/deferred';
import {getButton} from './editor/support';
import {
  createLine,
  drawStroke,
  expect,
  getApiUrl,
  openApp,
  reloadApp,
  test,
  toWindowPoints,
} from './support';
import {
  choosePastDay,
  disconnectServer,
  getPastDate,
  getPromptCards,
  limitPrompts,
  openTab,
  pressButton,
  routePrompts,
  showArchive,
  typeResponse,
} from './support/prompts';

const OFFLINE_MESSAGE = "Prompts for this day aren't available offline";
const SUBSCRIBER = {entitlement: 'active'};

async function fetchServerPrompts(page, source, date) {
  const url = `${getApiUrl()}/prompts/${source}/${date}`;
  return (await (await page.request.get(url)).json()).prompts;
}

/** Returns a list that gains every later request of the page and its workers. */
function recordRequests(page) {
  const requests = [];
  page.context().on('request', request => requests.push(request));
  return requests;
}

test('acceptance check 7: responses to two prompts are independent', async ({
  page,
}) => {
  await openApp(page, SUBSCRIBER);
  await openTab(page, 'Guided');
  await typeResponse(page, 0, 'First answer');
  await typeResponse(page, 1, 'Second answer');
  await getPromptCards(page).nth(1).click();
  await expect(page.getByRole('textbox')).toHaveValue('Second answer');
  await pressButton(page, 'Add page');
  await pressButton(page, 'Back');

  await getPromptCards(page).nth(0).click();
  await expect(page.getByRole('textbox')).toHaveValue('First answer');
  await pressButton(page, 'Back');
  await showArchive(page);
  await expect(page.getByTestId('response-card')).toContainText([
    '2 pages',
    '1 page',
  ]);
});

test('acceptance check 8: offline, only a cached date shows its prompts', async ({
  page,
}) => {
  await openApp(page, SUBSCRIBER);
  await openTab(page, 'Yesterday');
  await expect(getPromptCards(page)).toHaveCount(7);
  await disconnectServer(page);
  await reloadApp(page);
  await openTab(page, 'Yesterday');

  await choosePastDay(page, 2);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await expect(getPromptCards(page)).toHaveCount(0);

  await pressButton(page, 'Back to today');
  await expect(getPromptCards(page)).toHaveCount(7);
});

test('acceptance check 10: the only request is the date path', async ({
  page,
}) => {
  await page
    .context()
    .addCookies([{name: 'visitor', value: 'tracked', url: getApiUrl()}]);
  await openApp(page, SUBSCRIBER);
  await page.getByRole('tab', {name: 'Guided'}).waitFor();
  await page.waitForLoadState('networkidle');
  const requests = recordRequests(page);

  await openTab(page, 'Guided');
  await getPromptCards(page).nth(1).click();
  const stroke = createLine({x: 40, y: 120}, {x: 200, y: 120});
  const paper = page.getByTestId('editor-page');
  await drawStroke(page, await toWindowPoints(paper, stroke));
  await pressButton(page, 'Back');
  await typeResponse(page, 0, 'A private thought');

  expect(requests.map(request => [request.method(), request.url()])).toEqual([
    ['GET', `${getApiUrl()}/prompts/guided/${getPastDate(0)}`],
  ]);
  expect(requests[0].postData()).toBeNull();
  const headers = await requests[0].allHeaders();
  expect(headers['accept-language']).toBe('en');
  expect(JSON.stringify(headers)).not.toMatch(/cookie|authorization|private/i);
});

test('a cached date makes no request after a restart', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Guided');
  await expect(getPromptCards(page)).toHaveCount(5);
  const requests = recordRequests(page);
  await reloadApp(page);
  await openTab(page, 'Guided');
  await expect(getPromptCards(page)).toHaveCount(5);
  expect(
    requests.filter(request => request.url().startsWith(getApiUrl())),
  ).toEqual([]);
});

test('a Yesterday card shows its prompt, story and credit', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Yesterday');
  const [prompt] = await fetchServerPrompts(page, 'yesterday', getPastDate(0));
  const card = getPromptCards(page).first();
  await expect(card).toContainText(prompt.text);
  await expect(card).toContainText(prompt.storySummary);
  await expect(
    page.getByRole('link', {name: 'Read the story'}).first(),
  ).toContainText(prompt.storyAttribution.publisher);
});

test('Retry loads the prompts once the server answers', async ({page}) => {
  await openApp(page);
  await disconnectServer(page);
  await openTab(page, 'Guided');
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await routePrompts(page, null);
  await pressButton(page, 'Retry');
  await expect(getPromptCards(page)).toHaveCount(5);
});

test('an empty list has its own message', async ({page}) => {
  await openApp(page);
  await limitPrompts(page, 0);
  await openTab(page, 'Yesterday');
  await expect(page.getByText('No prompts for this day yet')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
});

test('a slow date never shows under the date chosen after it', async ({
  page,
}) => {
  const delay = createDeferred();
  const slowUrl = `${getApiUrl()}/prompts/guided/${getPastDate(1)}`;
  await openApp(page);
  await page.route(slowUrl, route =>
    delay.promise.then(() => route.continue()),
  );
  await openTab(page, 'Guided');
  await expect(getPromptCards(page)).toHaveCount(5);
  await choosePastDay(page, 1);
  await expect(getPromptCards(page)).toHaveCount(0);

  await choosePastDay(page, 2);
  const slowResponse = page.waitForResponse(slowUrl);
  delay.resolve();
  await (await slowResponse).finished();
  const prompts = await fetchServerPrompts(page, 'guided', getPastDate(2));
  await expect(getPromptCards(page)).toContainText(
    prompts.map(prompt => prompt.text),
  );
});

test('the date picker runs from the first date to today', async ({page}) => {
  await page.clock.setFixedTime(new Date(2026, 0, 20, 12));
  await openApp(page);
  await openTab(page, 'Guided');
  await pressButton(page, 'Choose a day');
  await expect(getButton(page, 'Previous month')).toBeDisabled();
  await expect(getButton(page, '1 January 2026')).toBeEnabled();
  await expect(getButton(page, '20 January 2026')).toBeEnabled();
  await expect(getButton(page, '21 January 2026')).toBeDisabled();
});

test('looking at a prompt does not answer it', async ({page}) => {
  await openApp(page, SUBSCRIBER);
  await openTab(page, 'Guided');
  await getPromptCards(page).first().click();
  await page.getByTestId('editor-page').waitFor();
  await pressButton(page, 'Back');
  await showArchive(page);
  await expect(page.getByText('No reflections yet')).toBeVisible();
});

test('a double tap opens one editor', async ({page}) => {
  await openApp(page, SUBSCRIBER);
  await openTab(page, 'Guided');
  await getPromptCards(page)
    .first()
    .evaluate(card => [card.click(), card.click()]);
  await expect(page.getByTestId('editor-page')).toHaveCount(1);
  await pressButton(page, 'Back');
  await expect(getPromptCards(page)).toHaveCount(5);
});

test('the archive opens a response', async ({page}) => {
  await openApp(page, SUBSCRIBER);
  await openTab(page, 'Yesterday');
  await typeResponse(page, 2, 'Kept here');
  await showArchive(page);
  await page.getByTestId('response-card').click();
  await expect(page.getByRole('textbox')).toHaveValue('Kept here');
});

test('offline, a response opens although its date is not cached', async ({
  page,
}) => {
  await openApp(page, {journal: 'sample'});
  await disconnectServer(page);
  await openTab(page, 'Guided');
  await choosePastDay(page, 23);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await getPromptCards(page).click();
  await expect(page.getByTestId('editor-page')).toBeVisible();
});
