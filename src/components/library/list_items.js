import {formatCalendarDate} from '../../utils/dates';

/**
 * Arranges `entries` as list items: `{type: 'row', key, entries}` of up to
 * `columnCount` entries and, if `hasHeadings`, a `{type: 'heading', key, title}`
 * before each month.
 */
export function createListItems(entries, {columnCount, hasHeadings}) {
  const items = [];
  let currentMonth = null;
  for (const entry of entries) {
    const month = entry.date.slice(0, 7);
    if (hasHeadings && month !== currentMonth) {
      currentMonth = month;
      const title = formatCalendarDate(entry.date, 'MMMM yyyy');
      items.push({type: 'heading', key: month, title});
    }
    const lastItem = items[items.length - 1];
    if (lastItem?.type === 'row' && lastItem.entries.length < columnCount) {
      lastItem.entries.push(entry);
    } else {
      items.push({type: 'row', key: entry.id, entries: [entry]});
    }
  }
  return items;
}
