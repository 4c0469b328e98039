import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {PATH_SCALE} from '../../ink/shapes';

/**
 * An Svg for shapes that covers `bounds` of a page drawn at `scale`. Its edges
 * are whole points, so that adjacent ones neither overlap nor leave a seam.
 */
export function InkSvg({bounds, scale, children}) {
  const left = Math.round(bounds.left * scale);
  const top = Math.round(bounds.top * scale);
  const width = Math.round(bounds.right * scale) - left;
  const height = Math.round(bounds.bottom * scale) - top;
  if (width <= 0 || height <= 0) {
    return null;
  }
  const viewBox = [left, top, width, height]
    .map(length => length / scale / PATH_SCALE)
    .join(' ');
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox}
      preserveAspectRatio="none"
      style={StyleSheet.flatten([styles.svg, {left, top}])}>
      {children}
    </Svg>
  );
}

export function InkShapes({shapes}) {
  return shapes.map(({path, colour, opacity}, index) => (
    <Path key={index} d={path} fill={colour} fillOpacity={opacity} />
  ));
}

const styles = StyleSheet.create({
  svg: {position: 'absolute'},
});
