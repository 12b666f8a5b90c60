import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { countCalendarDays } from './calendar-date';

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Returns "Today", "Tomorrow", "Yesterday", "Mon 4 Jan" or, in another year, "4 Jan 2026". */
export function formatCalendarDate(calendarDate: string, today: string): string {
  const date = parseISO(calendarDate);
  return (
    RELATIVE_DAY_LABELS.get(countCalendarDays(today, calendarDate)) ??
    format(date, isSameYear(date, parseISO(today)) ? 'EEE d MMM' : 'd MMM yyyy')
  );
}

/** Returns "4 January 2026". */
export function formatDateWithYear(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMMM yyyy');
}

/** Returns "Monday 4 January". */
export function formatLongCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'EEEE d MMMM');
}

/** Returns "Just now", "5 min ago", "3 h ago", "Yesterday" or a date, in the device's time zone. */
export function formatTimestamp(timestamp: number, now: number): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}
