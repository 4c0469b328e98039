import {isDarkPaper} from '../../ink/colours';
import {getVisualOrder, isRightToLeft, markDirection} from './direction';

// Pixels per point of a line that is drawn as an image.
const IMAGE_SCALE = 3;
// A PDF takes a JPEG as it is, whereas a transparent PNG must be decoded and
// compressed again. The blend mode makes the JPEG's background vanish.
const IMAGE_ON_LIGHT_PAPER = {backgroundColour: '#FFFFFF', blendMode: 'Darken'};
const IMAGE_ON_DARK_PAPER = {backgroundColour: '#000000', blendMode: 'Lighten'};
const PARAGRAPH_SEPARATOR = /\r\n|[\n\r\u2028\u2029]/;

/** Breaks and draws text. A line is `{text, isRightToLeft}`. */
export function createTypesetter({font, textRenderer, paper, job}) {
  const {backgroundColour, blendMode} = isDarkPaper(paper.pageColour)
    ? IMAGE_ON_DARK_PAPER
    : IMAGE_ON_LIGHT_PAPER;

  function drawInvisibleLine(canvas, line, style) {
    if (line.text !== '') {
      const run = font.encodeBlankText(getVisualOrder(line));
      canvas.drawInvisibleText(run, style);
    }
  }

  return {
    drawInvisibleLine,

    /** The platform breaks the lines, so they are the ones on the screen. */
    async breakLines(text, {fontSize, width}) {
      if (text.trim() === '') {
        return [];
      }
      const paragraphs = text.trimEnd().split(PARAGRAPH_SEPARATOR);
      const brokenParagraphs = await textRenderer.breakLines({
        texts: paragraphs.filter(Boolean),
        fontSize,
        width,
      });
      let index = 0;
      return paragraphs.flatMap(paragraph => {
        const direction = {isRightToLeft: isRightToLeft(paragraph)};
        return (paragraph ? brokenParagraphs[index++] : ['']).map(lineText => ({
          text: lineText.trimEnd().normalize('NFC'),
          ...direction,
        }));
      });
    },

    /** Draws `line` on the baseline `y`, between `x` and `x + width`. */
    async drawLine(canvas, line, {x, y, width, fontSize, colour}) {
      await job.checkpoint();
      const getLeft = lineWidth =>
        line.isRightToLeft ? x + width - lineWidth : x;
      const run = font.shapeText(line.text);
      if (run) {
        const left = getLeft(run.width * fontSize);
        canvas.drawText(run, {x: left, y, fontSize, colour});
        return;
      }
      const image = await textRenderer.renderLine({
        text: markDirection(line),
        fontSize,
        colour,
        backgroundColour,
        scale: IMAGE_SCALE,
      });
      const box = {x: getLeft(image.width), width: image.width};
      await canvas.drawImage(image.jpeg, {
        ...box,
        y: y - image.baseline,
        height: image.height,
        blendMode,
      });
      drawInvisibleLine(canvas, line, {...box, y, fontSize});
    },

    /** Draws `text`, which the font must cover, centred on `x`. */
    drawCentredLabel(canvas, text, style) {
      const run = font.shapeText(text);
      const x = style.x - (run.width * style.fontSize) / 2;
      canvas.drawText(run, {...style, x});
    },
  };
}
