import { calculatePercentage } from './calculate-percentage';

export const MIN_COVERAGE_GROUP_SIZE = 5;

/** An active member and their active manager. */
export interface CoveragePair {
  reportId: string;
  managerId: string;
  hasMet: boolean;
}

/** Returns the share of `pairs` that have met, or null when an admin could narrow it to a small group. */
export function calculateCoverage(
  pairs: readonly CoveragePair[],
  adminIds: readonly string[],
): number | null {
  // An admin can subtract their own pairs from the percentage.
  const knownCounts = adminIds.map(
    (id) => pairs.filter(({ reportId, managerId }) => reportId === id || managerId === id).length,
  );
  if (pairs.length - Math.max(0, ...knownCounts) < MIN_COVERAGE_GROUP_SIZE) return null;
  return calculatePercentage(pairs.filter(({ hasMet }) => hasMet).length, pairs.length);
}
