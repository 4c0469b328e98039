import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Card} from '../controls/card';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';

export const PLAN_NAMES = {year: 'Annual', month: 'Monthly'};

/** "£19.99 a year", with the price as the store formats it. */
export function formatPlanPrice({displayPrice, period}) {
  return `${displayPrice} a ${period}`;
}

export function PlanOption({product, isSelected, onPress}) {
  const styles = useStyles();
  const name = PLAN_NAMES[product.period];
  const price = formatPlanPrice(product);
  return (
    <Card
      role="radio"
      aria-label={`${name}, ${price}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        tone={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.labels}>
        <Text variant="button">{name}</Text>
        <Text variant="label">{price}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colours => ({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // The thicker border takes 1 pt from the padding, so the content stays put.
  selectedOption: {
    borderColor: colours.accent,
    borderWidth: 2,
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.sm - 1,
  },
  // With large text, the price wraps below the name.
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
