import { sendInvitationsContract } from '@/domain/members/invitations';

import { defineMemberCallable } from '../platform/callables';
import { smtpUrl } from '../platform/parameters';
import { deliverInvitations } from './deliver-invitations';
import { findMembers } from './member-reads';

// Within this interval a second request is a retry after a lost response, not a reminder.
const RESEND_INTERVAL_MS = 60_000;

export const sendInvitations = defineMemberCallable(
  sendInvitationsContract,
  { roles: ['admin'], secrets: [smtpUrl] },
  async ({ memberIds }, caller) => {
    const invitedMembers = (await findMembers(caller.orgId, memberIds)).filter(
      ({ status }) => status === 'invited',
    );
    const recipients = invitedMembers.flatMap(({ id, email, invitationSentAt }) =>
      email !== null && Date.now() - (invitationSentAt ?? 0) >= RESEND_INTERVAL_MS ? { id, email } : [],
    );

    const delivery = await deliverInvitations(caller, recipients);
    const recentlySentCount = invitedMembers.length - recipients.length;
    return { ...delivery, sentCount: delivery.sentCount + recentlySentCount };
  },
);
