import { FieldValue } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { InvitationDelivery } from '@/domain/members/invitations';
import type { Member } from '@/domain/members/member';
import type { Organisation } from '@/domain/organisations/organisation';

import { MailDeliveryError, sendMail } from '../mail/send-mail';
import { getOrganisation } from '../organisations/get-organisation';
import { firestore } from '../platform/firebase';
import { dailyInvitationLimit } from '../platform/parameters';
import { getLandingPageUrl } from '../mail/landing-page-url';
import { reserveInvitationQuota } from './invitation-quota';

const SMTP_CONNECTION_COUNT = 5;

interface Recipient {
  id: string;
  email: string;
}

function sendInvitationMail(inviter: Member, organisation: Organisation, email: string): Promise<void> {
  return sendMail({
    to: email,
    subject: `${inviter.name} invited you to ${organisation.name} on Peerlight`,
    heading: `Join ${organisation.name} on Peerlight`,
    paragraphs: [
      `${inviter.name} has invited you to Peerlight, where your team shares feedback, celebrates good work and keeps 1:1s and reviews in one place.`,
      `Open the app on your phone and sign in with ${email}. There’s no password to remember.`,
    ],
    action: { label: 'Open Peerlight', url: getLandingPageUrl() },
    footnote: `${inviter.name} (${inviter.email}) sent this invitation. If you don’t know them, you can ignore it.`,
  });
}

/** Resolves to whether the mail server accepted the message. */
async function deliverInvitation(
  inviter: Member,
  organisation: Organisation,
  recipient: Recipient,
): Promise<boolean> {
  try {
    await sendInvitationMail(inviter, organisation, recipient.email);
  } catch (error) {
    if (!(error instanceof MailDeliveryError)) throw error;
    warn(`Invitation of member ${recipient.id} was not sent: ${error.message}`);
    return false;
  }
  const now = FieldValue.serverTimestamp();
  await firestore.collection('members').doc(recipient.id).update({ invitationSentAt: now, updatedAt: now });
  return true;
}

/** Sends as many invitations as today's quota allows. The caller must declare the `smtpUrl` secret. */
export async function deliverInvitations(
  inviter: Member,
  recipients: readonly Recipient[],
): Promise<InvitationDelivery> {
  const organisation = await getOrganisation(inviter.orgId);
  const { grantedCount, release } = await reserveInvitationQuota(organisation, recipients.length);

  let sentCount = 0;
  try {
    for (const batch of splitIntoBatches(recipients.slice(0, grantedCount), SMTP_CONNECTION_COUNT)) {
      const outcomes = await Promise.all(
        batch.map((recipient) => deliverInvitation(inviter, organisation, recipient)),
      );
      sentCount += outcomes.filter(Boolean).length;
    }
  } finally {
    await release(grantedCount - sentCount);
  }

  return {
    sentCount,
    failedCount: grantedCount - sentCount,
    overLimitCount: recipients.length - grantedCount,
    dailyLimit: dailyInvitationLimit.value(),
  };
}
