import {foldText} from '../../utils/fold_text';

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
      'INSERT INTO searchTexts (entryId, pageId, foldedText) VALUES (?, ?, ?)',
      [entryId, pageId, foldedText],
    );
  }
}
