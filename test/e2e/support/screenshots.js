import fs from 'node:fs';
import path from 'node:path';
import {expectAccessible} from './accessibility';
import {SIZES, openApp} from './app';
import {test} from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../build/screenshots');
const DEFAULT_SIZES = ['smallPhone', 'phone', 'tablet', 'tabletLandscape'];
const SCANNED_SIZES = ['phone', 'tabletLandscape'];
const COLOUR_SCHEMES = ['light', 'dark'];
// Reanimated's springs run in JavaScript, where Playwright cannot observe them.
const ANIMATION_DURATION_MS = 600;

function formatSize(size) {
  return `${SIZES[size].width}x${SIZES[size].height}`;
}

function getImagePath(name, size, colourScheme) {
  return path.join(
    OUTPUT_DIRECTORY,
    name,
    `${formatSize(size)}_${colourScheme}.png`,
  );
}

function listScannedSizes(sizes, isVariant) {
  const scannedSizes = SCANNED_SIZES.filter(size => sizes.includes(size));
  return isVariant || scannedSizes.length === 0
    ? [scannedSizes[0] ?? sizes[0]]
    : scannedSizes;
}

/** Writes NAME.png, with a row of the screen's images for each colour scheme. */
async function writeContactSheet(browser, name) {
  const rows = COLOUR_SCHEMES.map(colourScheme =>
    Object.keys(SIZES)
      .map(size => getImagePath(name, size, colourScheme))
      .filter(imagePath => fs.existsSync(imagePath))
      .map(
        imagePath =>
          `<img src="data:image/png;base64,${fs.readFileSync(
            imagePath,
            'base64',
          )}">`,
      )
      .join(''),
  );
  const page = await browser.newPage({deviceScaleFactor: 1});
  await page.setContent(`
    <style>
      body { margin: 0; padding: 6px; width: max-content; background: #808080 }
      div { display: flex; align-items: start }
      img { max-height: 660px; max-width: 950px; margin: 6px }
    </style>
    <div>${rows.join('</div><div>')}</div>
  `);
  await page
    .locator('body')
    .screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`)});
  await page.close();
}

/**
 * Declares a screen for `npm run screenshots` and the accessibility scan.
 * `showScreen(page, {size, isTablet, allowConsoleError})`
 * starts from the app opened with `options`, and returns once the screen is
 * visible. `sizes` are keys of SIZES. With `isVariant`, for a state whose
 * layout another scene covers, the scan runs at one size only.
 */
export function captureScreen(
  name,
  {sizes = DEFAULT_SIZES, isVariant = false, ...options},
  showScreen,
) {
  const isCapturing = () => test.info().project.name === 'screenshots';
  const scannedSizes = listScannedSizes(sizes, isVariant);

  test.describe(name, () => {
    for (const size of sizes) {
      const tag = scannedSizes.includes(size) ? '@scanned' : [];
      test(formatSize(size), {tag}, async ({page, allowConsoleError}) => {
        await openApp(page, {...options, size});
        await showScreen(page, {
          size,
          isTablet: size.startsWith('tablet'),
          allowConsoleError,
        });
        for (const colourScheme of COLOUR_SCHEMES) {
          await page.emulateMedia({colorScheme: colourScheme});
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          if (isCapturing()) {
            await page.screenshot({
              path: getImagePath(name, size, colourScheme),
            });
          } else {
            await expectAccessible(page);
          }
        }
      });
    }

    test.afterAll(async ({browser}) => {
      if (isCapturing()) {
        await writeContactSheet(browser, name);
      }
    });
  });
}
