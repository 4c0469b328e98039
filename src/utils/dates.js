// A calendar date is a `yyyy-mm-dd` string in the user's local calendar. A
// timestamp is a number of milliseconds since the Unix epoch.
import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the local calendar date of a `Date` or timestamp. */
export function toCalendarDate(instant) {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the `Date` at which `calendarDate` begins locally. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Formats `calendarDate` with a date-fns `pattern`. A damaged one must not crash its list. */
export function formatCalendarDate(calendarDate, pattern) {
  const date = parseCalendarDate(calendarDate);
  return isValid(date) ? format(date, pattern) : 'Unknown date';
}

function appendYear(pattern, calendarDate, today) {
  const isCurrentYear = calendarDate.slice(0, 4) === today?.slice(0, 4);
  return isCurrentYear ? pattern : `${pattern} yyyy`;
}

/** "Monday, 11 January", with the year unless it is the year of `today`. */
export function formatLongDate(calendarDate, today) {
  return formatCalendarDate(
    calendarDate,
    appendYear('EEEE, d MMMM', calendarDate, today),
  );
}

/** "Mon 11 Jan", with the year unless it is the year of `today`. */
export function formatShortDate(calendarDate, today) {
  return formatCalendarDate(
    calendarDate,
    appendYear('EEE d MMM', calendarDate, today),
  );
}

export function formatTime(timestamp) {
  return format(timestamp, 'H:mm');
}
