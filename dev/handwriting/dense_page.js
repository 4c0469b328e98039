import {writeText} from './handwriting';

const TEXT =
  'Walked down to the river before anyone else was awake. Fog on the water, ' +
  'one heron, no wind at all. I keep thinking I need a plan for this year. ';

export const DENSE_PAGE = {width: 768, height: 1024, lineSpacing: 24};

/** Returns up to 3,000 strokes of small handwriting that fill a DENSE_PAGE. */
export function writeDensePage(strokeCount) {
  const {strokes} = writeText({
    ...DENSE_PAGE,
    text: TEXT.repeat(60),
    size: 0.58,
    strokeWidth: 0.8,
    sampleRate: 240,
  });
  if (strokes.length < strokeCount) {
    throw new RangeError(`strokeCount exceeds ${strokes.length}`);
  }
  return strokes.slice(0, strokeCount);
}
