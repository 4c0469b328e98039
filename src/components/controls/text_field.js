import {TextInput, View} from 'react-native';
import {createStylesHook, useTheme} from '../../theme/theme';
import {FONTS, MAX_FONT_SCALES, RADII, SPACING} from '../../theme/tokens';
import {Text} from './text';

/** A labelled input with its `error` below it. */
export function TextField({label, error, style, ...props}) {
  const styles = useStyles();
  const {colours} = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" tone="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.textSecondary}
        selectionColor={colours.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        style={[styles.input, error && styles.invalidInput]}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  field: {gap: SPACING.xs},
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colours.controlTrack,
    backgroundColor: colours.surface,
    color: colours.text,
    fontFamily: FONTS.sans,
    fontSize: 16,
  },
  invalidInput: {borderColor: colours.danger},
}));
