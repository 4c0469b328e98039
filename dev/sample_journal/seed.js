import {Dimensions} from 'react-native';
import {openDatabase} from '../../src/database/database';
import {getPageSize} from '../../src/ink/page_layout';
import {writeSampleJournal} from './write_journal';

async function isJournalUnused(session) {
  const row = await session.getRow(
    `SELECT 1 FROM entries UNION ALL SELECT 1 FROM folders
     UNION ALL SELECT 1 FROM tombstones LIMIT 1`,
  );
  return row === null;
}

/**
 * Fills a journal that has never been written in, before the app mounts. See
 * createSchedule for `size`.
 */
export async function seedSampleJournal(services, size = 'sample') {
  const pageSize = getPageSize(Dimensions.get('window').width);
  const database = await openDatabase(services.database);
  try {
    await database.write(async session => {
      if (await isJournalUnused(session)) {
        await writeSampleJournal(session, {size, pageSize});
      }
    });
  } finally {
    await database.close();
  }
}
