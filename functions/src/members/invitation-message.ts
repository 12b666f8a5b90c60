import type { MailMessage } from '@/domain/mail/mail-message';
import type { Member } from '@/domain/members/member';
import type { Organisation } from '@/domain/organisations/organisation';

import { getLandingPageUrl } from '../mail/landing-page-url';
import { createStoreLinkGroup } from '../mail/store-links';

export function createInvitationMessage(
  inviter: Member,
  organisation: Organisation,
  invitee: Member,
): MailMessage {
  return {
    subject: `${inviter.name} invited you to ${organisation.name} on Peerlight`,
    heading: `Join ${organisation.name} on Peerlight`,
    paragraphs: [
      `${inviter.name} has invited you to Peerlight, where your team shares feedback, celebrates good work and keeps 1:1s and reviews in one place.`,
      `Open the app on your phone and sign in with ${invitee.email}. There’s no password to remember.`,
    ],
    action: { label: 'Open Peerlight', url: getLandingPageUrl() },
    linkGroup: createStoreLinkGroup(),
    footnote: `${inviter.name} (${inviter.email}) sent this invitation. If you don’t know them, you can ignore it.`,
  };
}
