import {
  deleteSyncObjects,
  filterUnknownKeys,
  getNewerObjectBytes,
  listNewerObjectKeys,
  upsertSyncObject,
  upsertUnreadableObject,
} from '../database/repositories/sync_object_repository';
import {
  getSyncState,
  updateSyncState,
} from '../database/repositories/sync_state_repository';
import {waitForAll} from '../utils/wait_for_all';
import {mergeObject, refillEmptiedEntries} from './merge_object';
import {decodeSyncObject} from './sync_object';
import {getStateId} from './sync_record';

const DOWNLOAD_BATCH_SIZE = 10;

/** One transaction for each object, so that a save waits for one merge at most. */
async function storeObject({database, actorId}, key, bytes) {
  let object;
  try {
    object = decodeSyncObject(bytes);
  } catch (error) {
    await database.write(
      session =>
        upsertUnreadableObject(session, {key, errorCode: error.code, bytes}),
      {origin: 'derived'},
    );
    return;
  }
  const [record] = object.records;
  const stateId = getStateId(record);
  await database.write(
    async session => {
      await mergeObject(session, object, actorId);
      await upsertSyncObject(session, key, {...record, stateId});
    },
    {origin: 'remote'},
  );
}

async function downloadObjects(run, listedObjects) {
  const unknownKeys = new Set(
    await run.database.read(session =>
      filterUnknownKeys(
        session,
        listedObjects.map(({key}) => key),
      ),
    ),
  );
  const objects = listedObjects.filter(({key}) => unknownKeys.has(key));
  while (objects.length > 0) {
    await run.checkAccess();
    const batch = objects.splice(0, DOWNLOAD_BATCH_SIZE);
    const contents = await waitForAll(batch.map(object => object.read()));
    for (const [index, bytes] of contents.entries()) {
      // Null: superseded and deleted since it was listed.
      if (bytes !== null) {
        await storeObject(run, batch[index].key, bytes);
      }
    }
    run.onProgress();
  }
}

/** Merges the objects that an earlier release of the app could not read. */
export async function retryNewerObjects(run) {
  for (const key of await run.database.read(listNewerObjectKeys)) {
    const bytes = await run.database.read(session =>
      getNewerObjectBytes(session, key),
    );
    await storeObject(run, key, bytes);
  }
}

/** Merges everything that the store has gained since the stored cursor. */
export async function pullChanges(run) {
  const {database, store, actorId} = run;
  let page = {
    cursor: (await database.read(getSyncState)).cursor,
    hasMore: true,
  };
  while (page.hasMore) {
    await run.checkAccess();
    page = await store.listChanges(page.cursor);
    const {objects, deletedKeys, cursor, hasMore} = page;
    await downloadObjects(run, objects);
    await database.write(
      async session => {
        await deleteSyncObjects(session, deletedKeys);
        await updateSyncState(session, {cursor});
        if (!hasMore) {
          await refillEmptiedEntries(session, actorId);
        }
      },
      {origin: 'remote'},
    );
  }
}
