import { addCalendarDays, countCalendarDays } from '@/domain/dates/calendar-date';
import type { AssignmentKind } from '@/domain/reviews/assignment';

import type { Cycle } from './cycle';

/** The local hour at which scheduled launches and reminders happen. */
export const MORNING_HOUR = 9;

/** The share of the time until peer reviews are due that nominations get. */
const NOMINATION_TIME_SHARE = 1 / 3;

type CycleDueDates = Pick<Cycle, 'dueDate' | 'settings'>;

export function getDueDate({ dueDate, settings }: CycleDueDates, kind: AssignmentKind): string {
  return kind === 'manager' ? dueDate : (settings.earlyDueDate ?? dueDate);
}

export function calculateNominationDueDate(cycle: CycleDueDates, launchDate: string): string {
  const dayCount = countCalendarDays(launchDate, getDueDate(cycle, 'peer'));
  return addCalendarDays(launchDate, Math.max(0, Math.round(dayCount * NOMINATION_TIME_SHARE)));
}

/** Returns `nominationDueDate`, or an earlier date if the changed due dates of `cycle` leave peers too little time. */
export function limitNominationDueDate(
  nominationDueDate: string,
  cycle: CycleDueDates,
  today: string,
): string {
  const peerDueDate = getDueDate(cycle, 'peer');
  const latestDate = peerDueDate < today ? peerDueDate : calculateNominationDueDate(cycle, today);
  return nominationDueDate < latestDate ? nominationDueDate : latestDate;
}

/** A cycle that opens before its planned start date starts on the day it opens. */
export function getActualStartDate({ startDate }: Pick<Cycle, 'startDate'>, today: string): string {
  return today < startDate ? today : startDate;
}

export function getLocalHour(timestamp: number, timeZone: string): number {
  return Number(new Date(timestamp).toLocaleTimeString('en-GB', { timeZone, hour: '2-digit' }));
}
