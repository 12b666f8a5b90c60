import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

import type { Cycle } from '@/domain/cycles/cycle';

/**
 * A cycle's own dates are the weeks in which reviews are written. The period under review is the preceding
 * year.
 */
export function getPeriodStartDate({ startDate }: Pick<Cycle, 'startDate'>): string {
  return formatISO(subYears(parseISO(startDate), 1), { representation: 'date' });
}
