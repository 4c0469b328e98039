import {useNavigation} from '@react-navigation/native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStores} from '../../stores/stores_context';
import {chooseDayEntry} from './choose_day_entry';

/** Returns the Library's routes into the editor. */
export function useEntryNavigation() {
  const stores = useStores();
  const navigation = useNavigation();

  /** Starts an entry in the open folder. */
  function startEntry(date = stores.lifecycle.today) {
    const folderId = stores.library.openFolder?.id ?? null;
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
    openCalendar: async () => openChoice(await SheetManager.show('calendar')),
  };
}
