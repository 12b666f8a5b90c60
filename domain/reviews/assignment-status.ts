import type { Cycle } from '@/domain/cycles/cycle';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import { countCalendarDays } from '@/domain/dates/calendar-date';
import { formatCalendarDate } from '@/domain/dates/format-date';

import type { Assignment } from './assignment';

export const UNSUBMITTED_STATUSES: Assignment['status'][] = ['not_started', 'draft'];

export type DisplayStatus = Assignment['status'] | 'overdue' | 'locked';

export const DISPLAY_STATUS_LABELS: Record<DisplayStatus, string> = {
  not_started: 'Not started',
  draft: 'Draft',
  submitted: 'Submitted',
  overdue: 'Overdue',
  locked: 'Not submitted',
};

/** `today` is the date in the organisation's time zone, so a review is overdue once its due date has ended there. */
export function getDisplayStatus(
  { status, kind }: Pick<Assignment, 'status' | 'kind'>,
  cycle: Pick<Cycle, 'status' | 'dueDate' | 'settings'>,
  today: string,
): DisplayStatus {
  if (status === 'submitted') return status;
  if (cycle.status === 'closed') return 'locked';
  return today > getDueDate(cycle, kind) ? 'overdue' : status;
}

/** Returns "Due today", "Due Mon 4 Jan" or "Was due yesterday". */
export function describeDueDate(dueDate: string, today: string): string {
  const label = formatCalendarDate(dueDate, today);
  const isRelative = Math.abs(countCalendarDays(today, dueDate)) <= 1;
  return `${today > dueDate ? 'Was due' : 'Due'} ${isRelative ? label.toLowerCase() : label}`;
}
