/** Returns a whole-number percentage, or null when `totalCount` is 0. Only none is 0, and only all is 100. */
export function calculatePercentage(count: number, totalCount: number): number | null {
  if (totalCount === 0) return null;
  // Multiplying first keeps a half exact: 29 / 200 * 100 is 14.499999999999998.
  const percentage = Math.round((count * 100) / totalCount);
  return count > 0 && count < totalCount ? Math.min(Math.max(percentage, 1), 99) : percentage;
}

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '–' : `${percentage}%`;
}
