import {Keyboard} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {useGoBack} from '../header/use_go_back';
import {showSheet} from '../sheets/show_sheet';

/** Returns the commands of the editor's header that go beyond the store. */
export function useEntryCommands(openEntry) {
  const {editor, library} = useStores();
  const goBack = useGoBack();
  const {entryId} = openEntry;

  async function saveAndShowSheet(sheetId, payload) {
    Keyboard.dismiss();
    editor.toolbox.closeMenus();
    await openEntry.flush();
    await showSheet(sheetId, payload);
  }

  return {
    editDetails: () => saveAndShowSheet('entry-details', {openEntry}),
    showPaper: () => saveAndShowSheet('paper', {openEntry}),
    showOverview: () => saveAndShowSheet('page-overview', {openEntry}),
    showVersions: () => saveAndShowSheet('earlier-versions', {openEntry}),
    moveToFolder: () => saveAndShowSheet('move-to-folder', {entryId}),
    exportEntry: () => saveAndShowSheet('export', {entryId}),

    deletePage() {
      // The keyboard would cover the offer to undo.
      Keyboard.dismiss();
      openEntry.deletePage();
    },

    async moveToTrash() {
      await openEntry.flush();
      if (await library.trashEntry(entryId)) {
        goBack();
      }
    },
  };
}
