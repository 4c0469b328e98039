import {captureScreen} from '../e2e/support';
import {searchFor} from '../e2e/library/support';

const ANDROID = {recognizerConsent: 'required'};

captureScreen('search_start', ANDROID, page => searchFor(page, ''));

captureScreen('search_results', {journal: 'sample'}, async page => {
  await searchFor(page, 'walk');
  await page.getByTestId('search-result').first().waitFor();
});

captureScreen('search_no_results', {}, async page => {
  await searchFor(page, 'zeppelin');
  await page.getByText('All sources').click();
  await page.getByText('Journal', {exact: true}).click();
  await page.getByRole('button', {name: 'Clear filters'}).waitFor();
});

captureScreen('search_consent', ANDROID, async page => {
  await searchFor(page, '');
  await page.getByRole('button', {name: 'Set up'}).click();
  await page.getByRole('button', {name: 'Turn on'}).waitFor();
});
