import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {Card} from '../controls/card';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {
  describeEntry,
  formatEntryExcerpt,
  formatEntryTime,
  getEntryLocation,
  getEntryName,
} from './entry_labels';
import {EntryThumbnail} from './entry_thumbnail';

/** The entry's folder and then `detail`. A long folder name is truncated first. */
export function EntryLocation({entry, detail, hasIcon = true}) {
  const {name, icon} = getEntryLocation(entry);
  return (
    <View style={styles.location}>
      {hasIcon && <Icon icon={icon} size={14} tone="textSecondary" />}
      <Text
        variant="caption"
        tone="textSecondary"
        isScaleLimited
        numberOfLines={1}
        style={styles.locationName}>
        {name}
      </Text>
      <Text
        variant="caption"
        tone="textSecondary"
        isScaleLimited
        numberOfLines={1}
        style={styles.locationDetail}>
        · {detail}
      </Text>
    </View>
  );
}

/** A thumbnail with `children` beside it. */
export function ThumbnailRow({thumbnail, children}) {
  return (
    <View style={styles.row}>
      <EntryThumbnail thumbnail={thumbnail} />
      <View style={styles.rowText}>{children}</View>
    </View>
  );
}

function EntryDetails({entry, today, excerpt, hasIcon}) {
  return (
    <>
      <Text variant="name" numberOfLines={2}>
        {getEntryName(entry, today)}
      </Text>
      {excerpt ? <Text numberOfLines={2}>{excerpt}</Text> : null}
      <Text variant="caption" tone="textSecondary">
        {formatEntryTime(entry, today)}
      </Text>
      <EntryLocation
        entry={entry}
        detail={formatCount(entry.pageCount, 'page')}
        hasIcon={hasIcon}
      />
    </>
  );
}

/** An entry summary as a row of a list. */
export function EntryCard({entry, today, ...props}) {
  const excerpt = formatEntryExcerpt(entry);
  return (
    <Card
      aria-label={describeEntry(entry, today)}
      accessibilityHint={excerpt}
      {...props}>
      <ThumbnailRow thumbnail={entry.thumbnail}>
        <EntryDetails entry={entry} today={today} excerpt={excerpt} />
      </ThumbnailRow>
    </Card>
  );
}

/** An entry summary as a page of a grid, `width` points wide. */
export function EntryTile({entry, today, width, ...props}) {
  const excerpt = formatEntryExcerpt(entry);
  return (
    <Touchable
      aria-label={describeEntry(entry, today)}
      accessibilityHint={excerpt}
      {...props}>
      <EntryThumbnail thumbnail={entry.thumbnail} width={width} />
      <View style={styles.tileText}>
        <EntryDetails
          entry={entry}
          today={today}
          excerpt={excerpt}
          hasIcon={false}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
  },
  rowText: {flex: 1, gap: 3},
  tileText: {gap: 1, paddingTop: 10},
  location: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  locationName: {flexShrink: 1},
  locationDetail: {flexShrink: 0, maxWidth: '75%'},
});
