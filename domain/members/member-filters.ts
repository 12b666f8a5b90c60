import type { DirectoryMember } from '@/domain/directory/directory-member';

import { hasUnsentInvitation } from './invitations';
import { isAvailableMember } from './member';

export type MemberFilter = 'all' | 'active' | 'invited' | 'not_sent' | 'no_manager' | 'deactivated';

export function groupMembersByFilter(
  members: readonly DirectoryMember[],
): Record<MemberFilter, readonly DirectoryMember[]> {
  const availableMembers = members.filter(isAvailableMember);
  const availableIds = new Set(availableMembers.map(({ id }) => id));
  return {
    all: members,
    active: members.filter(({ status }) => status === 'active'),
    invited: members.filter(({ status }) => status === 'invited'),
    not_sent: members.filter(hasUnsentInvitation),
    no_manager: availableMembers.filter(
      ({ managerId }) => managerId === null || !availableIds.has(managerId),
    ),
    deactivated: members.filter(({ status }) => status === 'deactivated'),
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
