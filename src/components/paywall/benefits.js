import LockOpen from 'lucide-react-native/icons/lock-open';
import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {SOURCE_LABELS} from '../prompts/source_labels';

const BENEFITS = [
  {
    ...SOURCE_LABELS.guided,
    detail: 'Five new prompts each day, each with its own pages.',
  },
  {
    ...SOURCE_LABELS.yesterday,
    detail: 'Seven reflections drawn from stories in the world.',
  },
  {
    title: 'Yours to keep',
    icon: LockOpen,
    detail: 'Everything you write stays open if you cancel.',
  },
];

export function Benefits() {
  const styles = useStyles();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({title, icon, detail}) => (
        <View key={title} style={styles.benefit}>
          <View style={styles.badge}>
            <Icon icon={icon} tone="accent" />
          </View>
          <View style={styles.text}>
            <Text variant="button">{title}</Text>
            <Text tone="textSecondary" style={styles.detail}>
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  benefits: {gap: SPACING.md},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 14},
  badge: {
    padding: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colours.accentBackground,
  },
  text: {flex: 1},
  detail: {fontSize: 14, lineHeight: 20},
}));
