import {database} from '../../src/platform/database';
import {toast} from './toast';

const LOCK_NOTICE_DELAY_MS = 1500;
const FILE_POLL_INTERVAL_MS = 50;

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

/**
 * Resolves once no worker holds a file under `handle`. The previous page's
 * worker can outlive its tab lock, and SQLite deletes its file pool when it
 * fails to acquire it.
 */
async function waitForFileRelease(handle) {
  if (handle.kind === 'directory') {
    for await (const child of handle.values()) {
      await waitForFileRelease(child);
    }
    return;
  }
  try {
    await (await handle.createWritable()).abort();
  } catch (error) {
    if (error.name !== 'NoModificationAllowedError') {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, FILE_POLL_INTERVAL_MS));
    await waitForFileRelease(handle);
  }
}

async function acquireFiles() {
  await acquireTabLock();
  await waitForFileRelease(await navigator.storage.getDirectory());
}

/** The real adapter on op-sqlite's web build, whose files admit one tab. */
export const browserDatabase = {
  async open() {
    lockPromise ??= acquireFiles();
    await lockPromise;
    return database.open();
  },
};
