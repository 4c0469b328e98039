import {captureScreen, setStandInState} from '../e2e/support';
import {
  choosePastDay,
  disconnectServer,
  getPromptCards,
  limitPrompts,
  openTab,
  pressButton,
  routePrompts,
  showArchive,
  typeResponse,
} from '../e2e/support/prompts';

const SUBSCRIBER = {entitlement: 'active'};
const VARIANT = {isVariant: true};
const RESPONSE_TEXT =
  'The heron was back on the weir, standing so still that I nearly missed it.';

captureScreen('guided_today', SUBSCRIBER, async page => {
  await openTab(page, 'Guided');
  await typeResponse(page, 0, RESPONSE_TEXT);
});

captureScreen('guided_locked', {}, async page => {
  await openTab(page, 'Guided');
  await getPromptCards(page).first().waitFor();
});

captureScreen('yesterday_today', SUBSCRIBER, async page => {
  await openTab(page, 'Yesterday');
  await typeResponse(page, 0, RESPONSE_TEXT);
});

captureScreen('prompts_date_picker', SUBSCRIBER, async page => {
  await openTab(page, 'Guided');
  await pressButton(page, 'Choose a day');
  await page.getByTestId('prompt-date-picker').waitFor();
});

captureScreen('prompts_loading', SUBSCRIBER, async page => {
  await routePrompts(page, () => {});
  await openTab(page, 'Guided');
  await page.getByRole('progressbar', {name: 'Loading prompts'}).waitFor();
});

captureScreen('prompts_offline', SUBSCRIBER, async page => {
  await disconnectServer(page);
  await openTab(page, 'Yesterday');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
});

captureScreen(
  'prompts_offline_response',
  {...VARIANT, journal: 'sample'},
  async page => {
    await disconnectServer(page);
    await openTab(page, 'Yesterday');
    await choosePastDay(page, 37);
    await getPromptCards(page).waitFor();
  },
);

captureScreen('prompts_empty', VARIANT, async page => {
  await limitPrompts(page, 0);
  await openTab(page, 'Yesterday');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
});

captureScreen('prompts_storage_full', VARIANT, async page => {
  await page.getByRole('tab', {name: 'Guided'}).waitFor();
  await setStandInState(page, 'disk', 'full');
  await openTab(page, 'Guided');
  await page.getByText('These prompts couldn’t be opened').waitFor();
});

captureScreen('prompts_fewer', VARIANT, async page => {
  await limitPrompts(page, 2);
  await openTab(page, 'Yesterday');
  await page.getByText('This day has just 2 prompts.').waitFor();
});

captureScreen(
  'prompts_trashed_response',
  {...VARIANT, journal: 'sample'},
  async page => {
    await openTab(page, 'Guided');
    await choosePastDay(page, 23);
    await getPromptCards(page).filter({hasText: 'Answered'}).click();
    await pressButton(page, 'More');
    await page.getByRole('menuitem', {name: 'Move to Trash'}).click();
    await getPromptCards(page).filter({hasText: 'In Trash'}).click();
    await page.getByText('Your response is in Trash').waitFor();
  },
);

captureScreen(
  'prompts_archive',
  {...SUBSCRIBER, journal: 'sample'},
  async page => {
    await openTab(page, 'Guided');
    for (const index of [0, 1, 3]) {
      await typeResponse(page, index, RESPONSE_TEXT);
    }
    await showArchive(page);
    await page.getByTestId('response-card').first().waitFor();
  },
);

captureScreen('prompts_archive_empty', VARIANT, async page => {
  await openTab(page, 'Guided');
  await showArchive(page);
  await page.getByText('No reflections yet').waitFor();
});
