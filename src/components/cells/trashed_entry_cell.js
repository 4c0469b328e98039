import {View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {createStylesHook} from '../../theme/theme';
import {SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {formatShortDate} from '../../utils/dates';
import {formatCount} from '../../utils/format_count';
import {getDaysLeft} from '../../utils/retention';
import {Card} from '../controls/card';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {showSheet} from '../sheets/show_sheet';
import {EntryLocation, ThumbnailRow} from './entry_card';
import {getEntryName} from './entry_labels';

const URGENT_DAYS_LEFT = 3;

function CardAction({label, tone, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Text variant="label" tone={tone} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TrashedEntryCell({entry, today}) {
  const {library} = useStores();
  const styles = useStyles();
  const name = getEntryName(entry, today);
  const daysLeft = getDaysLeft(entry.deletedAt, Date.now());

  async function confirmPurge() {
    const isConfirmed = await showSheet('confirmation', {
      title: 'Delete forever?',
      message: `“${name}” and its earlier versions will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (isConfirmed) {
      library.purgeEntry(entry.id);
    }
  }

  return (
    <Card
      testID="entry-cell"
      role="group"
      aria-label={name}
      style={styles.card}>
      <ThumbnailRow thumbnail={entry.thumbnail}>
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
        <EntryLocation
          entry={entry}
          detail={formatShortDate(entry.date, today)}
        />
        <Text
          variant="caption"
          tone={daysLeft <= URGENT_DAYS_LEFT ? 'danger' : 'textSecondary'}>
          {formatCount(daysLeft, 'day')} left
        </Text>
      </ThumbnailRow>
      <View style={styles.actions}>
        <CardAction
          label="Restore"
          tone="accent"
          onPress={() => library.restoreEntry(entry.id)}
        />
        <View style={styles.divider} />
        <CardAction
          label="Delete forever"
          tone="textSecondary"
          onPress={confirmPurge}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colours => ({
  card: {flexGrow: 1, justifyContent: 'space-between'},
  actions: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  divider: {width: 1, backgroundColor: colours.border},
  action: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACING.sm,
  },
  actionLabel: {textAlign: 'center'},
}));
