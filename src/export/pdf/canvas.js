import {colord} from 'colord';
import {JpegEmbedder} from 'pdf-lib';
import {PATH_SCALE} from '../../ink/shapes';
import {convertPath} from './path_operators';

const FONT_RESOURCE = 'Text';

const INVISIBLE_TEXT_MODE = 3;

/** PDF numbers have no exponent. */
function formatNumbers(...values) {
  return values.map(value => Number(value.toFixed(3))).join(' ');
}

function formatColour(colour) {
  const {r, g, b} = colord(colour).toRgb();
  return formatNumbers(r / 255, g / 255, b / 255);
}

/**
 * Draws one sheet in page coordinates: the origin is the top left corner of the
 * paper, which is `height` tall, and y points down.
 */
export function createCanvas(writer, height) {
  const contents = [];
  const images = {};
  const graphicsStates = {};
  let operators = [`1 0 0 -1 0 ${formatNumbers(height)} cm`];

  /** Compresses what has been drawn, so that no one step takes long. */
  function endStream() {
    contents.push(writer.addStream(`${operators.join('\n')}\n`));
    operators = [];
  }

  function formatText(run, {x, y, fontSize}, state) {
    const font = `/${FONT_RESOURCE} ${formatNumbers(fontSize)} Tf`;
    const position = `1 0 0 -1 ${formatNumbers(x, y)} Tm`;
    return `q BT ${state} ${font} ${position} [${run.operands}] TJ ET Q`;
  }

  return {
    fillRectangle({x, y, width, height: rectangleHeight, colour}) {
      const rectangle = formatNumbers(x, y, width, rectangleHeight);
      operators.push(`${formatColour(colour)} rg ${rectangle} re f`);
    },

    /** Confines all later drawing to the paper, which is `width` wide. */
    clipToPaper(width) {
      operators.push(`0 0 ${formatNumbers(width, height)} re W n`);
    },

    /** Each of `lines` is `[startX, startY, endX, endY]`. */
    strokeLines(lines, {colour, width}) {
      operators.push(`${formatColour(colour)} RG ${width} w`);
      for (const [startX, startY, endX, endY] of lines) {
        const start = formatNumbers(startX, startY);
        operators.push(`${start} m ${formatNumbers(endX, endY)} l S`);
      }
    },

    /** Fills ink `shapes`, moved up by `offset`. */
    fillShapes(shapes, offset) {
      const translation = formatNumbers(0, -offset);
      operators.push(`q ${PATH_SCALE} 0 0 ${PATH_SCALE} ${translation} cm`);
      let previous = {};
      for (const {path, colour, opacity} of shapes) {
        if (colour !== previous.colour || opacity !== previous.opacity) {
          const state = `Opacity${Math.round(opacity * 100)}`;
          graphicsStates[state] = {ca: opacity};
          operators.push(`/${state} gs ${formatColour(colour)} rg`);
          previous = {colour, opacity};
        }
        operators.push(`q ${convertPath(path)}f Q`);
      }
      operators.push('Q');
      endStream();
    },

    /** `y` is the baseline. */
    drawText(run, style) {
      operators.push(
        formatText(run, style, `${formatColour(style.colour)} rg`),
      );
    },

    /** Adds text that can only be selected, stretched to `style.width`. */
    drawInvisibleText(run, style) {
      const percentage = (100 * style.width) / (run.width * style.fontSize);
      const state = `${INVISIBLE_TEXT_MODE} Tr ${formatNumbers(percentage)} Tz`;
      operators.push(formatText(run, style, state));
    },

    async drawImage(jpeg, {x, y, width, height: imageHeight, blendMode}) {
      const name = `Image${Object.keys(images).length}`;
      const embedder = await JpegEmbedder.for(jpeg);
      images[name] = await embedder.embedIntoContext(writer.context);
      const matrix = [width, 0, 0, -imageHeight, x, y + imageHeight];
      graphicsStates[blendMode] = {BM: blendMode};
      operators.push(
        `q /${blendMode} gs ${formatNumbers(...matrix)} cm /${name} Do Q`,
      );
    },

    /** Returns the `Contents` and `Resources` of the page dictionary. */
    finish(fontRef) {
      endStream();
      return {
        Contents: contents,
        Resources: {
          Font: {[FONT_RESOURCE]: fontRef},
          XObject: images,
          ExtGState: graphicsStates,
        },
      };
    },
  };
}
