import {PixelRatio, Platform, StyleSheet, Text, View} from 'react-native';

import {getTextLayout, TEXT_FONT} from '../../ink/page_layout';
import {splitTextBlocks} from './text_blocks';

/** Props that make a Text and a TextInput break their lines alike. */
export const RULED_TEXT_PROPS = {
  allowFontScaling: false,
  textBreakStrategy: 'simple',
};

/** Returns `{boxStyle, fontStyle, lineHeight}` for text whose baselines lie on the ruling. */
export function getRuledTextStyles(pageLayout, {isInput, scale}) {
  const {left, top, width, fontSize, lineHeight, scaleX, scaleY} =
    getTextLayout(pageLayout, {
      platform: Platform.OS,
      pixelRatio: PixelRatio.get(),
      isInput,
      scale,
    });
  return {
    boxStyle: [styles.box, {left, top, width, transform: [{scaleX}, {scaleY}]}],
    fontStyle: [styles.font, {fontSize, lineHeight}],
    lineHeight,
  };
}

/** Read-only text on the ruling. `onLineCount` receives its number of lines. */
export function RuledText({
  pageLayout,
  scale = 1,
  colour,
  style,
  onLineCount,
  children,
  ...textProps
}) {
  const {boxStyle, fontStyle, lineHeight} = getRuledTextStyles(pageLayout, {
    isInput: false,
    scale,
  });
  const handleLayout = ({nativeEvent: {layout}}) =>
    onLineCount(Math.round(layout.height / lineHeight));
  return (
    <View
      style={[boxStyle, styles.readOnly, style]}
      onLayout={onLineCount && handleLayout}>
      {splitTextBlocks(children).map((block, index) => (
        <Text
          key={index}
          {...RULED_TEXT_PROPS}
          {...textProps}
          style={[fontStyle, {color: colour}]}>
          {block}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {position: 'absolute', transformOrigin: 'left top'},
  font: {
    padding: 0,
    paddingTop: 0,
    fontFamily: TEXT_FONT,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
  readOnly: {pointerEvents: 'none'},
});
