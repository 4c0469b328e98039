import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {isAlive} from 'mobx-state-tree';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {SearchResult} from '../../components/cells/search_result';
import {Button} from '../../components/controls/button';
import {MessageState} from '../../components/controls/message_state';
import {PagedFlashList} from '../../components/controls/paged_flash_list';
import {Screen} from '../../components/controls/screen';
import {BackHeader} from '../../components/header/back_header';
import {RecognitionNotice} from '../../components/search/recognition_notice';
import {SearchField} from '../../components/search/search_field';
import {SearchFilters} from '../../components/search/search_filters';
import {useStores} from '../../stores/stores_context';
import {READABLE_WIDTH, SPACING} from '../../theme/tokens';

const NoResults = observer(function NoResultsView() {
  const {search, recognition} = useStores();
  if (!search.loadedCriteria?.foldedQuery) {
    const sources = recognition.isEnabled ? 'Handwriting, typing' : 'Typing';
    return (
      <MessageState
        icon={SearchIcon}
        title="Find a page"
        message={`${sources}, titles and prompts are all searched, on this device.`}
      />
    );
  }
  return (
    <MessageState
      icon={SearchX}
      title="No pages found"
      message={
        search.hasFilters
          ? 'Nothing matches with these filters.'
          : 'Try fewer letters or another word. Trash isn’t searched.'
      }>
      {search.hasFilters && (
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => search.clearFilters()}
        />
      )}
    </MessageState>
  );
});

export const SearchScreen = observer(function SearchView() {
  const {search, recognition, lifecycle} = useStores();
  const {loadedCriteria} = search;
  const {today} = lifecycle;

  useEffect(() => {
    recognition.runNow();
    return () => {
      if (isAlive(search)) {
        search.reset();
      }
    };
  }, [search, recognition]);

  const renderResult = ({item}) => (
    <View style={styles.result}>
      <SearchResult
        {...item}
        foldedQuery={loadedCriteria.foldedQuery}
        today={today}
      />
    </View>
  );

  return (
    <Screen>
      <View style={styles.column}>
        <BackHeader>
          <SearchField
            hasText={search.query !== ''}
            onChangeText={query => search.updateCriteria({query})}
          />
        </BackHeader>
        <SearchFilters />
        <PagedFlashList
          store={search}
          header={<RecognitionNotice />}
          data={search.results}
          renderItem={renderResult}
          keyExtractor={({page}) => page.id}
          // The wrapper keeps the message at the top, clear of the keyboard.
          emptyState={
            <View>
              <NoResults />
            </View>
          }
        />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
  },
  result: {paddingHorizontal: SPACING.lg, paddingVertical: 6},
});
