import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

import type { Cycle } from '@/domain/cycles/cycle';

/** A cycle's own dates are the weeks in which reviews are written. They look back on the year before those. */
export function getPeriodStartDate({ startDate }: Pick<Cycle, 'startDate'>): string {
  return formatISO(subYears(parseISO(startDate), 1), { representation: 'date' });
}
