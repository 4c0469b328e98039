import {CodedError} from '../../utils/coded_error';
import {getNextTime} from '../field_times';
import {advanceEntryTime} from '../repositories/entry_repository';
import {
  deletePageRow,
  getPage,
  getPageMetadata,
  hasStrokesBlob,
  listPageHeaders,
  upsertPage,
} from '../repositories/page_repository';
import {getPageVersion} from '../repositories/page_version_repository';
import {trackChange, trackDeletion} from './change_tracking';
import {ensureEntry} from './entry_operations';
import {allocatePosition} from './page_order_operations';
import {
  deletePageVersion,
  hasPageContent,
  keepPageVersion,
} from './page_version_operations';

const EMPTY_CONTENT = {
  lineSpacing: null,
  thumbnail: null,
  recognisedText: null,
  typedText: '',
  strokesBlob: null,
};

/** Returns an unsaved empty page. */
export function buildPage({id, width, height, mode = 'ink'}) {
  return {id, width, height, mode, revision: null, ...EMPTY_CONTENT};
}

async function writeRevision(session, page) {
  const revisedPage = {
    ...page,
    revision: session.createId(),
    updatedAt: getNextTime(session, page.updatedAt),
    positionUpdatedAt: page.positionUpdatedAt ?? session.time,
  };
  await upsertPage(session, revisedPage);
  await advanceEntryTime(session, page.entryId, revisedPage.updatedAt);
  await trackChange(session, 'page', page.id);
  return revisedPage;
}

/**
 * Inserts `page` at `index`, counted from 1 and last by default, and inserts
 * `entry` too if it is not stored. Returns the stored page.
 */
export async function addPage(session, {entry, page, index = Infinity}) {
  await ensureEntry(session, entry);
  const headers = await listPageHeaders(session, entry.id);
  return writeRevision(session, {
    ...page,
    entryId: entry.id,
    position: await allocatePosition(session, entry.id, headers, index),
  });
}

/**
 * Saves the whole content of `page` and returns the stored page.
 *
 * `page.revision` is the revision that the edit started from. If another device
 * has replaced it meanwhile, that device's content is kept as an earlier
 * version. If the page or `entry` is not stored, it is inserted at `index`.
 */
export async function savePage(session, {entry, page, index}) {
  const storedPage = await getPageMetadata(session, page.id);
  if (!storedPage) {
    return addPage(session, {
      entry,
      page: {...page, recognisedText: null},
      index,
    });
  }
  await ensureEntry(session, entry);
  if (storedPage.revision !== page.revision) {
    await keepPageVersion(session, await getPage(session, page.id), 'conflict');
  }
  const {height, lineSpacing, mode, thumbnail, typedText, strokesBlob} = page;
  const keepsRecognisedText =
    storedPage.recognisedText !== null &&
    (await hasStrokesBlob(session, page.id, strokesBlob));
  return writeRevision(session, {
    ...storedPage,
    height,
    lineSpacing,
    mode,
    thumbnail,
    typedText,
    strokesBlob,
    recognisedText: keepsRecognisedText ? storedPage.recognisedText : null,
  });
}

/**
 * Deletes a page, or clears it if it is the entry's only page. Returns
 * `{isCleared, versionId}`; `versionId` is null if the page was empty.
 */
export async function deletePage(session, pageId) {
  const page = await getPage(session, pageId);
  if (!page) {
    return {isCleared: false, versionId: null};
  }
  const isCleared = (await listPageHeaders(session, page.entryId)).length === 1;
  const reason = isCleared ? 'cleared' : 'deleted';
  const versionId = await keepPageVersion(session, page, reason);
  if (isCleared) {
    await writeRevision(session, {...page, ...EMPTY_CONTENT});
  } else {
    await deletePageRow(session, page);
    await advanceEntryTime(session, page.entryId, session.time);
    await trackDeletion(session, 'page', page);
  }
  return {isCleared, versionId};
}

/**
 * Returns an earlier version to its entry, and returns the stored page. It never
 * replaces writing: if its page has content, it becomes a new page after that one.
 */
export async function restorePageVersion(session, versionId) {
  const version = await getPageVersion(session, versionId);
  if (!version) {
    throw new CodedError('notFound', `No page version has id ${versionId}`);
  }
  await deletePageVersion(session, version);
  const currentPage = await getPage(session, version.pageId);
  if (!currentPage) {
    return writeRevision(session, {...version, id: version.pageId});
  }
  if (!hasPageContent(currentPage)) {
    const {id, position, positionUpdatedAt, updatedAt} = currentPage;
    return writeRevision(session, {
      ...version,
      id,
      position,
      positionUpdatedAt,
      updatedAt,
    });
  }
  const {entryId} = version;
  const headers = await listPageHeaders(session, entryId);
  const {index} = headers.find(header => header.id === currentPage.id);
  return writeRevision(session, {
    ...version,
    id: session.createId(),
    position: await allocatePosition(session, entryId, headers, index + 1),
  });
}
