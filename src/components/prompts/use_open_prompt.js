import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useStores} from '../../stores/stores_context';
import {showSheet} from '../sheets/show_sheet';

const RESTORE_CONFIRMATION = {
  title: 'Your response is in Trash',
  message:
    'Restore it to carry on writing. To start afresh, delete it forever from Trash first.',
  confirmLabel: 'Restore',
};

/** Returns `openPrompt(prompt, status)`, which leads to the editor, the Paywall or Restore. */
export function useOpenPrompt() {
  const {library} = useStores();
  const navigation = useNavigation();
  const isRestoringRef = useRef(false);

  async function offerRestore({entryId}) {
    isRestoringRef.current = true;
    const isRestored =
      (await showSheet('confirmation', RESTORE_CONFIRMATION)) &&
      (await library.restoreEntry(entryId));
    isRestoringRef.current = false;
    return isRestored;
  }

  return async function openPrompt({id: promptId, response}, status) {
    // The second tap of a double tap arrives before the next screen covers this one.
    if (!navigation.isFocused() || isRestoringRef.current) {
      return;
    }
    if (status === 'locked') {
      navigation.navigate('Paywall', {promptId});
    } else if (status !== 'trashed' || (await offerRestore(response))) {
      navigation.navigate('Editor', {promptId});
    }
  };
}
