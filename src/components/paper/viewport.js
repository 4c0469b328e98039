// A camera is `{x, y, scale}`: the position of the page's top left corner in the
// view, and view points per page point. A viewport is what createViewport returns.
import {alignBounds} from '../../ink/bounds';
import {TILE_SIZE} from '../../ink/page_ink';
import {COMPACT_WIDTH} from '../../theme/tokens';

const MAX_FIT_SCALE = 1.5;
const MAX_ZOOM = 5;
const REGULAR_GUTTER = 26;
const MIN_SCROLL_RANGE = 120;
// The last line can be scrolled up by this share of the view, for the hand.
const TRAILING_SPACE_SHARE = 0.3;
const MAX_SVG_SIZE = 300;

export function getGutter(viewSize) {
  return viewSize.width < COMPACT_WIDTH ? 0 : REGULAR_GUTTER;
}

export function createViewport({viewSize, insets, pageWidth, pageHeight}) {
  const gutter = getGutter(viewSize);
  const fitScale = Math.min(
    MAX_FIT_SCALE,
    (viewSize.width - 2 * gutter) / pageWidth,
  );
  return {
    width: viewSize.width,
    height: viewSize.height,
    topInset: insets.top,
    bottomInset: insets.bottom,
    gutter,
    pageWidth,
    pageHeight,
    fitScale,
    maximumScale: Math.max(1, fitScale) * MAX_ZOOM,
  };
}

/** Returns the lowest page row above the bottom inset, before any scrolling. */
export function getLastUncoveredRow({height, topInset, bottomInset, fitScale}) {
  return (height - topInset - bottomInset) / fitScale;
}

export function clampToRange(value, [minimum, maximum]) {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the `[minimum, maximum]` of the camera's x and y at `scale`. */
export function getScrollRanges(viewport, scale) {
  'worklet';
  const {width, height, topInset, bottomInset, gutter} = viewport;
  const spareWidth = width - viewport.pageWidth * scale;
  const lowestBottom = (height - bottomInset) * (1 - TRAILING_SPACE_SHARE);
  return {
    x:
      spareWidth >= 2 * gutter
        ? [spareWidth / 2, spareWidth / 2]
        : [spareWidth - gutter, gutter],
    y: [
      Math.min(
        topInset - MIN_SCROLL_RANGE,
        lowestBottom - viewport.pageHeight * scale,
      ),
      topInset,
    ],
  };
}

export function clampCamera(viewport, {x, y, scale}) {
  'worklet';
  const ranges = getScrollRanges(viewport, scale);
  return {x: clampToRange(x, ranges.x), y: clampToRange(y, ranges.y), scale};
}

/** Returns `camera` at `targetScale`, with the view point `focus` unmoved. */
export function zoomCamera(viewport, camera, targetScale, focus) {
  'worklet';
  const scale = clampToRange(targetScale, [
    viewport.fitScale,
    viewport.maximumScale,
  ]);
  const ratio = scale / camera.scale;
  return clampCamera(viewport, {
    x: focus.x - (focus.x - camera.x) * ratio,
    y: focus.y - (focus.y - camera.y) * ratio,
    scale,
  });
}

export function isZoomed(viewport, scale) {
  'worklet';
  return scale > viewport.fitScale * 1.02;
}

/** Returns the view's bounds in page points. */
export function getVisibleBounds(viewport, {x, y, scale}) {
  'worklet';
  return {
    left: -x / scale,
    top: -y / scale,
    right: (viewport.width - x) / scale,
    bottom: (viewport.height - y) / scale,
  };
}

/**
 * Returns the part of the page to draw, in page points: the visible part and a
 * margin, in whole squares of `step`. One Svg draws each square at `rasterScale`.
 */
export function getRenderRegion(viewport, camera, rasterScale) {
  'worklet';
  const step =
    TILE_SIZE /
    2 **
      Math.max(
        0,
        Math.ceil(Math.log2((TILE_SIZE * rasterScale) / MAX_SVG_SIZE)),
      );
  const visible = getVisibleBounds(viewport, camera);
  const {left, top, right, bottom} = alignBounds(
    {
      left: Math.max(0, visible.left - step / 2),
      top: Math.max(0, visible.top - step),
      right: Math.min(viewport.pageWidth, visible.right + step / 2),
      bottom: Math.min(viewport.pageHeight, visible.bottom + step),
    },
    step,
  );
  return {left, top, right, bottom, step, rasterScale};
}
