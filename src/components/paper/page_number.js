import {StyleSheet, Text} from 'react-native';

import {getPageNumberColour} from '../../ink/colours';
import {
  PAGE_NUMBER_FONT_SIZE,
  PAGE_NUMBER_OFFSET,
  TEXT_FONT,
} from '../../ink/page_layout';

const LINE_HEIGHT = 20;
// The distance from the baseline to the bottom of a line of LINE_HEIGHT.
const DESCENT = 5;

export function PageNumber({
  number,
  pageColour,
  offset = PAGE_NUMBER_OFFSET,
  testID,
}) {
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[
        styles.number,
        {bottom: offset - DESCENT, color: getPageNumberColour(pageColour)},
      ]}>
      {number}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    alignSelf: 'center',
    fontFamily: TEXT_FONT,
    fontSize: PAGE_NUMBER_FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    pointerEvents: 'none',
  },
});
