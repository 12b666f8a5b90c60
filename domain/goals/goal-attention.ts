import { millisecondsInDay } from 'date-fns/constants';

import { countCalendarDays } from '@/domain/dates/calendar-date';
import { formatCount } from '@/domain/text/format-count';

import type { Goal } from './goal';

/** Home lists a check-in as a task until the first one, and after this many days without one. */
const CHECK_IN_INTERVAL_DAY_COUNT = 7;
export const STALE_DAY_COUNT = 14;

export interface Clock {
  now: number;
  /** In the organisation's time zone. */
  today: string;
}

export function countInactiveDays({ activeAt }: Pick<Goal, 'activeAt'>, now: number): number {
  return Math.max(0, Math.floor((now - activeAt) / millisecondsInDay));
}

export function isCheckInDue(goal: Goal, now: number): boolean {
  return (
    goal.outcome === null &&
    (goal.checkedInAt === null || countInactiveDays(goal, now) >= CHECK_IN_INTERVAL_DAY_COUNT)
  );
}

export function isGoalStale(goal: Pick<Goal, 'outcome' | 'activeAt'>, now: number): boolean {
  return goal.outcome === null && countInactiveDays(goal, now) >= STALE_DAY_COUNT;
}

export function isGoalOverdue({ outcome, dueDate }: Goal, today: string): boolean {
  return outcome === null && dueDate < today;
}

function listAttentionFlags(goal: Goal, { now, today }: Clock): boolean[] {
  return [
    goal.checkInStatus === 'off_track',
    goal.checkInStatus === 'at_risk',
    isGoalStale(goal, now),
    isGoalOverdue(goal, today),
  ];
}

export function needsAttention(goal: Goal, clock: Clock): boolean {
  return listAttentionFlags(goal, clock).includes(true);
}

/** No check-in changes this order. */
export function sortByDueDate(goals: readonly Goal[]): Goal[] {
  return [...goals].sort(
    (first, second) => first.dueDate.localeCompare(second.dueDate) || first.id.localeCompare(second.id),
  );
}

/** Off track, at risk, stale, overdue, then the rest. Each group is in the order of its due dates. */
export function sortByAttention(goals: readonly Goal[], clock: Clock): Goal[] {
  const getRank = (goal: Goal): number => [...listAttentionFlags(goal, clock), true].indexOf(true);
  return sortByDueDate(goals).sort((first, second) => getRank(first) - getRank(second));
}

/** Returns "12 days left", "Due today" or "3 days overdue". */
export function describeTimeLeft(dueDate: string, today: string): string {
  const dayCount = countCalendarDays(today, dueDate);
  if (dayCount === 0) return 'Due today';
  return `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'left' : 'overdue'}`;
}
