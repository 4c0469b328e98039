// The main screens where space is scarcest: with the largest system text on a
// small phone and a tablet, and on a phone in landscape.
import {captureScreen} from '../e2e/support';
import {
  openCollection,
  searchFor,
  showCollections,
} from '../e2e/library/support';
import {getPromptCards, openTab, pressButton} from '../e2e/support/prompts';

const LAYOUTS = {
  large_text: {fontScale: 2, sizes: ['smallPhone', 'tablet']},
  landscape: {sizes: ['phoneLandscape']},
};

function captureLayouts(name, options, showScreen) {
  for (const [layout, layoutOptions] of Object.entries(LAYOUTS)) {
    captureScreen(
      `${layout}_${name}`,
      {...layoutOptions, ...options},
      showScreen,
    );
  }
}

const WEEK = {journal: 'week'};

captureLayouts('library', WEEK, page =>
  page.getByTestId('entry-cell').first().waitFor(),
);

captureLayouts('empty_library', {}, page =>
  page.getByText('Your first page is waiting').waitFor(),
);

captureLayouts('calendar', WEEK, page => pressButton(page, 'Calendar'));

captureLayouts('folders', WEEK, async page => {
  await showCollections(page);
  await pressButton(page, 'Edit folders');
});

captureLayouts('trash', WEEK, async page => {
  await openCollection(page, 'Trash');
  await page.getByTestId('entry-cell').first().waitFor();
});

captureLayouts(
  'search',
  {...WEEK, recognizerConsent: 'required'},
  async page => {
    await searchFor(page, 'e');
    await page.getByTestId('search-result').first().waitFor();
  },
);

captureLayouts('yesterday', {}, async page => {
  await openTab(page, 'Yesterday');
  await getPromptCards(page).first().waitFor();
});

captureLayouts('paywall', {}, async page => {
  await openTab(page, 'Settings');
  await pressButton(page, 'See plans');
  await page.getByText('Buy annual plan').scrollIntoViewIfNeeded();
});

captureLayouts('settings', {}, async page => {
  await openTab(page, 'Settings');
  await page.getByText('Draw with finger').scrollIntoViewIfNeeded();
});

captureLayouts('export', WEEK, async page => {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Export all'}).click();
});

captureLayouts('colour_picker', {}, async page => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Custom ink colour');
  await page.getByRole('textbox', {name: 'Hex code'}).fill('teal?');
  await pressButton(page, 'Use this colour');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
});
