import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { deriveNameFromAddress } from '@/domain/members/derive-name';
import { inviteMemberContract, type Invitation } from '@/domain/members/invitations';
import type { Member } from '@/domain/members/member';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { findMemberByAddress, requireMemberCapacity } from './member-reads';
import { createInvitedMember, createMemberId } from './member-writes';
import { queueInvitations } from './queue-invitations';

/** Whether `member` is the result of this same invitation, as after a lost response. */
function isSameInvitation(member: Member, inviter: Member, { name }: Invitation): boolean {
  return member.status === 'invited' && member.invitedById === inviter.id && member.name === name;
}

/** Returns the invited member's id. */
async function addInvitedMember(
  transaction: Transaction,
  inviter: Member,
  invitation: Invitation,
): Promise<string> {
  const existingMember = await findMemberByAddress(transaction, inviter.orgId, invitation.email);
  if (existingMember) {
    if (isSameInvitation(existingMember, inviter, invitation)) return existingMember.id;
    const reasonCode = existingMember.status === 'deactivated' ? 'address_deactivated' : 'address_in_use';
    throw new RefusalError(reasonCode, `The address belongs to member ${existingMember.id}`);
  }
  await requireMemberCapacity(transaction, inviter.orgId, 1);

  const id = createMemberId();
  createInvitedMember(transaction, inviter, { id, ...invitation });
  return id;
}

export const inviteMember = defineMemberCallable(
  inviteMemberContract,
  { roles: ['admin'] },
  async ({ email, name }, caller) => {
    const invitation = { email, name: name || deriveNameFromAddress(email) };
    const memberId = await runAdminTransaction(caller, (transaction) =>
      addInvitedMember(transaction, caller, invitation),
    );
    return { memberId, delivery: await queueInvitations(caller, [memberId]) };
  },
);
