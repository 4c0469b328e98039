import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme/theme';
import {ICON_STROKE_WIDTH} from '../../theme/tokens';

/** Draws `icon`, a lucide component, in the theme colour `tone`. */
export function Icon({icon: Glyph, size = 20, tone = 'text'}) {
  const {colours} = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colours[tone]}
      strokeWidth={ICON_STROKE_WIDTH}
      style={styles.glyph}
    />
  );
}

const styles = StyleSheet.create({glyph: {flexShrink: 0}});
