import {addCaptureListeners, cancelPointer} from './dom_events';

const LONG_PRESS_DELAY_MS = 450;
const LONG_PRESS_TOLERANCE = 10;

function blockEvent(event) {
  event.preventDefault();
  event.stopPropagation();
}

/** Releasing a long press clicks whatever is under it, including the new menu. */
function blockEventsUntilNextInput() {
  const removeListeners = addCaptureListeners(window, {
    mousedown: blockEvent,
    click: blockEvent,
    contextmenu: blockEvent,
    pointerdown: () => removeListeners(),
    keydown: () => removeListeners(),
  });
}

/** Calls `openMenu` with the element's bounds on a click. Returns the cleanup. */
export function addPressTrigger(element, openMenu) {
  return addCaptureListeners(element, {
    click(event) {
      blockEvent(event);
      openMenu(element.getBoundingClientRect());
    },
  });
}

/** Calls `openMenu` at the pointer on a long press or a right click. */
export function addLongPressTrigger(element, openMenu) {
  let downEvent = null;
  let timer = null;
  const cancelTimer = () => clearTimeout(timer);

  function openAtPointer({clientX, clientY}) {
    cancelTimer();
    blockEventsUntilNextInput();
    openMenu(new DOMRect(clientX, clientY, 0, 0));
  }

  const removeListeners = addCaptureListeners(element, {
    pointerdown(event) {
      cancelTimer();
      downEvent = event;
      timer = setTimeout(() => {
        cancelPointer(event);
        openAtPointer(event);
      }, LONG_PRESS_DELAY_MS);
    },
    pointermove({x, y}) {
      if (
        downEvent &&
        Math.hypot(x - downEvent.x, y - downEvent.y) > LONG_PRESS_TOLERANCE
      ) {
        cancelTimer();
      }
    },
    pointerup: cancelTimer,
    pointercancel: cancelTimer,
    pointerleave: event => event.target === element && cancelTimer(),
    contextmenu(event) {
      blockEvent(event);
      openAtPointer(event);
    },
  });
  return () => {
    cancelTimer();
    removeListeners();
  };
}
