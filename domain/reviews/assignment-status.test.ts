import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import { getCalendarDate } from '@/domain/dates/calendar-date';

import { describeDueDate, getDisplayStatus } from './assignment-status';

const cycle = { status: 'open', dueDate: '2027-03-10', settings: DEFAULT_CYCLE_SETTINGS } as const;

// Both organisations' days end at a different instant from the device's, whatever its time zone is.
it.each([
  ['Pacific/Auckland', '2027-03-10T10:59:59Z', 'draft'],
  ['Pacific/Auckland', '2027-03-10T11:00:00Z', 'overdue'],
  ['America/Los_Angeles', '2027-03-11T07:59:59Z', 'draft'],
  ['America/Los_Angeles', '2027-03-11T08:00:00Z', 'overdue'],
])('shows a draft in %s at %s as %s', (timeZone, instant, expected) => {
  const today = getCalendarDate(Date.parse(instant), timeZone);

  expect(getDisplayStatus({ status: 'draft' }, cycle, today)).toBe(expected);
});

it.each([
  ['self', 'overdue'],
  ['peer', 'overdue'],
  ['upward', 'overdue'],
  ['manager', 'draft'],
])('shows a %s draft as %s after the earlier due date', (kind, expected) => {
  const settings = { ...DEFAULT_CYCLE_SETTINGS, earlyDueDate: '2027-03-05' };

  expect(getDisplayStatus({ status: 'draft', kind }, { ...cycle, settings }, '2027-03-06')).toBe(expected);
});

it('never shows a submitted review as overdue', () => {
  expect(getDisplayStatus({ status: 'submitted' }, cycle, '2027-04-01')).toBe('submitted');
});

it('locks an unsubmitted review of a closed cycle', () => {
  expect(getDisplayStatus({ status: 'draft' }, { ...cycle, status: 'closed' }, '2027-04-01')).toBe('locked');
});

it.each([
  ['2027-03-10', 'Due today'],
  ['2027-03-01', 'Due Wed 10 Mar'],
  ['2027-03-11', 'Was due yesterday'],
])('describes the due date on %s as "%s"', (today, expected) => {
  expect(describeDueDate(cycle.dueDate, today)).toBe(expected);
});
