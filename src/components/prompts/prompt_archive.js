import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {SPACING} from '../../theme/tokens';
import {formatLongDate} from '../../utils/dates';
import {PromptResponseCard} from '../cells/prompt_response_card';
import {Button} from '../controls/button';
import {MessageState} from '../controls/message_state';
import {PagedFlashList} from '../controls/paged_flash_list';
import {SectionHeading} from '../controls/section';
import {CardGrid, PromptColumn} from './card_grid';
import {SOURCE_LABELS} from './source_labels';

/** Every response of `feed`'s source, grouped by date. */
export const PromptArchive = observer(function PromptArchiveView({feed}) {
  const {today} = useStores().lifecycle;
  const navigation = useNavigation();
  const {archive} = feed;
  const {icon, emptyArchiveMessage} = SOURCE_LABELS[feed.source];

  const renderDay = ({item: {date, entries}}) => (
    <PromptColumn style={styles.day}>
      <SectionHeading>{formatLongDate(date, today)}</SectionHeading>
      <CardGrid>
        {entries.map((entry, index) => (
          // Keyed by index, so that a recycled day reuses its cards.
          <PromptResponseCard
            key={index}
            entry={entry}
            onPress={() => navigation.navigate('Editor', {entryId: entry.id})}
          />
        ))}
      </CardGrid>
    </PromptColumn>
  );

  const emptyState = archive.isLoaded && (
    <MessageState
      icon={icon}
      title="No reflections yet"
      message={emptyArchiveMessage}>
      <Button
        label="See today’s prompts"
        onPress={() => feed.selectDate(today)}
      />
    </MessageState>
  );

  return (
    <PagedFlashList
      store={archive}
      data={archive.days}
      renderItem={renderDay}
      keyExtractor={day => day.date}
      emptyState={emptyState}
    />
  );
});

const styles = StyleSheet.create({
  day: {gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg},
});
