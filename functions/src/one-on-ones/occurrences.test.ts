import type { SeriesRule } from '@/domain/one-on-ones/series';

import { getOccurrenceSlot } from './occurrences';

function listDates(repeat: SeriesRule['repeat'], meetingDate: string) {
  return [0, 1, 2, 3].map(
    (index) => getOccurrenceSlot({ id: '', repeat, meetingDate, time: null }, index, 'UTC').meetingDate,
  );
}

function getNextWeekSlot(start: string, timeZone: string, organisationTimeZone = 'UTC') {
  const time = { startsAt: Date.parse(start), timeZone, durationMinutes: 30, reminderMinutes: null } as const;
  return getOccurrenceSlot({ id: '', repeat: 'weekly', meetingDate: '', time }, 1, organisationTimeZone);
}

it.each([
  ['weekly', '2027-01-12', ['2027-01-12', '2027-01-19', '2027-01-26', '2027-02-02']],
  ['fortnightly', '2027-12-07', ['2027-12-07', '2027-12-21', '2028-01-04', '2028-01-18']],
] as const)('repeats %s from %s', (repeat, firstDate, expectedDates) => {
  expect(listDates(repeat, firstDate)).toEqual(expectedDates);
});

it('keeps a monthly repeat on the second Tuesday', () => {
  expect(listDates('monthly', '2027-01-12')).toEqual([
    '2027-01-12',
    '2027-02-09',
    '2027-03-09',
    '2027-04-13',
  ]);
});

it('repeats a fifth Friday on the last Friday of each month', () => {
  expect(listDates('monthly', '2027-01-29')).toEqual([
    '2027-01-29',
    '2027-02-26',
    '2027-03-26',
    '2027-04-30',
  ]);
});

it.each([
  ['the clocks go forward', 'Europe/London', '2027-03-23T10:00Z', '2027-03-30T10:00+01:00'],
  ['the clocks go back', 'America/New_York', '2027-11-02T10:00-04:00', '2027-11-09T10:00-05:00'],
  ['the clocks move half an hour', 'Australia/Lord_Howe', '2027-03-30T10:00+11:00', '2027-04-06T10:00+10:30'],
  ['it falls on the day of the change', 'Europe/London', '2027-03-21T10:00Z', '2027-03-28T10:00+01:00'],
  ['the time is skipped', 'Europe/London', '2027-03-21T01:30Z', '2027-03-28T02:30+01:00'],
  ['the time occurs twice', 'Europe/London', '2027-10-24T01:30+01:00', '2027-10-31T01:30+01:00'],
])('resolves the wall-clock time when %s', (_, timeZone, firstStart, expectedStart) => {
  expect(getNextWeekSlot(firstStart, timeZone).time?.startsAt).toBe(Date.parse(expectedStart));
});

it('dates an occurrence in the organisation’s time zone', () => {
  expect(
    getNextWeekSlot('2027-01-12T10:00-08:00', 'America/Los_Angeles', 'Australia/Sydney').meetingDate,
  ).toBe('2027-01-20');
});
