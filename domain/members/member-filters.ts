import type { DirectoryMember } from '@/domain/directory/directory-member';

import { hasUnsentInvitation } from './invitations';

export type MemberFilter = 'all' | 'active' | 'invited' | 'not_sent' | 'deactivated';

export function groupMembersByFilter(
  members: readonly DirectoryMember[],
): Record<MemberFilter, readonly DirectoryMember[]> {
  return {
    all: members,
    active: members.filter(({ status }) => status === 'active'),
    invited: members.filter(({ status }) => status === 'invited'),
    not_sent: members.filter(hasUnsentInvitation),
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
