import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {useIsCompact} from '../../theme/theme';
import {TOUCH_TARGET} from '../../theme/tokens';
import {formatLongDate, formatShortDate} from '../../utils/dates';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {SOURCE_LABELS} from '../prompts/source_labels';

const SAVE_LABELS = {saved: 'Saved', saving: 'Saving…', failed: 'Not saved'};
const LINE_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: 1.3};

// A component of its own, because it is all of the header that a stroke changes.
const SaveStatus = observer(function SaveStatusView({openEntry}) {
  const {saveStatus} = openEntry;
  return (
    <Text
      testID="save-status"
      variant="caption"
      tone={saveStatus === 'failed' ? 'danger' : 'textSecondary'}
      {...LINE_PROPS}>
      {SAVE_LABELS[saveStatus]}
    </Text>
  );
});

/** The entry's title, date and save status; pressing it edits the first two. */
export const EntryTitle = observer(function EntryTitleView({
  openEntry,
  onPress,
}) {
  const {today} = useStores().lifecycle;
  const formatDate = useIsCompact() ? formatShortDate : formatLongDate;
  const {entry, isDraft} = openEntry;
  const date = formatDate(entry.date, today);
  const title = entry.title ?? SOURCE_LABELS[entry.kind]?.title;
  return (
    <Touchable
      aria-label={`${title ? `${title}, ` : ''}${date}. Edit title and date`}
      onPress={isDraft ? undefined : onPress}
      style={styles.title}>
      <Text variant="name" {...LINE_PROPS}>
        {title ?? date}
      </Text>
      <Text variant="caption" tone="textSecondary" {...LINE_PROPS}>
        {title && date}
        {title && !isDraft && ' · '}
        {!isDraft && <SaveStatus openEntry={openEntry} />}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  title: {flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
