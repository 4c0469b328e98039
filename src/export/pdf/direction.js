// The letters of Hebrew, Arabic and the other right-to-left scripts.
const RIGHT_TO_LEFT =
  '\\u0590-\\u065F\\u066A-\\u06EF\\u06FA-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const RIGHT_TO_LEFT_LETTER = new RegExp(`[${RIGHT_TO_LEFT}]`);
const RIGHT_TO_LEFT_RUN = new RegExp(
  `[${RIGHT_TO_LEFT}](?:[^\\p{L}\\p{N}]*[${RIGHT_TO_LEFT}])*`,
  'gu',
);
const LEFT_TO_RIGHT_CHARACTER = `(?![${RIGHT_TO_LEFT}])[\\p{L}\\p{N}]`;
const LEFT_TO_RIGHT_RUN = new RegExp(
  `${LEFT_TO_RIGHT_CHARACTER}(?:[^\\p{L}\\p{N}]*${LEFT_TO_RIGHT_CHARACTER})*`,
  'gu',
);

const reverseText = text => [...text].reverse().join('');

/** A paragraph takes the direction of its first letter. */
export function isRightToLeft(paragraph) {
  return RIGHT_TO_LEFT_LETTER.test(paragraph.match(/\p{L}/u)?.[0] ?? '');
}

/** Returns `line` with a mark that makes a renderer keep its paragraph's direction. */
export function markDirection(line) {
  return (line.isRightToLeft ? '\u200F' : '\u200E') + line.text;
}

/** PDF readers expect characters in left-to-right order, and undo it to search. */
export function getVisualOrder(line) {
  return line.isRightToLeft
    ? reverseText(line.text).replace(LEFT_TO_RIGHT_RUN, reverseText)
    : line.text.replace(RIGHT_TO_LEFT_RUN, reverseText);
}
