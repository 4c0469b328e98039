import {
  deletePageVersionRow,
  upsertPageVersion,
} from '../repositories/page_version_repository';
import {trackChange, trackDeletion} from './change_tracking';

export function hasPageContent(page) {
  return page.strokesBlob !== null || page.typedText !== '';
}

/**
 * Keeps `page` under "Earlier versions" and returns the version's id, or null
 * for an empty page. `reason` is 'deleted', 'cleared' or 'conflict'.
 */
export async function keepPageVersion(session, page, reason) {
  if (!hasPageContent(page)) {
    return null;
  }
  const id = session.createId();
  await upsertPageVersion(session, {
    ...page,
    id,
    pageId: page.id,
    reason,
    replacedAt: session.time,
  });
  await trackChange(session, 'pageVersion', id);
  return id;
}

export async function deletePageVersion(session, version) {
  await deletePageVersionRow(session, version);
  await trackDeletion(session, 'pageVersion', version);
}
