import {CodedError} from '../utils/coded_error';
import {yieldToEventLoop} from '../utils/yield_to_event_loop';

const TIME_SLICE_MS = 50;

/**
 * Returns the handle of a long task. The task awaits `checkpoint` between small
 * steps; once a time slice it reports `onProgress(fraction)` and lets the
 * interface run. After `cancel`, `checkpoint` rejects with code 'cancelled'.
 */
export function createJob(onProgress = () => {}) {
  let isCancelled = false;
  let progress = 0;
  let sliceStartTime = performance.now();

  return {
    cancel() {
      isCancelled = true;
    },

    async checkpoint(fraction = progress) {
      progress = fraction;
      if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
        onProgress(progress);
        await yieldToEventLoop();
        sliceStartTime = performance.now();
      }
      if (isCancelled) {
        throw new CodedError('cancelled', 'The job was cancelled');
      }
    },
  };
}
