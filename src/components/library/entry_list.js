import {observer} from 'mobx-react';
import {useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {useIsCompact, useIsShort} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {TRASH} from '../../utils/collections';
import {EntryCell, TILE_MARGIN} from '../cells/entry_cell';
import {TrashedEntryCell} from '../cells/trashed_entry_cell';
import {PagedFlashList} from '../controls/paged_flash_list';
import {SectionHeading} from '../controls/section';
import {createListItems} from './list_items';

const MIN_TILE_COLUMN_WIDTH = 190;
const MIN_CARD_COLUMN_WIDTH = 340;

/** Whether the window is too small for a grid of pages. */
function useIsSingleColumn() {
  const isCompact = useIsCompact();
  const isShort = useIsShort();
  return isCompact || isShort;
}

/** The space between the edges of the list and its content. */
export function useListMargin() {
  return useIsSingleColumn() ? SPACING.lg : SPACING.xxl;
}

/** The open collection's entries, as cards on a phone and a grid of pages on a tablet. */
export const EntryList = observer(function EntryListView({width, ...props}) {
  const {library, lifecycle} = useStores();
  const isSingleColumn = useIsSingleColumn();
  const margin = useListMargin();
  const openRowRef = useRef(null);
  const {entries, loadedCriteria} = library;
  const {today} = lifecycle;
  const collectionId = loadedCriteria?.collectionId;
  const isTrash = collectionId === TRASH;

  const rowMargin = isSingleColumn ? 0 : margin - TILE_MARGIN;
  const rowWidth = width - 2 * rowMargin;
  const minColumnWidth = isTrash
    ? MIN_CARD_COLUMN_WIDTH
    : MIN_TILE_COLUMN_WIDTH;
  const columnCount = isSingleColumn
    ? 1
    : Math.floor(rowWidth / minColumnWidth) || 1;
  const columnWidth = Math.floor(rowWidth / columnCount);
  const items = useMemo(
    () => createListItems(entries, {columnCount, hasHeadings: !isTrash}),
    [entries, columnCount, isTrash],
  );

  function renderEntry(entry) {
    if (isTrash) {
      return (
        <View style={isSingleColumn ? styles.trashRow : styles.trashTile}>
          <TrashedEntryCell entry={entry} today={today} />
        </View>
      );
    }
    return (
      <EntryCell
        entry={entry}
        today={today}
        tileWidth={isSingleColumn ? null : columnWidth - 2 * TILE_MARGIN}
        openRowRef={openRowRef}
      />
    );
  }

  function renderItem({item}) {
    if (item.type === 'heading') {
      return (
        <SectionHeading style={[styles.heading, {paddingHorizontal: margin}]}>
          {item.title}
        </SectionHeading>
      );
    }
    return (
      <View style={[styles.row, {paddingHorizontal: rowMargin}]}>
        {item.entries.map((entry, columnIndex) => (
          // Keyed by column, so that a recycled row reuses its cells.
          <View key={columnIndex} style={{width: columnWidth}}>
            {renderEntry(entry)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <PagedFlashList
      store={library}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onScrollBeginDrag={() => openRowRef.current?.current?.close()}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.md, paddingBottom: 6},
  row: {flexDirection: 'row'},
  trashRow: {paddingHorizontal: SPACING.lg, paddingVertical: 6},
  trashTile: {flexGrow: 1, padding: TILE_MARGIN},
});
