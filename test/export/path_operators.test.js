import {convertPath} from '../../src/export/pdf/path_operators';

test('gives every contour relative to the start of the first', () => {
  expect(convertPath('M5 -6l1 2 -3 4zM10 10l1 1z').split('\n')).toEqual([
    '1 0 0 1 5 -6 cm',
    '0 0 m',
    '1 2 l',
    '-2 6 l',
    '5 16 m',
    '6 17 l',
    '',
  ]);
});

test.each([
  ['a curve', 'q0 300 300 300', '0 200 100 300 300 300 c'],
  ['a shallow curve', 'q50 10 100 0', '50 10 100 0 v'],
  ['a straight curve', 'q50 1 100 0', '100 0 l'],
  ['a curve that turns back', 'q90 0 30 0', '60 0 70 0 30 0 c'],
])('converts %s', (_, curve, expectedOperator) => {
  expect(convertPath(`M0 0${curve}`).trim().split('\n').pop()).toBe(
    expectedOperator,
  );
});
