import { describeRepeat, describeSeries, formatMeetingStart } from './format-schedule';
import { parseScheduleValues, toScheduleValues } from './schedule-values';

// 23:30 on the device, whatever its time zone. The organisation is already on the next day.
const startsAt = new Date(2027, 0, 12, 23, 30).getTime();
const slot = {
  meetingDate: '2027-01-13',
  time: { startsAt, timeZone: 'America/New_York', durationMinutes: 45, reminderMinutes: 10 },
} as const;

it('shows a meeting with a time on the device’s date', () => {
  expect(formatMeetingStart(slot, '2027-01-13', new Date(2027, 0, 11, 9).getTime())).toBe('Tomorrow, 23:30');
});

it('shows a meeting without a time on the organisation’s date', () => {
  expect(formatMeetingStart({ ...slot, time: null }, '2027-01-13', startsAt)).toBe('Today');
});

it('keeps the time of a meeting through its form', () => {
  const timeZones = { device: 'America/New_York', organisation: 'UTC' };

  expect(parseScheduleValues(toScheduleValues(slot, 'none'), timeZones).time).toEqual(slot.time);
});

it.each([
  ['weekly', '2027-01-12', 'Every Tuesday'],
  ['fortnightly', '2027-01-12', 'Every other Tuesday'],
  ['monthly', '2027-01-12', 'The second Tuesday of every month'],
  ['monthly', '2027-01-29', 'The last Friday of every month'],
] as const)('describes a %s repeat from %s', (repeat, firstDate, expectedText) => {
  expect(describeRepeat(repeat, firstDate)).toBe(expectedText);
});

it('names the time zone of a series that was set in another', () => {
  expect(describeSeries({ ...slot, id: '', repeat: 'weekly' }, 'Asia/Tokyo').subtitle).toContain(
    'New York time',
  );
});
