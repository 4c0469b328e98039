import {parseFieldTimes, serialiseFieldTimes} from '../field_times';
import {upsertRow} from '../upsert_row';
import {getPrompt} from './prompt_repository';
import {
  replaceSearchText,
  updateSearchTextKeys,
} from './search_text_repository';

const COLUMNS = [
  'id',
  'kind',
  'date',
  'folderId',
  'promptId',
  'title',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'fieldTimes',
];

export async function getEntry(session, entryId) {
  return parseFieldTimes(
    await session.getRow('SELECT * FROM entries WHERE id = ?', [entryId]),
  );
}

/** Includes entries in Trash. */
export async function listEntryIdsInFolder(session, folderId) {
  const rows = await session.execute(
    'SELECT id FROM entries WHERE folderId = ?',
    [folderId],
  );
  return rows.map(row => row.id);
}

export async function listEntryIdsTrashedBy(session, latestTime) {
  const rows = await session.execute(
    'SELECT id FROM entries WHERE deletedAt <= ?',
    [latestTime],
  );
  return rows.map(row => row.id);
}

/** Writes `entry` and its search text. The prompt of a response must be stored first. */
export async function upsertEntry(session, entry) {
  await upsertRow(session, 'entries', COLUMNS, serialiseFieldTimes(entry));
  await updateSearchTextKeys(session, entry.id);
  const prompt = entry.promptId && (await getPrompt(session, entry.promptId));
  await replaceSearchText(session, {
    entryId: entry.id,
    pageId: null,
    texts: [entry.title, prompt?.text],
  });
  session.changedEntryIds.add(entry.id);
}

/** Advances the entry's `updatedAt` to `time`; an earlier `time` changes nothing. */
export function advanceEntryTime(session, entryId, time) {
  return session.execute(
    'UPDATE entries SET updatedAt = max(updatedAt, ?) WHERE id = ?',
    [time, entryId],
  );
}

/** Also deletes the entry's pages, earlier versions and search text. */
export async function deleteEntryRow(session, entryId) {
  await session.execute('DELETE FROM entries WHERE id = ?', [entryId]);
  session.changedEntryIds.add(entryId);
}
