import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {useIsCompact} from '../../theme/theme';
import {TOUCH_TARGET} from '../../theme/tokens';
import {formatLongDate, formatShortDate} from '../../utils/dates';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {SOURCE_LABELS} from '../prompts/source_labels';

const SAVE_LABELS = {saved: 'Saved', saving: 'Saving…', failed: 'Not saved'};
const LINE_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: 1.3};
const NO_BREAK_SPACE = '\u00A0';

function Detail(props) {
  return (
    <Text variant="caption" tone="textSecondary" {...LINE_PROPS} {...props} />
  );
}

// A component of its own, because it is all of the header that a stroke changes.
const SaveStatus = observer(function SaveStatusView({openEntry}) {
  const {saveStatus} = openEntry;
  return (
    <Detail
      testID="save-status"
      tone={saveStatus === 'failed' ? 'danger' : 'textSecondary'}>
      {SAVE_LABELS[saveStatus]}
    </Detail>
  );
});

/** The entry's title, date, page position and save status; pressing it edits the first two. */
export const EntryTitle = observer(function EntryTitleView({
  openEntry,
  onPress,
}) {
  const {today} = useStores().lifecycle;
  const formatDate = useIsCompact() ? formatShortDate : formatLongDate;
  const {entry, isDraft, pageIndex, pageCount} = openEntry;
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
      <View style={styles.details}>
        {title && <Detail style={styles.date}>{date}</Detail>}
        {!isDraft && (
          <Detail style={styles.status}>
            {title && `${NO_BREAK_SPACE}· `}
            {pageCount > 1 && `${pageIndex + 1}/${pageCount} · `}
            <SaveStatus openEntry={openEntry} />
          </Detail>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  title: {flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center'},
  details: {flexDirection: 'row'},
  date: {flexShrink: 1},
  status: {flexShrink: 0},
});
