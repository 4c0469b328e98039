import {PixelRatio, Platform, StyleSheet, Text} from 'react-native';

import {getTextLayout, TEXT_FONT} from '../../ink/page_layout';

/** Props that make a Text and a TextInput break their lines alike. */
export const RULED_TEXT_PROPS = {
  allowFontScaling: false,
  textBreakStrategy: 'simple',
};

/** Returns `{style, lineHeight}` for text whose baselines lie on the ruling. */
export function getRuledTextStyle(pageLayout, {isInput, scale}) {
  const {scaleX, scaleY, ...box} = getTextLayout(pageLayout, {
    platform: Platform.OS,
    pixelRatio: PixelRatio.get(),
    isInput,
    scale,
  });
  return {
    style: [styles.text, box, {transform: [{scaleX}, {scaleY}]}],
    lineHeight: box.lineHeight,
  };
}

/** Read-only text on the ruling. `onLineCount` receives its number of lines. */
export function RuledText({
  pageLayout,
  scale = 1,
  style,
  onLineCount,
  ...textProps
}) {
  const {style: ruledStyle, lineHeight} = getRuledTextStyle(pageLayout, {
    isInput: false,
    scale,
  });
  const handleLayout = ({nativeEvent: {layout}}) =>
    onLineCount(Math.round(layout.height / lineHeight));
  return (
    <Text
      {...RULED_TEXT_PROPS}
      {...textProps}
      style={[ruledStyle, styles.readOnly, style]}
      onLayout={onLineCount && handleLayout}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    padding: 0,
    paddingTop: 0,
    fontFamily: TEXT_FONT,
    includeFontPadding: false,
    textAlignVertical: 'top',
    transformOrigin: 'left top',
  },
  readOnly: {pointerEvents: 'none'},
});
