import {convertPath} from '../../src/export/pdf/path_operators';

test('gives every contour relative to the start of the first', () => {
  expect(convertPath('M5 -6l10 20 -30 40zM10 10l1 1z').split('\n')).toEqual([
    '1 0 0 1 5 -6 cm',
    '0 0 m',
    '10 20 l',
    '-20 60 l',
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

test.each([
  ['lines that are nearly straight', 'l50 1 50 -1', ['100 0 l']],
  ['a corner', 'l50 5 50 -5', ['50 5 l', '100 0 l']],
  ['a line that turns back', 'l50 0 -20 0', ['50 0 l', '30 0 l']],
  ['a gradual bend', 'l50 0 50 3 50 6', ['100 3 l', '150 9 l']],
])('simplifies %s within the tolerance', (_, lines, expectedOperators) => {
  expect(convertPath(`M0 0${lines}`).trim().split('\n').slice(2)).toEqual(
    expectedOperators,
  );
});
