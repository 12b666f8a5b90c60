import type { DigestItem } from '@/domain/digests/digest';
import { getFirstName } from '@/domain/directory/directory-member';
import type { MailMessage } from '@/domain/mail/mail-message';
import type { Recipient } from '@/domain/notifications/reach';
import type { Organisation } from '@/domain/organisations/organisation';

import { getLandingPageUrl } from '../mail/landing-page-url';
import { createStoreLinkGroup } from '../mail/store-links';
import { getUnsubscribeUrl } from './unsubscribe-tokens';

export function createDigestMessage(
  { member, hasPushToken }: Recipient,
  organisation: Organisation,
  items: readonly DigestItem[],
): MailMessage {
  const unsubscribeUrl = getUnsubscribeUrl(member.id);
  const reason = hasPushToken
    ? 'a task has been waiting for three days'
    : 'Peerlight can’t send alerts to your phone';

  return {
    subject: `${items[0]?.title}${items.length > 1 ? ', and more' : ''} on Peerlight`,
    heading: `Good morning, ${getFirstName(member)}`,
    paragraphs: [
      `Here’s what’s waiting for you at ${organisation.name}.`,
      ...(member.status === 'invited'
        ? [`Sign in to the app with ${member.email}. There’s no password to remember.`]
        : []),
    ],
    items: items.map(({ title, detail, path }) => ({
      label: title,
      detail,
      url: `${getLandingPageUrl()}#${path}`,
    })),
    action: { label: 'Open Peerlight', url: getLandingPageUrl() },
    linkGroup: createStoreLinkGroup(),
    footnote: `You’re getting this because ${reason}. We send one a day at most, and only when something is new.`,
    footerLink: { label: 'Unsubscribe', url: unsubscribeUrl },
    // RFC 8058
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
