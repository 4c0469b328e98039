import {listExportEntries} from '../database/queries/export_queries';
import {repairPage} from '../database/records/record_repair';
import {
  getPage,
  listPageHeaders,
} from '../database/repositories/page_repository';
import {CodedError} from '../utils/coded_error';

/**
 * Awaits `visit({entry, page, number})` for each page in `scope`, oldest entry
 * first, holding one page in memory. Rejects with code 'empty' if there is none.
 */
export async function visitPages({database, scope, job}, visit) {
  const entries = await database.read(session =>
    listExportEntries(session, scope),
  );
  const pageCount = entries.reduce((sum, entry) => sum + entry.pageCount, 0);
  let visitedCount = 0;
  for (const entry of entries) {
    const headers = await database.read(session =>
      listPageHeaders(session, entry.id),
    );
    let number = 0;
    for (const {id} of headers) {
      await job.checkpoint(visitedCount / pageCount);
      const page = await database.read(session => getPage(session, id));
      // Sync can delete a page while the export runs.
      if (page) {
        number += 1;
        visitedCount += 1;
        await visit({entry, page: repairPage(page), number});
      }
    }
  }
  if (visitedCount === 0) {
    throw new CodedError('empty', 'scope holds no pages');
  }
}
