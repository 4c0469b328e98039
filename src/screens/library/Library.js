import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components/controls/screen';
import {EmptyCollection} from '../../components/library/empty_collection';
import {EntryList, useListMargin} from '../../components/library/entry_list';
import {
  CompactHeader,
  WideHeader,
} from '../../components/library/library_header';
import {OnThisDay} from '../../components/library/on_this_day';
import {Sidebar, SIDEBAR_WIDTH} from '../../components/library/sidebar';
import {TrashNotice} from '../../components/library/trash_notice';
import {useEntryNavigation} from '../../components/library/use_entry_navigation';
import {WeekStrip} from '../../components/library/week_strip';
import {useStores} from '../../stores/stores_context';
import {ALL_PAGES, TRASH} from '../../utils/collections';

const MIN_WIDTH_FOR_SIDEBAR = 740;

export const LibraryScreen = observer(function LibraryView() {
  const {library, lifecycle} = useStores();
  const {startEntry, openDate} = useEntryNavigation();
  const {left, right} = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - left - right;
  const margin = useListMargin();
  const {today} = lifecycle;

  const hasSidebar = safeWidth >= MIN_WIDTH_FOR_SIDEBAR;
  const listWidth = hasSidebar ? safeWidth - SIDEBAR_WIDTH : safeWidth;
  const collectionId = library.loadedCriteria?.collectionId;
  const hasEntries = library.entries.length > 0;
  // The empty journal has a New page button of its own.
  const hasNewPageButton = !library.isEmpty || collectionId !== ALL_PAGES;

  function renderListHeader() {
    if (!hasEntries) {
      return null;
    }
    if (collectionId === TRASH) {
      return <TrashNotice margin={margin} />;
    }
    return (
      <>
        {!hasSidebar && <WeekStrip today={today} onSelectDate={openDate} />}
        {collectionId === ALL_PAGES && (
          <OnThisDay today={today} margin={margin} />
        )}
      </>
    );
  }

  return (
    <View style={styles.columns}>
      {hasSidebar && <Sidebar today={today} />}
      <Screen style={hasSidebar && styles.besideSidebar}>
        {hasSidebar ? (
          <WideHeader
            hasNewPageButton={hasNewPageButton}
            margin={margin}
            width={listWidth}
          />
        ) : (
          <CompactHeader hasNewPageButton={hasNewPageButton} margin={margin} />
        )}
        <EntryList
          width={listWidth}
          header={renderListHeader()}
          emptyState={
            <EmptyCollection
              collectionId={collectionId}
              onNewPage={() => startEntry()}
            />
          }
        />
      </Screen>
    </View>
  );
});

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  besideSidebar: {paddingLeft: 0},
});
