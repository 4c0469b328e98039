import {getResponseEntryId} from '../../utils/ids';
import {calendarDateSchema, titleSchema} from '../../utils/validation';
import {applyFieldChanges, getNextTime} from '../field_times';
import {getEntry, upsertEntry} from '../repositories/entry_repository';
import {trackChange} from './change_tracking';

/** Returns an unsaved journal entry. */
export function buildJournalEntry({id, date, folderId = null}) {
  return {id, kind: 'journal', date, folderId, promptId: null, title: null};
}

/** Returns the unsaved response to `prompt`. */
export function buildResponseEntry(prompt) {
  return {
    id: getResponseEntryId(prompt.id),
    kind: prompt.source,
    date: prompt.date,
    folderId: null,
    promptId: prompt.id,
    title: null,
  };
}

async function writeEntry(session, entry, changes) {
  const changedEntry = {
    ...applyFieldChanges(session, entry, changes),
    updatedAt: getNextTime(session, entry.updatedAt),
  };
  changedEntry.title = titleSchema.parse(changedEntry.title);
  calendarDateSchema.parse(changedEntry.date);
  await upsertEntry(session, changedEntry);
  await trackChange(session, 'entry', entry.id);
  return changedEntry;
}

/**
 * Changes `title`, `date`, `folderId` or `deletedAt`. Returns the entry, or null
 * if it no longer exists.
 */
export async function updateEntry(session, entryId, changes) {
  const entry = await getEntry(session, entryId);
  return entry && writeEntry(session, entry, changes);
}

/**
 * Makes `entry` ready to receive writing: inserts it if it is new or was purged
 * on another device while open, and takes it out of Trash.
 */
export async function ensureEntry(session, entry) {
  const storedEntry = await getEntry(session, entry.id);
  if (storedEntry) {
    return storedEntry.deletedAt === null
      ? storedEntry
      : writeEntry(session, storedEntry, {deletedAt: null});
  }
  const {id, kind, promptId, createdAt, date, folderId, title} = entry;
  return writeEntry(
    session,
    {id, kind, promptId, createdAt: createdAt ?? session.time},
    {date, folderId, title, deletedAt: null},
  );
}
