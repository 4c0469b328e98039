import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {FlatList, View} from 'react-native';
import {listAnniversaryEntries} from '../../database/queries/library_queries';
import {useJournalQuery} from '../../stores/use_journal_query';
import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {getEntryName} from '../cells/entry_labels';
import {EntryThumbnail} from '../cells/entry_thumbnail';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';

function AnniversaryCard({entry, today, style}) {
  const navigation = useNavigation();
  const styles = useStyles();
  const yearCount = parseInt(today, 10) - parseInt(entry.date, 10);
  const caption = `On this day · ${formatCount(yearCount, 'year')} ago`;
  const name = getEntryName(entry, today);
  return (
    <Touchable
      aria-label={`${caption}, ${name}`}
      onPress={() => navigation.navigate('Editor', {entryId: entry.id})}
      style={[styles.card, style]}>
      <EntryThumbnail thumbnail={entry.thumbnail} width={32} />
      <View style={styles.text}>
        <Text
          variant="caption"
          tone="textSecondary"
          isScaleLimited
          numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="prompt" numberOfLines={1}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

/** Entries from this day in earlier years. Renders nothing if there are none. */
export function OnThisDay({today, margin}) {
  const styles = useStyles();
  const {data: entries = []} = useJournalQuery(
    useCallback(session => listAnniversaryEntries(session, today), [today]),
  );
  if (entries.length === 0) {
    return null;
  }
  const rowStyle = [styles.row, {paddingHorizontal: margin}];
  if (entries.length === 1) {
    return (
      <View style={rowStyle}>
        <AnniversaryCard entry={entries[0]} today={today} style={styles.wide} />
      </View>
    );
  }
  return (
    <FlatList
      horizontal
      data={entries}
      initialNumToRender={4}
      windowSize={3}
      renderItem={({item}) => (
        <AnniversaryCard entry={item} today={today} style={styles.narrow} />
      )}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={rowStyle}
    />
  );
}

const useStyles = createStylesHook(colours => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colours.surfaceInset,
  },
  wide: {flex: 1},
  narrow: {width: 264},
  text: {flex: 1},
}));
