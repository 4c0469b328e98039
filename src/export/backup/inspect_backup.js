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
  const entryIds = new Set();
  const dates = [];
  let trashedEntryCount = 0;

  await visitBackupRows({backup, job}, (table, row) => {
    if (table === 'prompts') {
      promptIds.add(row.id);
    } else if (table === 'entries') {
      const {id, date, promptId, deletedAt} = row;
      checkReference(!promptId || promptIds.has(promptId), row, 'promptId');
      entryIds.add(id);
      dates.push(date);
      trashedEntryCount += deletedAt === null ? 0 : 1;
    } else if (table === 'pages' || table === 'pageVersions') {
      checkReference(entryIds.has(row.entryId), row, 'entryId');
    }
  });

  const {entries, pages, folders, pageVersions} = backup.rowCounts;
  dates.sort();
  const summary = {
    entryCount: entries,
    trashedEntryCount,
    pageCount: pages,
    folderCount: folders,
    versionCount: pageVersions,
    firstDate: dates[0],
    lastDate: dates[dates.length - 1],
  };
  return {...backup, summary};
}
