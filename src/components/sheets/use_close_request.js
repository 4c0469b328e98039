import {useStableCallback} from '../paper/use_stable_callback';
import {showSheet} from './show_sheet';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Returns ActionSheet's `onRequestClose`, which says whether the sheet may close
 * now. With `hasUnsavedChanges` it asks first, and calls `closeSheet` itself.
 */
export function useCloseRequest({hasUnsavedChanges, closeSheet}) {
  async function confirmDiscard() {
    if (await showSheet('confirmation', DISCARD_CONFIRMATION)) {
      closeSheet();
    }
  }

  // ActionSheet's gesture keeps the callback of its first render.
  return useStableCallback(() => {
    if (hasUnsavedChanges) {
      confirmDiscard();
    }
    return !hasUnsavedChanges;
  });
}
