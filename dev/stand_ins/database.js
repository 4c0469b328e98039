import {database} from '../../src/platform/database';
import {toast} from './toast';

const LOCK_NOTICE_DELAY_MS = 1500;

let lockPromise = null;

/** Resolves once this tab holds the lock, which it keeps until it closes. */
function acquireTabLock() {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => toast.show('Close the other Dayleaf tab to continue here.'),
      LOCK_NOTICE_DELAY_MS,
    );
    navigator.locks.request('database', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}

/** The real adapter on op-sqlite's web build, whose files admit one tab. */
export const browserDatabase = {
  async open() {
    lockPromise ??= acquireTabLock();
    await lockPromise;
    return database.open();
  },
};
