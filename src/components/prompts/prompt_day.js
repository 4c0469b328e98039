import {useIsFocused} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import {observer} from 'mobx-react';
import {useCallback, useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {getPromptDay} from '../../database/queries/prompt_queries';
import {useStores} from '../../stores/stores_context';
import {useJournalQuery} from '../../stores/use_journal_query';
import {SPACING} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {PROMPT_COUNTS} from '../../utils/prompt_sources';
import {PromptCard} from '../cells/prompt_card';
import {Banner} from '../controls/banner';
import {Text} from '../controls/text';
import {CardGrid, PromptColumn} from './card_grid';
import {DayProblem} from './day_problem';
import {PromptPlaceholders} from './prompt_placeholders';
import {getPromptStatus} from './prompt_status';
import {useOpenPrompt} from './use_open_prompt';

const PromptCards = observer(function PromptCardsView({prompts}) {
  const {subscription} = useStores();
  const openPrompt = useOpenPrompt();
  return (
    <CardGrid>
      {prompts.map(prompt => {
        const status = getPromptStatus(prompt, subscription.isEntitled);
        return (
          <PromptCard
            key={prompt.id}
            prompt={prompt}
            status={status}
            onPress={() => openPrompt(prompt, status)}
          />
        );
      })}
    </CardGrid>
  );
});

const DayContent = observer(function DayContentView({feed}) {
  const {lifecycle} = useStores();
  const {source, date, status} = feed;
  const isFocused = useIsFocused();
  const isVisible = isFocused && lifecycle.isActive;
  const query = useCallback(
    session => getPromptDay(session, {source, date}),
    [source, date],
  );
  const {data, error, retry} = useJournalQuery(query);

  // Returning to the tab or the app also retries a failed request.
  useEffect(() => {
    if (isVisible) {
      feed.loadDate(date);
    }
  }, [feed, date, isVisible]);

  if (!data) {
    return error ? <DayProblem status="storageFailed" onRetry={retry} /> : null;
  }
  const {prompts, isCached} = data;
  const missingCount = PROMPT_COUNTS[source] - prompts.length;
  const isLoading = !isCached && ['loading', 'cached'].includes(status);
  return (
    <>
      {!isCached && !isLoading && (
        <DayProblem
          status={status}
          source={source}
          isInline={prompts.length > 0}
          onRetry={() => feed.loadDate(date)}
        />
      )}
      {prompts.length > 0 && <PromptCards prompts={prompts} />}
      {isLoading && <PromptPlaceholders count={missingCount} />}
      {isCached && missingCount > 0 && (
        <Text variant="caption" tone="textSecondary" style={styles.note}>
          This day has just {formatCount(prompts.length, 'prompt')}.
        </Text>
      )}
    </>
  );
});

/** The prompts of `feed`'s selected date. */
export const PromptDay = observer(function PromptDayView({feed}) {
  const {lifecycle} = useStores();
  return (
    <ScrollView
      key={feed.date}
      tabIndex={0}
      contentContainerStyle={styles.content}>
      <PromptColumn style={styles.column}>
        {feed.pastDate && (
          <Banner
            icon={History}
            message="An earlier day"
            action={{
              label: 'Back to today',
              onPress: () => feed.selectDate(lifecycle.today),
            }}
          />
        )}
        <DayContent feed={feed} />
      </PromptColumn>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.xl},
  column: {flexGrow: 1, gap: SPACING.md},
  note: {paddingTop: SPACING.sm, textAlign: 'center'},
});
