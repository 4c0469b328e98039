import {
  containsBounds,
  doBoundsOverlap,
  expandBounds,
  intersectBounds,
} from './bounds';
import {getStrokeBounds} from './centreline';
import {LiveStroke} from './live_stroke';
import {isValidPoint} from './stroke';

// A contact that lasted and moved this much before it was cancelled was writing
// that something interrupted. A system gesture is shorter, and a palm is still.
const MIN_WRITING_DURATION_MS = 500;
const MIN_WRITING_DISTANCE = 12;
// The space around the tail in `tailBounds`, as a share of a tile's side.
const TAIL_MARGIN_SHARE = 0.25;

/**
 * Applies one contact at a time, of stylus or finger, to a page's ink. `preview`
 * is what to draw meanwhile: null, `{eraser: {x, y, radius}}`, or
 * `{liveStroke, tail, tailBounds, visibleBounds}`. `tailBounds` holds the visible
 * part of the tail, and is the same object until the tail leaves it.
 */
export class InkInput {
  constructor() {
    this.contact = null;
    this.preview = null;
    this.listeners = new Set();
  }

  getPreview = () => this.preview;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setPreview(preview) {
    this.preview = preview;
    this.listeners.forEach(listener => listener());
  }

  /**
   * Starts a contact with `tool` (`{tool, colour, width}`) on `ink`. A stroke
   * wholly outside `pageBounds` is dropped. When the contact has changed `ink`
   * and ends, it calls `onStroke(stroke)` or `onErase(strokes)`. `tileSize` is
   * LiveStroke's.
   */
  begin({
    ink,
    tool,
    pageBounds,
    visibleBounds = pageBounds,
    tileSize,
    onStroke,
    onErase,
  }) {
    this.end();
    this.contact = {
      ink,
      pageBounds,
      visibleBounds,
      onStroke,
      onErase,
      liveStroke:
        tool.tool === 'eraser' ? null : new LiveStroke(tool, tileSize),
      eraserRadius: tool.width / 2,
      erasedStrokes: [],
      firstPoint: null,
      lastPoint: null,
      hasMoved: false,
    };
  }

  /** Adds `[{x, y, pressure, t}]` in page points, skipping invalid points. */
  addPoints(points, predictedPoints = []) {
    const {contact} = this;
    const validPoints = points.filter(isValidPoint);
    if (contact === null || validPoints.length === 0) {
      return;
    }
    const {liveStroke} = contact;
    if (liveStroke === null) {
      this.eraseAlong(validPoints);
    } else {
      liveStroke.addPoints(validPoints);
      this.previewTail(
        liveStroke.getTail(predictedPoints.filter(isValidPoint)),
      );
    }
    contact.firstPoint ??= validPoints[0];
    contact.lastPoint = validPoints[validPoints.length - 1];
    contact.hasMoved ||=
      Math.hypot(
        contact.lastPoint.x - contact.firstPoint.x,
        contact.lastPoint.y - contact.firstPoint.y,
      ) >= MIN_WRITING_DISTANCE;
  }

  previewTail(tail) {
    const {liveStroke, visibleBounds} = this.contact;
    let tailBounds = this.preview?.tailBounds;
    if (
      !tailBounds ||
      !containsBounds(tailBounds, intersectBounds(tail.bounds, visibleBounds))
    ) {
      tailBounds = intersectBounds(
        expandBounds(tail.bounds, liveStroke.tileSize * TAIL_MARGIN_SHARE),
        visibleBounds,
      );
    }
    this.setPreview({liveStroke, tail, tailBounds, visibleBounds});
  }

  eraseAlong(points) {
    const {ink, eraserRadius, erasedStrokes, lastPoint} = this.contact;
    let from = lastPoint ?? points[0];
    for (const to of points) {
      const strokes = ink.findStrokesAlong(from, to, eraserRadius);
      ink.remove(strokes);
      erasedStrokes.push(...strokes);
      from = to;
    }
    this.setPreview({eraser: {x: from.x, y: from.y, radius: eraserRadius}});
  }

  /** Returns the stroke in progress so far, or null. */
  getStrokeInProgress() {
    return this.contact?.lastPoint && this.contact.liveStroke
      ? this.contact.liveStroke.toStroke()
      : null;
  }

  end() {
    const stroke = this.getStrokeInProgress();
    const contact = this.takeContact();
    if (stroke !== null) {
      if (doBoundsOverlap(getStrokeBounds(stroke), contact.pageBounds)) {
        contact.ink.add(stroke);
        contact.onStroke(stroke);
      }
    } else if (contact?.erasedStrokes.length > 0) {
      contact.onErase(contact.erasedStrokes);
    }
  }

  /** Ends the contact and leaves the ink as it was before. */
  discard() {
    const contact = this.takeContact();
    contact?.ink.restore(contact.erasedStrokes);
  }

  /** Ends a contact that the system took away. */
  cancel() {
    const {hasMoved, firstPoint, lastPoint} = this.contact ?? {};
    if (hasMoved && lastPoint.t - firstPoint.t >= MIN_WRITING_DURATION_MS) {
      this.end();
    } else {
      this.discard();
    }
  }

  takeContact() {
    const {contact} = this;
    if (contact !== null) {
      this.contact = null;
      this.setPreview(null);
    }
    return contact;
  }
}
