import { countCalendarDays } from '@/domain/dates/calendar-date';
import { hasRecentMeeting, MAX_DAYS_BETWEEN_MEETINGS } from '@/domain/one-on-ones/meeting';

import type { MemberStatistics } from './member-statistics';
import type { OrganisationSummary } from './organisation-summary';

export const MIN_COVERAGE_GROUP_SIZE = 5;
/** Coverage is a band of this many percentage points. The top band includes 100. */
export const COVERAGE_BAND_WIDTH = 20;

/** An active member and their active manager. */
interface CoveragePair {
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

export function calculateDepartmentCoverage(
  statisticsByMemberId: ReadonlyMap<string, MemberStatistics>,
  today: string,
): OrganisationSummary['coverage'] {
  const activeEntries = [...statisticsByMemberId].filter(([, { isActive }]) => isActive);
  const adminIds = activeEntries.filter(([, { isAdmin }]) => isAdmin).map(([id]) => id);

  const pairsByDepartment = new Map<string | null, CoveragePair[]>();
  for (const [reportId, { department, managerId, meetingDates }] of activeEntries) {
    if (managerId === null || !statisticsByMemberId.get(managerId)?.isActive) continue;
    const meetings = meetingDates.map((meetingDate) => ({ meetingDate }));
    const pairs = pairsByDepartment.get(department) ?? [];
    pairs.push({ reportId, managerId, hasMet: hasRecentMeeting(meetings, today) });
    pairsByDepartment.set(department, pairs);
  }
  return [...pairsByDepartment].flatMap(([department, pairs]) => {
    const percentage = calculateCoverage(pairs, adminIds);
    return percentage === null ? [] : { department, percentage };
  });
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
