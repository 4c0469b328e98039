import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {resolveInkColour, resolveRulingColour} from '../../ink/colours';
import {getRulingLines, RULING_WIDTH} from '../../ink/page_layout';
import {getInkShapes, PATH_SCALE} from '../../ink/shapes';
import {InkShapes} from './ink_svg';
import {RuledText} from './ruled_text';

// Keeps the ruling of a thumbnail visible.
const MIN_RULING_WIDTH = 0.25;

function createRulingPath(pageLayout, rulingStyle, rulingWidth) {
  const {rows, columns} = getRulingLines(pageLayout, rulingStyle, rulingWidth);
  return [
    ...rows.map(y => `M0 ${y}h${rulingWidth}`),
    ...columns.map(x => `M${x} 0v${pageLayout.height}`),
  ].join('');
}

/**
 * A read-only page, drawn at `scale` in one Svg of `width` by `height` that
 * starts at page row `top`. `children` are Svg elements in page points.
 */
export function StaticPage({
  pageLayout,
  paper,
  strokes = [],
  typedText = '',
  scale,
  top = 0,
  width,
  height,
  children,
}) {
  const {pageColour} = paper;
  const svgWidth = Math.ceil(width);
  const svgHeight = Math.ceil(height);
  return (
    <View
      aria-hidden
      style={[styles.page, {width, height, backgroundColor: pageColour}]}>
      <Svg
        width={svgWidth}
        height={svgHeight}
        viewBox={`0 ${top} ${svgWidth / scale} ${svgHeight / scale}`}>
        <Path
          d={createRulingPath(pageLayout, paper.rulingStyle, width / scale)}
          fill="none"
          stroke={resolveRulingColour(paper.rulingColour, pageColour)}
          strokeWidth={Math.max(RULING_WIDTH, MIN_RULING_WIDTH / scale)}
        />
        <G transform={`scale(${PATH_SCALE})`}>
          <InkShapes shapes={getInkShapes(strokes, pageColour)} />
        </G>
        {children}
      </Svg>
      {typedText !== '' && (
        <RuledText
          pageLayout={pageLayout}
          scale={scale}
          colour={resolveInkColour(paper.inkColour, pageColour)}
          style={{marginTop: -top * scale}}>
          {typedText}
        </RuledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {overflow: 'hidden', pointerEvents: 'none'},
});
