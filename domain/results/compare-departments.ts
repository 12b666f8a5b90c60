import {
  calculateAverageRating,
  sumDistributions,
  type CycleResults,
  type DepartmentResults,
  type GroupResults,
} from '@/domain/cycles/cycle-results';

/** The overall rating, every rating question together, or one question. */
export type Measure = { type: 'overall' } | { type: 'questions'; questionId?: string };

export interface MeasuredMeans {
  /** From everyone but the subjects themselves. */
  othersMean: number | null;
  selfMean: number | null;
}

export function measureGroup(group: GroupResults, measure: Measure): MeasuredMeans {
  if (measure.type === 'overall')
    return { othersMean: calculateAverageRating(group.overallRatings), selfMean: null };

  const distributions = group.questions
    .filter(({ questionId }) => questionId === (measure.questionId ?? questionId))
    .map((question) => question.distributions);
  return {
    othersMean: calculateAverageRating(
      sumDistributions(distributions.flatMap(({ self, ...others }) => Object.values(others))),
    ),
    selfMean: calculateAverageRating(sumDistributions(distributions.map(({ self }) => self))),
  };
}

/** Highest first. Departments without ratings come last. */
export function compareDepartments(
  { departments }: CycleResults,
  measure: Measure,
): (DepartmentResults & MeasuredMeans)[] {
  return departments
    .map((department) => ({ ...department, ...measureGroup(department, measure) }))
    .sort((first, second) => (second.othersMean ?? 0) - (first.othersMean ?? 0));
}

/** Subtracts the means as they are shown, so that the displayed figures are consistent. */
export function calculateDifference(mean: number, organisationMean: number): number {
  return (Math.round(mean * 10) - Math.round(organisationMean * 10)) / 10;
}

export function describeDifference(difference: number): string {
  if (difference === 0) return 'the same as the average';
  return `${Math.abs(difference).toFixed(1)} ${difference > 0 ? 'above' : 'below'} the average`;
}
