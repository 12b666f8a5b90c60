import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { countCalendarDays } from '@/domain/dates/calendar-date';

import type { Survey } from './survey';

/** Days from a reminder to the closing date. */
export const SURVEY_REMINDER_DAY_OFFSETS: readonly number[] = [3, 0];

/** The most days from opening to closing. A monthly round must end before the next, even in February. */
export function getMaxOpenDayCount(repeat: Survey['repeat']): number {
  return repeat === 'monthly' ? 27 : 60;
}

export function getNextOpenDate(openDate: string, repeat: Survey['repeat']): string | null {
  if (repeat === 'none') return null;
  return formatISO(addMonths(parseISO(openDate), repeat === 'monthly' ? 1 : 3), { representation: 'date' });
}

export function isValidCloseDate(
  { closeDate, repeat }: Pick<Survey, 'closeDate' | 'repeat'>,
  today: string,
): boolean {
  const dayCount = countCalendarDays(today, closeDate);
  return dayCount >= 0 && dayCount <= getMaxOpenDayCount(repeat);
}

export function isReminderDue(
  { closeDate, lastNotifiedDate }: Pick<Survey, 'closeDate' | 'lastNotifiedDate'>,
  today: string,
): boolean {
  return (
    lastNotifiedDate < today && SURVEY_REMINDER_DAY_OFFSETS.includes(countCalendarDays(today, closeDate))
  );
}
