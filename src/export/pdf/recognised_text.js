import {segmentLines} from '../../recognition/line_segmentation';
import {isRightToLeft} from './direction';

const MIN_BOX_SIZE = 8;
// Literata's selection box is about 1.5 font sizes tall, and its baseline lies
// four fifths of the way down.
const FONT_SIZE_PER_HEIGHT = 0.67;
const BASELINE_PER_HEIGHT = 0.8;

/**
 * Pairs each line of `recognisedText` with the bounds of its handwriting, as
 * `{text, left, top, width, height}`. The text omits lines that the recogniser
 * could not read, so where the counts differ the pairing is proportional.
 */
export function locateRecognisedLines({recognisedText, strokes}) {
  const boxes = recognisedText ? segmentLines(strokes) : [];
  if (boxes.length === 0) {
    return [];
  }
  const texts = recognisedText.normalize('NFC').split('\n');
  return texts.map((text, index) => {
    const {left, top, width, height} =
      boxes[Math.floor((index * boxes.length) / texts.length)];
    return {
      text,
      left,
      top,
      width: Math.max(MIN_BOX_SIZE, width),
      height: Math.max(MIN_BOX_SIZE, height),
    };
  });
}

/** Makes the sheet's handwriting searchable, with invisible text over the ink. */
export function drawRecognisedLines(canvas, sheet, typesetter) {
  for (const {text, left, top, width, height} of sheet.recognisedLines) {
    typesetter.drawInvisibleLine(
      canvas,
      {text, isRightToLeft: isRightToLeft(text)},
      {
        x: left,
        y: top - sheet.offset + height * BASELINE_PER_HEIGHT,
        width,
        fontSize: height * FONT_SIZE_PER_HEIGHT,
      },
    );
  }
}
