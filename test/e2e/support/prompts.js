import {format, subDays} from 'date-fns';
import {getApiUrl} from './app';

/** Inactive tabs stay mounted, so only visible cards count. */
export function getPromptCards(page) {
  return page.getByTestId('prompt-card').filter({visible: true});
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function showArchive(page) {
  return page.getByRole('radio', {name: 'Archive'}).click();
}

export function getPastDate(dayCount) {
  return format(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}

/** Shows the prompts of `dayCount` days ago, which must be before the shown date. */
export async function choosePastDay(page, dayCount) {
  const name = format(subDays(new Date(), dayCount), 'd MMMM yyyy');
  const day = page.getByRole('button', {name, exact: true});
  await pressButton(page, 'Choose a day');
  await page.getByTestId('prompt-date-picker').waitFor();
  while (!(await day.isVisible())) {
    await pressButton(page, 'Previous month');
  }
  await day.click();
  await pressButton(page, 'Show prompts');
  await page.getByTestId('prompt-date-picker').waitFor({state: 'detached'});
}

/** Handles the prompt requests with `handler(route)`, in place of any earlier handler. */
export async function routePrompts(page, handler) {
  const pattern = `${getApiUrl()}/prompts/**`;
  await page.unroute(pattern);
  if (handler) {
    await page.route(pattern, handler);
  }
}

export function disconnectServer(page) {
  return routePrompts(page, route => route.abort('internetdisconnected'));
}

/** Passes on only the first `promptCount` prompts of the server's response. */
export function limitPrompts(page, promptCount) {
  return routePrompts(page, async route => {
    const response = await route.fetch();
    const {prompts} = await response.json();
    await route.fulfill({
      response,
      json: {prompts: prompts.slice(0, promptCount)},
    });
  });
}

/** Opens the card at `index`, types `text` and returns to the prompt screen. */
export async function typeResponse(page, index, text) {
  await getPromptCards(page).nth(index).click();
  await page.getByLabel('Type', {exact: true}).click();
  await page.getByRole('textbox').fill(text);
  await pressButton(page, 'Back');
  await getPromptCards(page).nth(index).getByText('Answered').waitFor();
}
