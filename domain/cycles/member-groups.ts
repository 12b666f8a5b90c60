import type { DirectoryMember } from '@/domain/directory/directory-member';

export interface MemberGroup {
  /** The department's name, or the manager's id. */
  id: string;
  memberIds: string[];
}

/** Groups `members` by a field. Members without a value are left out. */
export function groupMembers(
  members: readonly DirectoryMember[],
  field: 'department' | 'managerId',
): MemberGroup[] {
  const groupsById = new Map<string, MemberGroup>();
  for (const member of members) {
    const id = member[field];
    if (!id) continue;
    const group = groupsById.get(id) ?? { id, memberIds: [] };
    group.memberIds.push(member.id);
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}
