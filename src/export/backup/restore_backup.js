import {ROW_RESTORERS} from '../../database/operations/restore_operations';
import {countRows} from '../../database/queries/backup_queries';
import {visitBackupRows} from './read_backup';

/**
 * Merges `backup`, from `inspectBackup`, into the journal in one transaction,
 * so a failure or a cancellation changes nothing. Returns what changed.
 */
export function restoreBackup({database, backup, job}) {
  return database.write(async session => {
    const initialVersionCount = await countRows(session, 'pageVersions');
    let changedRowCount = 0;
    let addedEntryCount = 0;
    let restoredPageCount = 0;
    await visitBackupRows({backup, job}, async (table, row) => {
      const outcome = await ROW_RESTORERS[table](session, row);
      if (outcome) {
        changedRowCount += 1;
        addedEntryCount += table === 'entries' && outcome === 'added' ? 1 : 0;
        restoredPageCount += table === 'pages' ? 1 : 0;
      }
    });
    const addedVersionCount =
      (await countRows(session, 'pageVersions')) - initialVersionCount;
    return {
      hasChanges: changedRowCount + addedVersionCount > 0,
      addedEntryCount,
      restoredPageCount,
      addedVersionCount,
    };
  });
}
