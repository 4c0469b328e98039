import {doBoundsOverlap, uniteBounds} from './bounds';
import {getStrokeBounds} from './centreline';
import {getCellKeys} from './grid';
import {isStrokeHit} from './hit_test';
import {memoiseByObject} from './memoise';
import {isUnderInk} from './shapes';

/** The side of a render tile, in page points: two span a compact page. */
export const TILE_SIZE = 196;
const CHUNK_STROKE_COUNT = 16;
// Subtracted from the drawing order of highlighters, so that they sort first.
const UNDER_INK_OFFSET = 2 ** 30;
const NO_CHUNKS = [];

const measureChunk = memoiseByObject(({strokes}) => {
  const strokeBounds = strokes.map(getStrokeBounds);
  return {strokes, strokeBounds, bounds: strokeBounds.reduce(uniteBounds)};
});

const measureTile = memoiseByObject(chunks => chunks.map(measureChunk));

/** Adds the strokes of a tile's `chunks` whose bounds overlap `area` to the Set `results`. */
function collectStrokes(chunks, area, results) {
  for (const {strokes, strokeBounds, bounds} of measureTile(chunks)) {
    if (doBoundsOverlap(bounds, area)) {
      for (let index = 0; index < strokes.length; index++) {
        if (doBoundsOverlap(strokeBounds[index], area)) {
          results.add(strokes[index]);
        }
      }
    }
  }
}

/**
 * One page's strokes. Adding, removing and restoring a stroke touch only the
 * tiles that it overlaps, which serve both the renderer and the eraser.
 *
 * A tile is an immutable array of chunks in drawing order, and a chunk is an
 * immutable `{key, strokes}`: consecutive strokes of the tile, whose drawing order
 * is at least `key`. A change replaces one chunk in each affected tile, and the
 * renderer skips the rest.
 */
export class PageInk {
  constructor(strokes = []) {
    // Indexed by sequence number; a removed stroke leaves null.
    this.slots = [];
    this.sequenceNumbers = new WeakMap();
    this.tiles = new Map();
    this.tileListeners = new Map();
    this.strokeCount = 0;
    /** The greatest top edge of any stroke added, for getPageHeight. */
    this.lowestStrokeTop = 0;
    this.initialStrokeCount = strokes.length;
    this.restore(strokes);
  }

  /** Returns the strokes in the order written. */
  getStrokes() {
    return this.slots.filter(stroke => stroke !== null);
  }

  has(stroke) {
    return this.slots[this.sequenceNumbers.get(stroke)] === stroke;
  }

  add(stroke) {
    this.restore([stroke]);
  }

  /** Puts removed strokes back in their original order; new ones go on top. */
  restore(strokes) {
    for (const stroke of strokes) {
      if (!this.sequenceNumbers.has(stroke)) {
        this.sequenceNumbers.set(stroke, this.slots.length);
      } else if (this.has(stroke)) {
        continue;
      }
      const sequenceNumber = this.sequenceNumbers.get(stroke);
      const {top} = getStrokeBounds(stroke);
      this.slots[sequenceNumber] = stroke;
      this.strokeCount += 1;
      this.lowestStrokeTop = Math.max(this.lowestStrokeTop, top);
      this.updateTiles(stroke, this.insertIntoChunks);
    }
  }

  remove(strokes) {
    for (const stroke of strokes) {
      if (!this.has(stroke)) {
        continue;
      }
      this.slots[this.sequenceNumbers.get(stroke)] = null;
      this.strokeCount -= 1;
      this.updateTiles(stroke, this.removeFromChunks);
    }
  }

  /** Returns the strokes that a disc of `radius` touches from `from` to `to`. */
  findStrokesAlong(from, to, radius) {
    const area = {
      left: Math.min(from.x, to.x) - radius,
      top: Math.min(from.y, to.y) - radius,
      right: Math.max(from.x, to.x) + radius,
      bottom: Math.max(from.y, to.y) + radius,
    };
    const candidates = new Set();
    for (const tileKey of getCellKeys(area, TILE_SIZE)) {
      collectStrokes(this.getTile(tileKey), area, candidates);
    }
    return [...candidates].filter(stroke =>
      isStrokeHit(stroke, from, to, radius),
    );
  }

  getTile(tileKey) {
    return this.tiles.get(tileKey) ?? NO_CHUNKS;
  }

  /** Whether `chunk` holds ink, other than highlighter, added since construction. */
  isRecent(chunk) {
    return chunk.key >= this.initialStrokeCount;
  }

  /** Calls `listener` when the tile changes. Returns the unsubscribe function. */
  subscribeToTile(tileKey, listener) {
    if (!this.tileListeners.has(tileKey)) {
      this.tileListeners.set(tileKey, new Set());
    }
    this.tileListeners.get(tileKey).add(listener);
    return () => this.tileListeners.get(tileKey).delete(listener);
  }

  getDrawingOrder(stroke) {
    return (
      this.sequenceNumbers.get(stroke) -
      (isUnderInk(stroke) ? UNDER_INK_OFFSET : 0)
    );
  }

  /**
   * Calls `updateChunks(chunks, index, stroke)` on a copy of each of the stroke's
   * tiles. `index` is the chunk whose range holds the stroke, or -1.
   */
  updateTiles(stroke, updateChunks) {
    const order = this.getDrawingOrder(stroke);
    for (const tileKey of getCellKeys(getStrokeBounds(stroke), TILE_SIZE)) {
      const chunks = this.getTile(tileKey).slice();
      let index = chunks.length - 1;
      while (index >= 0 && chunks[index].key > order) {
        index -= 1;
      }
      updateChunks(chunks, index, stroke);
      this.tiles.set(tileKey, chunks);
      this.tileListeners.get(tileKey)?.forEach(listener => listener());
    }
  }

  insertIntoChunks = (chunks, index, stroke) => {
    const order = this.getDrawingOrder(stroke);
    const strokes = chunks[index]?.strokes.slice() ?? [];
    let position = strokes.length;
    while (
      position > 0 &&
      this.getDrawingOrder(strokes[position - 1]) > order
    ) {
      position -= 1;
    }
    const startsChunk =
      position === strokes.length &&
      (index === -1 ||
        position >= CHUNK_STROKE_COUNT ||
        isUnderInk(strokes[0]) !== isUnderInk(stroke) ||
        (order >= this.initialStrokeCount && !this.isRecent(chunks[index])));
    if (startsChunk) {
      chunks.splice(index + 1, 0, {key: order, strokes: [stroke]});
    } else {
      strokes.splice(position, 0, stroke);
      chunks[index] = {key: chunks[index].key, strokes};
    }
  };

  removeFromChunks = (chunks, index, stroke) => {
    const {key} = chunks[index];
    const strokes = chunks[index].strokes.filter(member => member !== stroke);
    chunks.splice(index, 1, ...(strokes.length > 0 ? [{key, strokes}] : []));
  };
}
