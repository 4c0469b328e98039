// Each sample is a base64 strokesBlob from dev/handwriting, which credits the
// letter shapes, written on the first line of a SAMPLE_PAGE.
import {toByteArray} from 'base64-js';

import {decodeStrokes} from '../../ink/codec';
import {getBaseline, getMargins} from '../../ink/page_layout';
import {createStroke, getStrokePoints} from '../../ink/stroke';
import samples from './sample_handwriting.json';

export const SAMPLE_PAGE = {width: 390, height: 700, lineSpacing: 32};

/** Returns the sample `name` in `colour`, sized for the first line at `lineSpacing`. */
export function createSampleStrokes(name, {colour, lineSpacing}) {
  const scale = lineSpacing / SAMPLE_PAGE.lineSpacing;
  const {left} = getMargins(SAMPLE_PAGE.width);
  const top = getBaseline(SAMPLE_PAGE, 0);
  return decodeStrokes(toByteArray(samples[name])).map(stroke =>
    createStroke({
      ...stroke,
      colour,
      points: getStrokePoints(stroke).map(point => ({
        ...point,
        x: left + (point.x - left) * scale,
        y: top + (point.y - top) * scale,
      })),
    }),
  );
}
