import {getPixel} from '../../support/read_pdf';

// Two renderers antialias and snap to pixels differently, so images are compared
// by the mean colour of small squares, each of which may be one pixel off.
const BLOCK_SIZE_POINTS = 4;
const MAX_CHANNEL_DIFFERENCE = 48;
const PIXEL_SHIFTS = [0, -1, 1];

function getBlockMean(image, left, top, size) {
  const sums = [0, 0, 0];
  for (let y = top; y < top + size; y++) {
    for (let x = left; x < left + size; x++) {
      getPixel(image, x, y).forEach((value, channel) => {
        sums[channel] += value;
      });
    }
  }
  return sums.map(sum => sum / (size * size));
}

function isBlockMatched(actual, expected, left, top, size) {
  const expectedMean = getBlockMean(expected, left, top, size);
  return PIXEL_SHIFTS.some(shiftY =>
    PIXEL_SHIFTS.some(shiftX =>
      getBlockMean(actual, left + shiftX, top + shiftY, size).every(
        (value, channel) =>
          Math.abs(value - expectedMean[channel]) <= MAX_CHANNEL_DIFFERENCE,
      ),
    ),
  );
}

/**
 * Returns `{x, y}` of each block of `area`, in points, that differs between two
 * PNG objects of `scale` pixels a point.
 */
export function findDifferentBlocks(actual, expected, {area, scale}) {
  const size = BLOCK_SIZE_POINTS * scale;
  const blocks = [];
  for (let y = area.top; y < area.bottom; y += BLOCK_SIZE_POINTS) {
    for (let x = area.left; x < area.right; x += BLOCK_SIZE_POINTS) {
      if (!isBlockMatched(actual, expected, x * scale, y * scale, size)) {
        blocks.push({x, y});
      }
    }
  }
  return blocks;
}
