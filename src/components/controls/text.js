import {Text as NativeText} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {MAX_FONT_SCALES, TEXT_VARIANTS} from '../../theme/tokens';

/**
 * `variant` is a key of TEXT_VARIANTS and `tone` a key of the theme's colours.
 * `isScaleLimited` is for text that shares a line with other controls.
 */
export function Text({
  variant = 'body',
  tone = 'text',
  isScaleLimited = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_FONT_SCALES[isScaleLimited ? 'limited' : variant] ??
        MAX_FONT_SCALES.body
      }
      style={[styles[variant], styles[tone], style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(colours => ({
  ...TEXT_VARIANTS,
  ...Object.fromEntries(
    Object.entries(colours).map(([tone, color]) => [tone, {color}]),
  ),
}));
