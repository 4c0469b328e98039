import {useNavigation} from '@react-navigation/native';
import {useStores} from '../../stores/stores_context';
import {ALL_PAGES, TRASH} from '../../utils/collections';
import {showSheet} from '../sheets/show_sheet';
import {chooseDayEntry} from './choose_day_entry';

/** Returns the Library's routes into the editor. */
export function useEntryNavigation() {
  const stores = useStores();
  const {library, lifecycle} = stores;
  const navigation = useNavigation();

  /** Starts an entry in the open folder. Trash would not list it, so it closes. */
  function startEntry(date = lifecycle.today) {
    if (library.collectionId === TRASH) {
      library.openCollection(ALL_PAGES);
    }
    const folderId = library.openFolder?.id ?? null;
    // The user can return before the entry's first save has been committed.
    library.invalidate();
    navigation.navigate('Editor', {newEntry: {date, folderId}});
  }

  function openChoice(choice) {
    if (choice?.entryId) {
      navigation.navigate('Editor', {entryId: choice.entryId});
    } else if (choice) {
      startEntry(choice.date);
    }
  }

  return {
    startEntry,
    openDate: async date => openChoice(await chooseDayEntry(stores, date)),
    openCalendar: async () => openChoice(await showSheet('calendar')),
  };
}
