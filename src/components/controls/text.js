import {Text as NativeText} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {TEXT_VARIANTS} from '../../theme/tokens';

const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.4;

/** `variant` is a key of TEXT_VARIANTS and `tone` a key of the theme's colours. */
export function Text({variant = 'body', tone = 'text', style, ...props}) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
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
