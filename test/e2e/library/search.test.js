import {writeText} from '../../../dev/handwriting/handwriting';
import {getStrokePoints} from '../../../src/ink/stroke';
import {
  drawLineAt,
  expectPageNumber,
  getButton,
  openNewPage,
} from '../editor/support';
import {
  drawStroke,
  expect,
  openApp,
  setStandInState,
  test,
  toWindowPoints,
} from '../support';
import {searchFor} from './support';

const getResults = page => page.getByTestId('search-result');

async function writeLineAndSearch(page, options) {
  await openNewPage(page, options);
  await drawLineAt(page, 200);
  await getButton(page, 'Back').click();
  await searchFor(page, 'river');
}

test('acceptance check 5: handwritten "river" is found by searching "River"', async ({
  page,
}) => {
  await openNewPage(page, {size: 'tablet'});
  const {strokes} = writeText({
    text: 'river',
    firstLine: 4,
    size: 2,
    sampleRate: 30,
  });
  for (const stroke of strokes) {
    const points = await toWindowPoints(
      page.getByTestId('editor-page'),
      getStrokePoints(stroke),
    );
    await drawStroke(page, points);
  }
  await page.waitForTimeout(5000);
  // Only what was recognised within those five seconds can match.
  await setStandInState(page, 'recognizer', 'error');
  await getButton(page, 'Back').click();

  await searchFor(page, 'River');

  await expect(getResults(page)).toHaveCount(1);
  await expect(page.getByTestId('search-match')).toHaveText('river');
});

test('a result opens the page that matched', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await searchFor(page, 'shortbread');

  await getResults(page).click();

  await expectPageNumber(page, 2);
});

test('the folder filter narrows the results', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await searchFor(page, 'kitchen');
  await expect(getResults(page)).toHaveCount(2);

  await page.getByText('All folders').click();
  await page.getByText('Travel', {exact: true}).last().click();

  await expect(getResults(page)).toHaveText([/Night train/]);
});

test('the query is kept after viewing a result', async ({page}) => {
  await openApp(page, {journal: 'week'});
  await searchFor(page, 'trumpet');
  await getResults(page).click();
  await expectPageNumber(page, 1);

  await getButton(page, 'Back').click();

  await expect(page.getByRole('searchbox')).toHaveValue('trumpet');
  await expect(getResults(page)).toHaveCount(1);
});

test('where consent is required, earlier handwriting is found after it is given', async ({
  page,
}) => {
  await writeLineAndSearch(page, {recognizerConsent: 'required'});
  await expect(page.getByText('No pages found')).toBeVisible();

  await getButton(page, 'Set up').click();
  await getButton(page, 'Turn on').click();

  await expect(getResults(page)).toHaveCount(1);
});

test('consent can be given in Settings', async ({page}) => {
  await openApp(page, {recognizerConsent: 'required'});
  await page.getByRole('tab', {name: 'Settings'}).click();
  const consentSwitch = page.getByRole('switch', {
    name: 'Search my handwriting',
  });

  await consentSwitch.click();
  await getButton(page, 'Turn on').click();

  await expect(consentSwitch).toBeChecked();
});

test('Retry recognises handwriting once the recognizer is available', async ({
  page,
}) => {
  await writeLineAndSearch(page, {recognizer: 'unavailable'});
  await getButton(page, 'Retry').waitFor();
  await setStandInState(page, 'recognizer', 'success');

  await getButton(page, 'Retry').click();

  await expect(getResults(page)).toHaveCount(1);
});
