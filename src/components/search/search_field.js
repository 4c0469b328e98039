import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_QUERY_LENGTH} from '../../stores/Search';
import {createStylesHook, useTheme} from '../../theme/theme';
import {
  FONTS,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
  TOUCH_TARGET,
} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';

/** The input is uncontrolled, because writing its value back would end dictation. */
export function SearchField({hasText, onChangeText}) {
  const styles = useStyles();
  const {colours} = useTheme();
  const inputRef = useRef(null);

  function clearText() {
    inputRef.current.clear();
    inputRef.current.focus();
    onChangeText('');
  }

  return (
    <View style={styles.field}>
      <Icon icon={SearchIcon} size={18} tone="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search"
        placeholder="Search your writing"
        placeholderTextColor={colours.textSecondary}
        selectionColor={colours.accent}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {hasText && (
        <IconButton label="Clear text" icon={X} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADII.pill,
    backgroundColor: colours.surfaceInset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colours.text,
    fontFamily: FONTS.sans,
    fontSize: 16,
  },
}));
