// Merges downloaded objects into the journal, and sets aside the unreadable ones.
import {
  getPageMetadata,
  hasStrokesBlob,
} from '../database/repositories/page_repository';
import {
  getNewerObjectBytes,
  listNewerObjectKeys,
  queueDeferredUploads,
  upsertSyncObject,
  upsertUnreadableObject,
} from '../database/repositories/sync_object_repository';
import {decodeStrokes} from '../ink/codec';
import {mergeObject} from './merge_object';
import {writeAfterStamping} from './stamp_changes';
import {decodeSyncObject} from './sync_object';
import {getStateId} from './sync_record';

/** Decodes `bytes`, and also the ink in them if it could replace a stored page's. */
async function decodeObject(session, bytes) {
  const object = decodeSyncObject(bytes);
  const [{type, id, value}] = object.records;
  if (
    type === 'page' &&
    value &&
    (await getPageMetadata(session, id)) &&
    !(await hasStrokesBlob(session, id, value.strokesBlob))
  ) {
    decodeStrokes(value.strokesBlob);
  }
  return object;
}

async function applyObject(session, {key, bytes}, actorId) {
  let object;
  try {
    object = await decodeObject(session, bytes);
  } catch (error) {
    if (error.code !== 'corrupt' && error.code !== 'newerVersion') {
      throw error;
    }
    await upsertUnreadableObject(session, {key, errorCode: error.code, bytes});
    return;
  }
  const [record] = object.records;
  await mergeObject(session, object, actorId);
  await upsertSyncObject(session, key, {
    ...record,
    stateId: getStateId(record),
  });
}

/** Merges `objects`, each `{key, bytes}`, in one transaction. */
export function applyObjects(run, objects) {
  return writeAfterStamping(
    run,
    async session => {
      for (const object of objects) {
        await applyObject(session, object, run.actorId);
      }
    },
    {origin: 'remote'},
  );
}

/** Merges the objects that an earlier release of the app could not read. */
export async function retryNewerObjects(run) {
  const {database} = run;
  for (const key of await database.read(listNewerObjectKeys)) {
    const bytes = await database.read(session =>
      getNewerObjectBytes(session, key),
    );
    await applyObjects(run, [{key, bytes}]);
  }
  await database.write(queueDeferredUploads, {origin: 'derived'});
}
