import {TextInput, View} from 'react-native';
import {createStylesHook, useTheme} from '../../theme/theme';
import {FONTS, MAX_FONT_SCALES, RADII, SPACING} from '../../theme/tokens';
import {Text} from './text';

/** A labelled input with `children` beside it and its `error` below. */
export function TextField({label, error, children, ...props}) {
  const styles = useStyles();
  const {colours} = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="textSecondary">
        {label}
      </Text>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.textSecondary}
          selectionColor={colours.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          style={[styles.input, error && styles.invalidInput]}
          {...props}
        />
        {children}
      </View>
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
  row: {flexDirection: 'row', gap: SPACING.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colours.controlOutline,
    backgroundColor: colours.surface,
    color: colours.text,
    fontFamily: FONTS.sans,
    fontSize: 16,
  },
  invalidInput: {borderColor: colours.danger},
}));
