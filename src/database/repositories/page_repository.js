import {upsertRow} from '../upsert_row';
import {replaceSearchText} from './search_text_repository';

/** The columns that a page and an earlier version of it have in common. */
export const CONTENT_COLUMNS = [
  'width',
  'height',
  'lineSpacing',
  'mode',
  'thumbnail',
  'recognisedText',
  'typedText',
  'strokesBlob',
];

const COLUMNS = [
  'id',
  'entryId',
  'position',
  'positionUpdatedAt',
  'revision',
  'updatedAt',
  'needsRecognition',
  ...CONTENT_COLUMNS,
];

export function getPage(session, pageId) {
  return session.getRow('SELECT * FROM pages WHERE id = ?', [pageId]);
}

/** Returns what a save keeps of a page, without reading its blobs. */
export function getPageMetadata(session, pageId) {
  return session.getRow(
    `SELECT id, entryId, position, positionUpdatedAt, revision, updatedAt, width,
       recognisedText
     FROM pages WHERE id = ?`,
    [pageId],
  );
}

/** Returns the entry's pages in order, without content; `index` counts from 1. */
export async function listPageHeaders(session, entryId) {
  const rows = await session.execute(
    `SELECT id, position, positionUpdatedAt, revision, width, height
     FROM pages WHERE entryId = ? ORDER BY position, id`,
    [entryId],
  );
  return rows.map((row, rowIndex) => ({...row, index: rowIndex + 1}));
}

export function listPageThumbnails(session, entryId) {
  return session.execute(
    'SELECT id, thumbnail FROM pages WHERE entryId = ? ORDER BY position, id',
    [entryId],
  );
}

export async function hasStrokesBlob(session, pageId, strokesBlob) {
  const row = await session.getRow(
    'SELECT 1 FROM pages WHERE id = ? AND strokesBlob IS ?',
    [pageId, strokesBlob],
  );
  return row !== null;
}

async function indexPageText(session, page) {
  await replaceSearchText(session, {
    entryId: page.entryId,
    pageId: page.id,
    texts: [page.typedText, page.recognisedText],
  });
  session.changedEntryIds.add(page.entryId);
}

/** Writes `page` and its search text. Ink without recognised text is queued for recognition. */
export async function upsertPage(session, page) {
  const hasRecognisedText = typeof page.recognisedText === 'string';
  await upsertRow(session, 'pages', COLUMNS, {
    ...page,
    needsRecognition: page.strokesBlob && !hasRecognisedText ? 1 : 0,
  });
  await indexPageText(session, page);
}

export async function updatePagePosition(session, page) {
  await session.execute(
    'UPDATE pages SET position = ?, positionUpdatedAt = ? WHERE id = ?',
    [page.position, page.positionUpdatedAt, page.id],
  );
  session.changedEntryIds.add(page.entryId);
}

export function updatePageMode(session, pageId, mode) {
  return session.execute('UPDATE pages SET mode = ? WHERE id = ?', [
    mode,
    pageId,
  ]);
}

/** Returns the most recently edited page that awaits recognition, or null. */
export function getNextPageToRecognise(session) {
  return session.getRow(
    'SELECT * FROM pages WHERE needsRecognition = 1 ORDER BY updatedAt DESC LIMIT 1',
  );
}

/**
 * Stores the outcome of recognising `revision` of a page, unless the page has
 * changed since. A null `recognisedText` is a failure: the next edit retries.
 */
export async function updateRecognisedText(
  session,
  {pageId, revision, recognisedText},
) {
  const page = await session.getRow(
    `UPDATE pages SET recognisedText = ?, needsRecognition = 0
     WHERE id = ? AND revision = ?
     RETURNING id, entryId, typedText, recognisedText`,
    [recognisedText, pageId, revision],
  );
  if (page) {
    await indexPageText(session, page);
  }
}

export async function deletePageRow(session, page) {
  await session.execute('DELETE FROM pages WHERE id = ?', [page.id]);
  session.changedEntryIds.add(page.entryId);
}
