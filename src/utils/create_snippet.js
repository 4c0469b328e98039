import {foldText} from './fold_text';

const MAX_LEADING_LENGTH = 28;
const MAX_TRAILING_LENGTH = 160;
const CONTINUATION_CHARACTERS = /^[\p{M}\uDC00-\uDFFF]*/u;

/** Returns the length of the shortest prefix of `text` that folds to `foldedLength` or more. */
function findPrefixLength(text, foldedLength) {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldText(text.slice(0, middle)).length >= foldedLength) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Folding can change the length of `text`, so its offsets must be mapped back. */
function findMatchRange(text, foldedQuery) {
  const foldedStart = foldText(text).indexOf(foldedQuery);
  if (foldedStart === -1) {
    return null;
  }
  const foldedEnd = foldedStart + foldedQuery.length;
  const isAligned =
    foldText(text.slice(foldedStart, foldedEnd)) === foldedQuery;
  const start = isAligned
    ? foldedStart
    : findPrefixLength(text, foldedStart + 1) - 1;
  const end = isAligned ? foldedEnd : findPrefixLength(text, foldedEnd);
  // Neither boundary may split a surrogate pair or part a letter from its accents.
  return {
    start: /[\uDC00-\uDFFF]/.test(text[start]) ? start - 1 : start,
    end: end + CONTINUATION_CHARACTERS.exec(text.slice(end))[0].length,
  };
}

function trimLeadingText(text) {
  if (text.length <= MAX_LEADING_LENGTH) {
    return text;
  }
  const tail = text
    .slice(-MAX_LEADING_LENGTH)
    .replace(CONTINUATION_CHARACTERS, '');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/**
 * Returns `{before, match, after}`, the first match of `foldedQuery` in `text`
 * with its context on one line, or null if there is none.
 */
export function createSnippet(text, foldedQuery) {
  const line = text.replace(/\s+/g, ' ').trim();
  const range = findMatchRange(line, foldedQuery);
  return (
    range && {
      before: trimLeadingText(line.slice(0, range.start)),
      match: line.slice(range.start, range.end),
      after: line
        .slice(range.end, range.end + MAX_TRAILING_LENGTH)
        .replace(/[\uD800-\uDBFF]$/, ''),
    }
  );
}
