import {getCentreline} from './centreline';
import {UNITS_PER_POINT} from './stroke';

/** Returns the squared distance from `point` to the segment `start`-`end`. */
export function getSquaredDistanceToSegment(point, start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection =
    ((point.x - start.x) * dx + (point.y - start.y) * dy) /
    (dx * dx + dy * dy || 1);
  const t = projection < 0 ? 0 : projection > 1 ? 1 : projection;
  const offsetX = start.x + dx * t - point.x;
  const offsetY = start.y + dy * t - point.y;
  return offsetX * offsetX + offsetY * offsetY;
}

function getSide(point, start, end) {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

function areSegmentsWithin(a, b, c, d, distance) {
  const limit = distance * distance;
  return (
    (getSide(a, c, d) * getSide(b, c, d) < 0 &&
      getSide(c, a, b) * getSide(d, a, b) < 0) ||
    getSquaredDistanceToSegment(a, c, d) <= limit ||
    getSquaredDistanceToSegment(b, c, d) <= limit ||
    getSquaredDistanceToSegment(c, a, b) <= limit ||
    getSquaredDistanceToSegment(d, a, b) <= limit
  );
}

/** Whether a disc of `radius` moved from `from` to `to` touches the stroke's ink. */
export function isStrokeHit(stroke, from, to, radius) {
  const {nodes} = getCentreline(stroke);
  const start = {x: from.x * UNITS_PER_POINT, y: from.y * UNITS_PER_POINT};
  const end = {x: to.x * UNITS_PER_POINT, y: to.y * UNITS_PER_POINT};
  const reach = radius * UNITS_PER_POINT;
  return nodes.some((node, index) =>
    areSegmentsWithin(
      nodes[index - 1] ?? node,
      node,
      start,
      end,
      reach + node.radius,
    ),
  );
}
