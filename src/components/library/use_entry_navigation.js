import {useNavigation} from '@react-navigation/native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStores} from '../../stores/stores_context';

/** Returns the Library's routes into the editor. */
export function useEntryNavigation() {
  const {library, lifecycle, notices} = useStores();
  const navigation = useNavigation();

  /** Starts an entry in the open folder. */
  function startEntry(date = lifecycle.today) {
    const folderId = library.openFolder?.id ?? null;
    navigation.navigate('Editor', {newEntry: {date, folderId}});
  }

  /** Opens the date's entry, lists them if there are several, or starts one. */
  async function openDate(date) {
    const entries = await library.listEntriesOnDate(date).catch(() => null);
    if (!entries) {
      notices.show('That day couldn’t be opened. Please try again.');
      return;
    }
    const choice =
      entries.length > 1
        ? await SheetManager.show('day-entries', {payload: {date, entries}})
        : {entryId: entries[0]?.id, isNew: entries.length === 0};
    if (choice?.isNew) {
      startEntry(date);
    } else if (choice?.entryId) {
      navigation.navigate('Editor', {entryId: choice.entryId});
    }
  }

  async function openCalendar() {
    const date = await SheetManager.show('calendar');
    if (date) {
      await openDate(date);
    }
  }

  return {startEntry, openDate, openCalendar};
}
