// Each function merges one row of a backup into the journal, and returns
// 'added', 'updated', or null if the row did not change.
import {getDaysLeft} from '../../utils/retention';
import {applyFieldChanges} from '../field_times';
import {hasContentCopy, hasPageVersion} from '../queries/backup_queries';
import {
  hasSameContent,
  mergeEntries,
  mergeFolders,
  mergePositions,
} from '../records/record_merge';
import {repairEntry, repairFolder, repairPage} from '../records/record_repair';
import {entrySchema, folderSchema} from '../records/record_schemas';
import {getEntry, upsertEntry} from '../repositories/entry_repository';
import {getFolder, upsertFolder} from '../repositories/folder_repository';
import {
  getPage,
  updatePagePosition,
  upsertPage,
} from '../repositories/page_repository';
import {upsertPageVersion} from '../repositories/page_version_repository';
import {insertPrompt, insertPromptSet} from '../repositories/prompt_repository';
import {trackChange} from './change_tracking';
import {keepPageVersion} from './page_version_operations';

function isSameRecord(schema, first, second) {
  return (
    JSON.stringify(schema.parse(first)) === JSON.stringify(schema.parse(second))
  );
}

/** Restarts a retention that has ended, or the next launch would purge the row. */
function renewRetention(session, removedAt) {
  return removedAt !== null && getDaysLeft(removedAt, session.time) === 0
    ? session.time
    : removedAt;
}

async function restoreFolderRow(session, folder) {
  const storedRow = await getFolder(session, folder.id);
  const stored = storedRow && repairFolder(storedRow);
  const merged = stored ? mergeFolders(stored, folder) : folder;
  if (stored && isSameRecord(folderSchema, stored, merged)) {
    return null;
  }
  await upsertFolder(session, merged);
  await trackChange(session, 'folder', folder.id);
  return stored ? 'updated' : 'added';
}

/**
 * A backup never moves a stored entry to Trash, or shortens its time there. One
 * that was edited after the stored entry was trashed takes it out, or the purge
 * would delete that edit.
 */
function mergeStoredEntry(session, stored, entry) {
  if (entry.deletedAt === null) {
    const merged = mergeEntries(stored, entry);
    return entry.updatedAt > stored.updatedAt
      ? applyFieldChanges(session, merged, {deletedAt: null})
      : merged;
  }
  return mergeEntries(stored, {
    ...entry,
    deletedAt: stored.deletedAt,
    fieldTimes: {...entry.fieldTimes, deletedAt: stored.fieldTimes.deletedAt},
  });
}

async function restoreEntryRow(session, entry) {
  const storedRow = await getEntry(session, entry.id);
  const stored = storedRow && repairEntry(storedRow);
  const merged = stored
    ? mergeStoredEntry(session, stored, entry)
    : applyFieldChanges(session, entry, {
        deletedAt: renewRetention(session, entry.deletedAt),
      });
  if (stored && isSameRecord(entrySchema, stored, merged)) {
    return null;
  }
  await upsertEntry(session, merged);
  await trackChange(session, 'entry', entry.id);
  return stored ? 'updated' : 'added';
}

async function restorePageVersionRow(session, version) {
  if (await hasPageVersion(session, version.id)) {
    return null;
  }
  const replacedAt = renewRetention(session, version.replacedAt);
  await upsertPageVersion(session, {...version, replacedAt});
  await trackChange(session, 'pageVersion', version.id);
  return 'added';
}

/** Of two pages that differ, the older becomes an earlier version, once. */
async function restorePageRow(session, page) {
  const storedRow = await getPage(session, page.id);
  const stored = storedRow && repairPage(storedRow);
  const position = mergePositions(stored ?? page, page);
  const isNewer = !stored || page.updatedAt > stored.updatedAt;
  if (stored && !hasSameContent(stored, page)) {
    const olderPage = isNewer ? stored : page;
    if (!(await hasContentCopy(session, olderPage))) {
      await keepPageVersion(session, olderPage, 'conflict');
    }
  }
  if (isNewer) {
    await upsertPage(session, {...page, ...position});
  } else if (position.position !== stored.position) {
    await updatePagePosition(session, {...stored, ...position});
  } else {
    return null;
  }
  await trackChange(session, 'page', page.id);
  return stored ? 'updated' : 'added';
}

/** Prompts are a cache that only grows, so storing one is not reported. */
function storeSilently(insertRow) {
  return async (session, row) => {
    await insertRow(session, row);
    return null;
  };
}

export const ROW_RESTORERS = {
  folders: restoreFolderRow,
  prompts: storeSilently(insertPrompt),
  promptSets: storeSilently((session, row) =>
    insertPromptSet(session, {...row, prompts: []}),
  ),
  entries: restoreEntryRow,
  pageVersions: restorePageVersionRow,
  pages: restorePageRow,
};
