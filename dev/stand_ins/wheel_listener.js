import {addCaptureListeners} from './dom_events';

function dispatchTrackpadEvent({target, clientX, clientY}, deltaX, deltaY) {
  const init = {bubbles: true, clientX, clientY, deltaX, deltaY};
  const event = new WheelEvent('wheel', init);
  Object.defineProperty(event, 'wheelDeltaY', {value: 1});
  target.dispatchEvent(event);
}

/**
 * Makes a wheel or trackpad over `element` scroll the page. Gesture-handler's web
 * pan ignores a `wheelDeltaY` that is a multiple of 120, takes its first event
 * as the origin, and moves against the scroll. Returns the listener's remover.
 */
export function addWheelListener(element) {
  return addCaptureListeners(element, {
    wheel(event) {
      if (event.isTrusted) {
        event.stopPropagation();
        dispatchTrackpadEvent(event, 0, 0);
        dispatchTrackpadEvent(event, -event.deltaX, -event.deltaY);
      }
    },
  });
}
