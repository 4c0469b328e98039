import {getNodeBounds, getCentreline} from '../../ink/centreline';
import {isRightToLeft} from './direction';

/** Makes the page's handwriting searchable, with invisible text over the ink. */
export function drawRecognisedText(canvas, {sheet, page, typesetter}) {
  if (sheet.offset > 0 || !page.recognisedText || sheet.strokes.length === 0) {
    return;
  }
  const {left, top, right, bottom} = getNodeBounds(
    sheet.strokes.flatMap(stroke => getCentreline(stroke).nodes),
  );
  const texts = page.recognisedText.split('\n');
  const lineHeight = (bottom - top) / texts.length;
  texts.forEach((text, index) =>
    typesetter.drawInvisibleLine(
      canvas,
      {text, isRightToLeft: isRightToLeft(text)},
      {
        x: left,
        y: top + (index + 0.8) * lineHeight,
        width: right - left,
        fontSize: Math.min(lineHeight, page.lineSpacing) * 0.6,
      },
    ),
  );
}
