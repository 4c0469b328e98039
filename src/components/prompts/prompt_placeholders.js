import {View} from 'react-native';
import {createStylesHook, useIsCompact} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {LARGE_CARD_HEIGHT} from '../cells/prompt_card';
import {Card} from '../controls/card';
import {CardGrid} from './card_grid';

/** The outlines of `count` prompt cards that are loading. */
export function PromptPlaceholders({count}) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <CardGrid accessible role="progressbar" aria-label="Loading prompts">
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={[styles.card, !isCompact && styles.largeCard]}>
          <View style={[styles.line, styles.badge]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.lastLine]} />
        </Card>
      ))}
    </CardGrid>
  );
}

const useStyles = createStylesHook(colours => ({
  card: {gap: SPACING.md, padding: SPACING.lg},
  largeCard: {minHeight: LARGE_CARD_HEIGHT, padding: SPACING.xl},
  line: {
    height: 14,
    borderRadius: RADII.pill,
    backgroundColor: colours.border,
    opacity: 0.55,
  },
  badge: {width: 44, height: 20},
  lastLine: {width: '60%'},
}));
