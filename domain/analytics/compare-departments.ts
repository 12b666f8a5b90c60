import type { ReviewCounts } from '@/domain/cycles/review-tally';

import type { DepartmentFigures } from './analytics';
import type { MemberStatistics } from './member-statistics';
import type { OrganisationSummary } from './organisation-summary';

/** Bounds the response's size. The largest departments are kept. */
const MAX_DEPARTMENT_COUNT = 500;

interface ComparisonSources {
  statisticsByMemberId: ReadonlyMap<string, MemberStatistics>;
  coverage: OrganisationSummary['coverage'];
  /** Of the compared cycle. Pooled reviews are in no department's figure. */
  reviewCounts: ReviewCounts;
  /** The participants who were removed from that cycle. */
  removedIds: readonly string[];
  /** The start of the 30-day window, in epoch milliseconds. */
  startTime: number;
}

/** Counts each member in the department that they are in now. Largest department first. */
export function compareDepartments({
  statisticsByMemberId,
  coverage,
  reviewCounts,
  removedIds,
  startTime,
}: ComparisonSources): DepartmentFigures[] {
  const coverageByName = new Map(coverage.map(({ department, percentage }) => [department, percentage]));
  const departmentsByName = new Map<string | null, DepartmentFigures>();

  function getDepartment(name: string | null): DepartmentFigures {
    const department = departmentsByName.get(name) ?? {
      name,
      activeMemberCount: 0,
      recentlyActiveCount: 0,
      recognisedCount: 0,
      coveragePercentage: coverageByName.get(name) ?? null,
      submittedReviewCount: 0,
      reviewCount: 0,
    };
    departmentsByName.set(name, department);
    return department;
  }

  for (const {
    department: name,
    isActive,
    lastActiveAt,
    lastRecognisedAt,
  } of statisticsByMemberId.values()) {
    if (!isActive) continue;
    const department = getDepartment(name);
    department.activeMemberCount += 1;
    if (lastActiveAt !== null && lastActiveAt >= startTime) department.recentlyActiveCount += 1;
    if (lastRecognisedAt !== null && lastRecognisedAt >= startTime) department.recognisedCount += 1;
  }
  for (const [id, totalCount] of Object.entries(reviewCounts.totalCountBySubjectId)) {
    if (totalCount <= 0 || removedIds.includes(id)) continue;
    const department = getDepartment(statisticsByMemberId.get(id)?.department ?? null);
    department.submittedReviewCount += reviewCounts.submittedCountBySubjectId[id] ?? 0;
    department.reviewCount += totalCount;
  }

  return [...departmentsByName.values()]
    .sort((first, second) => second.activeMemberCount - first.activeMemberCount)
    .slice(0, MAX_DEPARTMENT_COUNT);
}
