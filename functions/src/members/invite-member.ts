import { RefusalError } from '@/domain/errors/refusal-error';
import { deriveNameFromAddress } from '@/domain/members/derive-name';
import { inviteMemberContract } from '@/domain/members/invitations';

import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { smtpUrl } from '../platform/parameters';
import { deliverInvitations } from './deliver-invitations';
import { findMemberByAddress, requireMemberCapacity } from './member-reads';
import { createInvitedMember, createMemberId } from './member-writes';

export const inviteMember = defineMemberCallable(
  inviteMemberContract,
  { roles: ['admin'], secrets: [smtpUrl] },
  async ({ email, name }, caller) => {
    const member = { id: createMemberId(), email, name: name || deriveNameFromAddress(email) };

    await firestore.runTransaction(async (transaction) => {
      const existingMember = await findMemberByAddress(transaction, caller.orgId, email);
      if (existingMember) {
        const reasonCode = existingMember.status === 'deactivated' ? 'address_deactivated' : 'address_in_use';
        throw new RefusalError(reasonCode, `The address belongs to member ${existingMember.id}`);
      }
      await requireMemberCapacity(transaction, caller.orgId, 1);
      createInvitedMember(transaction, caller, member);
    });
    return { memberId: member.id, delivery: await deliverInvitations(caller, [member]) };
  },
);
