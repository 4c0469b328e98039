const MODULUS = 2147483647;
// The cosine of the turn beyond which the pen stops and reverses.
const CUSP_COSINE = -0.3;

/** Returns a seeded generator of numbers from 0 to 1 (Park-Miller). */
export function createRandom(seed) {
  let state = ((Math.abs(Math.trunc(seed)) * 7919) % (MODULUS - 1)) + 1;
  const getNextRandom = () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  // The first value of a small seed is close to 0.
  getNextRandom();
  return getNextRandom;
}

function interpolate(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

function getTurnCosine(previous, point, next) {
  return Math.cos(
    Math.atan2(next.y - point.y, next.x - point.x) -
      Math.atan2(point.y - previous.y, point.x - previous.x),
  );
}

/** One pass of Chaikin's corner cutting that keeps ends and cusps. */
function roundCorners(points) {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous &&
      next &&
      getTurnCosine(previous, point, next) > CUSP_COSINE
      ? [interpolate(point, previous, 0.25), interpolate(point, next, 0.25)]
      : [point];
  });
}

/**
 * Returns the `{x, y, pressure, t}` samples of a pen that follows `polyline` at
 * about `speed` points a second. It slows in tight curves, presses harder on
 * downstrokes, and lands and lifts lightly.
 */
export function samplePenMovement(polyline, {random, sampleRate, speed}) {
  const path = roundCorners(roundCorners(polyline));
  const interval = 1000 / sampleRate;
  const basePressure = 0.36 + random() * 0.12;
  const samples = [];
  let pressure = basePressure * 0.7;
  let elapsed = 0;
  const addSample = position =>
    samples.push({...position, pressure, t: samples.length * interval});

  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1];
    const to = path[index];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    // Curves have short segments, so this spends more time in them.
    const duration = ((0.6 * length + 0.4 * Math.sqrt(length)) / speed) * 1000;
    const target = basePressure + (0.22 * (to.y - from.y)) / (length || 1);
    while (samples.length * interval < elapsed + duration) {
      pressure += (target - pressure) * Math.min(1, interval / 25);
      addSample(
        interpolate(from, to, (samples.length * interval - elapsed) / duration),
      );
    }
    elapsed += duration;
  }
  pressure *= 0.4;
  addSample(path[path.length - 1]);
  return samples;
}
