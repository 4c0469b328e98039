import {
  deleteSyncObjects,
  filterUnknownKeys,
} from '../database/repositories/sync_object_repository';
import {
  getSyncState,
  updateSyncState,
} from '../database/repositories/sync_state_repository';
import {applyObjects} from './apply_objects';
import {refillEmptiedEntries} from './merge_object';
import {writeAfterStamping} from './stamp_changes';

// Also the size of a transaction, and so the most merges that a save waits for.
const DOWNLOAD_BATCH_SIZE = 10;

/** Downloads and merges those of `listedKeys` that the journal has not merged. */
export async function downloadObjects(run, listedKeys) {
  const keys = await run.database.read(session =>
    filterUnknownKeys(session, listedKeys),
  );
  while (keys.length > 0) {
    await run.checkAccess();
    const batch = keys.splice(0, DOWNLOAD_BATCH_SIZE);
    const contents = await run.store.readObjects(batch);
    await applyObjects(
      run,
      batch
        .map((key, index) => ({key, bytes: contents[index]}))
        // Null: superseded and deleted since it was listed.
        .filter(({bytes}) => bytes !== null),
    );
    run.onProgress();
  }
}

/** Merges everything that the store has gained since the stored cursor. */
export async function pullChanges(run) {
  const {database, store} = run;
  let page = {
    cursor: (await database.read(getSyncState)).cursor,
    hasMore: true,
  };
  while (page.hasMore) {
    await run.checkAccess();
    page = await store.listChanges(page.cursor);
    const {keys, deletedKeys, cursor, hasMore} = page;
    await downloadObjects(run, keys);
    await writeAfterStamping(
      run,
      async session => {
        await deleteSyncObjects(session, deletedKeys);
        await updateSyncState(session, {cursor});
        if (!hasMore) {
          await refillEmptiedEntries(session);
        }
      },
      {origin: 'remote'},
    );
  }
}
