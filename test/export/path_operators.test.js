import {convertPath} from '../../src/export/pdf/path_operators';

test.each([
  ['relative lines', 'M5 -6l1 2 -3 4z', '5 -6 m\n6 -4 l\n3 0 l\n'],
  ['a curve', 'M0 0q0 300 300 300', '0 0 m\n0 200 100 300 300 300 c\n'],
  ['a shallow curve', 'M0 0q50 10 100 0', '0 0 m\n50 10 100 0 v\n'],
  ['a straight curve', 'M0 0q50 1 100 0', '0 0 m\n100 0 l\n'],
  ['a curve that turns back', 'M0 0q90 0 30 0', '0 0 m\n60 0 70 0 30 0 c\n'],
])('converts %s', (_, path, expectedOperators) => {
  expect(convertPath(path)).toBe(expectedOperators);
});
