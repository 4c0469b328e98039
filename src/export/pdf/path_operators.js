const {abs, round} = Math;

const MOVE = 'M'.charCodeAt(0);
const LINE = 'l'.charCodeAt(0);
const CLOSE = 'z'.charCodeAt(0);
const MINUS = '-'.charCodeAt(0);
const SPACE = ' '.charCodeAt(0);
const ZERO = '0'.charCodeAt(0);
const NINE = '9'.charCodeAt(0);

// How far a control point may lie from its chord, in path units, for a shorter
// operator to stay within one unit of the curve.
const MAX_LINE_DEVIATION = 2;
const MAX_SHORT_CURVE_DEVIATION = 16;

/** PDF has only cubic curves. The control and end are relative to (x, y). */
function formatQuadratic(x, y, controlX, controlY, endX, endY) {
  const end = `${x + endX} ${y + endY}`;
  const squaredChord = endX * endX + endY * endY;
  const projection = controlX * endX + controlY * endY;
  if (projection > 0 && projection < squaredChord) {
    const deviation =
      abs(controlX * endY - controlY * endX) / Math.sqrt(squaredChord);
    if (deviation <= MAX_LINE_DEVIATION) {
      return `${end} l\n`;
    }
    if (deviation <= MAX_SHORT_CURVE_DEVIATION) {
      return `${x + controlX} ${y + controlY} ${end} v\n`;
    }
  }
  const firstX = x + (2 * controlX) / 3;
  const firstY = y + (2 * controlY) / 3;
  const first = `${round(firstX)} ${round(firstY)}`;
  const second = `${round(firstX + endX / 3)} ${round(firstY + endY / 3)}`;
  return `${first} ${second} ${end} c\n`;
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
    } else if (command === LINE) {
      x += readInteger();
      y += readInteger();
      operators.push(`${x} ${y} l\n`);
    } else if (command !== CLOSE) {
      // The command is q. A fill closes each contour, so z needs no operator.
      const controlX = readInteger();
      const controlY = readInteger();
      const endX = readInteger();
      const endY = readInteger();
      operators.push(formatQuadratic(x, y, controlX, controlY, endX, endY));
      x += endX;
      y += endY;
    }
  }
  return operators.join('');
}
