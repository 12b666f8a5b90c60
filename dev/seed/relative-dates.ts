import { millisecondsInDay } from 'date-fns/constants';

import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';

export const DEMO_TIME_ZONE = 'Europe/London';

/** Returns the instant `ageInDays` (which may be fractional) before now. Firestore stores it as a timestamp. */
export function getPastDate(ageInDays: number): Date {
  return new Date(Date.now() - ageInDays * millisecondsInDay);
}

/** Returns the `YYYY-MM-DD` date `dayOffset` days after today in the demo organisation's time zone. */
export function getRelativeCalendarDate(dayOffset: number): string {
  return addCalendarDays(getCalendarDate(Date.now(), DEMO_TIME_ZONE), dayOffset);
}
