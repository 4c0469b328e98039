// All values are in page points, measured from the page's top left corner.
import {COMPACT_WIDTH} from '../theme/tokens';

// Part of the stored format: it selects the margins of every existing page.
const MIN_REGULAR_PAGE_WIDTH = 600;
const COMPACT_PAGE = {width: 390, height: 700};
const REGULAR_PAGE = {width: 768, height: 1024};

export const MAX_PAGE_WIDTH = REGULAR_PAGE.width;
export const RULING_WIDTH = 0.75;
export const TEXT_FONT = 'Literata-Regular';
export const PAGE_NUMBER_FONT_SIZE = 12;
/** The distance from the page number's baseline to the bottom edge. */
export const PAGE_NUMBER_OFFSET = 20;

// Literata's hhea ascent and descent, as fractions of the font size.
const FONT_ASCENT = 1.177;
const FONT_DESCENT = 0.308;
const FONT_SIZE_PER_SPACING = 0.6;

/** Returns the size of the pages of an entry created in this window. */
export function getPageSize(windowWidth) {
  return windowWidth < COMPACT_WIDTH ? COMPACT_PAGE : REGULAR_PAGE;
}

export function getMargins(pageWidth) {
  return pageWidth < MIN_REGULAR_PAGE_WIDTH
    ? {top: 24, bottom: 44, left: 24, right: 24}
    : {top: 72, bottom: 52, left: 72, right: 72};
}

/** A page follows the paper's spacing until it has stored its own. */
export function getLineSpacing(page, paper) {
  return page.lineSpacing ?? paper.lineSpacing;
}

export function getFontSize(lineSpacing) {
  return Math.round(lineSpacing * FONT_SIZE_PER_SPACING);
}

/** Returns the y of ruling line `lineNumber`, counted from 1. */
export function getBaseline({width, lineSpacing}, lineNumber) {
  return getMargins(width).top + lineNumber * lineSpacing;
}

/** Returns how many ruling lines fit above the bottom margin. */
export function getLineCount({width, height, lineSpacing}) {
  const {top, bottom} = getMargins(width);
  return Math.floor((height - top - bottom) / lineSpacing);
}

/**
 * Returns the distance from the page number's baseline to the bottom edge on
 * screen. It is raised to `lastUncoveredRow` if it then stays under the last line.
 */
export function getPageNumberOffset(page, lastUncoveredRow) {
  const highestBaseline =
    getBaseline(page, getLineCount(page)) + PAGE_NUMBER_FONT_SIZE;
  return lastUncoveredRow >= highestBaseline
    ? Math.max(PAGE_NUMBER_OFFSET, Math.round(page.height - lastUncoveredRow))
    : PAGE_NUMBER_OFFSET;
}

/**
 * Returns `page.height`, extended by whole lines to hold `textLineCount` lines
 * of text and any stroke that was written on an extension.
 */
export function getPageHeight(page, {textLineCount = 0, lowestStrokeTop = 0}) {
  const {height, lineSpacing} = page;
  const inkLineCount =
    lowestStrokeTop > height
      ? Math.ceil((lowestStrokeTop - getBaseline(page, 0)) / lineSpacing)
      : 0;
  const extraLineCount =
    Math.max(textLineCount, inkLineCount) - getLineCount(page);
  return height + Math.max(0, extraLineCount) * lineSpacing;
}

/**
 * Returns `{rows, columns}`: the y of each horizontal line, which spans
 * `rulingWidth`, and the x of each vertical line, which spans the page's height.
 */
export function getRulingLines(page, rulingStyle, rulingWidth = page.width) {
  const {width, height, lineSpacing} = page;
  const createRange = (first, limit) =>
    Array.from(
      {length: Math.max(0, Math.floor((limit - first) / lineSpacing) + 1)},
      (_, index) => first + index * lineSpacing,
    );
  const {top, left, bottom} = getMargins(width);
  switch (rulingStyle) {
    case 'lined':
      return {
        rows: createRange(top + lineSpacing, height - bottom),
        columns: [],
      };
    case 'grid':
      return {
        rows: createRange(top % lineSpacing || lineSpacing, height - 1),
        columns: createRange(
          left % lineSpacing || lineSpacing,
          rulingWidth - 1,
        ),
      };
    default:
      return {rows: [], columns: []};
  }
}

/**
 * Returns the box and font of a Text or TextInput whose baselines lie on the
 * ruling: `{left, top, width, fontSize, lineHeight, scaleX, scaleY}`, on a page
 * drawn at `scale`. scaleX and scaleY apply about the box's top left corner.
 *
 * Android rounds the font size and line height up to whole pixels, which would
 * rewrap the text and drift off the ruling. There the text is laid out at whole
 * pixels and scaled back.
 */
export function getTextLayout(
  page,
  {platform, pixelRatio, isInput = false, scale = 1},
) {
  const {left, right} = getMargins(page.width);
  const nominalFontSize = getFontSize(page.lineSpacing) * scale;
  const nominalLineHeight = page.lineSpacing * scale;
  const snap = length =>
    platform === 'android'
      ? Math.max(1, Math.round(length * pixelRatio)) / pixelRatio
      : length;
  // Keeps floating-point error from rounding up to the next pixel.
  const tolerance = platform === 'android' ? 0.001 : 0;
  const fontSize = snap(nominalFontSize);
  const lineHeight = snap(nominalLineHeight);
  const scaleX = nominalFontSize / fontSize;
  const scaleY = nominalLineHeight / lineHeight;
  // An iOS TextInput puts all leading above the glyphs; the others centre them.
  const baselineOffset =
    platform === 'ios' && isInput
      ? lineHeight - FONT_DESCENT * fontSize
      : (lineHeight + (FONT_ASCENT - FONT_DESCENT) * fontSize) / 2;
  return {
    left: left * scale,
    top: getBaseline(page, 1) * scale - baselineOffset * scaleY,
    width: ((page.width - left - right) * scale) / scaleX,
    fontSize: fontSize - tolerance,
    lineHeight: lineHeight - tolerance,
    scaleX,
    scaleY,
  };
}
