import type { DepartmentFigures } from './analytics';
import { calculatePercentage } from './calculate-percentage';

export type DepartmentMeasure = 'activity' | 'recognition' | 'meetings' | 'reviews';
export type RankedDepartment = DepartmentFigures & { percentage: number | null };

const CALCULATORS: Record<DepartmentMeasure, (department: DepartmentFigures) => number | null> = {
  activity: (item) => calculatePercentage(item.recentlyActiveCount, item.activeMemberCount),
  recognition: (item) => calculatePercentage(item.recognisedCount, item.activeMemberCount),
  meetings: (item) => item.coveragePercentage,
  reviews: (item) => calculatePercentage(item.submittedReviewCount, item.reviewCount),
};

/** Sorts after every percentage. */
const NO_PERCENTAGE_RANK = 101;

/** Lowest first, and the larger department first among equals. Those without a figure come last. */
export function rankDepartments(
  departments: readonly DepartmentFigures[],
  measure: DepartmentMeasure,
): RankedDepartment[] {
  return departments
    .map((department) => ({ ...department, percentage: CALCULATORS[measure](department) }))
    .sort(
      (first, second) =>
        (first.percentage ?? NO_PERCENTAGE_RANK) - (second.percentage ?? NO_PERCENTAGE_RANK) ||
        second.activeMemberCount - first.activeMemberCount,
    );
}
