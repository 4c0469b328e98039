const SAVE_DELAY_MS = 5 * 1000;
const MAX_SAVE_DELAY_MS = 60 * 1000;
const POLL_INTERVAL_MS = 2 * 60 * 1000;
const MIN_RETRY_DELAY_MS = 5 * 1000;
const MAX_RETRY_DELAY_MS = 15 * 60 * 1000;

/**
 * Decides when `runSync({onProgress})` runs, never twice at once: after a pause
 * in writing, on request, at intervals, and with exponential backoff after it
 * rejects. An error's `retryAfterMs` is the least delay before any further run.
 */
export function createSyncScheduler(runSync) {
  let isStarted = false;
  let isRunning = false;
  let isRunRequested = false;
  let firstSaveTime = null;
  let failureCount = 0;
  let retryAfterTime = 0;
  let timer;

  function scheduleRun(delayMs) {
    clearTimeout(timer);
    if (isStarted && !isRunning) {
      timer = setTimeout(run, Math.max(delayMs, retryAfterTime - Date.now()));
    }
  }

  function getNextDelay() {
    if (failureCount > 0) {
      const delayMs = MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1);
      return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 + Math.random() / 4);
    }
    return firstSaveTime === null ? POLL_INTERVAL_MS : SAVE_DELAY_MS;
  }

  function resetBackoff() {
    failureCount = 0;
  }

  async function run() {
    clearTimeout(timer);
    isRunning = true;
    isRunRequested = false;
    firstSaveTime = null;
    try {
      await runSync({onProgress: resetBackoff});
      resetBackoff();
    } catch (error) {
      failureCount += 1;
      retryAfterTime = Date.now() + (error.retryAfterMs ?? 0);
    }
    isRunning = false;
    if (isRunRequested) {
      requestRun();
    } else {
      scheduleRun(getNextDelay());
    }
  }

  // Not through a timer, which Android suspends as the app enters the background.
  function requestRun() {
    isRunRequested = true;
    if (isStarted && !isRunning && Date.now() >= retryAfterTime) {
      run();
    } else {
      scheduleRun(0);
    }
  }

  return {
    requestRun,

    start() {
      isStarted = true;
      resetBackoff();
      requestRun();
    },

    stop() {
      isStarted = false;
      clearTimeout(timer);
    },

    /** Saves do not shorten a backoff, and postpone a run by a minute at most. */
    notifySave() {
      firstSaveTime ??= Date.now();
      if (failureCount === 0) {
        const deadline = firstSaveTime + MAX_SAVE_DELAY_MS;
        scheduleRun(Math.min(SAVE_DELAY_MS, deadline - Date.now()));
      }
    },
  };
}
