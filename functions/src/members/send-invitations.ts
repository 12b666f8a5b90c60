import { RefusalError } from '@/domain/errors/refusal-error';
import { resendInvitationContract, sendInvitationsContract } from '@/domain/members/invitations';

import { defineMemberCallable } from '../platform/callables';
import { queueInvitations, queueRepeatedInvitation } from './queue-invitations';

export const sendInvitations = defineMemberCallable(
  sendInvitationsContract,
  { roles: ['admin'] },
  ({ memberIds }, caller) => queueInvitations(caller, memberIds),
);

export const resendInvitation = defineMemberCallable(
  resendInvitationContract,
  { roles: ['admin'] },
  async ({ memberId }, caller) => {
    const delivery = await queueRepeatedInvitation(caller, memberId);
    if (delivery.queuedCount + delivery.alreadySentCount + delivery.overLimitCount === 0) {
      throw new RefusalError('invitation_closed', `${memberId} is not an invited member of ${caller.orgId}`);
    }
    return delivery;
  },
);
