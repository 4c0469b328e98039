import {openTab, pressButton} from './prompts';

const ERROR_MESSAGE = 'Simulated rendering error';

/** Makes a sheet throw while it renders, and waits for the crash screen. */
export async function crashScreen(page, allowConsoleError) {
  allowConsoleError(new RegExp(ERROR_MESSAGE));
  await page.evaluate(message => {
    window.dayleaf.services.views.DatePicker = () => {
      throw new Error(message);
    };
  }, ERROR_MESSAGE);
  await openTab(page, 'Guided');
  await pressButton(page, 'Choose a day');
  await page.getByText('Something went wrong').waitFor();
}
