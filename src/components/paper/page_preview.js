import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {getStrokeBounds} from '../../ink/centreline';
import {resolveInkColour} from '../../ink/colours';
import {getLineSpacing, getPageHeight} from '../../ink/page_layout';
import {RuledText} from './ruled_text';
import {StaticPage} from './static_page';

/**
 * A whole read-only page, `width` wide and as tall as it needs. `page` is
 * `{width, height, lineSpacing, typedText, strokes}`.
 */
export function PagePreview({page, paper, width}) {
  const {strokes, typedText} = page;
  const [textLineCount, setTextLineCount] = useState(0);
  const windowHeight = Math.floor(useWindowDimensions().height);
  const scale = width / page.width;
  const baseLayout = {
    width: page.width,
    height: page.height,
    lineSpacing: getLineSpacing(page, paper),
  };
  const lowestStrokeTop = strokes.reduce(
    (lowest, stroke) => Math.max(lowest, getStrokeBounds(stroke).top),
    0,
  );
  const pageLayout = {
    ...baseLayout,
    height: getPageHeight(baseLayout, {
      textLineCount,
      lowestStrokeTop,
    }),
  };

  // A long page is drawn in slices, so that no Svg is larger than the screen.
  const height = pageLayout.height * scale;
  const sliceOffsets = Array.from(
    {length: Math.ceil(height / windowHeight)},
    (_, index) => index * windowHeight,
  );
  return (
    <View testID="page-preview">
      {sliceOffsets.map(offset => (
        <StaticPage
          key={offset}
          pageLayout={pageLayout}
          paper={paper}
          strokes={strokes}
          scale={scale}
          top={offset / scale}
          width={width}
          height={Math.min(windowHeight, height - offset)}
        />
      ))}
      <RuledText
        pageLayout={pageLayout}
        scale={scale}
        colour={resolveInkColour(paper.inkColour, paper.pageColour)}
        onLineCount={setTextLineCount}>
        {typedText}
      </RuledText>
    </View>
  );
}
