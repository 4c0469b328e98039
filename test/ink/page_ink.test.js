import fc from 'fast-check';

import {getCellKey} from '../../src/ink/grid';
import {isStrokeHit} from '../../src/ink/hit_test';
import {PageInk} from '../../src/ink/page_ink';
import {sortForDrawing} from '../../src/ink/shapes';
import {createStroke} from '../../src/ink/stroke';
import {
  createLinePoints,
  createRowStroke,
  PEN,
  PROPERTY_OPTIONS,
  strokeInputArbitrary,
} from './support';

const FIRST_TILE = getCellKey(0, 0);

function createRowStrokes(count) {
  return Array.from({length: count}, (_, index) => createRowStroke(10 + index));
}

function getTileStrokes(ink) {
  return ink.getTile(FIRST_TILE).flatMap(chunk => chunk.strokes);
}

test('restores removed strokes in their original order', () => {
  const strokes = createRowStrokes(40);
  fc.assert(
    fc.property(fc.shuffledSubarray(strokes), removed => {
      const ink = new PageInk(strokes);
      ink.remove(removed);
      ink.restore(removed);
      expect(ink.getStrokes()).toEqual(strokes);
      expect(getTileStrokes(ink)).toEqual(strokes);
    }),
    {...PROPERTY_OPTIONS, numRuns: 20},
  );
});

test('a tile keeps the drawing order through any removals and restorations', () => {
  const strokes = Array.from({length: 60}, (_, index) =>
    createRowStroke(20 + index, index % 5 === 0 ? {tool: 'highlighter'} : {}),
  );
  const edit = fc.tuple(fc.boolean(), fc.shuffledSubarray(strokes));
  fc.assert(
    fc.property(fc.array(edit, {maxLength: 6}), edits => {
      const ink = new PageInk(strokes.slice(0, 30));
      ink.restore(strokes.slice(30));
      for (const [isRemoval, editedStrokes] of edits) {
        ink[isRemoval ? 'remove' : 'restore'](editedStrokes);
      }
      expect(getTileStrokes(ink)).toEqual(sortForDrawing(ink.getStrokes()));
    }),
    {...PROPERTY_OPTIONS, numRuns: 20},
  );
});

test('ignores a repeated add or remove', () => {
  const [first, second] = createRowStrokes(2);
  const ink = new PageInk([first, second]);
  ink.add(first);
  ink.remove([second, second]);
  expect(ink.getStrokes()).toEqual([first]);
  expect(ink.strokeCount).toBe(1);
});

test('a tile draws highlighters before all other ink', () => {
  const highlight = createRowStroke(50, {tool: 'highlighter'});
  const ink = new PageInk([...createRowStrokes(40), highlight]);
  expect(getTileStrokes(ink)[0]).toBe(highlight);
});

test('a new stroke replaces one chunk of its tile', () => {
  const ink = new PageInk(createRowStrokes(40));
  const chunksBefore = ink.getTile(FIRST_TILE);
  ink.add(createRowStroke(100));
  const newChunks = ink
    .getTile(FIRST_TILE)
    .filter(chunk => !chunksBefore.includes(chunk));
  expect(newChunks).toHaveLength(1);
});

test('a tile fills its chunks when its strokes were written far apart', () => {
  const strokes = createRowStrokes(16).flatMap(stroke => [
    stroke,
    ...Array.from({length: 20}, () => createRowStroke(500)),
  ]);
  expect(new PageInk(strokes).getTile(FIRST_TILE)).toHaveLength(1);
});

test('a new stroke notifies only the tiles that it overlaps', () => {
  const ink = new PageInk();
  const [nearListener, farListener] = [jest.fn(), jest.fn()];
  ink.subscribeToTile(FIRST_TILE, nearListener);
  ink.subscribeToTile(getCellKey(0, 1), farListener);
  ink.add(createRowStroke(50));
  expect(nearListener).toHaveBeenCalledTimes(1);
  expect(farListener).not.toHaveBeenCalled();
});

test('a fast eraser hits a fast stroke between the samples of both', () => {
  const points = createLinePoints({x: 0, y: 100}, {x: 300, y: 100}, {count: 1});
  const stroke = createStroke({...PEN, points});
  expect(
    new PageInk([stroke]).findStrokesAlong({x: 150, y: 0}, {x: 150, y: 200}, 1),
  ).toEqual([stroke]);
});

test.each([
  [55.5, 1],
  [56.5, 0],
])('an eraser of radius 5 at y = %d hits %d strokes at y = 50', (y, count) => {
  const ink = new PageInk([createRowStroke(50)]);
  expect(ink.findStrokesAlong({x: 60, y}, {x: 60, y}, 5)).toHaveLength(count);
});

test('the index finds what a test of every stroke finds', () => {
  const coordinate = fc.integer({min: 50, max: 400});
  const point = fc.record({x: coordinate, y: coordinate});
  fc.assert(
    fc.property(
      fc.array(strokeInputArbitrary, {maxLength: 5}),
      point,
      point,
      (inputs, from, to) => {
        const strokes = inputs.map(createStroke);
        expect(
          new Set(new PageInk(strokes).findStrokesAlong(from, to, 6)),
        ).toEqual(
          new Set(strokes.filter(stroke => isStrokeHit(stroke, from, to, 6))),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
