import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCalendarDate, formatLongCalendarDate } from '@/domain/dates/format-date';

import type { MeetingSlot, MeetingTime, Repeat } from './schedule';
import { getWeekOfMonth, LAST_WEEK_OF_MONTH, type SeriesRule } from './series';

export const REPEAT_LABELS: Record<Repeat, string> = {
  none: 'Once',
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  monthly: 'Monthly',
};

const WEEK_OF_MONTH_LABELS = new Map([
  [1, 'first'],
  [2, 'second'],
  [3, 'third'],
  [4, 'fourth'],
  [LAST_WEEK_OF_MONTH, 'last'],
]);

type SlotStart = Pick<MeetingSlot, 'meetingDate'> & { time: Pick<MeetingTime, 'startsAt'> | null };

/** Returns the date on which the meeting starts in the device's time zone. */
export function getLocalDate({ meetingDate, time }: SlotStart): string {
  return time ? format(time.startsAt, 'yyyy-MM-dd') : meetingDate;
}

/** Returns "10:00–10:30". `start` is shown in its own time zone, which for a plain Date is the device's. */
export function formatTimeRange(start: Date, durationMinutes: number): string {
  return `${format(start, 'HH:mm')}–${format(addMinutes(start, durationMinutes), 'HH:mm')}`;
}

/** Returns "Tomorrow" or "Tomorrow, 10:00". `today` is the organisation's date at `now`. */
export function formatMeetingStart(slot: SlotStart, today: string, now: number): string {
  if (!slot.time) return formatCalendarDate(slot.meetingDate, today);
  const date = formatCalendarDate(getLocalDate(slot), format(now, 'yyyy-MM-dd'));
  return `${date}, ${format(slot.time.startsAt, 'HH:mm')}`;
}

/** Returns "Monday 4 January" or "Monday 4 January at 10:00", in the device's time zone. */
export function formatLongMeetingStart(slot: SlotStart): string {
  const date = formatLongCalendarDate(getLocalDate(slot));
  return slot.time ? `${date} at ${format(slot.time.startsAt, 'HH:mm')}` : date;
}

/** Returns "Every Tuesday", "Every other Tuesday" or "The second Tuesday of every month". */
export function describeRepeat(repeat: SeriesRule['repeat'], firstDate: string): string {
  const weekday = format(parseISO(firstDate), 'EEEE');
  if (repeat === 'weekly') return `Every ${weekday}`;
  if (repeat === 'fortnightly') return `Every other ${weekday}`;
  return `The ${WEEK_OF_MONTH_LABELS.get(getWeekOfMonth(firstDate))} ${weekday} of every month`;
}

/** Returns "New York time" for "America/New_York". */
export function formatZoneName(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return timeZone.includes('/') ? `${city} time` : timeZone;
}

/** In another time zone than the series', its weekday and hour can vary, so only the dates give them. */
export function describeSeries(
  series: SeriesRule,
  deviceTimeZone: string,
): { title: string; subtitle?: string } {
  const { repeat, time } = series;
  if (time && time.timeZone !== deviceTimeZone) {
    const subtitle = `Set in ${formatZoneName(time.timeZone)}. The dates below are in your time.`;
    return { title: REPEAT_LABELS[repeat], subtitle };
  }
  const title = describeRepeat(repeat, getLocalDate(series));
  return time
    ? { title, subtitle: formatTimeRange(new Date(time.startsAt), time.durationMinutes) }
    : { title };
}
