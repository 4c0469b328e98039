import {getSheetStack, SheetManager} from 'react-native-actions-sheet';

export const DOUBLE_TAP_INTERVAL_MS = 400;

const openingSheetIds = new Set();

/**
 * Shows the registered sheet `id` and resolves to its result. The second call
 * of a double tap resolves to undefined; SheetManager would stack a duplicate.
 */
export async function showSheet(id, payload) {
  if (openingSheetIds.has(id)) {
    return undefined;
  }
  openingSheetIds.add(id);
  const timer = setTimeout(
    () => openingSheetIds.delete(id),
    DOUBLE_TAP_INTERVAL_MS,
  );
  const result = await SheetManager.show(id, {payload});
  clearTimeout(timer);
  openingSheetIds.delete(id);
  return result;
}

/** Closes one sheet at a time from the top: iOS cannot dismiss a modal that presents another. */
export async function closeAllSheets() {
  for (const {id, context} of getSheetStack().reverse()) {
    await SheetManager.hide(id, {context});
  }
}
