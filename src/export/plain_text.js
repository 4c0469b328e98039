import {getEntryHeading} from './entry_heading';
import {visitPages} from './visit_pages';

const ENTRY_SEPARATOR = '='.repeat(40);
const HANDWRITING_MARKER =
  '[This page has handwriting, which plain text leaves out.]';

function formatPage({entry, page, number}) {
  const heading = getEntryHeading(entry).map(({text}) => text);
  return [
    number === 1 && [ENTRY_SEPARATOR, ...heading, ENTRY_SEPARATOR].join('\n'),
    entry.pageCount > 1 && `--- Page ${number} ---`,
    page.strokesBlob && HANDWRITING_MARKER,
    page.typedText,
  ]
    .filter(Boolean)
    .map(block => `${block}\n\n`)
    .join('');
}

/** Writes the typed text of `scope` to `output` as UTF-8. */
export async function writePlainText({database, scope, job, output}) {
  const encoder = new TextEncoder();
  await visitPages({database, scope, job}, visited =>
    output.write(encoder.encode(formatPage(visited))),
  );
}
