import {getMidpoint, traceCentreline} from './centreline';

const {round, sqrt} = Math;

// A curve that turns by more than 45 degrees is split before it is offset.
const SPLIT_COSINE = Math.SQRT1_2;
const MAX_SPLIT_DEPTH = 4;

// Control and end points of a unit semicircle in four quadratic curves, as
// multiples of the radius vector at its start and of that vector's normal.
const TANGENT = Math.tan(Math.PI / 8);
const SEMICIRCLE = [
  [1, TANGENT, Math.SQRT1_2, Math.SQRT1_2],
  [TANGENT, 1, 0, 1],
  [-TANGENT, 1, -Math.SQRT1_2, Math.SQRT1_2],
  [-1, TANGENT, -1, 0],
];

/** Returns a round cap from (fromX, fromY) to (toX, toY). */
function formatCap(fromX, fromY, toX, toY) {
  const radiusX = (fromX - toX) / 2;
  const radiusY = (fromY - toY) / 2;
  let path = '';
  let x = 0;
  let y = 0;
  for (let index = 0; index < SEMICIRCLE.length; index++) {
    const arc = SEMICIRCLE[index];
    const controlX = round(radiusX * (arc[0] - 1) - radiusY * arc[1]);
    const controlY = round(radiusY * (arc[0] - 1) + radiusX * arc[1]);
    const endX = round(radiusX * (arc[2] - 1) - radiusY * arc[3]);
    const endY = round(radiusY * (arc[2] - 1) + radiusX * arc[3]);
    path += `q${controlX - x} ${controlY - y} ${endX - x} ${endY - y}`;
    x = endX;
    y = endY;
  }
  return path;
}

/**
 * Returns SVG path data, in 1/32 pt, for the area that a round nib covers along
 * `nodes`. Each smooth run is one contour: its left edge, a cap, its right edge
 * backwards and a cap. All contours wind the same way, so the nonzero rule
 * fills their union, and a translucent stroke has one tint where it crosses
 * itself.
 */
export function createOutlinePath(nodes) {
  // Joined once, because a cached string built with `+=` may keep all its pieces.
  const commands = [];
  let rightEdge = null;
  let leftX, leftY, rightX, rightY;

  function addCurve(start, control, end, depth) {
    let inX = control.x - start.x;
    let inY = control.y - start.y;
    let outX = end.x - control.x;
    let outY = end.y - control.y;
    const inLength = sqrt(inX * inX + inY * inY);
    const outLength = sqrt(outX * outX + outY * outY);
    if (inLength > 0 && outLength > 0) {
      inX /= inLength;
      inY /= inLength;
      outX /= outLength;
      outY /= outLength;
    } else {
      // A dot has no direction.
      inX = outX = 1;
      inY = outY = 0;
    }

    const cosine = inX * outX + inY * outY;
    if (cosine < SPLIT_COSINE && depth < MAX_SPLIT_DEPTH) {
      const firstControl = getMidpoint(start, control);
      const secondControl = getMidpoint(control, end);
      const middle = getMidpoint(firstControl, secondControl);
      addCurve(start, firstControl, middle, depth + 1);
      addCurve(middle, secondControl, end, depth + 1);
      return;
    }

    if (rightEdge === null) {
      leftX = round(start.x + inY * start.radius);
      leftY = round(start.y - inX * start.radius);
      rightX = round(start.x - inY * start.radius);
      rightY = round(start.y + inX * start.radius);
      commands.push(`M${leftX} ${leftY}`);
      rightEdge = [`${formatCap(rightX, rightY, leftX, leftY)}z`];
    }

    const mitre = control.radius / (1 + cosine);
    const controlOffsetX = (inY + outY) * mitre;
    const controlOffsetY = -(inX + outX) * mitre;
    const endOffsetX = outY * end.radius;
    const endOffsetY = -outX * end.radius;
    const nextLeftX = round(end.x + endOffsetX);
    const nextLeftY = round(end.y + endOffsetY);
    const nextRightX = round(end.x - endOffsetX);
    const nextRightY = round(end.y - endOffsetY);
    const leftControlX = round(control.x + controlOffsetX) - leftX;
    const leftControlY = round(control.y + controlOffsetY) - leftY;
    const rightControlX = round(control.x - controlOffsetX) - nextRightX;
    const rightControlY = round(control.y - controlOffsetY) - nextRightY;
    const leftEnd = `${nextLeftX - leftX} ${nextLeftY - leftY}`;
    const rightEnd = `${rightX - nextRightX} ${rightY - nextRightY}`;
    commands.push(`q${leftControlX} ${leftControlY} ${leftEnd}`);
    rightEdge.push(`q${rightControlX} ${rightControlY} ${rightEnd}`);
    leftX = nextLeftX;
    leftY = nextLeftY;
    rightX = nextRightX;
    rightY = nextRightY;
  }

  traceCentreline(nodes, (start, control, end, isRunEnd) => {
    addCurve(start, control, end, 0);
    if (isRunEnd) {
      commands.push(
        formatCap(leftX, leftY, rightX, rightY),
        rightEdge.reverse().join(''),
      );
      rightEdge = null;
    }
  });
  return commands.join('');
}
