import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { findSupportedTimeZone } from '@/domain/organisations/time-zones';

// Hermes builds a native formatter for each construction, and an export formats thousands of dates.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

// @date-fns/tz needs Intl polyfills on Hermes; the timeZone option is built in.
function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: findSupportedTimeZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the `YYYY-MM-DD` date that `timestamp` falls on in `timeZone`. */
export function getCalendarDate(timestamp: number, timeZone: string): string {
  const [month, day, year] = getDateFormatter(timeZone).format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return formatISO(addDays(parseISO(calendarDate), dayCount), { representation: 'date' });
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countCalendarDays(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}
