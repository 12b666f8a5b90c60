import type { DirectoryMember } from '@/domain/directory/directory-member';

import { hasUnsentInvitation } from './invitations';
import { isAvailableMember, type MemberStatus } from './member';

export type MemberFilter = 'all' | 'active' | 'invited' | 'not_sent' | 'no_manager' | 'deactivated';

export function groupMembersByFilter(
  members: readonly DirectoryMember[],
): Record<MemberFilter, readonly DirectoryMember[]> {
  const groups: Record<MemberStatus, DirectoryMember[]> = {
    active: [],
    invited: [],
    deactivated: [],
    deleted: [],
  };
  const availableMembers: DirectoryMember[] = [];
  const availableIds = new Set<string | null>();
  for (const member of members) {
    groups[member.status].push(member);
    if (!isAvailableMember(member)) continue;
    availableMembers.push(member);
    availableIds.add(member.id);
  }
  return {
    all: members,
    active: groups.active,
    invited: groups.invited,
    not_sent: groups.invited.filter(hasUnsentInvitation),
    no_manager: availableMembers.filter(({ managerId }) => !availableIds.has(managerId)),
    deactivated: groups.deactivated,
  };
}

/** Returns the distinct departments, the most populous first. */
export function listDepartments(members: Iterable<Pick<DirectoryMember, 'department'>>): string[] {
  const memberCounts = new Map<string, number>();
  for (const { department } of members) {
    if (department) memberCounts.set(department, (memberCounts.get(department) ?? 0) + 1);
  }
  return [...memberCounts].sort((first, second) => second[1] - first[1]).map(([department]) => department);
}
