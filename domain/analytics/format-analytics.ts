import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount, formatInteger } from '@/domain/text/format-count';

import type { DateRange, Direction, Week } from './analytics';
import { countDays, isPartialWeek, WINDOW_DAY_COUNT } from './analytics-window';

/** Returns "950", "1.2k" or "12k". */
export function formatCompactNumber(value: number): string {
  if (value < 1000) return String(value);
  const thousands = value / 1000;
  return `${Number(thousands.toFixed(thousands < 10 ? 1 : 0))}k`;
}

/** Returns "January 2027". */
export function formatMonth(calendarDate: string): string {
  return format(parseISO(calendarDate), 'MMMM yyyy');
}

/** Returns "4 Jan". */
export function formatShortDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM');
}

/** Returns "28 Dec – 3 Jan", or one date for a single day. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatShortDate(startDate);
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/** Returns "4 Jan at 09:30", in the device's time zone. */
export function formatFetchTime(fetchedAt: number): string {
  return format(fetchedAt, "d MMM 'at' HH:mm");
}

export function describeChange(change: number): string {
  const baseline = `the ${WINDOW_DAY_COUNT} days before`;
  if (change === 0) return `the same as ${baseline}`;
  return `${formatInteger(Math.abs(change))} ${change > 0 ? 'more' : 'fewer'} than ${baseline}`;
}

/** The text equivalent of one week's bars. */
export function describeWeek(week: Week, direction: Direction): string {
  const { feedback, recognition } = week.counts;
  const length = isPartialWeek(week) ? ` (${formatCount(countDays(week), 'day')})` : '';
  const values = `${formatInteger(feedback[direction])} feedback and ${formatInteger(recognition[direction])} recognition`;
  return `${formatDateRange(week)}${length}: ${values} ${direction}`;
}
