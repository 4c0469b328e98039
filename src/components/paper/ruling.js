import {memo} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {resolveRulingColour} from '../../ink/colours';
import {getRulingLines, RULING_WIDTH} from '../../ink/page_layout';

/**
 * The ruling from page row `top` to `bottom`. Lines are Views, which need no
 * bitmap and stay sharp at any zoom.
 */
export const Ruling = memo(function Ruling({pageLayout, paper, top, bottom}) {
  const {rows, columns} = getRulingLines(pageLayout, paper.rulingStyle);
  const thickness = PixelRatio.roundToNearestPixel(RULING_WIDTH);
  const backgroundColor = resolveRulingColour(
    paper.rulingColour,
    paper.pageColour,
  );
  return (
    <View style={styles.layer}>
      {rows
        .filter(y => y >= top && y <= bottom)
        .map(y => (
          <View
            key={y}
            testID="ruling-line"
            style={[
              styles.row,
              {top: y - thickness / 2, height: thickness, backgroundColor},
            ]}
          />
        ))}
      {columns.map(x => (
        <View
          key={x}
          style={[
            styles.column,
            {left: x - thickness / 2, width: thickness, backgroundColor},
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  row: {position: 'absolute', left: 0, right: 0},
  column: {position: 'absolute', top: 0, bottom: 0},
});
