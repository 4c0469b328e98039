import {useEffect, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {DIMMED_OPACITY, isDarkPaper, resolveInkColour} from '../../ink/colours';
import {getLineCount} from '../../ink/page_layout';
import {useTheme} from '../../theme/theme';
import {DARK_COLOURS, LIGHT_COLOURS} from '../../theme/tokens';
import {RuledText, getRuledTextStyles, RULED_TEXT_PROPS} from './ruled_text';

// Gives an empty last line a height.
const ZERO_WIDTH_SPACE = '\u200B';
// Room for a new line, so that the input does not scroll before the page grows.
const SPARE_LINE_COUNT = 2;

/** Returns the text up to the end of the word at `index`, which wraps as a whole. */
function getTextThroughWord(text, index) {
  return text.slice(0, index) + text.slice(index, index + 24).match(/^\w*/)[0];
}

/**
 * The uncontrolled input. Nothing writes to it after it mounts, because that
 * would end dictation and composition. Hidden copies of its text measure the
 * number of lines and the caret's line.
 */
function PageTextInput({
  initialText,
  pageLayout,
  paper,
  shouldFocus,
  onChangeText,
  onLineCount,
  onCaretMove,
}) {
  const theme = useTheme();
  const [defaultValue] = useState(initialText);
  const [autoFocus] = useState(shouldFocus);
  const [text, setText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  const [caretIndex, setCaretIndex] = useState(null);
  const [caretLine, setCaretLine] = useState(null);

  useEffect(() => {
    if (isFocused && caretLine !== null) {
      onCaretMove(caretLine);
    }
  }, [isFocused, caretLine, text, onCaretMove]);

  const {boxStyle, fontStyle, lineHeight} = getRuledTextStyles(pageLayout, {
    isInput: true,
  });
  const {accent} = isDarkPaper(paper.pageColour) ? DARK_COLOURS : LIGHT_COLOURS;
  const inputStyle = {
    height: (getLineCount(pageLayout) + SPARE_LINE_COUNT) * lineHeight,
    color: resolveInkColour(paper.inkColour, paper.pageColour),
  };
  const end = defaultValue.length;
  return (
    <>
      <View aria-hidden style={styles.measurements}>
        <RuledText pageLayout={pageLayout} onLineCount={onLineCount}>
          {text + ZERO_WIDTH_SPACE}
        </RuledText>
        <RuledText pageLayout={pageLayout} onLineCount={setCaretLine}>
          {getTextThroughWord(text, caretIndex ?? end) + ZERO_WIDTH_SPACE}
        </RuledText>
      </View>
      <TextInput
        {...RULED_TEXT_PROPS}
        aria-label="Page text"
        multiline
        scrollEnabled={false}
        disableFullscreenUI
        autoFocus={autoFocus}
        defaultValue={defaultValue}
        selection={
          autoFocus && caretIndex === null ? {start: end, end} : undefined
        }
        cursorColor={accent}
        selectionHandleColor={accent}
        selectionColor={`${accent}99`}
        keyboardAppearance={theme.name}
        underlineColorAndroid="transparent"
        style={[boxStyle, fontStyle, styles.input, inputStyle]}
        onFocus={() => {
          setIsFocused(true);
          setCaretIndex(index => index ?? end);
        }}
        onBlur={() => setIsFocused(false)}
        onSelectionChange={({nativeEvent}) =>
          setCaretIndex(nativeEvent.selection.end)
        }
        onChangeText={nextText => {
          // Not every insertion is followed by a selection event.
          setCaretIndex(index =>
            index === text.length ? nextText.length : index,
          );
          setText(nextText);
          onChangeText(nextText);
        }}
      />
    </>
  );
}

/**
 * A page's typed text. The input exists only on the open page in Type mode, since
 * the system's handwriting-to-text would capture strokes near it.
 */
export function TypedTextLayer({
  typedText,
  textRevision,
  isOpen,
  isInkMode,
  ...inputProps
}) {
  // Switching to Type raises the keyboard; arriving on a typed page does not.
  const [wasOpen, setWasOpen] = useState(false);
  useEffect(() => setWasOpen(isOpen), [isOpen]);

  if (isOpen && !isInkMode) {
    return (
      <PageTextInput
        key={textRevision}
        initialText={typedText}
        shouldFocus={wasOpen || typedText === ''}
        {...inputProps}
      />
    );
  }
  const {pageLayout, paper, onLineCount} = inputProps;
  return (
    <RuledText
      testID="page-text"
      aria-disabled={isInkMode}
      pageLayout={pageLayout}
      colour={resolveInkColour(paper.inkColour, paper.pageColour)}
      style={isInkMode && styles.dimmed}
      onLineCount={onLineCount}>
      {typedText}
    </RuledText>
  );
}

const styles = StyleSheet.create({
  measurements: {
    position: 'absolute',
    left: 0,
    top: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
  dimmed: {opacity: DIMMED_OPACITY},
  input: {overflow: 'hidden', outlineWidth: 0},
});
