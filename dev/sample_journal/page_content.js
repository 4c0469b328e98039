import {encodeStrokes} from '../../src/ink/codec';
import {MAX_PAGE_WIDTH} from '../../src/ink/page_layout';
import {createThumbnail} from '../../src/ink/thumbnail';
import {highlightWords, writeText} from '../handwriting/handwriting';

const PHONE_HAND = {lineSpacing: 32, size: 1};
const TABLET_HAND = {lineSpacing: 48, size: 1.2, strokeWidth: 2.4};

function findPhrase(words, phrase) {
  const phraseWords = phrase.split(' ');
  const startIndex = words.findIndex((_, index) =>
    phraseWords.every((text, offset) => words[index + offset]?.text === text),
  );
  return words.slice(startIndex, startIndex + phraseWords.length);
}

/** Returns the stored content of a sample page, with its handwriting already recognised. */
export function createPageContent(sample, {width, height, sampleRate}) {
  const {ink = '', typed: typedText = '', highlight, tool, colour} = sample;
  const hand = width < MAX_PAGE_WIDTH ? PHONE_HAND : TABLET_HAND;
  const layout = {width, height, lineSpacing: ink ? hand.lineSpacing : null};
  const {strokes, words} = writeText({
    text: ink,
    width,
    height,
    ...hand,
    seed: ink.length,
    tool,
    colour,
    sampleRate,
  });
  if (highlight) {
    strokes.push(...highlightWords(findPhrase(words, highlight)));
  }
  return {
    ...layout,
    mode: ink ? 'ink' : 'type',
    typedText,
    strokesBlob: ink ? encodeStrokes(strokes) : null,
    recognisedText: ink || null,
    thumbnail: createThumbnail({...layout, strokes, typedText}),
  };
}
