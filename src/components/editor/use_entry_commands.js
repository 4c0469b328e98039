import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStores} from '../../stores/stores_context';

/** Returns the commands of the editor's header that go beyond the store. */
export function useEntryCommands(openEntry) {
  const {editor, library} = useStores();
  const navigation = useNavigation();
  const {entryId} = openEntry;

  async function showSheet(sheetId, payload) {
    Keyboard.dismiss();
    editor.toolbox.closeMenus();
    await openEntry.flush();
    await SheetManager.show(sheetId, {payload});
  }

  return {
    editDetails: () => showSheet('entry-details', {openEntry}),
    showPaper: () => showSheet('paper', {openEntry}),
    showOverview: () => showSheet('page-overview', {openEntry}),
    showVersions: () => showSheet('earlier-versions', {openEntry}),
    moveToFolder: () => showSheet('move-to-folder', {entryId}),
    exportEntry: () => showSheet('export', {entryId}),

    deletePage() {
      // The keyboard would cover the offer to undo.
      Keyboard.dismiss();
      openEntry.deletePage();
    },

    async moveToTrash() {
      await openEntry.flush();
      if (await library.trashEntry(entryId)) {
        navigation.goBack();
      }
    },
  };
}
