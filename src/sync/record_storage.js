// Reads and writes sync records: a header in `syncRecords`, and a value in the
// journal's own table.
import {areBytesEqual} from '../database/records/record_merge';
import {
  advanceEntryTime,
  getEntry,
  upsertEntry,
} from '../database/repositories/entry_repository';
import {
  deleteFolderRow,
  getFolder,
  upsertFolder,
} from '../database/repositories/folder_repository';
import {
  deletePageRow,
  getPage,
  upsertPage,
} from '../database/repositories/page_repository';
import {
  deletePageVersionRow,
  getPageVersion,
  upsertPageVersion,
} from '../database/repositories/page_version_repository';
import {upsertSyncHeader} from '../database/repositories/sync_record_repository';
import {
  getSyncedSettings,
  updateSyncedSettings,
} from '../database/repositories/sync_state_repository';
import {
  deleteTombstone,
  upsertTombstone,
} from '../database/repositories/tombstone_repository';
import {getStateId, getUploadPhase} from './sync_record';

async function writePage(session, page, storedPage) {
  const hasSameInk =
    storedPage && areBytesEqual(storedPage.strokesBlob, page.strokesBlob);
  const recognisedText = hasSameInk ? storedPage.recognisedText : null;
  await upsertPage(session, {...page, recognisedText});
  await advanceEntryTime(session, page.entryId, page.updatedAt);
}

function writeEntry(session, entry, storedEntry) {
  const updatedAt = Math.max(entry.updatedAt, storedEntry?.updatedAt ?? 0);
  return upsertEntry(session, {...entry, updatedAt});
}

const TABLES = {
  folder: {
    read: getFolder,
    write: upsertFolder,
    remove: (session, {id}) => deleteFolderRow(session, id),
  },
  // Deleting an entry's row would delete pages that may survive its tombstone,
  // so merge_object.js decides once they are merged.
  entry: {read: getEntry, write: writeEntry, remove() {}},
  page: {read: getPage, write: writePage, remove: deletePageRow},
  pageVersion: {
    read: getPageVersion,
    write: upsertPageVersion,
    remove: deletePageVersionRow,
  },
  settings: {read: getSyncedSettings, write: updateSyncedSettings},
};

export function readValue(session, {type, id}) {
  return TABLES[type].read(session, id);
}

/** Returns the record of `header`, which must have no pending change. */
export async function readRecord(session, header) {
  const {type, id, entryId, clock, trashClock, isDeleted} = header;
  const value = isDeleted ? null : await readValue(session, header);
  return {type, id, entryId, clock, trashClock, value};
}

export function writeHeader(session, record) {
  return upsertSyncHeader(session, {
    ...record,
    revision: record.value?.revision ?? null,
    stateId: getStateId(record),
    isDeleted: record.value === null,
    uploadPhase: getUploadPhase(record),
  });
}

/** Replaces `storedValue`, which may be null, with the state `record`. */
export async function writeRecord(session, record, storedValue) {
  const {type, id, entryId, value} = record;
  if (value) {
    await TABLES[type].write(session, value, storedValue);
    await deleteTombstone(session, type, id);
  } else {
    await TABLES[type].remove(session, record);
    await upsertTombstone(session, {
      recordType: type,
      recordId: id,
      entryId,
      deletedAt: session.time,
    });
  }
  await writeHeader(session, record);
}
