/** Returns a whole-number percentage, or null when `totalCount` is 0. */
export function calculatePercentage(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.round((count / totalCount) * 100);
}

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '–' : `${percentage}%`;
}
