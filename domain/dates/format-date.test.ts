import { formatCalendarDate, formatTimestamp } from './format-date';

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-04', '4 Dec 2026'],
])('formats the calendar date %s as %s', (calendarDate, expected) => {
  expect(formatCalendarDate(calendarDate, '2027-01-10')).toBe(expected);
});

it.each([
  ['2027-01-10T12:05', 'Just now'],
  ['2027-01-10T11:55', '5 min ago'],
  ['2027-01-10T09:00', '3 h ago'],
  ['2027-01-09T23:00', 'Yesterday'],
  ['2027-01-02T09:00', '2 Jan'],
])('formats the timestamp %s as %s', (localTime, expected) => {
  expect(formatTimestamp(Date.parse(localTime), Date.parse('2027-01-10T12:00'))).toBe(expected);
});
