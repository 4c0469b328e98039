import {getPrompt} from '../database/repositories/prompt_repository';
import {
  deleteSyncObjects,
  listSupersededKeys,
  upsertSyncObject,
} from '../database/repositories/sync_object_repository';
import {
  getSyncHeader,
  listChildSyncHeaders,
  listSyncHeadersToUpload,
} from '../database/repositories/sync_record_repository';
import {readRecord} from './record_storage';
import {stampAllChanges} from './stamp_changes';
import {encodeSyncObject, findEntryRecord} from './sync_object';

const BATCH_SIZE = 10;

async function listRelatedHeaders(session, {type, id, entryId, isDeleted}) {
  if (isDeleted) {
    return type === 'entry' ? listChildSyncHeaders(session, id) : [];
  }
  return entryId
    ? [await getSyncHeader(session, {type: 'entry', id: entryId})]
    : [];
}

async function readObject(session, header) {
  const records = [await readRecord(session, header)];
  for (const relatedHeader of await listRelatedHeaders(session, header)) {
    records.push(await readRecord(session, relatedHeader));
  }
  const promptId = findEntryRecord(records)?.value?.promptId;
  return {
    records,
    prompt: promptId ? await getPrompt(session, promptId) : null,
  };
}

async function readUploads(session, actorId) {
  await stampAllChanges(session, actorId);
  const uploads = [];
  for (const header of await listSyncHeadersToUpload(session, BATCH_SIZE)) {
    uploads.push({header, object: await readObject(session, header)});
  }
  return uploads;
}

async function uploadObjects({database, store}, uploads) {
  const keys = await store.saveObjects(
    uploads.map(({header, object}) => ({
      name: header.stateId,
      bytes: encodeSyncObject(object),
    })),
  );
  await database.write(
    async session => {
      for (const [index, key] of keys.entries()) {
        await upsertSyncObject(session, key, uploads[index].header);
      }
    },
    {origin: 'derived'},
  );
}

async function deleteSupersededObjects({database, store, checkAccess}) {
  const listKeys = () =>
    database.read(session => listSupersededKeys(session, BATCH_SIZE));
  for (let keys = await listKeys(); keys.length > 0; keys = await listKeys()) {
    await checkAccess();
    await store.deleteObjects(keys);
    await database.write(session => deleteSyncObjects(session, keys), {
      origin: 'derived',
    });
  }
}

/** Uploads each state that the store lacks, and deletes the objects that those supersede. */
export async function pushChanges(run) {
  const uploadedIds = new Set();
  for (;;) {
    await deleteSupersededObjects(run);
    const uploads = await run.database.write(
      session => readUploads(session, run.actorId),
      {origin: 'derived'},
    );
    // A page that is being written on is dirty again after every upload. The
    // run that its saves have scheduled takes it.
    if (uploads.every(({header}) => uploadedIds.has(header.id))) {
      return;
    }
    await run.checkAccess();
    await uploadObjects(run, uploads);
    uploads.forEach(({header}) => uploadedIds.add(header.id));
    run.onProgress();
  }
}
