import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import {COLLECTION_NAMES, UNFILED} from '../../utils/collections';
import {
  formatLongDate,
  formatShortDate,
  formatTime,
  toCalendarDate,
} from '../../utils/dates';
import {formatCount} from '../../utils/format_count';
import {SOURCE_LABELS} from '../prompts/source_labels';

/** An entry is named by its title, else by its prompt, else by its date. */
export function getEntryName(entry, today) {
  return entry.title ?? entry.promptText ?? formatLongDate(entry.date, today);
}

/** Returns `{name, icon}` of the entry's folder or, for an unfiled response, its source. */
export function getEntryLocation(entry) {
  if (entry.folderName !== null) {
    return {name: entry.folderName, icon: Folder};
  }
  const source = SOURCE_LABELS[entry.kind];
  return source
    ? {name: source.title, icon: source.icon}
    : {name: COLLECTION_NAMES[UNFILED], icon: Inbox};
}

/** The line below the name. It does not repeat a date that is the name. */
export function formatEntryTime(entry, today) {
  const creationDate = toCalendarDate(entry.createdAt);
  const time = creationDate === entry.date && formatTime(entry.createdAt);
  if (entry.date === today) {
    return time ? `Today · ${time}` : 'Today';
  }
  if (entry.title ?? entry.promptText) {
    return formatShortDate(entry.date, today);
  }
  return time || `Added ${formatShortDate(creationDate, today)}`;
}

/** The opening of the typed text on one line, for an entry that only its date names. */
export function formatEntryExcerpt({title, promptText, excerpt}) {
  return title ?? promptText ? undefined : excerpt?.replace(/\s+/g, ' ').trim();
}

/** The accessibility label of an entry summary. */
export function describeEntry(entry, today) {
  return [
    getEntryName(entry, today),
    formatEntryTime(entry, today),
    getEntryLocation(entry).name,
    formatCount(entry.pageCount, 'page'),
  ].join(', ');
}
