import {getStrokeBounds} from '../../ink/centreline';
import {getBaseline, getLineCount, getPageHeight} from '../../ink/page_layout';

// Writing belongs to a ruling line until this far below it, in line spacings.
const DESCENDER_DEPTH = 0.3;

/**
 * Divides a page that its content has extended into sheets of the page's stored
 * size. Each is `{offset, lines, strokes, recognisedLines}`, where `offset` is
 * the page's y at the sheet's top edge.
 */
export async function paginate(page, {lines, strokes, recognisedLines}, job) {
  const lineCount = Math.max(1, getLineCount(page));
  const step = lineCount * page.lineSpacing;
  let lowestStrokeTop = 0;
  for (const stroke of strokes) {
    await job.checkpoint();
    lowestStrokeTop = Math.max(lowestStrokeTop, getStrokeBounds(stroke).top);
  }
  const extension =
    getPageHeight(page, {textLineCount: lines.length, lowestStrokeTop}) -
    page.height;
  const sheets = Array.from(
    {length: 1 + Math.ceil(extension / step)},
    (_, index) => ({
      offset: index * step,
      lines: lines.slice(index * lineCount, (index + 1) * lineCount),
      strokes: [],
      recognisedLines: [],
    }),
  );

  function getSheetAt(y) {
    const index = Math.floor((y - getBaseline(page, DESCENDER_DEPTH)) / step);
    return sheets[Math.max(0, Math.min(sheets.length - 1, index))];
  }

  for (const line of recognisedLines) {
    getSheetAt(line.top + line.height / 2).recognisedLines.push(line);
  }

  // The margins of neighbouring sheets show the same part of the page. A stroke
  // there goes with its line, unless it is too long to fit on one sheet.
  for (const stroke of strokes) {
    const {top, bottom} = getStrokeBounds(stroke);
    const nearest = getSheetAt((top + bottom) / 2);
    const fits =
      top >= nearest.offset && bottom <= nearest.offset + page.height;
    const targets = fits
      ? [nearest]
      : sheets.filter(
          ({offset}) => bottom > offset && top < offset + page.height,
        );
    targets.forEach(sheet => sheet.strokes.push(stroke));
  }
  return sheets;
}
