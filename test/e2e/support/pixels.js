import {PNG} from 'pngjs';

/**
 * Reads the window, or its `clip` of `{x, y, width, height}`, at one pixel a
 * point. Colours are `{red, green, blue}`; positions are relative to `clip`.
 */
export async function readPixels(page, clip) {
  const screenshot = await page.screenshot({clip, scale: 'css'});
  const {width, height, data} = PNG.sync.read(screenshot);

  function getColour({x, y}) {
    const offset = 4 * (Math.round(y) * width + Math.round(x));
    return {red: data[offset], green: data[offset + 1], blue: data[offset + 2]};
  }

  /** Returns the positions whose colour satisfies `predicate`. */
  function findPixels(predicate) {
    const positions = [];
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        if (predicate(getColour({x, y}))) {
          positions.push({x, y});
        }
      }
    }
    return positions;
  }

  return {width, height, data, getColour, findPixels};
}

/** True of the default ink, and false of the default paper and ruling. */
export function isDarkColour({red, green, blue}) {
  return red + green + blue < 3 * 140;
}

export async function countDarkPixels(page, clip) {
  const {findPixels} = await readPixels(page, clip);
  return findPixels(isDarkColour).length;
}
