// Merges downloaded objects into the journal, and sets aside the unreadable ones.
import {
  getNewerObjectBytes,
  listUnreadableKeys,
  upsertSyncObject,
  upsertUnreadableObject,
} from '../database/repositories/sync_object_repository';
import {isDecodingError} from '../utils/coded_error';
import {mergeObject} from './merge_object';
import {writeAfterStamping} from './stamp_changes';
import {decodeSyncObject} from './sync_object';
import {getStateId} from './sync_record';
import {protectStoredPage} from './undecodable_ink';

async function applyObject(session, {key, bytes}, actorId) {
  let object;
  try {
    object = decodeSyncObject(bytes);
    await protectStoredPage(session, object.records[0], actorId);
  } catch (error) {
    if (!isDecodingError(error)) {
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
  const keys = await database.read(session =>
    listUnreadableKeys(session, 'newerVersion'),
  );
  for (const key of keys) {
    const bytes = await database.read(session =>
      getNewerObjectBytes(session, key),
    );
    await applyObjects(run, [{key, bytes}]);
  }
}
