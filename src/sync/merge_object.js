// Each function needs a journal without pending changes, and leaves it so.
import {updateEntry} from '../database/operations/entry_operations';
import {buildPage} from '../database/operations/page_operations';
import {
  deleteEntryRow,
  getEntry,
  upsertEntry,
} from '../database/repositories/entry_repository';
import {
  getPageVersion,
  listPageVersions,
} from '../database/repositories/page_version_repository';
import {insertPrompt} from '../database/repositories/prompt_repository';
import {
  getSyncHeader,
  listChildSyncHeaders,
  listEmptiedEntryIds,
} from '../database/repositories/sync_record_repository';
import {getPageSize, MAX_PAGE_WIDTH} from '../ink/page_layout';
import {includesClock, serialiseClock} from './clock';
import {mergeRecords} from './merge_rules';
import {readRecord, writeRecord} from './record_storage';
import {
  getContentClock,
  listLiveChildHeaders,
  stampChangeBatch,
} from './stamp_changes';
import {findEntryRecord} from './sync_object';
import {createDerivedRecord, deriveId, getStateId} from './sync_record';

/** Devices that resolve the same conflict derive the same earlier version. */
export function keepConflictVersion(session, {id, clock, value}) {
  const version = createDerivedRecord('pageVersion', {
    ...value,
    id: deriveId('conflict', id, value.revision, serialiseClock(clock)),
    pageId: id,
    reason: 'conflict',
    replacedAt: session.time,
  });
  return mergeRecord(session, version);
}

export async function mergeRecord(session, record) {
  const header = await getSyncHeader(session, record);
  if (!header) {
    await writeRecord(session, record, null);
    return;
  }
  const localRecord = await readRecord(session, header);
  const {record: mergedRecord, loser} = mergeRecords(localRecord, record);
  if (loser) {
    await keepConflictVersion(session, loser);
  }
  if (getStateId(mergedRecord) !== header.stateId) {
    await writeRecord(session, mergedRecord, localRecord.value);
  }
}

/**
 * An entry that was purged or trashed without sight of some of its writing
 * returns to the Library with it.
 */
async function reconcileEntry(session, entryId, actorId) {
  const {isDeleted, trashClock} = await getSyncHeader(session, {
    type: 'entry',
    id: entryId,
  });
  const hasUnseenWriting = isDeleted
    ? (await listLiveChildHeaders(session, entryId)).length > 0
    : trashClock &&
      !includesClock(trashClock, await getContentClock(session, entryId));
  if (hasUnseenWriting) {
    await updateEntry(session, entryId, {deletedAt: null});
    await stampChangeBatch(session, actorId);
  } else if (isDeleted) {
    await deleteEntryRow(session, entryId);
  }
}

/** Merges a sync object into the journal. Merging it again changes nothing. */
export async function mergeObject(session, {records, prompt}, actorId) {
  if (prompt) {
    await insertPrompt(session, prompt);
  }
  const entryRecord = findEntryRecord(records);
  // Pages need their entry's row, even if the entry turns out to be deleted.
  if (entryRecord?.value && !(await getEntry(session, entryRecord.id))) {
    await upsertEntry(session, entryRecord.value);
  }
  for (const record of records) {
    await mergeRecord(session, record);
  }
  if (entryRecord) {
    await reconcileEntry(session, entryRecord.id, actorId);
  }
}

async function buildReplacementPage(session, entryId) {
  const [versionHeader] = await listPageVersions(session, entryId);
  const {width, height} = getPageSize(
    versionHeader
      ? (await getPageVersion(session, versionHeader.id)).width
      : MAX_PAGE_WIDTH,
  );
  const headers = await listChildSyncHeaders(session, entryId);
  const deletedPages = headers.filter(({type}) => type === 'page');
  const id = deriveId('replacement', ...deletedPages.map(page => page.id));
  return {
    ...buildPage({id, width, height}),
    entryId,
    revision: deriveId(id, width),
    updatedAt: 0,
    position: 1,
    positionUpdatedAt: 0,
  };
}

/** Gives a blank page to each entry whose last pages were deleted on different devices. */
export async function refillEmptiedEntries(session) {
  for (const entryId of await listEmptiedEntryIds(session)) {
    const page = await buildReplacementPage(session, entryId);
    await mergeRecord(session, createDerivedRecord('page', page));
  }
}
