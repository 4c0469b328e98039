/** Pen and finger input through the DevTools protocol, in window coordinates. */
import {expect} from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;
const SAMPLE_INTERVAL_MS = 8;

const sessionsByPage = new WeakMap();

async function sendCommand(page, method, parameters) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, page.context().newCDPSession(page));
  }
  const session = await sessionsByPage.get(page);
  await session.send(method, parameters);
}

/** Returns `stepCount + 1` evenly spaced points from `start` to `end`. */
export function createLine(start, end, stepCount = 16) {
  return Array.from({length: stepCount + 1}, (_, index) => ({
    ...start,
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
}

/** Returns `locator`'s box once it has stopped moving, even if a render replaces its element. */
export async function getRestingBox(locator) {
  let box;
  await expect(async () => {
    await (await locator.elementHandle()).waitForElementState('stable');
    box = await locator.boundingBox();
    expect(box).not.toBeNull();
  }).toPass({timeout: 30000});
  return box;
}

/** Converts `points` from `locator`'s top left to window coordinates. */
export async function toWindowPoints(locator, points) {
  const origin = await getRestingBox(locator);
  return points.map(point => ({
    ...point,
    x: origin.x + point.x,
    y: origin.y + point.y,
  }));
}

function sendPenEvent(page, type, {x, y, pressure = 0.5, timestamp}) {
  const isDown = type !== 'mouseReleased';
  return sendCommand(page, 'Input.dispatchMouseEvent', {
    type,
    x,
    y,
    timestamp,
    pointerType: 'pen',
    force: isDown ? pressure : 0,
    button: 'left',
    buttons: isDown ? 1 : 0,
    clickCount: type === 'mouseMoved' ? 0 : 1,
  });
}

export const pressPen = (page, point) =>
  sendPenEvent(page, 'mousePressed', point);

export const releasePen = (page, point) =>
  sendPenEvent(page, 'mouseReleased', point);

/** Sends the moves at once, so that Chromium coalesces them as it does a pen's. */
export async function movePen(page, points) {
  await Promise.all(
    points.map(point => sendPenEvent(page, 'mouseMoved', point)),
  );
}

/** Draws one stroke through `points`, each `{x, y, pressure?, t?}` with t in ms. */
export async function drawStroke(page, points) {
  const times = points.map(
    (point, index) => point.t ?? index * SAMPLE_INTERVAL_MS,
  );
  const timeOrigin = Date.now() - times[0];
  const samples = points.map((point, index) => ({
    ...point,
    timestamp: (timeOrigin + times[index]) / 1000,
  }));
  await pressPen(page, samples[0]);
  await movePen(page, samples.slice(1));
  await releasePen(page, samples.at(-1));
}

export function squeezePen(page, {x, y}) {
  return page.mouse.click(x, y, {button: 'right'});
}

function sendTouchEvent(page, type, points) {
  return sendCommand(page, 'Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map(({x, y}, id) => ({x, y, id})),
  });
}

/** `points` holds one position for each finger. */
export const pressFingers = (page, points) =>
  sendTouchEvent(page, 'touchStart', points);

export const moveFingers = (page, points) =>
  sendTouchEvent(page, 'touchMove', points);

export const releaseFingers = page => sendTouchEvent(page, 'touchEnd', []);

/** Drags one finger along each of `paths`, which are of equal length. */
export async function dragFingers(page, ...paths) {
  const [firstPoints, ...steps] = paths[0].map((_, index) =>
    paths.map(points => points[index]),
  );
  await pressFingers(page, firstPoints);
  for (const points of steps) {
    await moveFingers(page, points);
  }
  await releaseFingers(page);
}

export function dragFinger(page, start, end) {
  return dragFingers(page, createLine(start, end));
}

export function pinchFingers(page, centre, {startDistance, endDistance}) {
  const paths = [-0.5, 0.5].map(side =>
    createLine(
      {x: centre.x + side * startDistance, y: centre.y},
      {x: centre.x + side * endDistance, y: centre.y},
    ),
  );
  return dragFingers(page, ...paths);
}

export async function longPressElement(locator) {
  const page = locator.page();
  await locator.evaluate(element => element.scrollIntoView({block: 'nearest'}));
  const {x, y, width, height} = await getRestingBox(locator);
  await pressFingers(page, [{x: x + width / 2, y: y + height / 2}]);
  // The page's own timer, so that a busy page still sees the whole duration.
  await page.evaluate(
    duration => new Promise(resolve => setTimeout(resolve, duration)),
    LONG_PRESS_DURATION_MS,
  );
  await releaseFingers(page);
}
