import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, countCalendarDays } from '@/domain/dates/calendar-date';

import type { DateRange } from './analytics';

export const WINDOW_DAY_COUNT = 30;
const DAYS_PER_WEEK = 7;

export function getWindow(endDate: string): DateRange {
  return { startDate: addCalendarDays(endDate, 1 - WINDOW_DAY_COUNT), endDate };
}

export function getPreviousWindow({ startDate }: DateRange): DateRange {
  return getWindow(addCalendarDays(startDate, -1));
}

/** Splits `range` before each Monday, so the first and last weeks may be partial. */
export function splitIntoWeeks(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const sunday = addCalendarDays(startDate, DAYS_PER_WEEK - getISODay(parseISO(startDate)));
    weeks.push({ startDate, endDate: sunday < range.endDate ? sunday : range.endDate });
    startDate = addCalendarDays(sunday, 1);
  }
  return weeks;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countCalendarDays(startDate, endDate) + 1;
}

export function isPartialWeek(week: DateRange): boolean {
  return countDays(week) < DAYS_PER_WEEK;
}
