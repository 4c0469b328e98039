// KILL_COUNT=100 runs the full measurement. The loss is printed, not asserted,
// because it depends on the machine's load.
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from '@playwright/test';
import fc from 'fast-check';
import {decodeStrokes} from '../../../src/ink/codec';
import {getStrokePoints} from '../../../src/ink/stroke';
import {
  createLine,
  drawStroke,
  movePen,
  pressPen,
  releasePen,
} from '../support';
import {SIZES} from '../support/app';
import {launchKillableBrowser} from './killable_browser';
import {executeSql, expectSaved, getButton, getPageBox} from './support';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const KILL_DELAYS_MS = fc.sample(fc.noBias(fc.integer({min: 50, max: 2500})), {
  seed: 9,
  numRuns: KILL_COUNT,
});
const SAMPLE_INTERVAL_MS = 8;
const SAMPLE_SPACING = 2;
// Letters, words and one stroke that outlasts the save interval.
const STROKES = [8, 5, 14, 6, 150, 9, 20, 7, 12, 150].map((stepCount, row) => {
  const start = {x: 40, y: 60 + 30 * row};
  const end = {...start, x: start.x + stepCount * SAMPLE_SPACING};
  return createLine(start, end, stepCount);
});

/** Draws `strokes` at writing speed, and appends when each sample was sent to `sendTimes`. */
async function writeStrokes(page, strokes, sendTimes) {
  for (const points of strokes) {
    for (const [index, point] of points.entries()) {
      sendTimes.push(performance.now());
      await (index === 0 ? pressPen(page, point) : movePen(page, [point]));
      await sleep(SAMPLE_INTERVAL_MS);
    }
    await releasePen(page, points.at(-1));
  }
}

/** Returns how long before the kill each sample was sent; Infinity if it was reported saved. */
async function writeUntilKilled({page, killBrowser}, killDelay) {
  await getButton(page, 'New page').first().click();
  const box = await getPageBox(page);
  const [firstStroke, ...otherStrokes] = STROKES.map(points =>
    points.map(({x, y}) => ({x: box.x + x, y: box.y + y})),
  );
  await drawStroke(page, firstStroke);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expectSaved(page);

  const sendTimes = firstStroke.map(() => -Infinity);
  // The kill closes the connection, which rejects the input in progress.
  writeStrokes(page, otherStrokes, sendTimes).catch(() => {});
  await sleep(killDelay);
  const killTime = performance.now();
  const sampleAges = sendTimes.map(time => killTime - time);
  await killBrowser();
  return sampleAges;
}

async function readJournal(page) {
  const [check] = await executeSql(page, 'PRAGMA integrity_check');
  const rows = await executeSql(
    page,
    `SELECT hex(strokesBlob) AS blob FROM pages
     JOIN entries ON entries.id = entryId ORDER BY createdAt`,
  );
  return {integrity: check.integrity_check, blobs: rows.map(row => row.blob)};
}

/** Checks that `blob` holds the samples written, in order, and returns their number. */
function countStoredSamples(blob) {
  const strokes = decodeStrokes(new Uint8Array(Buffer.from(blob, 'hex')));
  const positions = strokes
    .flatMap(getStrokePoints)
    .map(({x, y}) => ({x: Math.round(x), y: Math.round(y)}));
  const expectedPositions = STROKES.flat().map(({x, y}) => ({
    x: Math.round(x),
    y,
  }));
  expect(positions).toEqual(expectedPositions.slice(0, positions.length));
  return positions.length;
}

test('a kill during writing loses nothing that was saved', async ({
  baseURL,
}, testInfo) => {
  test.setTimeout(60000 * (KILL_COUNT + 1));
  const losses = [];
  let earlierBlobs = [];
  let sampleAges = null;

  for (const killDelay of [...KILL_DELAYS_MS, null]) {
    const browser = await launchKillableBrowser(testInfo.outputPath('profile'));
    try {
      const {page} = browser;
      await page.setViewportSize(SIZES.phone);
      await page.goto(`${baseURL}/?panel=hidden`);
      await getButton(page, 'New page').first().waitFor();
      if (sampleAges) {
        const {integrity, blobs} = await readJournal(page);
        expect(integrity).toBe('ok');
        expect(blobs.slice(0, -1)).toEqual(earlierBlobs);
        const loss = sampleAges[countStoredSamples(blobs.at(-1))] ?? 0;
        expect(loss).toBeLessThan(Infinity);
        losses.push(Math.round(loss));
        console.log(
          `Kill ${losses.length} lost ${losses.at(-1)} ms of writing`,
        );
        earlierBlobs = blobs;
      }
      if (killDelay !== null) {
        sampleAges = await writeUntilKilled(browser, killDelay);
      }
    } finally {
      await browser.killBrowser();
    }
  }

  console.log(`Worst loss: ${Math.max(...losses)} ms`);
});
