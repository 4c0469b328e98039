import {memoiseByObject} from './memoise';
import {PRESSURE_LEVELS, SAMPLE_STRIDE, UNITS_PER_POINT} from './stroke';

const MIN_SPACING = 0.6 * UNITS_PER_POINT;
const MAX_SPACING = 3 * UNITS_PER_POINT;
const SPACING_PER_WIDTH = 0.5;
// In fast movement, samples closer than this share of the last gap are noise.
const SPACING_PER_GAP = 0.35;
// The distance, in stroke widths, at which a pressure change is half applied.
const PRESSURE_RESPONSE_WIDTHS = 0.6;
// A stroke of at most this many nodes, within one width, is a tap.
const TAP_NODE_COUNT = 3;
const TAP_PRESSURE = 0.6;

/** The width at `pressure`, as a multiple of the tool's nominal width. */
const WIDTH_FACTORS = {
  pen: pressure => 0.3 + Math.sqrt(pressure),
  pencil: pressure => 0.7 + 0.6 * pressure,
  highlighter: () => 1,
  eraser: () => 1,
  whiteInk: () => 1,
};

/**
 * Reduces samples to the control nodes of a stroke's centreline,
 * `{x, y, radius, pressure}` in 1/32 pt. Each node is the mean of a cluster of
 * nearby samples, which removes digitiser noise without lagging behind the
 * stylus. A node in `nodes` never changes, so the live stroke and the stored
 * stroke have the same shape.
 */
export class CentrelineBuilder {
  constructor({tool, width}) {
    this.width = width * UNITS_PER_POINT;
    this.getWidthFactor = WIDTH_FACTORS[tool];
    this.spacing = Math.min(
      MAX_SPACING,
      Math.max(MIN_SPACING, this.width * SPACING_PER_WIDTH),
    );
    this.nodes = [];
    this.sampleOffset = 0;
    this.cluster = null;
  }

  createNode(x, y, targetPressure, previous) {
    let pressure = targetPressure;
    if (previous !== undefined) {
      const dx = x - previous.x;
      const dy = y - previous.y;
      const distance = Math.sqrt(dx * dx + dy * dy);
      const weight =
        distance / (distance + this.width * PRESSURE_RESPONSE_WIDTHS);
      pressure = previous.pressure + (pressure - previous.pressure) * weight;
    }
    const radius = (this.width / 2) * this.getWidthFactor(pressure);
    return {x, y, radius, pressure};
  }

  /** Consumes the part of `samples` that earlier calls have not. */
  update(samples) {
    const {nodes, spacing} = this;
    let {originX, originY, limit, sumX, sumY, sumPressure, count} = this
      .cluster ?? {
      originX: samples[0],
      originY: samples[1],
      limit: spacing * spacing,
      sumX: 0,
      sumY: 0,
      sumPressure: 0,
      count: 0,
    };
    const {length} = samples;
    for (let i = this.sampleOffset; i < length; i += SAMPLE_STRIDE) {
      const x = samples[i];
      const y = samples[i + 1];
      const dx = x - originX;
      const dy = y - originY;
      const squaredGap = dx * dx + dy * dy;
      if (squaredGap > limit) {
        const previous = nodes[nodes.length - 1];
        // The first node is the point of contact itself.
        nodes.push(
          this.createNode(
            previous === undefined ? originX : sumX / count,
            previous === undefined ? originY : sumY / count,
            sumPressure / count / PRESSURE_LEVELS,
            previous,
          ),
        );
        const noise = squaredGap * SPACING_PER_GAP * SPACING_PER_GAP;
        limit = noise > spacing * spacing ? noise : spacing * spacing;
        originX = x;
        originY = y;
        sumX = sumY = sumPressure = count = 0;
      }
      sumX += x;
      sumY += y;
      sumPressure += samples[i + 2];
      count += 1;
    }
    this.sampleOffset = length;
    this.cluster = {originX, originY, limit, sumX, sumY, sumPressure, count};
    this.lastX = samples[length - SAMPLE_STRIDE];
    this.lastY = samples[length - SAMPLE_STRIDE + 1];
  }

  /** Returns the nodes from `startIndex`, ending at the latest sample. */
  getNodes(startIndex = 0) {
    const {sumPressure, count} = this.cluster;
    const nodes = this.nodes.slice(startIndex);
    nodes.push(
      this.createNode(
        this.lastX,
        this.lastY,
        sumPressure / count / PRESSURE_LEVELS,
        this.nodes[this.nodes.length - 1],
      ),
    );
    return startIndex === 0 && this.isTap(nodes)
      ? nodes.map(({x, y, pressure}) =>
          this.createNode(x, y, Math.max(pressure, TAP_PRESSURE)),
        )
      : nodes;
  }

