import {CalendarSheet} from './calendar_sheet';
import {CollectionsSheet} from './collections_sheet';
import {DayEntriesSheet} from './day_entries_sheet';
import {FolderNameSheet} from './folder_name_sheet';
import {MoveToFolderSheet} from './move_to_folder_sheet';
import {RecognitionConsentSheet} from './recognition_consent_sheet';

export const LIBRARY_SHEETS = {
  calendar: CalendarSheet,
  collections: CollectionsSheet,
  'day-entries': DayEntriesSheet,
  'folder-name': FolderNameSheet,
  'move-to-folder': MoveToFolderSheet,
  'recognition-consent': RecognitionConsentSheet,
};
