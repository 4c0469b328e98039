// A schedule is a list of sample entries that each have a `date`.
import {subYears} from 'date-fns/subYears';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/utils/dates';
import {
  MAX_FOLDER_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../src/utils/validation';
import {ANNIVERSARY_ENTRY, RECENT_ENTRIES} from './recent_entries';
import SEASONAL_ENTRIES from './seasonal_entries.json';

const WEEK_LENGTH = 7;
const DECADE_LENGTH = 3653;
const OVERFLOW_FOLDER_COUNT = 30;

function scheduleRecentEntries(today) {
  return RECENT_ENTRIES.map(entry => ({
    ...entry,
    date: addCalendarDays(today, -entry.daysAgo),
  }));
}

function scheduleWeek(today) {
  return scheduleRecentEntries(today).filter(
    entry => entry.daysAgo < WEEK_LENGTH,
  );
}

function scheduleYear(today) {
  const lastDate = addCalendarDays(today, -WEEK_LENGTH);
  const year = parseInt(lastDate, 10);
  const anniversary = toCalendarDate(subYears(parseCalendarDate(today), 1));
  return [
    ...scheduleRecentEntries(today),
    ...SEASONAL_ENTRIES.map(entry => {
      const date = `${year}-${entry.monthDay}`;
      return {
        ...entry,
        date: date <= lastDate ? date : `${year - 1}-${entry.monthDay}`,
      };
    }),
    {...ANNIVERSARY_ENTRY, date: anniversary},
  ];
}

/** Titles and folder names at their limits, 30 folders, and several anniversaries. */
function scheduleOverflow(today) {
  return SEASONAL_ENTRIES.slice(0, OVERFLOW_FOLDER_COUNT).map(
    (entry, index) => {
      const text = (entry.pages[0].ink ?? entry.pages[0].typed).replace(
        /\s+/g,
        ' ',
      );
      const date = subYears(parseCalendarDate(today), Math.floor(index / 10));
      return {
        ...entry,
        date: addCalendarDays(toCalendarDate(date), -(index % 10)),
        title: text.slice(0, MAX_TITLE_LENGTH),
        folder: text.slice(0, MAX_FOLDER_NAME_LENGTH),
      };
    },
  );
}

/** Repeats the seasonal entries before the last week, until `isComplete` is true. */
function scheduleRepeatedEntries(today, {entriesPerDay, isComplete}) {
  const entries = scheduleWeek(today);
  let pageCount = entries.flatMap(entry => entry.pages).length;
  for (let index = 0; ; index += 1) {
    const daysAgo = WEEK_LENGTH + Math.floor(index / entriesPerDay);
    if (isComplete({daysAgo, pageCount})) {
      return entries;
    }
    const entry = SEASONAL_ENTRIES[index % SEASONAL_ENTRIES.length];
    entries.push({...entry, date: addCalendarDays(today, -daysAgo)});
    pageCount += entry.pages.length;
  }
}

/**
 * `size` is 'week', 'sample' (a year without repetition), 'decade' (an entry a
 * day), 'overflow', or a minimum number of pages, spread over at most ten years.
 */
export function createSchedule(size, today) {
  if (size === 'week') {
    return scheduleWeek(today);
  }
  if (size === 'sample') {
    return scheduleYear(today);
  }
  if (size === 'overflow') {
    return scheduleOverflow(today);
  }
  if (size === 'decade') {
    return scheduleRepeatedEntries(today, {
      entriesPerDay: 1,
      isComplete: ({daysAgo}) => daysAgo > DECADE_LENGTH,
    });
  }
  const minPageCount = Number(size);
  if (!Number.isInteger(minPageCount) || minPageCount < 1) {
    throw new RangeError(
      `size must be week, sample, decade, overflow or a page count: ${size}`,
    );
  }
  return scheduleRepeatedEntries(today, {
    entriesPerDay: Math.ceil(minPageCount / DECADE_LENGTH),
    isComplete: ({pageCount}) => pageCount >= minPageCount,
  });
}
