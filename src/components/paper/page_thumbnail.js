import {memo, useMemo} from 'react';
import {Path} from 'react-native-svg';

import {getHighlighterOpacity, resolveStrokeColour} from '../../ink/colours';
import {getLineSpacing, getPageSize} from '../../ink/page_layout';
import {decodeThumbnail} from '../../ink/thumbnail';
import {CodedError} from '../../utils/coded_error';
import {StaticPage} from './static_page';

const BLANK_PAGE = {
  ...getPageSize(0),
  lineSpacing: null,
  typedText: '',
  polylines: [],
};
// In view points. Thinner ink would fade away at thumbnail size.
const MIN_STROKE_WIDTH = 0.25;
const PENCIL_OPACITY = 0.6;

/** An unreadable thumbnail is blank paper until the page's next save. */
function readThumbnail(thumbnail) {
  try {
    return thumbnail ? decodeThumbnail(thumbnail) : BLANK_PAGE;
  } catch (error) {
    if (error instanceof CodedError) {
      return BLANK_PAGE;
    }
    throw error;
  }
}

function getOpacity(tool, pageColour) {
  if (tool === 'highlighter') {
    return getHighlighterOpacity(pageColour);
  }
  return tool === 'pencil' ? PENCIL_OPACITY : 1;
}

/** Fits the page to `width` and crops it to `height`. `thumbnail` may be null. */
export const PageThumbnail = memo(function PageThumbnail({
  thumbnail,
  paper,
  width,
  height,
}) {
  const page = useMemo(() => readThumbnail(thumbnail), [thumbnail]);
  const scale = width / page.width;
  const pageLayout = {
    width: page.width,
    height: page.height,
    lineSpacing: getLineSpacing(page, paper),
  };
  return (
    <StaticPage
      pageLayout={pageLayout}
      paper={paper}
      typedText={page.typedText}
      scale={scale}
      width={width}
      height={height}>
      {page.polylines.map((polyline, index) => (
        <Path
          key={index}
          d={polyline.path}
          fill="none"
          stroke={resolveStrokeColour(polyline, paper.pageColour)}
          strokeOpacity={getOpacity(polyline.tool, paper.pageColour)}
          strokeWidth={Math.max(polyline.width, MIN_STROKE_WIDTH / scale)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </StaticPage>
  );
});
