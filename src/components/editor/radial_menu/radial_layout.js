import {TOOLS} from '../../../ink/tools';
import {TOUCH_TARGET} from '../../../theme/tokens';
import {clampToRange} from '../../paper/viewport';

export const DISC_RADIUS = 110;
const TOOL_RADIUS = 74;
const COLOUR_RADIUS = 138;
const COLOUR_ANGLE = Math.PI / 8.5;
const EDGE_MARGIN = 8;
const HIT_RADIUS = 44;

/** Returns the offset from the centre at `angle`, clockwise from the top. */
function getOffset(radius, angle) {
  return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
}

/**
 * Returns `{centre, items}` for a menu as close to `origin` as fits in `bounds`,
 * `{left, top, right, bottom}`. An item has `x` and `y` from the centre, and
 * either a `tool`, a `colour`, or neither for the custom colour.
 */
export function createRadialLayout({origin, bounds, colours}) {
  const discItems = [...TOOLS.map(tool => ({tool})), {}];
  const items = [
    ...discItems.map((item, index) => ({
      ...item,
      ...getOffset(TOOL_RADIUS, (2 * Math.PI * index) / discItems.length),
    })),
    ...colours.map((colour, index) => ({
      colour,
      ...getOffset(
        COLOUR_RADIUS,
        (index - (colours.length - 1) / 2) * COLOUR_ANGLE,
      ),
    })),
  ];
  const getExtent = getDistance =>
    EDGE_MARGIN +
    Math.max(
      DISC_RADIUS,
      ...items.map(item => getDistance(item) + TOUCH_TARGET / 2),
    );
  const sideExtent = getExtent(item => item.x);
  const centre = {
    x: clampToRange(origin.x, [
      bounds.left + sideExtent,
      bounds.right - sideExtent,
    ]),
    y: clampToRange(origin.y, [
      bounds.top + getExtent(item => -item.y),
      bounds.bottom - getExtent(item => item.y),
    ]),
  };
  return {centre, items};
}

/** Returns the item nearest to `point`, or null if none is within reach. */
export function findRadialItem({centre, items}, point) {
  const getDistance = item =>
    Math.hypot(centre.x + item.x - point.x, centre.y + item.y - point.y);
  const nearestItem = items.reduce((nearest, item) =>
    getDistance(item) < getDistance(nearest) ? item : nearest,
  );
  return getDistance(nearestItem) <= HIT_RADIUS ? nearestItem : null;
}
