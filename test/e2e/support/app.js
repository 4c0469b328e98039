import {test} from './fixtures';
import {emulateFontScale} from './font_scale';

export const SIZES = {
  smallPhone: {width: 360, height: 740},
  phone: {width: 390, height: 844},
  phoneLandscape: {width: 844, height: 390},
  tablet: {width: 820, height: 1180},
  tabletLandscape: {width: 1180, height: 820},
};

async function waitForApp(page) {
  await page.waitForFunction(() => window.dayleaf, null, {timeout: 60000});
}

/**
 * Opens the preview. `size` is a key of SIZES and `fontScale` the system's text
 * size; the other options are query parameters, such as `journal: 'sample'`.
 */
export async function openApp(
  page,
  {size = 'phone', colourScheme, fontScale, ...query} = {},
) {
  if (fontScale) {
    await emulateFontScale(page, fontScale);
  }
  await page.setViewportSize(SIZES[size]);
  await page.emulateMedia({colorScheme: colourScheme});
  await page.goto(`/?${new URLSearchParams({panel: 'hidden', ...query})}`);
  await waitForApp(page);
}

/** Restarts the app. Its journal, settings and stand-in states persist. */
export async function reloadApp(page) {
  await page.reload();
  await waitForApp(page);
}

export function setStandInState(page, name, value) {
  return page.evaluate(
    parameters => window.dayleaf.registry.setState(...parameters),
    [name, value],
  );
}

export function runStandInAction(page, name, ...actionParameters) {
  return page.evaluate(
    parameters => window.dayleaf.registry.runAction(...parameters),
    [name, ...actionParameters],
  );
}

/** Changes React Native's AppState to 'active' or 'background'. */
export function setAppState(page, appState) {
  return page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

/** The prompt server's origin, for `page.route` and direct requests. */
export function getApiUrl() {
  return test.info().config.metadata.apiUrl;
}
