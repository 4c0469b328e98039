import {memo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';

import {getPageNumberColour, resolveStrokeColour} from '../../ink/colours';
import {isUnderInk, TOOL_FILLS} from '../../ink/shapes';
import {InkSvg} from './ink_svg';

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

const BatchGroup = memo(function BatchGroup({batches, ...batchProps}) {
  return batches.map((batch, index) => (
    <SegmentBatch key={index} batch={batch} {...batchProps} />
  ));
});

function FinishedSegments({input, liveStroke, ...batchProps}) {
  // `batchGroups` is mutable, and changes with each segment.
  useSyncExternalStore(input.subscribe, () => liveStroke.segmentCount);
  return liveStroke.batchGroups.map((batches, index) => (
    <BatchGroup key={index} batches={batches} {...batchProps} />
  ));
}

function TailPath({input, fillIndex, colour}) {
  const path = useSyncExternalStore(
    input.subscribe,
    () => input.getPreview()?.tail?.paths[fillIndex],
  );
  return <Path d={path} fill={colour} />;
}

function Tail({input, scale, ...pathProps}) {
  const bounds = useSyncExternalStore(
    input.subscribe,
    () => input.getPreview()?.tailBounds,
  );
  return (
    <InkSvg bounds={bounds} scale={scale}>
      <TailPath input={input} {...pathProps} />
    </InkSvg>
  );
}

/**
 * Composites `children`, which are positioned on the page, at `opacity`. It
 * covers only `bounds`, because Android gives it a bitmap of its own size.
 */
function TranslucentGroup({bounds, scale, opacity, children}) {
  if (opacity === 1) {
    return children;
  }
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

export function EraserOutline({input, scale, pageColour}) {
  const eraser = useSyncExternalStore(
    input.subscribe,
    () => input.getPreview()?.eraser,
  );
  if (!eraser) {
    return null;
  }
  const {x, y, radius} = eraser;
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
 * The stroke in progress. It is mounted below and above the committed ink, and
 * `isBelowInk` selects which of the two draws the current tool. Each part
 * subscribes to its own data, so most samples render only the tail's Path.
 */
export const LiveInkLayer = memo(function LiveInkLayer({
  input,
  isBelowInk,
  scale,
  pageColour,
}) {
  const liveStroke = useSyncExternalStore(input.subscribe, () => {
    const current = input.getPreview()?.liveStroke;
    return current && isUnderInk(current.style) === isBelowInk ? current : null;
  });
  if (liveStroke === null) {
    return null;
  }

  const colour = resolveStrokeColour(liveStroke.style, pageColour);
  // Segments overlap at their ends, so they are opaque inside a translucent group.
  return TOOL_FILLS[liveStroke.style.tool].map(({getOpacity}, fillIndex) => {
    const fillProps = {input, fillIndex, colour, scale};
    return (
      <TranslucentGroup
        key={fillIndex}
        bounds={input.getPreview().visibleBounds}
        scale={scale}
        opacity={getOpacity(pageColour)}>
        <FinishedSegments liveStroke={liveStroke} {...fillProps} />
        <Tail {...fillProps} />
      </TranslucentGroup>
    );
  });
});

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
  eraser: {position: 'absolute', borderWidth: 1},
});
