const {abs, round} = Math;

const MOVE = 'M'.charCodeAt(0);
const LINE = 'l'.charCodeAt(0);
const CLOSE = 'z'.charCodeAt(0);
const MINUS = '-'.charCodeAt(0);
const SPACE = ' '.charCodeAt(0);
const ZERO = '0'.charCodeAt(0);
const NINE = '9'.charCodeAt(0);

// How far the output may stray from the path, in path units.
const TOLERANCE = 2;
// A `v` operator strays an eighth as far as the control point lies from the chord.
const MAX_SHORT_CURVE_DEVIATION = 8 * TOLERANCE;

/** Returns how far (x, y) lies from the chord between the origin and the end. */
function measureDeviation(x, y, endX, endY) {
  const squaredChord = endX * endX + endY * endY;
  const projection = x * endX + y * endY;
  return projection > 0 && projection < squaredChord
    ? abs(x * endY - y * endX) / Math.sqrt(squaredChord)
    : Infinity;
}

/**
 * Converts the path data of an ink shape to PDF path construction operators.
 * They first move the origin to the path's start: compression takes most of an
 * export's time, and small coordinates leave less to compress.
 */
export function convertPath(path) {
  const operators = [];
  let index = 0;
  let command;
  let origin = null;
  let x = 0;
  let y = 0;
  // The last operator, if it is a line: its start, and how far it strays.
  let lineX = 0;
  let lineY = 0;
  let lineError = Infinity;

  /** Extends the previous line instead, if that stays within the tolerance. */
  function addLine(endX, endY, error) {
    lineError =
      Math.max(lineError, error) +
      measureDeviation(x - lineX, y - lineY, endX - lineX, endY - lineY);
    if (lineError <= TOLERANCE) {
      operators.pop();
    } else {
      lineX = x;
      lineY = y;
      lineError = error;
    }
    x = endX;
    y = endY;
    operators.push(`${x} ${y} l\n`);
  }

  /** PDF has only cubic curves. The parameters are relative to (x, y). */
  function addQuadratic(controlX, controlY, endX, endY) {
    const deviation = measureDeviation(controlX, controlY, endX, endY);
    if (deviation / 2 <= TOLERANCE) {
      addLine(x + endX, y + endY, deviation / 2);
      return;
    }
    const end = `${x + endX} ${y + endY}`;
    if (deviation <= MAX_SHORT_CURVE_DEVIATION) {
      operators.push(`${x + controlX} ${y + controlY} ${end} v\n`);
    } else {
      const firstX = x + (2 * controlX) / 3;
      const firstY = y + (2 * controlY) / 3;
      const first = `${round(firstX)} ${round(firstY)}`;
      const second = `${round(firstX + endX / 3)} ${round(firstY + endY / 3)}`;
      operators.push(`${first} ${second} ${end} c\n`);
    }
    x += endX;
    y += endY;
    lineError = Infinity;
  }

  function readInteger() {
    let code = path.charCodeAt(index);
    if (code === SPACE) {
      code = path.charCodeAt(++index);
    }
    const sign = code === MINUS ? -1 : 1;
    if (code === MINUS) {
      code = path.charCodeAt(++index);
    }
    let value = 0;
    while (code >= ZERO && code <= NINE) {
      value = value * 10 + code - ZERO;
      code = path.charCodeAt(++index);
    }
    return sign * value;
  }

  while (index < path.length) {
    // Coordinates without a letter repeat the previous command.
    if (path.charCodeAt(index) > NINE) {
      command = path.charCodeAt(index++);
    }
    if (command === MOVE) {
      x = readInteger();
      y = readInteger();
      if (origin === null) {
        origin = {x, y};
        operators.push(`1 0 0 1 ${x} ${y} cm\n`);
      }
      x -= origin.x;
      y -= origin.y;
      operators.push(`${x} ${y} m\n`);
      lineError = Infinity;
    } else if (command === LINE) {
      addLine(x + readInteger(), y + readInteger(), 0);
    } else if (command !== CLOSE) {
      // The command is q. A fill closes each contour, so z needs no operator.
      addQuadratic(readInteger(), readInteger(), readInteger(), readInteger());
    }
  }
  return operators.join('');
}
