import type { DirectoryMember } from '@/domain/directory/directory-member';

/** Returns everyone but `member`: managers and admins first, and within each group the same department. */
export function listManagerCandidates(
  members: readonly DirectoryMember[],
  member: DirectoryMember,
): DirectoryMember[] {
  function getRank({ role, department }: DirectoryMember): number {
    return (role === 'employee' ? 2 : 0) + (department === member.department ? 0 : 1);
  }
  return members
    .filter(({ id }) => id !== member.id)
    .sort((first, second) => getRank(first) - getRank(second));
}
