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
import {writeAfterStamping} from './stamp_changes';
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

async function readUploads(session, excludedIds) {
  const headers = await listSyncHeadersToUpload(session, {
    limit: BATCH_SIZE,
    excludedIds,
  });
  const uploads = [];
  for (const header of headers) {
    uploads.push({header, object: await readObject(session, header)});
  }
  return uploads;
}

/** Returns the uploads with their `bytes`, and adds the id of any other to `invalidIds`. */
function encodeUploads(uploads, invalidIds) {
  return uploads.flatMap(({header, object}) => {
    try {
      return {header, bytes: encodeSyncObject(object)};
    } catch {
      invalidIds.push(header.id);
      return [];
    }
  });
}

async function uploadObjects({database, store, checkAccess}, uploads) {
  await checkAccess();
  const keys = await store.saveObjects(
    uploads.map(({header, bytes}) => ({name: header.stateId, bytes})),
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

/** Deletes the objects that `listBatch(session, limit)` returns, until it returns none. */
export async function deleteObjects({database, store, checkAccess}, listBatch) {
  const listKeys = () =>
    database.read(session => listBatch(session, BATCH_SIZE));
  for (let keys = await listKeys(); keys.length > 0; keys = await listKeys()) {
    await checkAccess();
    await store.deleteObjects(keys);
    await database.write(session => deleteSyncObjects(session, keys), {
      origin: 'derived',
    });
  }
}

/**
 * Uploads each state that the store lacks, and deletes the objects that those
 * supersede. A record that fails its schema is skipped. Resolves to
 * `{hasInvalidRecords}`.
 */
export async function pushChanges(run) {
  const uploadedIds = new Set();
  const invalidIds = [];
  for (;;) {
    await deleteObjects(run, listSupersededKeys);
    const uploads = await writeAfterStamping(
      run,
      session => readUploads(session, invalidIds),
      {origin: 'derived'},
    );
    // A page that is being written on is dirty again after every upload. The
    // run that its saves have scheduled takes it.
    if (uploads.every(({header}) => uploadedIds.has(header.id))) {
      return {hasInvalidRecords: invalidIds.length > 0};
    }
    const encodedUploads = encodeUploads(uploads, invalidIds);
    if (encodedUploads.length > 0) {
      await uploadObjects(run, encodedUploads);
      encodedUploads.forEach(({header}) => uploadedIds.add(header.id));
      run.onProgress();
    }
  }
}
