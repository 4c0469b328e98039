import {useEffect} from 'react';
import {precomputeThumbnail} from '../../ink/thumbnail';

const START_DELAY_MS = 300;
const STROKES_PER_TASK = 40;

/**
 * Simplifies the strokes of `ink`, which may be null, in short tasks. Otherwise
 * the page's first save would do it all at once, in the middle of writing.
 */
export function useThumbnailPrecomputation(ink) {
  useEffect(() => {
    const strokes = ink?.getStrokes() ?? [];
    let timer = setTimeout(processBatch, START_DELAY_MS);
    function processBatch() {
      precomputeThumbnail(strokes.splice(0, STROKES_PER_TASK));
      if (strokes.length > 0) {
        timer = setTimeout(processBatch);
      }
    }
    return () => clearTimeout(timer);
  }, [ink]);
}
