import fs from 'node:fs';

import fontkit from '@pdf-lib/fontkit';

import {
  getBaseline,
  getLineCount,
  getLineSpacing,
  getPageHeight,
  getPageSize,
  getRulingLines,
  getTextLayout,
  TEXT_FONT,
} from '../../src/ink/page_layout';

const PAGE = {width: 390, height: 700, lineSpacing: 32};
const font = fontkit.create(fs.readFileSync(`assets/fonts/${TEXT_FONT}.ttf`));

/** Places a baseline as React Native's text layout does on each platform. */
function getDrawnBaseline(layout, lineNumber, {platform, pixelRatio, isInput}) {
  const round = length =>
    platform === 'android'
      ? Math.ceil(length * pixelRatio) / pixelRatio
      : length;
  const lineHeight = round(layout.lineHeight);
  const ascent = (round(layout.fontSize) * font.ascent) / font.unitsPerEm;
  const descent = (round(layout.fontSize) * -font.descent) / font.unitsPerEm;
  const offset =
    platform === 'ios' && isInput
      ? lineHeight - descent
      : (lineHeight + ascent - descent) / 2;
  return layout.top + ((lineNumber - 1) * lineHeight + offset) * layout.scaleY;
}

test.each([
  [599, {width: 390, height: 700}],
  [600, {width: 768, height: 1024}],
])('a window %d pt wide creates pages of %j', (windowWidth, expected) => {
  expect(getPageSize(windowWidth)).toEqual(expected);
});

test.each([
  [null, 40],
  [28, 28],
])('a page with spacing %p on 40 pt paper uses %d', (lineSpacing, expected) => {
  expect(getLineSpacing({lineSpacing}, {lineSpacing: 40})).toBe(expected);
});

describe.each([
  {platform: 'ios', pixelRatio: 3, isInput: true},
  {platform: 'ios', pixelRatio: 2, isInput: false},
  {platform: 'android', pixelRatio: 2.625, isInput: true},
  {platform: 'android', pixelRatio: 1.33125, isInput: false},
])('text with %j', target => {
  test.each([24, 25, 36, 48])(
    'sits on lines 1 and 40 at %d pt',
    lineSpacing => {
      const page = {...PAGE, lineSpacing};
      const layout = getTextLayout(page, target);
      for (const lineNumber of [1, 40]) {
        expect(getDrawnBaseline(layout, lineNumber, target)).toBeCloseTo(
          getBaseline(page, lineNumber),
          1,
        );
      }
    },
  );

  test('has the same line length in ems, so it wraps alike', () => {
    const {width, fontSize} = getTextLayout(PAGE, target);
    expect(width / fontSize).toBeCloseTo(342 / 19, 2);
  });
});

test('text that fits leaves the height alone', () => {
  expect(getPageHeight(PAGE, {textLineCount: getLineCount(PAGE)})).toBe(700);
});

test('text past the bottom extends the page by whole lines', () => {
  expect(getPageHeight(PAGE, {textLineCount: getLineCount(PAGE) + 3})).toBe(
    700 + 3 * 32,
  );
});

test('ink on an extension keeps it after the text is deleted', () => {
  expect(getPageHeight(PAGE, {lowestStrokeTop: 900})).toBeGreaterThan(900 + 32);
});

test.each(['lined', 'grid'])('%s paper has a line on every baseline', style => {
  const baselines = Array.from({length: getLineCount(PAGE)}, (_, index) =>
    getBaseline(PAGE, index + 1),
  );
  expect(getRulingLines(PAGE, style).rows).toEqual(
    expect.arrayContaining(baselines),
  );
});

test('blank paper has no lines', () => {
  expect(getRulingLines(PAGE, 'blank')).toEqual({rows: [], columns: []});
});
