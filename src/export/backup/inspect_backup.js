import {CodedError} from '../../utils/coded_error';
import {openBackup, visitBackupRows} from './read_backup';

function checkReference(isFound, {id}, field) {
  if (!isFound) {
    throw new CodedError('corrupt', `${field} of row ${id} matches no row`);
  }
}

/**
 * Validates all of `file`, and returns the opened backup with a `summary` of
 * what it holds. Rejects as `openBackup` does.
 */
export async function inspectBackup({file, job}) {
  const backup = await openBackup(file);
  const promptIds = new Set();
  const isTrashedByEntryId = new Map();
  const summary = {
    entryCount: 0,
    pageCount: 0,
    trashedEntryCount: 0,
    folderCount: backup.rowCounts.folders,
    versionCount: backup.rowCounts.pageVersions,
    firstDate: null,
    lastDate: null,
  };

  function addEntry(entry) {
    const {id, date, promptId, deletedAt} = entry;
    checkReference(!promptId || promptIds.has(promptId), entry, 'promptId');
    isTrashedByEntryId.set(id, deletedAt !== null);
    if (deletedAt !== null) {
      summary.trashedEntryCount += 1;
      return;
    }
    summary.entryCount += 1;
    if (!summary.firstDate || date < summary.firstDate) {
      summary.firstDate = date;
    }
    if (!summary.lastDate || date > summary.lastDate) {
      summary.lastDate = date;
    }
  }

  await visitBackupRows({backup, job}, (table, row) => {
    if (table === 'prompts') {
      promptIds.add(row.id);
    } else if (table === 'entries') {
      addEntry(row);
    } else if (table === 'pages' || table === 'pageVersions') {
      checkReference(isTrashedByEntryId.has(row.entryId), row, 'entryId');
      if (table === 'pages' && !isTrashedByEntryId.get(row.entryId)) {
        summary.pageCount += 1;
      }
    }
  });
  return {...backup, summary};
}
