import {addCaptureListeners, cancelPointer} from './dom_events';

const MIDDLE_BUTTON = 1;
const ERASER_BUTTON = 5;

function isStylusEvent(event) {
  return (
    event.pointerType === 'pen' ||
    (event.pointerType === 'mouse' && !event.shiftKey)
  );
}

/**
 * Turns pen and mouse events on `element` into StylusView's events, and keeps
 * them from its children, along with any touch that overlaps a stroke. Returns
 * a function that removes the listeners.
 */
export function addStylusListeners(element, getHandlers) {
  const forwardedTouches = new Map();
  const blockedPointerIds = new Set();
  const blockedTouchIds = new Set();
  let stroke = null;

  function getPosition(event, bounds = element.getBoundingClientRect()) {
    return {x: event.clientX - bounds.left, y: event.clientY - bounds.top};
  }

  /** Emits the events that the stroke has collected since the last call. */
  function emitSamples(phase) {
    const {events, predictedEvents, isEraser, frameRequest} = stroke;
    cancelAnimationFrame(frameRequest);
    stroke = {...stroke, events: [], predictedEvents: [], frameRequest: null};
    const bounds = element.getBoundingClientRect();
    const createSample = event => ({
      ...getPosition(event, bounds),
      pressure: event.pressure,
      t: event.timeStamp,
    });
    getHandlers().onSamples?.({
      phase,
      samples: events.map(createSample),
      predictedSamples: predictedEvents.map(createSample),
      isEraser,
    });
  }

  function finishStroke(phase) {
    emitSamples(phase);
    stroke = null;
  }

  function beginStroke(event) {
    forwardedTouches.forEach(downEvent => {
      cancelPointer(downEvent);
      blockedPointerIds.add(downEvent.pointerId);
    });
    stroke = {
      pointerId: event.pointerId,
      isEraser: event.button === ERASER_BUTTON,
      events: [event],
      predictedEvents: [],
      frameRequest: null,
    };
    emitSamples('begin');
  }

  // A device delivers the samples to JavaScript once a frame.
  function handleStrokeMove(event) {
    if (event.pointerId !== stroke?.pointerId) {
      return;
    }
    event.stopPropagation();
    const coalescedEvents = event.getCoalescedEvents();
    stroke.events.push(
      ...(coalescedEvents.length > 0 ? coalescedEvents : [event]),
    );
    stroke.predictedEvents = event.getPredictedEvents();
    stroke.frameRequest ??= requestAnimationFrame(() => emitSamples('move'));
  }

  function handleStrokeEnd(event) {
    if (event.pointerId === stroke?.pointerId) {
      event.stopPropagation();
      finishStroke(event.type === 'pointerup' ? 'end' : 'cancel');
    }
  }

  function handlePointerDown(event) {
    blockedPointerIds.delete(event.pointerId);
    if (!stroke && !isStylusEvent(event)) {
      forwardedTouches.set(event.pointerId, event);
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    if (!stroke && event.button === MIDDLE_BUTTON) {
      getHandlers().onDoubleTap?.({
        ...getPosition(event),
        action: 'switchEraser',
      });
    } else if (!stroke && [0, ERASER_BUTTON].includes(event.button)) {
      beginStroke(event);
      return;
    }
    blockedPointerIds.add(event.pointerId);
  }

  function handlePointerMove(event) {
    if (blockedPointerIds.has(event.pointerId) || isStylusEvent(event)) {
      event.stopPropagation();
    }
  }

  function handlePointerEnd(event) {
    forwardedTouches.delete(event.pointerId);
    if (blockedPointerIds.delete(event.pointerId)) {
      event.stopPropagation();
    }
  }

  function handleContextMenu(event) {
    event.preventDefault();
    if (event.pointerType !== 'touch') {
      getHandlers().onSqueeze?.({...getPosition(event), action: 'showPalette'});
    }
  }

  // React Native's responder system listens to touch events, not pointer events.
  function handleTouchStart(event) {
    for (const {identifier} of event.changedTouches) {
      blockedTouchIds[stroke ? 'add' : 'delete'](identifier);
    }
    if (stroke) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  function handleTouchChange(event) {
    const touches = [...event.changedTouches];
    if (touches.every(({identifier}) => blockedTouchIds.has(identifier))) {
      event.stopPropagation();
    }
  }

  const removeListeners = addCaptureListeners(element, {
    pointerdown: handlePointerDown,
    pointermove: handlePointerMove,
    pointerup: handlePointerEnd,
    pointercancel: handlePointerEnd,
    contextmenu: handleContextMenu,
    touchstart: handleTouchStart,
    touchmove: handleTouchChange,
    touchend: handleTouchChange,
    touchcancel: handleTouchChange,
  });
  // A stroke continues outside `element`, and nothing else receives its events.
  const removeStrokeListeners = addCaptureListeners(window, {
    pointermove: handleStrokeMove,
    pointerup: handleStrokeEnd,
    pointercancel: handleStrokeEnd,
  });
  return () => {
    removeListeners();
    removeStrokeListeners();
    if (stroke) {
      finishStroke('cancel');
    }
  };
}
