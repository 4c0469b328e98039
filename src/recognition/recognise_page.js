import {decodeStrokes} from '../ink/codec';
import {yieldToEventLoop} from '../utils/yield_to_event_loop';
import {segmentLines} from './line_segmentation';

/** Returns the text of the handwriting in `strokesBlob`, with a line break between lines. */
export async function recognisePage(recognizer, strokesBlob) {
  await yieldToEventLoop();
  const strokes = decodeStrokes(strokesBlob);
  await yieldToEventLoop();
  const lines = segmentLines(strokes);
  if (lines.length === 0) {
    return '';
  }
  await yieldToEventLoop();
  const texts = await recognizer.recogniseLines(lines);
  return texts
    .map(text => text.trim())
    .filter(Boolean)
    .join('\n');
}
