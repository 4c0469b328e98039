import {PageInk} from '../../../ink/page_ink';

/**
 * A page's PageInk, which can be unloaded without invalidating the undo history.
 * The history refers to strokes by identity, so the strokes that it knows are
 * kept, with their indexes, and take the place of their decoded copies.
 */
export class UndoableInk {
  constructor() {
    this.ink = null;
    // Every stroke that has been on the page, removed or not, in drawing order.
    this.orderedStrokes = new Set();
    this.editedStrokes = new Set();
    this.retainedStrokes = [];
  }

  /** `storedStrokes` must be the strokes that were on the page at `unload`. */
  load(storedStrokes) {
    const strokes = [...storedStrokes];
    for (const {stroke, index, isRemoved} of this.retainedStrokes) {
      strokes.splice(index, isRemoved ? 0 : 1, stroke);
    }
    this.orderedStrokes = new Set(strokes);
    this.ink = new PageInk(strokes);
    this.ink.remove(
      this.retainedStrokes
        .filter(({isRemoved}) => isRemoved)
        .map(({stroke}) => stroke),
    );
  }

  unload() {
    this.retainedStrokes = [...this.orderedStrokes]
      .map((stroke, index) => ({
        stroke,
        index,
        isRemoved: !this.ink.has(stroke),
      }))
      .filter(({stroke}) => this.editedStrokes.has(stroke));
    this.orderedStrokes = new Set();
    this.ink = null;
  }

  /** Adds new strokes on top, and removed ones at their original indexes. */
  insert(strokes) {
    for (const stroke of strokes) {
      this.orderedStrokes.add(stroke);
      this.editedStrokes.add(stroke);
    }
    this.ink.restore(strokes);
  }

  remove(strokes) {
    strokes.forEach(stroke => this.editedStrokes.add(stroke));
    this.ink.remove(strokes);
  }
}
