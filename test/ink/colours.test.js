import {colord} from 'colord';
import fc from 'fast-check';

import {
  getPageNumberColour,
  isDarkPaper,
  resolveInkColour,
  resolveRulingColour,
} from '../../src/ink/colours';
import {CREAM, NIGHT, PROPERTY_OPTIONS} from './support';

const channel = fc.integer({min: 0, max: 255});
const colourArbitrary = fc
  .record({r: channel, g: channel, b: channel})
  .map(rgb => colord(rgb).toHex());

test('every ink is legible on every dark paper', () => {
  fc.assert(
    fc.property(
      colourArbitrary,
      colourArbitrary.filter(isDarkPaper),
      (ink, pageColour) => {
        expect(
          colord(resolveInkColour(ink, pageColour)).contrast(pageColour),
        ).toBeGreaterThanOrEqual(4.5);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an ink keeps its hue on dark paper', () => {
  const hueChange =
    colord(resolveInkColour('#A82334', NIGHT)).hue() - colord('#A82334').hue();
  expect(Math.abs(hueChange)).toBeLessThanOrEqual(2);
});

test('a visible ink is unchanged on light paper', () => {
  expect(resolveInkColour('#FFB27D', CREAM)).toBe('#FFB27D');
});

test('white pen written on dark paper stays visible on light paper', () => {
  expect(resolveInkColour('#FFFFFF', CREAM)).toBe('#000000');
});

test('a pale ruling recedes on dark paper', () => {
  expect(
    colord(resolveRulingColour('#DDD2B8', NIGHT)).contrast(NIGHT),
  ).toBeLessThan(2);
});

test('the page number is legible on every paper', () => {
  fc.assert(
    fc.property(colourArbitrary, pageColour => {
      expect(
        colord(getPageNumberColour(pageColour)).contrast(pageColour),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    PROPERTY_OPTIONS,
  );
});
