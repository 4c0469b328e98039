import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {FONTS, RADII, SPACING} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';

const STATUSES = {
  new: {label: 'New', isBadge: true},
  locked: {
    label: 'New',
    description: 'New, needs Dayleaf Plus',
    icon: Lock,
    isBadge: true,
  },
  answered: {label: 'Answered', icon: Check},
  trashed: {label: 'In Trash', icon: Trash},
};

/** Returns a key of STATUSES. A response never needs the subscription. */
export function getPromptStatus({response}, isEntitled) {
  if (response) {
    return response.isTrashed ? 'trashed' : 'answered';
  }
  return isEntitled ? 'new' : 'locked';
}

export function describePromptStatus(status) {
  return STATUSES[status].description ?? STATUSES[status].label;
}

export function PromptStatus({status}) {
  const styles = useStyles();
  const {label, icon, isBadge} = STATUSES[status];
  const tone = isBadge ? 'accent' : 'textSecondary';
  return (
    <View style={[styles.status, isBadge && styles.badge]}>
      {icon && <Icon icon={icon} size={isBadge ? 12 : 15} tone={tone} />}
      <Text variant="caption" tone={tone} style={isBadge && styles.badgeLabel}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    paddingVertical: 2,
  },
  badge: {
    paddingHorizontal: 9,
    borderRadius: RADII.pill,
    backgroundColor: colours.accentBackground,
  },
  badgeLabel: {fontFamily: FONTS.sansSemiBold, fontSize: 12},
}));
