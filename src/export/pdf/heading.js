import {getPageNumberColour, resolveInkColour} from '../../ink/colours';
import {getMargins, RULING_WIDTH} from '../../ink/page_layout';
import {getEntryHeading} from '../entry_heading';

const PADDING = 18;
const LINE_HEIGHT_PER_FONT_SIZE = 1.35;
const STYLES = {
  title: {fontSize: 20, gap: 0},
  date: {fontSize: 12, gap: 2, isSecondary: true},
  prompt: {fontSize: 16, gap: 8},
  story: {fontSize: 10, gap: 4, isSecondary: true},
};

/**
 * Draws the entry's title, date and prompt in a band above the page, where they
 * cover no writing. Returns the band's height.
 */
export async function drawHeading(canvas, {entry, page, paper, typesetter}) {
  const {left, right} = getMargins(page.width);
  const width = page.width - left - right;
  const secondaryColour = getPageNumberColour(paper.pageColour);
  const inkColour = resolveInkColour(paper.inkColour, paper.pageColour);
  const rows = [];
  let y = PADDING;
  for (const {role, text} of getEntryHeading(entry)) {
    const {fontSize, gap, isSecondary} = STYLES[role];
    const colour = isSecondary ? secondaryColour : inkColour;
    y += gap;
    for (const line of await typesetter.breakLines(text, {fontSize, width})) {
      rows.push({line, y: y + fontSize, fontSize, colour});
      y += fontSize * LINE_HEIGHT_PER_FONT_SIZE;
    }
  }

  const height = Math.ceil(y + PADDING);
  canvas.fillRectangle({
    x: 0,
    y: -height,
    width: page.width,
    height,
    colour: paper.pageColour,
  });
  for (const {line, ...row} of rows) {
    const style = {...row, x: left, y: row.y - height, width};
    await typesetter.drawLine(canvas, line, style);
  }
  canvas.strokeLines([[left, -1, left + width, -1]], {
    colour: secondaryColour,
    width: RULING_WIDTH / 2,
  });
  return height;
}
