import type { DirectoryMember } from '@/domain/directory/directory-member';

/** Returns everyone but `member`: their own manager, other managers, then employees; same department first. */
export function listManagerCandidates(
  members: readonly DirectoryMember[],
  member: DirectoryMember,
): DirectoryMember[] {
  function getRank({ id, role, department }: DirectoryMember): number {
    if (id === member.managerId) return -1;
    return (role === 'employee' ? 2 : 0) + (department === member.department ? 0 : 1);
  }
  return members
    .filter(({ id }) => id !== member.id)
    .sort((first, second) => getRank(first) - getRank(second));
}
