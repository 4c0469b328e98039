/** Adds `listeners`, keyed by event type. Returns a function that removes them. */
export function addCaptureListeners(target, listeners) {
  const controller = new AbortController();
  for (const [type, listener] of Object.entries(listeners)) {
    target.addEventListener(type, listener, {
      capture: true,
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}

/** Makes gesture-handler abandon the pointer of a pointerdown event. */
export function cancelPointer({target, pointerId, pointerType}) {
  target.dispatchEvent(
    new PointerEvent('pointercancel', {bubbles: true, pointerId, pointerType}),
  );
}
