import {
  PointerType,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue, withDecay} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  readCamera,
  revertPalmSlide,
  setCamera,
  stopCamera,
  toggleZoom,
} from './use_camera';
import {dragPager, releasePager} from './use_pager';
import {clampCamera, getScrollRanges, isZoomed, zoomCamera} from './viewport';

// A resting palm drifts by less than this; `revertPalmSlide` undoes a longer slide.
const PAN_THRESHOLD = 12;
// Two fingers that scroll change their distance by less than this share.
const PINCH_THRESHOLD = 0.06;
const SWIPE_SLOPE = 1.3;
// While zooming out, ink is redrawn smaller at this ratio to bound its bitmaps.
const MAX_OVERSAMPLING = 1.4;

/**
 * Returns the gestures with which fingers scroll, zoom and turn a page. A gesture
 * that overlaps a stylus contact is a palm, and has no effect from then on.
 */
export function useNavigationGestures({
  camera,
  viewport,
  pager,
  stylus,
  isEnabled,
  isInkMode,
  isFingerDrawing,
  onFingerDrag,
}) {
  // 'none', 'scroll' or 'swipe'.
  const panAction = useSharedValue('none');
  const panOrigin = useSharedValue({x: 0, y: 0});
  const isZooming = useSharedValue(false);
  // The stylus's contact count when each gesture began.
  const panContactCount = useSharedValue(0);
  const pinchContactCount = useSharedValue(0);
  const tapContactCount = useSharedValue(0);

  const recordBegin = (contactCount, event) => {
    'worklet';
    const isStylus = isInkMode && event.pointerType === PointerType.STYLUS;
    contactCount.set(
      isStylus || stylus.isDown.get() ? -1 : stylus.contactCount.get(),
    );
  };
  const isFinger = contactCount => {
    'worklet';
    return contactCount.get() === stylus.contactCount.get();
  };

  // In Ink mode on iOS, cancelling the view's touches would cancel the stroke.
  const cancelsTouchesInView = !isInkMode;

  const pan = usePanGesture({
    enabled: isEnabled,
    cancelsTouchesInView,
    minDistance: PAN_THRESHOLD,
    minPointers: isFingerDrawing ? 2 : 1,
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onBegin: event => {
      'worklet';
      recordBegin(panContactCount, event);
      panOrigin.set({x: event.absoluteX, y: event.absoluteY});
      camera.touchOrigin.set(stopCamera(camera));
    },
    onActivate: event => {
      'worklet';
      if (!isFinger(panContactCount)) {
        return;
      }
      // A second finger moves the centroid, so only velocity gives its direction.
      const isOneFinger = event.numberOfPointers === 1;
      const origin = panOrigin.get();
      const dx = isOneFinger ? event.absoluteX - origin.x : event.velocityX;
      const dy = isOneFinger ? event.absoluteY - origin.y : event.velocityY;
      const isSwipe =
        !isZooming.get() &&
        !isZoomed(viewport, camera.scale.get()) &&
        Math.abs(dx) > Math.abs(dy) * SWIPE_SLOPE;
      panAction.set(isSwipe ? 'swipe' : 'scroll');
      if (isOneFinger && isInkMode && event.pointerType === PointerType.TOUCH) {
        scheduleOnRN(onFingerDrag);
      }
    },
    onUpdate: event => {
      'worklet';
      if (!isFinger(panContactCount)) {
        return;
      }
      if (panAction.get() === 'swipe') {
        dragPager(pager, event.changeX);
      } else {
        const {x, y, scale} = readCamera(camera);
        const moved = {x: x + event.changeX, y: y + event.changeY, scale};
        setCamera(camera, clampCamera(viewport, moved));
      }
    },
    onDeactivate: event => {
      'worklet';
      const isCompleted = !event.canceled && isFinger(panContactCount);
      if (panAction.get() === 'swipe') {
        releasePager(pager, isCompleted ? event.velocityX : null);
      } else if (event.canceled) {
        // On Android, the stylus cancels a palm's touch before its first sample.
        revertPalmSlide(camera);
      } else if (isCompleted && !isZooming.get()) {
        const ranges = getScrollRanges(viewport, camera.scale.get());
        camera.x.set(withDecay({velocity: event.velocityX, clamp: ranges.x}));
        camera.y.set(withDecay({velocity: event.velocityY, clamp: ranges.y}));
      }
      panAction.set('none');
    },
    onFinalize: () => {
      'worklet';
      camera.touchOrigin.set(null);
    },
  });

  const pinch = usePinchGesture({
    enabled: isEnabled,
    cancelsTouchesInView,
    onBegin: event => {
      'worklet';
      recordBegin(pinchContactCount, event);
    },
    onUpdate: event => {
      'worklet';
      const isPinch =
        isZooming.get() || Math.abs(event.scale - 1) > PINCH_THRESHOLD;
      if (
        !isPinch ||
        event.numberOfPointers < 2 ||
        !isFinger(pinchContactCount)
      ) {
        return;
      }
      if (panAction.get() === 'swipe') {
        releasePager(pager, null);
        panAction.set('scroll');
      }
      const current = stopCamera(camera);
      const change = isZooming.get() ? event.scaleChange : event.scale;
      const focus = {x: event.focalX, y: event.focalY};
      const next = zoomCamera(viewport, current, current.scale * change, focus);
      isZooming.set(true);
      setCamera(camera, next);
      if (camera.rasterScale.get() > next.scale * MAX_OVERSAMPLING) {
        camera.rasterScale.set(next.scale);
      }
    },
    onDeactivate: () => {
      'worklet';
      isZooming.set(false);
      camera.rasterScale.set(camera.scale.get());
    },
  });

  // Otherwise two taps select a word or leave two dots.
  const doubleTap = useTapGesture({
    cancelsTouchesInView,
    enabled: isEnabled && isInkMode && !isFingerDrawing,
    numberOfTaps: 2,
    maxDuration: 250,
    maxDelay: 250,
    maxDistance: 32,
    onBegin: event => {
      'worklet';
      recordBegin(tapContactCount, event);
    },
    onActivate: event => {
      'worklet';
      if (isFinger(tapContactCount)) {
        toggleZoom(camera, viewport, {x: event.x, y: event.y});
      }
    },
  });

  return [pan, pinch, doubleTap];
}
