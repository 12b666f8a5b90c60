import { sendInvitationsContract } from '@/domain/members/invitations';
import type { Member } from '@/domain/members/member';

import { defineMemberCallable } from '../platform/callables';
import { smtpUrl } from '../platform/parameters';
import { deliverInvitations } from './deliver-invitations';
import { findMembers } from './member-reads';

// Within this interval a second request is a retry after a lost response, not a reminder.
const RESEND_INTERVAL_MS = 60_000;

function isInvitationDue({ invitationSentAt }: Member, shouldResend: boolean): boolean {
  return invitationSentAt === null || (shouldResend && Date.now() - invitationSentAt >= RESEND_INTERVAL_MS);
}

export const sendInvitations = defineMemberCallable(
  sendInvitationsContract,
  { roles: ['admin'], secrets: [smtpUrl] },
  async ({ memberIds, shouldResend }, caller) => {
    const members = await findMembers(caller.orgId, memberIds);
    const invitedMembers = members.filter(({ status }) => status === 'invited');
    const recipients = invitedMembers
      .filter((member) => isInvitationDue(member, shouldResend))
      .flatMap(({ id, email }) => (email === null ? [] : { id, email }));

    const delivery = await deliverInvitations(caller, recipients);
    const alreadySentCount = invitedMembers.length - recipients.length;
    return { ...delivery, sentCount: delivery.sentCount + alreadySentCount };
  },
);
