import {doBoundsOverlap} from '../ink/bounds';
import {getStrokeBounds} from '../ink/centreline';
import {isStrokeHit} from '../ink/hit_test';
import {getStrokePoints} from '../ink/stroke';

const WRITING_TOOLS = ['pen', 'pencil'];
const MIN_COVERED_FRACTION = 0.7;
const COVERAGE_SAMPLE_COUNT = 12;

function isStrokeCovered(stroke, whiteInkStrokes) {
  const covers = whiteInkStrokes.filter(cover =>
    doBoundsOverlap(getStrokeBounds(stroke), getStrokeBounds(cover)),
  );
  if (covers.length === 0) {
    return false;
  }
  const allPoints = getStrokePoints(stroke);
  const step = Math.ceil(allPoints.length / COVERAGE_SAMPLE_COUNT);
  const points = allPoints.filter((_, index) => index % step === 0);
  const coveredPoints = points.filter(point =>
    covers.some(cover => isStrokeHit(cover, point, point, 0)),
  );
  return coveredPoints.length >= points.length * MIN_COVERED_FRACTION;
}

/** Returns the pen and pencil strokes that later white ink has not covered. */
export function* selectLegibleStrokes(strokes) {
  const laterWhiteInk = [];
  const legibleStrokes = [];
  for (const stroke of [...strokes].reverse()) {
    if (stroke.tool === 'whiteInk') {
      laterWhiteInk.push(stroke);
    } else if (
      WRITING_TOOLS.includes(stroke.tool) &&
      !isStrokeCovered(stroke, laterWhiteInk)
    ) {
      legibleStrokes.push(stroke);
    }
    yield;
  }
  return legibleStrokes.reverse();
}
