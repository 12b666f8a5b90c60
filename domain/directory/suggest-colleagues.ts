import type { DirectoryMember } from './directory-member';

const LEADING_RECENT_COUNT = 3;

/** Orders `colleagues` by likelihood: recent recipients, the manager, reports, teammates, then the rest. */
export function suggestColleagues(
  colleagues: readonly DirectoryMember[],
  member: Pick<DirectoryMember, 'id' | 'managerId'>,
  recentIds: readonly string[],
): DirectoryMember[] {
  const recentColleagues = recentIds.flatMap(
    (recentId) => colleagues.find(({ id }) => id === recentId) ?? [],
  );
  return [
    ...new Set([
      ...recentColleagues.slice(0, LEADING_RECENT_COUNT),
      ...colleagues.filter(({ id }) => id === member.managerId),
      ...colleagues.filter(({ managerId }) => managerId === member.id),
      ...recentColleagues,
      ...colleagues.filter(({ managerId }) => managerId !== null && managerId === member.managerId),
      ...colleagues,
    ]),
  ];
}
