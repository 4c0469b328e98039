import {uniteBounds} from './bounds';
import {CentrelineBuilder, getMidpoint, getNodeBounds} from './centreline';
import {TOOL_FILLS} from './shapes';
import {appendSample, createStrokeStyle, UNITS_PER_POINT} from './stroke';

const SEGMENT_NODE_COUNT = 16;

/**
 * The stroke under the stylus. Its geometry is a list of frozen `segments` and
 * a short tail, so a new sample costs the same at any stroke length. A segment
 * or tail is `{paths, bounds}`, with one path for each of the tool's fills.
 */
export class LiveStroke {
  constructor(style) {
    this.style = createStrokeStyle(style);
    this.samples = [];
    this.segments = [];
    this.segmentBounds = null;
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
      this.segments.push(segment);
      this.segmentBounds = uniteBounds(
        this.segmentBounds ?? segment.bounds,
        segment.bounds,
      );
      this.tailIndex = endIndex;
    }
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
