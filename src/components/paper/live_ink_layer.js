import {memo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';

import {alignBounds, intersectBounds} from '../../ink/bounds';
import {getPageNumberColour, resolveStrokeColour} from '../../ink/colours';
import {isUnderInk, TOOL_FILLS} from '../../ink/shapes';
import {InkSvg} from './ink_svg';

// An Svg grows in steps of this many points, so that most samples need no layout.
const SIZE_STEP = 48;

function getSvgBounds(bounds, visibleBounds, scale) {
  return intersectBounds(alignBounds(bounds, SIZE_STEP / scale), visibleBounds);
}

const Segment = memo(function Segment({path, colour}) {
  return <Path d={path} fill={colour} />;
});

/** Renders again only when `segmentBounds` is replaced, once for each segment. */
const FrozenSegments = memo(function FrozenSegments({
  segments,
  segmentBounds,
  visibleBounds,
  fillIndex,
  colour,
  scale,
}) {
  return (
    <InkSvg
      bounds={getSvgBounds(segmentBounds, visibleBounds, scale)}
      scale={scale}>
      {segments.map(({paths}, index) => (
        <Segment key={index} path={paths[fillIndex]} colour={colour} />
      ))}
    </InkSvg>
  );
});

function EraserOutline({eraser: {x, y, radius}, scale, pageColour}) {
  const style = {
    left: (x - radius) * scale,
    top: (y - radius) * scale,
    width: 2 * radius * scale,
    height: 2 * radius * scale,
    borderRadius: radius * scale,
    borderColor: getPageNumberColour(pageColour),
  };
  return <View style={[styles.eraser, style]} />;
}

/**
 * The contact in progress. It is mounted below and above the committed ink, and
 * `isBelowInk` selects which of the two draws the current tool.
 */
export const LiveInkLayer = memo(function LiveInkLayer({
  input,
  isBelowInk,
  scale,
  pageColour,
}) {
  const preview = useSyncExternalStore(input.subscribe, () => {
    const current = input.getPreview();
    const style = current?.liveStroke?.style;
    return (style !== undefined && isUnderInk(style)) === isBelowInk
      ? current
      : null;
  });
  if (preview === null) {
    return null;
  }
  if (preview.eraser) {
    return (
      <EraserOutline
        eraser={preview.eraser}
        scale={scale}
        pageColour={pageColour}
      />
    );
  }

  const {liveStroke, tail, visibleBounds} = preview;
  const colour = resolveStrokeColour(liveStroke.style, pageColour);
  // Segments overlap at their ends, so they are opaque inside a translucent View.
  return TOOL_FILLS[liveStroke.style.tool].map(({getOpacity}, fillIndex) => (
    <View
      key={fillIndex}
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, {opacity: getOpacity(pageColour)}]}>
      {liveStroke.segmentBounds && (
        <FrozenSegments
          segments={liveStroke.segments}
          segmentBounds={liveStroke.segmentBounds}
          visibleBounds={visibleBounds}
          fillIndex={fillIndex}
          colour={colour}
          scale={scale}
        />
      )}
      <InkSvg
        bounds={getSvgBounds(tail.bounds, visibleBounds, scale)}
        scale={scale}>
        <Path d={tail.paths[fillIndex]} fill={colour} />
      </InkSvg>
    </View>
  ));
});

const styles = StyleSheet.create({
  eraser: {position: 'absolute', borderWidth: 1},
});
