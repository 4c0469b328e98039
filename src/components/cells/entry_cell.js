import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {SPACING} from '../../theme/tokens';
import {LongPressMenu} from '../controls/long_press_menu';
import {SwipeToTrash} from '../library/swipe_to_trash';
import {showSheet} from '../sheets/show_sheet';
import {EntryCard, EntryTile} from './entry_card';

export const TILE_MARGIN = SPACING.md;

/** An entry of the Library with its gestures: a tile if `tileWidth` is set, else a card. */
export const EntryCell = memo(function EntryCellView({
  entry,
  today,
  tileWidth,
  openRowRef,
}) {
  const {library} = useStores();
  const navigation = useNavigation();
  const entryId = entry.id;
  const trashEntry = () => library.trashEntry(entryId);
  const menuItems = [
    {
      title: 'Move to folder',
      onPress: () => showSheet('move-to-folder', {entryId}),
    },
    {title: 'Export', onPress: () => showSheet('export', {entryId})},
    {title: 'Move to Trash', onPress: trashEntry, isDestructive: true},
  ];
  const contentProps = {
    entry,
    today,
    testID: 'entry-cell',
    onPress: () => navigation.navigate('Editor', {entryId}),
  };
  return (
    <SwipeToTrash
      entryId={entryId}
      openRowRef={openRowRef}
      onTrash={trashEntry}
      style={tileWidth ? styles.tile : styles.card}>
      <LongPressMenu items={menuItems}>
        {menuProps =>
          tileWidth ? (
            <EntryTile width={tileWidth} {...contentProps} {...menuProps} />
          ) : (
            <EntryCard {...contentProps} {...menuProps} />
          )
        }
      </LongPressMenu>
    </SwipeToTrash>
  );
});

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.lg, paddingVertical: 6},
  tile: {padding: TILE_MARGIN, paddingTop: 6, paddingBottom: SPACING.lg},
});
