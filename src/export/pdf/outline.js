import {PDFHexString} from 'pdf-lib';
import {formatShortDate} from '../../utils/dates';

function formatBookmark({date, title, prompt}) {
  return [formatShortDate(date), title ?? prompt?.text]
    .filter(Boolean)
    .join(' · ');
}

/** Adds a bookmark for each `{entry, sheetRef}`; returns the outline's reference. */
export async function writeOutline({context, flush}, bookmarks, job) {
  const outlineRef = context.nextRef();
  const refs = bookmarks.map(() => context.nextRef());
  for (const [index, {entry, sheetRef}] of bookmarks.entries()) {
    const item = context.obj({
      Title: PDFHexString.fromText(formatBookmark(entry)),
      Parent: outlineRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      Dest: [sheetRef, 'Fit'],
    });
    context.assign(refs[index], item);
    await flush();
    await job.checkpoint();
  }
  context.assign(
    outlineRef,
    context.obj({
      Type: 'Outlines',
      First: refs[0],
      Last: refs[refs.length - 1],
      Count: refs.length,
    }),
  );
  return outlineRef;
}
