import {fromByteArray, toByteArray} from 'base64-js';
import {CodedError} from '../../../src/utils/coded_error';
import {readStoredJson} from '../../../src/utils/stored_json';

const CURSOR_LENGTH = 10;

/**
 * One account's objects and change feed: a SyncStore without `connect`, kept in
 * `storage` under `prefix`. With `allowsDuplicateNames` it stores each upload
 * under a new key, as Drive does; without, the name is the key, as in CloudKit.
 */
export function createFakeCloud({
  storage,
  prefix = 'cloud',
  pageSize = 50,
  allowsDuplicateNames = false,
}) {
  let feedPromise;

  /** `changes` holds the latest change of each key, oldest first. */
  function loadFeed() {
    feedPromise ??= readStoredJson(storage, prefix).then(stored => ({
      sequence: 0,
      oldestCursor: 0,
      ...stored,
      changes: new Map(stored?.changes),
    }));
    return feedPromise;
  }

  function saveFeed(feed) {
    const changes = [...feed.changes];
    return storage.setItem(prefix, JSON.stringify({...feed, changes}));
  }

  function appendChange(feed, key, isDeleted) {
    feed.sequence += 1;
    feed.changes.delete(key);
    feed.changes.set(key, {sequence: feed.sequence, isDeleted});
  }

  const isStored = (feed, key) => feed.changes.get(key)?.isDeleted === false;
  const formatSequence = sequence => `${sequence}`.padStart(CURSOR_LENGTH, '0');

  async function readObject(key) {
    const base64 = await storage.getItem(`${prefix}/${key}`);
    return base64 === null ? null : toByteArray(base64);
  }

  return {
    readObject,
    readObjects: keys => Promise.all(keys.map(readObject)),

    async listKeys() {
      const feed = await loadFeed();
      return [...feed.changes.keys()].filter(key => isStored(feed, key));
    },

    async getLatestCursor() {
      return formatSequence((await loadFeed()).sequence);
    },

    async expireCursors() {
      const feed = await loadFeed();
      feed.sequence += 1;
      feed.oldestCursor = feed.sequence;
      [...feed.changes].forEach(([key, {isDeleted}]) =>
        appendChange(feed, key, isDeleted),
      );
      await saveFeed(feed);
    },

    async listChanges(cursor) {
      const feed = await loadFeed();
      if (cursor !== null && Number(cursor) < feed.oldestCursor) {
        throw new CodedError('cursorExpired', `cursor ${cursor} has expired`);
      }
      const changes = [...feed.changes].filter(
        ([, {sequence}]) => sequence > Number(cursor),
      );
      const page = changes.slice(0, pageSize);
      const keys = page.map(([key]) => key);
      const hasMore = changes.length > pageSize;
      return {
        keys: keys.filter(key => isStored(feed, key)),
        deletedKeys: keys.filter(key => !isStored(feed, key)),
        cursor: formatSequence(
          hasMore ? page[pageSize - 1][1].sequence : feed.sequence,
        ),
        hasMore,
      };
    },

    async saveObjects(objects) {
      const feed = await loadFeed();
      const keys = [];
      for (const {name, bytes} of objects) {
        feed.sequence += 1;
        const key = allowsDuplicateNames ? formatSequence(feed.sequence) : name;
        if (!isStored(feed, key)) {
          await storage.setItem(`${prefix}/${key}`, fromByteArray(bytes));
          appendChange(feed, key, false);
        }
        keys.push(key);
      }
      await saveFeed(feed);
      return keys;
    },

    async deleteObjects(keys) {
      const feed = await loadFeed();
      for (const key of keys.filter(other => isStored(feed, other))) {
        appendChange(feed, key, true);
        await storage.removeItem(`${prefix}/${key}`);
      }
      await saveFeed(feed);
    },
  };
}
