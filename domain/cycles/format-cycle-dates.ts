import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { Cycle } from './cycle';

/** Returns "4 Jan – 18 Jan 2027", or "28 Dec 2026 – 11 Jan 2027" across years. */
export function formatCycleDates({ startDate, dueDate }: Pick<Cycle, 'startDate' | 'dueDate'>): string {
  const [start, due] = [parseISO(startDate), parseISO(dueDate)];
  return `${format(start, isSameYear(start, due) ? 'd MMM' : 'd MMM yyyy')} – ${format(due, 'd MMM yyyy')}`;
}
