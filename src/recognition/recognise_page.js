import {decodeStrokesInSteps} from '../ink/codec';
import {runStepsInTasks} from '../utils/steps';
import {segmentLinesInSteps} from './line_segmentation';

function* readLines(strokesBlob) {
  return yield* segmentLinesInSteps(yield* decodeStrokesInSteps(strokesBlob));
}

/**
 * Returns the text of the handwriting in `strokesBlob`, with a line break between
 * lines. Rejects with the code 'cancelled' if `canContinue()` turns false before
 * the lines are found.
 */
export async function recognisePage(recognizer, strokesBlob, canContinue) {
  const lines = await runStepsInTasks(readLines(strokesBlob), canContinue);
  const texts = [];
  // One line a call, because copying the points to native code blocks JavaScript.
  for (const line of lines) {
    texts.push(...(await recognizer.recogniseLines([line])));
  }
  return texts
    .map(text => text.trim())
    .filter(Boolean)
    .join('\n');
}
