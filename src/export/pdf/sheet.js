import {
  getPageNumberColour,
  resolveInkColour,
  resolveRulingColour,
} from '../../ink/colours';
import {
  getBaseline,
  getFontSize,
  getMargins,
  getRulingLines,
  PAGE_NUMBER_FONT_SIZE,
  PAGE_NUMBER_OFFSET,
  RULING_WIDTH,
} from '../../ink/page_layout';
import {getInkShapes, sortForDrawing} from '../../ink/shapes';
import {drawRecognisedLines} from './recognised_text';

// Strokes drawn between two checkpoints.
const STROKE_BATCH_SIZE = 20;
const UNREADABLE_INK_NOTE = 'The handwriting on this page couldn’t be read.';

/** Returns the column and font size of the page's typed text. */
export function getTextColumn(page) {
  const {left, right} = getMargins(page.width);
  return {
    x: left,
    width: page.width - left - right,
    fontSize: getFontSize(page.lineSpacing),
  };
}

function drawPaper(canvas, page, {pageColour, rulingColour, rulingStyle}) {
  const {width, height} = page;
  const {rows, columns} = getRulingLines(page, rulingStyle);
  canvas.fillRectangle({x: 0, y: 0, width, height, colour: pageColour});
  canvas.strokeLines(
    [
      ...rows.map(y => [0, y, width, y]),
      ...columns.map(x => [x, 0, x, height]),
    ],
    {
      colour: resolveRulingColour(rulingColour, pageColour),
      width: RULING_WIDTH,
    },
  );
}

async function drawInk(canvas, sheet, {pageColour}, job) {
  const strokes = sortForDrawing(sheet.strokes);
  for (let start = 0; start < strokes.length; start += STROKE_BATCH_SIZE) {
    await job.checkpoint();
    const shapes = strokes
      .slice(start, start + STROKE_BATCH_SIZE)
      .flatMap(stroke => getInkShapes([stroke], pageColour));
    canvas.fillShapes(shapes, sheet.offset);
  }
}

function drawFooter(canvas, {page, paper, typesetter}) {
  const style = {
    x: page.width / 2,
    y: page.height - PAGE_NUMBER_OFFSET,
    fontSize: PAGE_NUMBER_FONT_SIZE,
    colour: getPageNumberColour(paper.pageColour),
  };
  if (page.hasUnreadableInk) {
    const y = style.y - 1.25 * PAGE_NUMBER_FONT_SIZE;
    typesetter.drawCentredLabel(canvas, UNREADABLE_INK_NOTE, {...style, y});
  }
  typesetter.drawCentredLabel(canvas, String(page.number), style);
}

/** Draws one `sheet` of `page` as the editor does, with neither layer dimmed. */
export async function drawSheet(canvas, {sheet, page, paper, typesetter, job}) {
  canvas.clipToPaper(page.width);
  drawPaper(canvas, page, paper);
  await drawInk(canvas, sheet, paper, job);
  const style = {
    ...getTextColumn(page),
    colour: resolveInkColour(paper.inkColour, paper.pageColour),
  };
  for (const [index, line] of sheet.lines.entries()) {
    const y = getBaseline(page, index + 1);
    await typesetter.drawLine(canvas, line, {...style, y});
  }
  drawRecognisedLines(canvas, sheet, typesetter);
  drawFooter(canvas, {page, paper, typesetter});
}
