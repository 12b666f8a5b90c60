import { RefusalError } from '@/domain/errors/refusal-error';
import { revokeInvitationContract } from '@/domain/members/invitations';
import type { Member } from '@/domain/members/member';

import { requireAdmin } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { addressHashKey } from '../platform/parameters';
import { eraseMember } from './erase-member';

function requireInvitedStatus({ id, status }: Member): void {
  if (status !== 'invited') {
    throw new RefusalError('invitation_accepted', `Member ${id} is ${status}; expected invited`);
  }
}

export const revokeInvitation = defineMemberCallable(
  revokeInvitationContract,
  { roles: ['admin'], secrets: [addressHashKey] },
  async ({ memberId }, caller) => {
    await eraseMember({
      member: { id: memberId, orgId: caller.orgId },
      actorId: caller.id,
      keepsAddressHash: false,
      async requireErasable(member, transaction) {
        await requireAdmin(transaction, caller);
        requireInvitedStatus(member);
      },
    });
    return null;
  },
);
