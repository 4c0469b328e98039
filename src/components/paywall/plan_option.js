import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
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
      <Text variant="button" style={styles.name}>
        {name}
      </Text>
      <Text variant="label" style={styles.price}>
        {price}
      </Text>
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
  name: {flexGrow: 1},
  price: {flexShrink: 1, textAlign: 'right'},
}));
