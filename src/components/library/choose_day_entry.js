import {showSheet} from '../sheets/show_sheet';

/**
 * Resolves to `{entryId}` for the date's entry, asking which if there are
 * several, or to `{date}` to start one. Resolves to undefined if cancelled.
 */
export async function chooseDayEntry({library, notices}, date) {
  const entries = await library.listEntriesOnDate(date).catch(() => null);
  if (!entries) {
    notices.showFailure('That day couldn’t be opened. Please try again.');
    return undefined;
  }
  if (entries.length > 1) {
    return showSheet('day-entries', {date, entries});
  }
  return entries.length === 1 ? {entryId: entries[0].id} : {date};
}
