import { addCalendarDays, countCalendarDays, getCalendarDate } from './calendar-date';

it.each([
  ['Pacific/Auckland', '2027-01-11'],
  ['Europe/London', '2027-01-10'],
])('returns the calendar date in %s', (timeZone, expected) => {
  expect(getCalendarDate(Date.UTC(2027, 0, 10, 23, 59), timeZone)).toBe(expected);
});

it('adds days across a year boundary', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('counts a negative number of days to an earlier date', () => {
  expect(countCalendarDays('2027-03-29', '2027-03-27')).toBe(-2);
});
