import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` date that `timestamp` falls on in `timeZone`. */
export function getCalendarDate(timestamp: number, timeZone: string): string {
  // @date-fns/tz needs Intl polyfills on Hermes; the timeZone option is built in.
  const [month, day, year] = new Date(timestamp)
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return formatISO(addDays(parseISO(calendarDate), dayCount), { representation: 'date' });
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countCalendarDays(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}
