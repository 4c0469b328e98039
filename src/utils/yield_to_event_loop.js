/** Resolves after pending input events and timers have run. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
