import { isReminderDay, isReminderHour } from './review-reminders';

describe('isReminderHour', () => {
  it.each([
    ['Europe/London', '2027-01-15', 9],
    ['Europe/London', '2027-07-15', 8],
    ['Europe/London', '2027-03-28', 8],
    ['America/Los_Angeles', '2027-01-15', 17],
    ['Asia/Kolkata', '2027-01-15', 4],
    ['Pacific/Kiritimati', '2027-01-15', 19],
  ])('selects one hourly run in %s on %s', (timeZone, utcDate, expectedUtcHour) => {
    const utcHours = Array.from({ length: 24 }, (_, hour) => hour);

    const selectedHours = utcHours.filter((hour) =>
      isReminderHour(Date.parse(utcDate) + hour * 3_600_000, timeZone),
    );

    expect(selectedHours).toEqual([expectedUtcHour]);
  });
});

describe('isReminderDay', () => {
  it('selects three days before the due date, the due date and the day after', () => {
    const days = [10, 11, 12, 13, 14, 15, 16, 17, 18];

    const selectedDays = days.filter((day) => isReminderDay(Date.UTC(2027, 0, day, 9), 'UTC', '2027-01-15'));

    expect(selectedDays).toEqual([12, 15, 16]);
  });

  it('uses the date in the organisation’s time zone', () => {
    expect(isReminderDay(Date.parse('2027-01-14T20:00Z'), 'Pacific/Auckland', '2027-01-15')).toBe(true);
  });
});
