import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../../stores/stores_context';
import {SPACING} from '../../../theme/tokens';
import {
  formatShortDate,
  formatTime,
  toCalendarDate,
} from '../../../utils/dates';
import {formatCount} from '../../../utils/format_count';
import {getDaysLeft} from '../../../utils/retention';
import {Card} from '../../controls/card';
import {Icon} from '../../controls/icon';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {PageThumbnail} from '../../paper/page_thumbnail';

const REASON_TITLES = {
  deleted: 'Deleted page',
  cleared: 'Cleared page',
  conflict: 'Replaced by a later edit',
};

/** Why and when `version` was replaced, and how long it is kept. */
export const VersionSummary = observer(function VersionSummaryView({version}) {
  const {today} = useStores().lifecycle;
  const {reason, replacedAt} = version;
  const date = formatShortDate(toCalendarDate(replacedAt), today);
  const daysLeft = formatCount(getDaysLeft(replacedAt, Date.now()), 'day');
  return (
    <View>
      <Text variant="label">{REASON_TITLES[reason]}</Text>
      <Text variant="caption" tone="textSecondary">
        {`${date}, ${formatTime(replacedAt)} · ${daysLeft} left`}
      </Text>
    </View>
  );
});

export const VersionRow = observer(function VersionRowView({version, onPress}) {
  const {paper} = useStores().settings;
  return (
    <Touchable testID="version-row" onPress={onPress} style={styles.row}>
      <Card aria-hidden style={styles.thumbnail}>
        <PageThumbnail
          thumbnail={version.thumbnail}
          paper={paper}
          width={60}
          height={76}
        />
      </Card>
      <View style={styles.summary}>
        <VersionSummary version={version} />
      </View>
      <Icon icon={ChevronRight} size={18} tone="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  thumbnail: {borderRadius: SPACING.xs},
  summary: {flex: 1},
});
