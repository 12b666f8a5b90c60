import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, countCalendarDays } from '@/domain/dates/calendar-date';

import type { DateRange } from './analytics';

export const WINDOW_DAY_COUNT = 30;
export const TREND_MONTH_COUNT = 12;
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
    const weekEndDate = addCalendarDays(startDate, DAYS_PER_WEEK - getISODay(parseISO(startDate)));
    weeks.push({ startDate, endDate: weekEndDate < range.endDate ? weekEndDate : range.endDate });
    startDate = addCalendarDays(weekEndDate, 1);
  }
  return weeks;
}

/** Returns the calendar months of the trend, earliest first. The last one ends on `today`. */
export function listTrendMonths(today: string): DateRange[] {
  const getMonthStart = (offset: number): string => format(addMonths(parseISO(today), offset), 'yyyy-MM-01');

  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const offset = index + 1 - TREND_MONTH_COUNT;
    const endDate = offset === 0 ? today : addCalendarDays(getMonthStart(offset + 1), -1);
    return { startDate: getMonthStart(offset), endDate };
  });
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countCalendarDays(startDate, endDate) + 1;
}

export function isPartialWeek(week: DateRange): boolean {
  return countDays(week) < DAYS_PER_WEEK;
}
