// `sortKey` keeps the table in date order. Each date has a range of 2^32 keys.
// Keys exceed 2^53, so they must not be read into JavaScript.
import {foldText} from '../../utils/fold_text';

/** Returns SQL for the first key of the date that `dateSql` evaluates to. */
const formatFirstKey = dateSql =>
  `(CAST(julianday(${dateSql}) AS INTEGER) << 32)`;

/** Returns SQL for the last key of the date that `dateSql` evaluates to. */
export const formatLastKey = dateSql =>
  `(${formatFirstKey(dateSql)} + 0xFFFFFFFF)`;

const KEY_IS_IN_ENTRY_DATE = `sortKey BETWEEN ${formatFirstKey('entries.date')}
  AND ${formatLastKey('entries.date')}`;
const UNUSED_KEY_IN_ENTRY_DATE = `coalesce(
  (SELECT max(sortKey) + 1 FROM searchTexts WHERE ${KEY_IS_IN_ENTRY_DATE}),
  ${formatFirstKey('entries.date')})`;

/**
 * Replaces the searchable `texts` of a page or, with `pageId` null, of an entry.
 * They are joined with a line break, which no folded query contains, so a match
 * never spans two of them.
 */
export async function replaceSearchText(session, {entryId, pageId, texts}) {
  await (pageId
    ? session.execute('DELETE FROM searchTexts WHERE pageId = ?', [pageId])
    : session.execute(
        'DELETE FROM searchTexts WHERE entryId = ? AND +pageId IS NULL',
        [entryId],
      ));
  const foldedText = texts.filter(Boolean).map(foldText).join('\n');
  if (foldedText) {
    await session.execute(
      `INSERT INTO searchTexts (sortKey, entryId, pageId, foldedText)
       SELECT ${UNUSED_KEY_IN_ENTRY_DATE}, id, ?, ? FROM entries WHERE id = ?`,
      [pageId, foldedText, entryId],
    );
  }
}

/** Gives the entry's texts keys in the range of its date, if that has changed. */
export async function updateSearchTextKeys(session, entryId) {
  const rows = await session.execute(
    `SELECT pageId FROM entries JOIN searchTexts ON entryId = entries.id
     WHERE entries.id = ? AND NOT ${KEY_IS_IN_ENTRY_DATE}`,
    [entryId],
  );
  for (const {pageId} of rows) {
    await session.execute(
      `UPDATE searchTexts
       SET sortKey = (SELECT ${UNUSED_KEY_IN_ENTRY_DATE} FROM entries WHERE id = ?)
       WHERE entryId = ? AND +pageId IS ?`,
      [entryId, entryId, pageId],
    );
  }
}
