import {memo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';

import {alignBounds, intersectBounds} from '../../ink/bounds';
import {getPageNumberColour, resolveStrokeColour} from '../../ink/colours';
import {isUnderInk, TOOL_FILLS} from '../../ink/shapes';
import {InkSvg} from './ink_svg';

// The tail's Svg grows in steps of this many points, so most samples need no layout.
const SIZE_STEP = 48;

const SegmentBatch = memo(function SegmentBatch({
  batch,
  fillIndex,
  colour,
  scale,
}) {
  const path = batch.segments.map(({paths}) => paths[fillIndex]).join('');
  return (
    <InkSvg bounds={batch.bounds} scale={scale}>
      <Path d={path} fill={colour} />
    </InkSvg>
  );
});

/** `batches` is mutable, so `segmentCount` is what makes this render again. */
const FinishedSegments = memo(function FinishedSegments({
  batches,
  segmentCount,
  ...batchProps
}) {
  return batches.map((batch, index) => (
    <SegmentBatch key={index} batch={batch} {...batchProps} />
  ));
});

/**
 * Composites `children`, which are positioned on the page, at `opacity`. It
 * covers only `bounds`, because Android gives it a bitmap of its own size.
 */
function TranslucentGroup({bounds, scale, opacity, children}) {
  const left = Math.floor(bounds.left * scale);
  const top = Math.floor(bounds.top * scale);
  const width = Math.ceil(bounds.right * scale) - left;
  const height = Math.ceil(bounds.bottom * scale) - top;
  return (
    <View
      needsOffscreenAlphaCompositing
      style={[styles.layer, {left, top, width, height, opacity}]}>
      <View style={[styles.layer, {left: -left, top: -top}]}>{children}</View>
    </View>
  );
}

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
  const tailBounds = intersectBounds(
    alignBounds(tail.bounds, SIZE_STEP / scale),
    visibleBounds,
  );
  // Segments overlap at their ends, so they are opaque inside a translucent group.
  return TOOL_FILLS[liveStroke.style.tool].map(({getOpacity}, fillIndex) => (
    <TranslucentGroup
      key={fillIndex}
      bounds={visibleBounds}
      scale={scale}
      opacity={getOpacity(pageColour)}>
      <FinishedSegments
        batches={liveStroke.batches}
        segmentCount={liveStroke.segmentCount}
        fillIndex={fillIndex}
        colour={colour}
        scale={scale}
      />
      <InkSvg bounds={tailBounds} scale={scale}>
        <Path d={tail.paths[fillIndex]} fill={colour} />
      </InkSvg>
    </TranslucentGroup>
  ));
});

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
  eraser: {position: 'absolute', borderWidth: 1},
});
