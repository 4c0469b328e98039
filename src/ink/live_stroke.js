import {CentrelineBuilder, getMidpoint, getNodeBounds} from './centreline';
import {getCellBounds, getCellKeys} from './grid';
import {TOOL_FILLS} from './shapes';
import {appendSample, createStrokeStyle, UNITS_PER_POINT} from './stroke';

/** The side of the tiles in which segments are batched, in points on screen. */
export const LIVE_TILE_SIZE = 128;
const SEGMENT_NODE_COUNT = 16;
const BATCH_SEGMENT_COUNT = 16;
const GROUP_BATCH_COUNT = 16;

/**
 * The stroke under the stylus. Its geometry is finished segments and a short
 * tail, each `{paths, bounds}` with one path for each of the tool's fills.
 *
 * A batch is an immutable `{bounds, segments}`: a few segments that overlap one
 * tile of `tileSize`. `batchGroups` holds the batches in immutable arrays of a
 * few each. A new segment replaces one batch and one group for each of its tiles,
 * and the renderer skips the rest.
 */
export class LiveStroke {
  constructor(style, tileSize = LIVE_TILE_SIZE) {
    this.style = createStrokeStyle(style);
    this.tileSize = tileSize;
    this.samples = [];
    this.batchGroups = [];
    this.batchCount = 0;
    this.batchIndexesByTile = new Map();
    this.segmentCount = 0;
    this.builder = new CentrelineBuilder(this.style);
    this.tailIndex = 0;
    this.startTime = null;
  }

  /** Adds one or more `{x, y, pressure, t}` in page points. */
  addPoints(points) {
    this.startTime ??= points[0].t;
    for (const {x, y, pressure, t} of points) {
      appendSample(this.samples, {x, y, pressure, t: t - this.startTime});
    }
    this.builder.update(this.samples);
    const {nodes} = this.builder;
    while (nodes.length > this.tailIndex + SEGMENT_NODE_COUNT + 1) {
      const endIndex = this.tailIndex + SEGMENT_NODE_COUNT;
      const segment = this.createSegment([
        ...nodes.slice(this.tailIndex, endIndex),
        getMidpoint(nodes[endIndex - 1], nodes[endIndex]),
      ]);
      this.addSegment(segment);
      this.tailIndex = endIndex;
    }
  }

  addSegment(segment) {
    const {batchIndexesByTile, tileSize} = this;
    for (const tileKey of getCellKeys(segment.bounds, tileSize)) {
      const batch = this.getBatch(batchIndexesByTile.get(tileKey));
      const isOpen = batch?.segments.length < BATCH_SEGMENT_COUNT;
      if (!isOpen) {
        batchIndexesByTile.set(tileKey, this.batchCount++);
      }
      this.setBatch(batchIndexesByTile.get(tileKey), {
        bounds: getCellBounds(tileKey, tileSize),
        segments: isOpen ? [...batch.segments, segment] : [segment],
      });
    }
    this.segmentCount += 1;
  }

  getBatch(index) {
    const group = this.batchGroups[Math.floor(index / GROUP_BATCH_COUNT)];
    return group?.[index % GROUP_BATCH_COUNT];
  }

  setBatch(index, batch) {
    const groupIndex = Math.floor(index / GROUP_BATCH_COUNT);
    const group = [...(this.batchGroups[groupIndex] ?? [])];
    group[index % GROUP_BATCH_COUNT] = batch;
    this.batchGroups[groupIndex] = group;
  }

  // Segments meet at midpoints between nodes, which lie on the centreline.
  createSegment(nodes) {
    if (this.tailIndex > 0) {
      nodes.unshift(
        getMidpoint(this.builder.nodes[this.tailIndex - 1], nodes[0]),
      );
    }
    return {
      paths: TOOL_FILLS[this.style.tool].map(fill => fill.createPath(nodes)),
      bounds: getNodeBounds(nodes),
    };
  }

  /** Returns the tail, extended by `predictedPoints`, which are not stored. */
  getTail(predictedPoints = []) {
    const nodes = this.builder.getNodes(this.tailIndex);
    const prediction = predictedPoints[predictedPoints.length - 1];
    if (prediction !== undefined) {
      nodes.push({
        ...nodes[nodes.length - 1],
        x: prediction.x * UNITS_PER_POINT,
        y: prediction.y * UNITS_PER_POINT,
      });
    }
    return this.createSegment(nodes);
  }

  /** Returns the samples so far as an immutable stroke. */
  toStroke() {
    return {...this.style, samples: this.samples.slice()};
  }
}
