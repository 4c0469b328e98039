const MIN_BLOCK_LENGTH = 1000;

/**
 * Splits long text at line feeds, into blocks that stack to the same lines. iOS
 * draws a Text into one bitmap, and a keystroke lays out only its own block.
 */
export function splitTextBlocks(text) {
  const blocks = [];
  let start = 0;
  let end = text.indexOf('\n', MIN_BLOCK_LENGTH);
  while (end !== -1 && end < text.length - 1) {
    // Platforms disagree on the height of an empty last line.
    if (text[end - 1] !== '\n') {
      blocks.push(text.slice(start, end));
      start = end + 1;
    }
    end = text.indexOf('\n', Math.max(end + 1, start + MIN_BLOCK_LENGTH));
  }
  return [...blocks, text.slice(start)];
}
