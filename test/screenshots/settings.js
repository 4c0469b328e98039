import {captureScreen, reloadApp, setStandInState} from '../e2e/support';

const openSettings = page => page.getByRole('tab', {name: 'Settings'}).click();

captureScreen('settings', {}, openSettings);

captureScreen('settings_end', {}, async page => {
  await openSettings(page);
  await page.getByText('Dayleaf has no accounts').scrollIntoViewIfNeeded();
});

captureScreen('settings_night_paper', {}, async page => {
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

captureScreen('legal_acknowledgements', {sizes: ['phone']}, async page => {
  await openSettings(page);
  await page.getByRole('button', {name: 'Acknowledgements'}).click();
  await page.getByText('Hershey Fonts').waitFor();
});
