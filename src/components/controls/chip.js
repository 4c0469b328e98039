import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from './icon';
import {Text} from './text';

/** The current value of a choice, for a parent that handles the press. */
export function Chip({label, isActive = false}) {
  const styles = useStyles();
  const tone = isActive ? 'accent' : 'text';
  return (
    <View style={[styles.chip, isActive && styles.activeChip]}>
      <Text
        variant="label"
        tone={tone}
        isScaleLimited
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronDown} size={16} tone={tone} />
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colours.surfaceInset,
  },
  activeChip: {backgroundColor: colours.accentBackground},
  label: {flexShrink: 1},
}));
