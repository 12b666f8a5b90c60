import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import type { DateRange } from '@/domain/analytics/analytics';
import { addCalendarDays } from '@/domain/dates/calendar-date';

/** Epoch milliseconds. `startTime` is inclusive and `endTime` exclusive. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

function getStartOfDay(calendarDate: string, timeZone: string): number {
  return parseISO(calendarDate, { in: tz(timeZone) }).getTime();
}

export function toTimeRange({ startDate, endDate }: DateRange, timeZone: string): TimeRange {
  return {
    startTime: getStartOfDay(startDate, timeZone),
    endTime: getStartOfDay(addCalendarDays(endDate, 1), timeZone),
  };
}

export function isInTimeRange(time: number, { startTime, endTime }: TimeRange): boolean {
  return time >= startTime && time < endTime;
}

export function toEnclosingTimeRange(ranges: readonly DateRange[], timeZone: string): TimeRange {
  const timeRanges = ranges.map((range) => toTimeRange(range, timeZone));
  return {
    startTime: Math.min(...timeRanges.map(({ startTime }) => startTime)),
    endTime: Math.max(...timeRanges.map(({ endTime }) => endTime)),
  };
}