  // A tap ends before the pressure builds up, yet must leave a visible dot.
  isTap(nodes) {
    return (
      nodes.length <= TAP_NODE_COUNT &&
      nodes.every(
        ({x, y}) => Math.hypot(x - nodes[0].x, y - nodes[0].y) <= this.width,
      )
    );
  }
}

/** Converts the extent of a centreline and its greatest radius, in 1/32 pt, to its ink's bounds. */
function createInkBounds(left, top, right, bottom, radius) {
  // Curve approximation and pencil grain reach slightly past the radius.
  const margin = radius * 1.1 + UNITS_PER_POINT / 2;
  return {
    left: (left - margin) / UNITS_PER_POINT,
    top: (top - margin) / UNITS_PER_POINT,
    right: (right + margin) / UNITS_PER_POINT,
    bottom: (bottom + margin) / UNITS_PER_POINT,
  };
}

/** Returns the box that the ink of `nodes` covers, in page points. */
export function getNodeBounds(nodes) {
  const xs = nodes.map(node => node.x);
  const ys = nodes.map(node => node.y);
  return createInkBounds(
    Math.min(...xs),
    Math.min(...ys),
    Math.max(...xs),
    Math.max(...ys),
    Math.max(...nodes.map(node => node.radius)),
  );
}

/**
 * Returns a box that holds a finished stroke's ink, in page points. It reads the
 * samples, so that a page is indexed without building any centreline.
 */
export const getStrokeBounds = memoiseByObject(({tool, width, samples}) => {
  let left = samples[0];
  let top = samples[1];
  let right = left;
  let bottom = top;
  const {length} = samples;
  for (let index = SAMPLE_STRIDE; index < length; index += SAMPLE_STRIDE) {
    const x = samples[index];
    const y = samples[index + 1];
    if (x < left) {
      left = x;
    } else if (x > right) {
      right = x;
    }
    if (y < top) {
      top = y;
    } else if (y > bottom) {
      bottom = y;
    }
  }
  const radius = (width / 2) * UNITS_PER_POINT * WIDTH_FACTORS[tool](1);
  return createInkBounds(left, top, right, bottom, radius);
});

/** Returns `{nodes, bounds}` for a finished stroke. */
export const getCentreline = memoiseByObject(stroke => {
  const builder = new CentrelineBuilder(stroke);
  builder.update(stroke.samples);
  return {nodes: builder.getNodes(), bounds: getStrokeBounds(stroke)};
});

export function getMidpoint(first, second) {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    radius: (first.radius + second.radius) / 2,
    pressure: (first.pressure + second.pressure) / 2,
  };
}

// The cosine of the turn beyond which a node is a corner (about 100 degrees).
const CORNER_COSINE = -0.17;

/**
 * Calls `visitCurve(start, control, end, isRunEnd)` for each quadratic curve of
 * the centreline. The curves form a B-spline through the midpoints between
 * nodes, in smooth runs that start and end exactly at the stroke's ends and
 * corners.
 */
export function traceCentreline(nodes, visitCurve) {
  const lastIndex = nodes.length - 1;
  let start = nodes[0];
  let control = null;
  for (let index = 1; index <= lastIndex; index++) {
    const node = nodes[index];
    const isRunEnd =
      index === lastIndex || isCorner(nodes[index - 1], node, nodes[index + 1]);
    if (isRunEnd) {
      visitCurve(start, control ?? getMidpoint(start, node), node, true);
      start = node;
      control = null;
    } else {
      if (control !== null) {
        const end = getMidpoint(control, node);
        visitCurve(start, control, end, false);
        start = end;
      }
      control = node;
    }
  }
  if (lastIndex === 0) {
    visitCurve(start, start, start, true);
  }
}

function isCorner(previous, node, next) {
  const inX = node.x - previous.x;
  const inY = node.y - previous.y;
  const outX = next.x - node.x;
  const outY = next.y - node.y;
  const dot = inX * outX + inY * outY;
  return (
    dot <= 0 &&
    dot <=
      CORNER_COSINE *
        Math.sqrt((inX * inX + inY * inY) * (outX * outX + outY * outY))
  );
}
