import {doBoundsOverlap, uniteBounds} from './bounds';
import {getStrokeBounds} from './centreline';
import {getCellKeys} from './grid';
import {isStrokeHit} from './hit_test';
import {memoiseByObject} from './memoise';
import {isUnderInk} from './shapes';

/** The side of a render tile, in page points. */
export const TILE_SIZE = 128;
const CHUNK_STROKE_COUNT = 16;
// Subtracted from the keys of highlighter chunks, so that they sort first.
const UNDER_INK_KEY_OFFSET = 2 ** 30;
const NO_CHUNKS = [];

const getChunkBounds = memoiseByObject(({strokes}) =>
  strokes.map(getStrokeBounds).reduce(uniteBounds),
);

/**
 * One page's strokes. Adding, removing and restoring a stroke touch only the
 * tiles that it overlaps, which serve both the renderer and the eraser.
 *
 * A tile is an immutable array of chunks in drawing order, and a chunk is an
 * immutable `{key, strokes}` of strokes written at about the same time. A change
 * replaces one chunk in each affected tile, and the renderer skips the rest.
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
      this.updateChunks(stroke, members => {
        let index = members.length;
        while (this.sequenceNumbers.get(members[index - 1]) > sequenceNumber) {
          index -= 1;
        }
        const nextMembers = members.slice();
        nextMembers.splice(index, 0, stroke);
        return nextMembers;
      });
    }
  }

  remove(strokes) {
    for (const stroke of strokes) {
      if (!this.has(stroke)) {
        continue;
      }
      this.slots[this.sequenceNumbers.get(stroke)] = null;
      this.strokeCount -= 1;
      this.updateChunks(stroke, members =>
        members.filter(member => member !== stroke),
      );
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
      for (const chunk of this.getTile(tileKey)) {
        if (doBoundsOverlap(getChunkBounds(chunk), area)) {
          chunk.strokes.forEach(stroke => candidates.add(stroke));
        }
      }
    }
    return [...candidates].filter(
      stroke =>
        doBoundsOverlap(getStrokeBounds(stroke), area) &&
        isStrokeHit(stroke, from, to, radius),
    );
  }

  getTile(tileKey) {
    return this.tiles.get(tileKey) ?? NO_CHUNKS;
  }

  /** Calls `listener` when the tile changes. Returns the unsubscribe function. */
  subscribeToTile(tileKey, listener) {
    if (!this.tileListeners.has(tileKey)) {
      this.tileListeners.set(tileKey, new Set());
    }
    this.tileListeners.get(tileKey).add(listener);
    return () => this.tileListeners.get(tileKey).delete(listener);
  }

  updateChunks(stroke, updateMembers) {
    const key =
      Math.floor(this.sequenceNumbers.get(stroke) / CHUNK_STROKE_COUNT) -
      (isUnderInk(stroke) ? UNDER_INK_KEY_OFFSET : 0);
    for (const tileKey of getCellKeys(getStrokeBounds(stroke), TILE_SIZE)) {
      const chunks = this.getTile(tileKey).slice();
      let index = chunks.length;
      while (index > 0 && chunks[index - 1].key >= key) {
        index -= 1;
      }
      const exists = chunks[index]?.key === key;
      const strokes = updateMembers(exists ? chunks[index].strokes : []);
      const replacement = strokes.length > 0 ? [{key, strokes}] : [];
      chunks.splice(index, exists ? 1 : 0, ...replacement);
      this.tiles.set(tileKey, chunks);
      this.tileListeners.get(tileKey)?.forEach(listener => listener());
    }
  }
}
