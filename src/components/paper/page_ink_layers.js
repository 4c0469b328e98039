import {startTransition, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {DIMMED_OPACITY} from '../../ink/colours';
import {InkLayer} from './ink_layer';
import {EraserOutline, LiveInkLayer} from './live_ink_layer';

// A neighbour's ink is drawn after the open page's, and after a turn has ended.
const NEIGHBOUR_DELAY_MS = 300;

/**
 * Returns whether to draw the page's ink. A neighbour's is drawn in a transition,
 * which React splits into short tasks and interrupts for the stylus.
 */
function useShouldDrawInk(isOpen) {
  const [shouldDraw, setShouldDraw] = useState(isOpen);
  if (isOpen && !shouldDraw) {
    setShouldDraw(true);
  }
  useEffect(() => {
    if (shouldDraw) {
      return undefined;
    }
    const timer = setTimeout(
      () => startTransition(() => setShouldDraw(true)),
      NEIGHBOUR_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [shouldDraw]);
  return shouldDraw;
}

/**
 * A page's committed and live ink. It is laid out at the region's raster scale
 * and scaled back to page points, so under the camera's zoom its bitmaps map to
 * the screen pixel for pixel.
 */
export function PageInkLayers({
  ink,
  input,
  pageLayout,
  region,
  pageColour,
  isOpen,
  isDimmed,
}) {
  if (!useShouldDrawInk(isOpen)) {
    return null;
  }
  const scale = region.rasterScale;
  const style = {
    width: pageLayout.width * scale,
    height: pageLayout.height * scale,
    opacity: isDimmed ? DIMMED_OPACITY : 1,
    transform: [{scale: 1 / scale}],
  };
  const liveProps = {input, scale, pageColour};
  return (
    <View testID="page-ink" aria-hidden style={[styles.layers, style]}>
      <LiveInkLayer {...liveProps} isBelowInk />
      <InkLayer ink={ink} region={region} pageColour={pageColour} />
      <LiveInkLayer {...liveProps} isBelowInk={false} />
      <EraserOutline {...liveProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  layers: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
