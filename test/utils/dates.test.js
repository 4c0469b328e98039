import {formatLongDate} from '../../src/utils/dates';

test.each([
  ['2027-01-11', 'Monday, 11 January'],
  ['2026-01-11', 'Sunday, 11 January 2026'],
  ['2027-13-45', 'Unknown date'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatLongDate(date, '2027-02-01')).toBe(expectedText);
});
