import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Card} from '../controls/card';
import {CardGrid} from './card_grid';

/** The outlines of `count` prompt cards that are loading. */
export function PromptPlaceholders({count}) {
  const styles = useStyles();
  return (
    <CardGrid accessible role="progressbar" aria-label="Loading prompts">
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={styles.card}>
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
  line: {
    height: 14,
    borderRadius: RADII.pill,
    backgroundColor: colours.border,
    opacity: 0.55,
  },
  badge: {width: 44, height: 20},
  lastLine: {width: '60%'},
}));
