import { countCalendarDays } from '@/domain/dates/calendar-date';
import { MAX_DAYS_BETWEEN_MEETINGS } from '@/domain/one-on-ones/meeting';

import type { OrganisationSummary } from './organisation-summary';

export const MIN_COVERAGE_GROUP_SIZE = 5;
/** Coverage is a band of this many percentage points. The top band includes 100. */
export const COVERAGE_BAND_WIDTH = 20;

/** An active member and their active manager. */
export interface CoveragePair {
  reportId: string;
  managerId: string;
  hasMet: boolean;
}

/** Returns the lower bound of the band of `pairs` that have met, or null when an admin could narrow it to a small group. */
export function calculateCoverage(
  pairs: readonly CoveragePair[],
  adminIds: readonly string[],
): number | null {
  // An admin can subtract their own pairs from the percentage.
  const knownCounts = adminIds.map(
    (id) => pairs.filter(({ reportId, managerId }) => reportId === id || managerId === id).length,
  );
  if (pairs.length - Math.max(0, ...knownCounts) < MIN_COVERAGE_GROUP_SIZE) return null;

  const percentage = (100 * pairs.filter(({ hasMet }) => hasMet).length) / pairs.length;
  return Math.min(
    Math.floor(percentage / COVERAGE_BAND_WIDTH) * COVERAGE_BAND_WIDTH,
    100 - COVERAGE_BAND_WIDTH,
  );
}

/** Returns "40–60%". */
export function formatCoverage(lowerBound: number): string {
  return `${lowerBound}–${lowerBound + COVERAGE_BAND_WIDTH}%`;
}

/**
 * No two published figures share a day. If they did, an admin could move one member to another department
 * and subtract. While nothing has been published, it is due daily.
 */
export function isCoverageDue(
  { coverage, coverageDate }: Pick<OrganisationSummary, 'coverage' | 'coverageDate'>,
  today: string,
): boolean {
  return countCalendarDays(coverageDate, today) > (coverage.length > 0 ? MAX_DAYS_BETWEEN_MEETINGS : 0);
}
