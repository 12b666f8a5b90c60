/** The fewest responses that any reported figure covers. It is deliberately not a setting. */
export const MIN_RESPONSE_COUNT = 5;

/** The group of members without a department, or without a manager. */
export const UNASSIGNED_GROUP_ID = '';

/**
 * Returns the arrays of group ids that are reported together, largest first and the combined one last.
 * They partition the groups, so subtracting any of them from the total leaves only whole reported groups.
 * A group without responses is combined too, because its absence would show that none of its members answered.
 */
export function planReportingGroups(responseCountByGroupId: Readonly<Record<string, number>>): string[][] {
  const groups = Object.entries(responseCountByGroupId)
    .map(([id, count]) => ({ id, count }))
    .sort((first, second) => second.count - first.count || (first.id < second.id ? -1 : 1));
  const separateGroups = groups.filter(({ count }) => count >= MIN_RESPONSE_COUNT);
  const combinedGroups = groups.filter(({ count }) => count < MIN_RESPONSE_COUNT);
  if (combinedGroups.length === 0) return separateGroups.map(({ id }) => [id]);

  if (combinedGroups.reduce((total, { count }) => total + count, 0) < MIN_RESPONSE_COUNT) {
    const smallestGroup = separateGroups.pop();
    if (!smallestGroup) return [];
    combinedGroups.push(smallestGroup);
  }
  // Sorted by id, because an order by count would rank the small groups' responses.
  return [...separateGroups.map(({ id }) => [id]), combinedGroups.map(({ id }) => id).sort()];
}

/** Returns 0 below the minimum. In an audience where few can answer, a count of 1 to 4 would show who did. */
export function maskSmallCount(responseCount: number): number {
  return responseCount < MIN_RESPONSE_COUNT ? 0 : responseCount;
}
