import {createStroke, getStrokePoints} from '../../src/ink/stroke';
import {createRowStroke, PEN} from './support';

const POINT = {x: 1, y: 2, pressure: 0.5, t: 0};

test('stores white ink with the colour "paper"', () => {
  expect(createRowStroke(10, {tool: 'whiteInk'}).colour).toBe('paper');
});

test('clamps pressure and keeps time from running backwards', () => {
  const points = [
    {...POINT, pressure: 4, t: 10},
    {...POINT, pressure: -1, t: 5},
  ];
  expect(getStrokePoints(createStroke({...PEN, points}))).toEqual([
    {...POINT, pressure: 1, t: 10},
    {...POINT, pressure: 0, t: 10},
  ]);
});

test.each([
  ['tool', {tool: 'brush'}],
  ['colour', {colour: 'red'}],
  ['width', {width: 0}],
  ['points', {points: []}],
  ['points[0]', {points: [{...POINT, x: NaN}]}],
])('names an invalid %s in its error', (name, fields) => {
  expect(() => createStroke({...PEN, points: [POINT], ...fields})).toThrow(
    name,
  );
});
