import {MAX_PAGE_WIDTH} from './page_layout';

const KEYS_PER_ROW = 64;

export function getCellKey(column, row) {
  return row * KEYS_PER_ROW + column;
}

export function getCellBounds(cellKey, cellSize) {
  const left = (cellKey % KEYS_PER_ROW) * cellSize;
  const top = Math.floor(cellKey / KEYS_PER_ROW) * cellSize;
  return {left, top, right: left + cellSize, bottom: top + cellSize};
}

/** Returns the keys of the square cells of `cellSize` that `bounds` overlaps. */
export function getCellKeys({left, top, right, bottom}, cellSize) {
  const firstColumn = Math.floor(Math.max(0, left) / cellSize);
  const lastColumn = Math.floor(Math.min(MAX_PAGE_WIDTH - 1, right) / cellSize);
  const keys = [];
  for (
    let row = Math.floor(Math.max(0, top) / cellSize);
    row * cellSize <= bottom;
    row++
  ) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      keys.push(getCellKey(column, row));
    }
  }
  return keys;
}
