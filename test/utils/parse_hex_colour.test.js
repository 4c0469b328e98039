import {parseHexColour} from '../../src/utils/parse_hex_colour';

test.each([
  ['#2F5D46', '#2F5D46'],
  [' 2f5d46 ', '#2F5D46'],
  ['#f80', '#FF8800'],
  ['#2F5D4', null],
  ['#2F5D4680', null],
  ['green', null],
  ['', null],
])('%j parses to %s', (text, expectedColour) => {
  expect(parseHexColour(text)).toBe(expectedColour);
});
