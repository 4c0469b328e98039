import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {PixelRatio} from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';

import {isShallowEqual} from './is_shallow_equal';
import {
  clampCamera,
  getRenderRegion,
  getScrollRanges,
  isZoomed,
  zoomCamera,
} from './viewport';

const TRANSITION = {duration: 220};
const DOUBLE_TAP_ZOOM = 2.5;
const SCROLL_STEP_SHARE = 0.8;
// A touch that has moved the page further than this was meant to.
const MAX_PALM_SLIDE = 96;

export function readCamera(camera) {
  'worklet';
  return {x: camera.x.get(), y: camera.y.get(), scale: camera.scale.get()};
}

/** Moves the camera at once, which also stops its animations. */
export function setCamera(camera, {x, y, scale}) {
  'worklet';
  camera.x.set(x);
  camera.y.set(y);
  camera.scale.set(scale);
}

/** Stops the camera where it is, and returns its position. */
export function stopCamera(camera) {
  'worklet';
  const position = readCamera(camera);
  setCamera(camera, position);
  return position;
}

/**
 * Stops the camera and returns its position. If a touch that is still down has
 * moved it a little, that was a palm settling, and the movement is reverted.
 */
export function revertPalmSlide(camera) {
  'worklet';
  const current = stopCamera(camera);
  const origin = camera.touchOrigin.get();
  camera.touchOrigin.set(null);
  if (
    origin === null ||
    Math.hypot(current.x - origin.x, current.y - origin.y) > MAX_PALM_SLIDE
  ) {
    return current;
  }
  setCamera(camera, origin);
  camera.rasterScale.set(origin.scale);
  return origin;
}

/** Animates between the fitted page and a zoom about the view point `focus`. */
export function toggleZoom(camera, viewport, focus) {
  'worklet';
  const current = readCamera(camera);
  const zoom = isZoomed(viewport, current.scale) ? 1 : DOUBLE_TAP_ZOOM;
  const target = zoomCamera(viewport, current, viewport.fitScale * zoom, focus);
  const {scale, rasterScale} = camera;
  rasterScale.set(Math.min(current.scale, target.scale));
  camera.x.set(withTiming(target.x, TRANSITION));
  camera.y.set(withTiming(target.y, TRANSITION));
  scale.set(
    withTiming(target.scale, TRANSITION, isFinished => {
      'worklet';
      rasterScale.set(isFinished ? target.scale : scale.get());
    }),
  );
}

/** Scrolls down by most of the view's height, or from the end back to the top. */
export function stepScroll(camera, viewport) {
  'worklet';
  const {y, scale} = readCamera(camera);
  const {height, topInset, bottomInset} = viewport;
  const [endY, startY] = getScrollRanges(viewport, scale).y;
  const step = (height - topInset - bottomInset) * SCROLL_STEP_SHARE;
  const targetY = y - endY < 1 ? startY : Math.max(endY, y - step);
  camera.y.set(withTiming(targetY, TRANSITION));
}

/** Scrolls as little as puts page rows `top` to `bottom` between the insets. */
export function revealRows(camera, viewport, top, bottom) {
  'worklet';
  const {x, y, scale} = readCamera(camera);
  const highestY = viewport.height - viewport.bottomInset - bottom * scale;
  const lowestY = viewport.topInset - top * scale;
  const target = clampCamera(viewport, {
    x,
    y: Math.min(highestY, Math.max(lowestY, y)),
    scale,
  });
  if (target.y !== y) {
    camera.y.set(withTiming(target.y, TRANSITION));
  }
}

/** Keeps the same page row at the top inset. A new width resets the zoom. */
function refitCamera(camera, previousViewport, viewport) {
  'worklet';
  const current = readCamera(camera);
  const scale =
    previousViewport.fitScale === viewport.fitScale
      ? current.scale
      : viewport.fitScale;
  const topRow = (previousViewport.topInset - current.y) / current.scale;
  const y = viewport.topInset - topRow * scale;
  setCamera(camera, clampCamera(viewport, {x: current.x, y, scale}));
  camera.rasterScale.set(scale);
  camera.touchOrigin.set(null);
}

/**
 * Holds one page's scroll and zoom in shared values. Returns them as `camera`,
 * the page's animated style, and the `region` of the page to draw. Ink is drawn
 * at `camera.rasterScale`, which catches up with `camera.scale` after a zoom.
 */
export function useCamera(viewport) {
  const [initial] = useState(() =>
    clampCamera(viewport, {x: 0, y: Infinity, scale: viewport.fitScale}),
  );
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);
  const rasterScale = useSharedValue(initial.scale);
  // The position when the touch that is down began, or null.
  const touchOrigin = useSharedValue(null);
  const camera = useMemo(
    () => ({x, y, scale, rasterScale, touchOrigin}),
    [x, y, scale, rasterScale, touchOrigin],
  );
  const [initialRegion] = useState(() =>
    getRenderRegion(viewport, initial, initial.scale),
  );
  const [region, setRegion] = useState(initialRegion);

  const previousViewportRef = useRef(viewport);
  useLayoutEffect(() => {
    const previous = previousViewportRef.current;
    previousViewportRef.current = viewport;
    if (previous !== viewport) {
      scheduleOnUI(refitCamera, camera, previous, viewport);
    }
  }, [camera, viewport]);

  useAnimatedReaction(
    () =>
      getRenderRegion(
        viewport,
        {x: x.get(), y: y.get(), scale: scale.get()},
        rasterScale.get(),
      ),
    (next, previous) => {
      if (!isShallowEqual(next, previous ?? initialRegion)) {
        scheduleOnRN(setRegion, next);
      }
    },
  );

  // Whole pixels keep the ink's bitmaps sharp.
  const pixelRatio = PixelRatio.get();
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: Math.round(x.get() * pixelRatio) / pixelRatio},
      {translateY: Math.round(y.get() * pixelRatio) / pixelRatio},
      {scale: scale.get()},
    ],
  }));

  return {camera, pageStyle, region};
}
