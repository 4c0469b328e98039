import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getPageBounds} from '../../ink/bounds';
import {getPageNumberColour} from '../../ink/colours';
import {getInkShapes} from '../../ink/shapes';
import {createStroke} from '../../ink/stroke';
import {RADII} from '../../theme/tokens';
import {InkShapes, InkSvg} from './ink_svg';

const HEIGHT = 56;
const SIDE_MARGIN = 28;
const MAX_LENGTH = 240;
const POINT_COUNT = 80;

/** A wave across a box of `boxWidth`, with pressure that rises and falls. */
function createWave(style, boxWidth, {amplitude, cycleCount}) {
  const length = Math.min(MAX_LENGTH, boxWidth - 2 * SIDE_MARGIN);
  const points = Array.from({length: POINT_COUNT + 1}, (_, index) => {
    const fraction = index / POINT_COUNT;
    return {
      x: (boxWidth - length) / 2 + length * fraction,
      y: HEIGHT / 2 - amplitude * Math.sin(fraction * cycleCount * 2 * Math.PI),
      pressure: 0.1 + 0.6 * Math.sin(fraction * Math.PI),
      t: index,
    };
  });
  return createStroke({...style, points});
}

function createStrokes({tool, colour, width}, inkColour, boxWidth) {
  const stroke = createWave({tool, colour, width}, boxWidth, {
    amplitude: 7,
    cycleCount: 1,
  });
  if (tool !== 'whiteInk') {
    return [stroke];
  }
  // White ink shows only against earlier ink.
  const earlierInk = createWave(
    {tool: 'pen', colour: inkColour, width: 2},
    boxWidth,
    {amplitude: 20, cycleCount: 10},
  );
  return [earlierInk, stroke];
}

/** A strip of `paper` that shows the mark of a tool at its real size. */
export function StrokeSample({tool, colour, width, paper}) {
  const {pageColour, inkColour} = paper;
  const [boxWidth, setBoxWidth] = useState(0);
  const shapes = useMemo(
    () =>
      getInkShapes(
        createStrokes(
          {tool, colour: colour ?? inkColour, width},
          inkColour,
          boxWidth,
        ),
        pageColour,
      ),
    [tool, colour, width, inkColour, pageColour, boxWidth],
  );
  const eraserStyle = {
    width,
    height: width,
    borderColor: getPageNumberColour(pageColour),
  };
  return (
    <View
      aria-hidden
      style={[styles.strip, {backgroundColor: pageColour}]}
      onLayout={({nativeEvent}) => setBoxWidth(nativeEvent.layout.width)}>
      {tool === 'eraser' ? (
        <View style={[styles.eraser, eraserStyle]} />
      ) : (
        <InkSvg
          bounds={getPageBounds({width: boxWidth, height: HEIGHT})}
          scale={1}>
          <InkShapes shapes={shapes} />
        </InkSvg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  eraser: {borderWidth: 1, borderRadius: RADII.pill},
});
