import {traceCentreline} from './centreline';
import {UNITS_PER_POINT} from './stroke';

const {round} = Math;

const MODULUS = 2147483647;
const STREAK_LENGTH = 2.2 * UNITS_PER_POINT;
// The area of a stroke, in square units, that holds one streak.
const AREA_PER_STREAK = 0.9 * UNITS_PER_POINT * UNITS_PER_POINT;
const MIN_THICKNESS = 0.12 * UNITS_PER_POINT;
const THICKNESS_PER_PRESSURE = 1.15 * UNITS_PER_POINT;
// Bounds the work for a curve between two distant samples.
const MAX_STREAKS_PER_CURVE = 400;

/**
 * Returns SVG path data, in 1/32 pt, for the graphite along `nodes`: thin
 * triangular streaks in the direction of movement, which thicken with pressure.
 * Each curve seeds its streaks from its own position, so the grain is the same
 * on every draw.
 */
export function createGrainPath(nodes) {
  const commands = [];
  let state = 1;

  // The Park-Miller generator; returns a number from -1 to 1.
  function getNextRandom() {
    state = (state * 48271) % MODULUS;
    return (state / MODULUS) * 2 - 1;
  }

  traceCentreline(nodes, (start, control, end) => {
    const {radius, pressure} = control;
    state = (Math.abs(round(control.x * 7919 + control.y * 104729)) % 1e9) + 1;
    const chord = Math.hypot(end.x - start.x, end.y - start.y);
    const area = 2 * radius * (chord || 4 * radius);
    const streakCount = Math.min(
      MAX_STREAKS_PER_CURVE,
      round(area / AREA_PER_STREAK + getNextRandom() / 2),
    );
    const heading = Math.atan2(end.y - start.y, end.x - start.x);
    const halfLength = Math.min(STREAK_LENGTH / 2, radius * 1.5);
    const thickness = Math.min(
      radius * 1.4,
      MIN_THICKNESS + THICKNESS_PER_PRESSURE * pressure,
    );
    for (let index = 0; index < streakCount; index++) {
      const t = (index + 0.5 + getNextRandom() / 2) / streakCount;
      const startWeight = (1 - t) * (1 - t);
      const endWeight = t * t;
      const controlWeight = 1 - startWeight - endWeight;
      const angle = heading + getNextRandom() * 0.35;
      const alongX = Math.cos(angle);
      const alongY = Math.sin(angle);
      const offset = getNextRandom() * (radius - thickness / 3) - thickness / 2;
      const x =
        start.x * startWeight + control.x * controlWeight + end.x * endWeight;
      const y =
        start.y * startWeight + control.y * controlWeight + end.y * endWeight;
      const halfX = round(alongX * halfLength);
      const halfY = round(alongY * halfLength);
      const apexX = round(-alongY * thickness);
      const apexY = round(alongX * thickness);
      const firstX = round(x - alongY * offset) - halfX;
      const firstY = round(y + alongX * offset) - halfY;
      commands.push(
        `M${firstX} ${firstY}l${2 * halfX} ${2 * halfY}`,
        `l${apexX - halfX} ${apexY - halfY}z`,
      );
    }
  });
  return commands.join('');
}
