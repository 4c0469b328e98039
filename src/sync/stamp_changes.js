// Stamping turns the pending changes that the user's edits leave into advanced
// clocks. It precedes every merge and upload, in the same transaction, so that a
// clock always describes the value beside it.
import {takePendingChanges} from '../database/repositories/pending_change_repository';
import {
  getSyncHeader,
  listChildSyncHeaders,
} from '../database/repositories/sync_record_repository';
import {getTombstone} from '../database/repositories/tombstone_repository';
import {advanceClock, combineRecordClocks, joinClocks} from './clock';
import {readRecord, readValue, writeHeader} from './record_storage';
import {isTrashedEntry} from './sync_record';

const BATCH_SIZE = 50;

export async function listLiveChildHeaders(session, entryId) {
  const headers = await listChildSyncHeaders(session, entryId);
  return headers.filter(header => !header.isDeleted);
}

/**
 * Returns one clock for all the writing in the entry. An earlier version never
 * changes, so it counts as one edit.
 */
export async function getContentClock(session, entryId) {
  const headers = await listLiveChildHeaders(session, entryId);
  return combineRecordClocks(
    headers.map(({type, id, clock}) => ({
      id,
      clock: type === 'page' ? clock : {version: 1},
    })),
  );
}

/**
 * A device that still has the entry in Trash purges it after 30 days. Counting a
 * restore as an edit of everything in the entry makes it survive that purge.
 */
async function stampRestoredChildren(session, entryId, actorId) {
  for (const header of await listLiveChildHeaders(session, entryId)) {
    const record = await readRecord(session, header);
    await writeHeader(session, {
      ...record,
      clock: advanceClock(record.clock, actorId),
    });
  }
}

async function stampChange(session, {type, id}, actorId) {
  const header = await getSyncHeader(session, {type, id});
  const value = await readValue(session, {type, id});
  const {entryId = null} = value ?? (await getTombstone(session, type, id));
  const isMove =
    type === 'page' && value && value.revision === header?.revision;
  const clock = isMove
    ? header.clock
    : advanceClock(header?.clock ?? {}, actorId);
  const trashClock = isTrashedEntry({type, value})
    ? joinClocks(header?.trashClock ?? {}, await getContentClock(session, id))
    : null;
  await writeHeader(session, {type, id, entryId, clock, trashClock, value});
  if (value && header?.trashClock && !trashClock) {
    await stampRestoredChildren(session, id, actorId);
  }
}

/** Stamps one batch of changes, and returns whether more may remain. */
export async function stampChangeBatch(session, actorId) {
  const changes = await takePendingChanges(session, BATCH_SIZE);
  for (const change of changes) {
    await stampChange(session, change, actorId);
  }
  return changes.length === BATCH_SIZE;
}

/**
 * Runs `task(session)` in a transaction that has no pending changes. A backlog,
 * such as a restored journal, is first stamped in short transactions of its own,
 * so that saves get through.
 */
export async function writeAfterStamping({database, actorId}, task, options) {
  let outcome = null;
  while (!outcome) {
    outcome = await database.write(async session => {
      const hasMore = await stampChangeBatch(session, actorId);
      return hasMore ? null : {result: await task(session)};
    }, options);
  }
  return outcome.result;
}
