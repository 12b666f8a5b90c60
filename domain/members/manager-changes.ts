import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { sortMembersByName } from '@/domain/directory/member-search';
import { idSchema } from '@/domain/validation/field-schemas';

import { isAvailableMember, type Member } from './member';

export const MANAGER_CHANGE_BATCH_SIZE = 100;

const decisionSchema = z.enum(['confirm', 'decline']);

export type ManagerChangeDecision = z.infer<typeof decisionSchema>;

export const resolveManagerChangesContract = defineContract({
  name: 'resolveManagerChanges',
  input: z.object({
    decision: decisionSchema,
    /** `managerId` is the expected pending manager, so the call cannot confirm a newer request. */
    changes: z
      .array(z.object({ memberId: idSchema, managerId: idSchema }))
      .check(z.minLength(1), z.maxLength(MANAGER_CHANGE_BATCH_SIZE)),
  }),
  output: z.null(),
  retriesOnce: true,
});

/** An admin's request to become the manager of `member`. */
export interface ManagerChange {
  member: DirectoryMember;
  manager: DirectoryMember;
}

type Viewer = Pick<Member, 'id' | 'role'>;

/** The member and the other admins confirm or decline. The admin who asked can only withdraw. */
export function canResolveManagerChange(
  viewer: Viewer,
  { memberId, managerId }: { memberId: string; managerId: string },
  decision: ManagerChangeDecision,
): boolean {
  if (viewer.id === managerId) return decision === 'decline';
  return viewer.id === memberId || viewer.role === 'admin';
}

/** Returns the changes that `viewer` can resolve, by name. A change is suspended while either member is deactivated. */
export function listManagerChanges(
  membersById: ReadonlyMap<string, DirectoryMember>,
  viewer: Viewer,
): ManagerChange[] {
  const requestedMembers = [...membersById.values()].filter(({ pendingManagerId }) => pendingManagerId);
  return sortMembersByName(requestedMembers).flatMap((member) => {
    const manager = membersById.get(member.pendingManagerId ?? '');
    if (!manager || !isAvailableMember(manager) || !isAvailableMember(member)) return [];
    const canDecline = canResolveManagerChange(
      viewer,
      { memberId: member.id, managerId: manager.id },
      'decline',
    );
    return canDecline ? { member, manager } : [];
  });
}
