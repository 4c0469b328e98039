import {executeSql} from '../e2e/editor/support';
import {captureScreen, reloadApp, setStandInState} from '../e2e/support';

const VARIANT = {isVariant: true};

const openSettings = page => page.getByRole('tab', {name: 'Settings'}).click();

captureScreen('settings', {}, openSettings);

captureScreen('settings_end', {}, async page => {
  await openSettings(page);
  await page.getByText('Dayleaf has no accounts').scrollIntoViewIfNeeded();
});

captureScreen('settings_night_paper', VARIANT, async page => {
  await openSettings(page);
  await page.getByRole('radio', {name: 'Night'}).click();
  await page.getByRole('radio', {name: 'Grid'}).click();
});

captureScreen('settings_tools', {}, async page => {
  await openSettings(page);
  await page.getByRole('button', {name: 'Widths and colours'}).click();
});

captureScreen('colour_picker', {}, async page => {
  await openSettings(page);
  await page.getByRole('button', {name: 'Custom ink colour'}).click();
  await page.getByRole('textbox', {name: 'Hex code'}).fill('#2A7F8E');
  await page.getByRole('button', {name: 'Add to my colours'}).click();
});

captureScreen('locked', {}, async page => {
  await openSettings(page);
  await page.getByRole('switch', {name: 'App lock'}).click();
  await page.getByRole('switch', {name: 'App lock', checked: true}).waitFor();
  await setStandInState(page, 'authentication', 'cancelled');
  await reloadApp(page);
  await page.getByText('Dayleaf is locked').waitFor();
});

captureScreen(
  'settings_recognition',
  {
    ...VARIANT,
    journal: 'week',
    recognizerConsent: 'required',
    recognizer: 'unavailable',
  },
  async page => {
    await page.getByTestId('entry-cell').first().waitFor();
    await executeSql(page, 'UPDATE pages SET needsRecognition = 1');
    await openSettings(page);
    await page.getByRole('switch', {name: 'Search my handwriting'}).click();
    await page.getByRole('button', {name: 'Turn on'}).click();
    await page.getByText('Handwriting search isn’t ready').waitFor();
  },
);

captureScreen('settings_custom_colours', VARIANT, async page => {
  await openSettings(page);
  await page.getByRole('button', {name: 'Widths and colours'}).click();
  await page.getByRole('button', {name: 'Add a colour'}).click();
  await page.getByRole('textbox', {name: 'Hex code'}).fill('#2A7F8E');
  await page.getByRole('button', {name: 'Keep this colour'}).click();
  await page.getByText('Tap one to remove it').waitFor();
});

async function openAcknowledgements(page) {
  await openSettings(page);
  await page.getByRole('button', {name: 'Acknowledgements'}).click();
  await page.getByText('Hershey Fonts').waitFor();
}

captureScreen('legal_acknowledgements', VARIANT, openAcknowledgements);

captureScreen(
  'legal_acknowledgements_large_text',
  {sizes: ['smallPhone'], fontScale: 2},
  openAcknowledgements,
);

captureScreen('legal_licence', VARIANT, async page => {
  await openAcknowledgements(page);
  await page.getByRole('button', {name: 'Literata'}).click();
  await page.getByText('SIL OPEN FONT LICENSE').waitFor();
});
