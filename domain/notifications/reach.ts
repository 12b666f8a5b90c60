import * as z from 'zod/mini';

import type { Member } from '@/domain/members/member';
import { formatCount, formatInteger } from '@/domain/text/format-count';

import type { NotificationCategory, NotificationPreferences } from './notification-preferences';

/** The number of a notification's recipients per delivery channel. */
export const reachSchema = z.object({ push: z.number(), email: z.number(), inbox: z.number() });

export type Reach = z.infer<typeof reachSchema>;

export interface Recipient {
  member: Member;
  preferences: Omit<NotificationPreferences, 'id'>;
  hasPushToken: boolean;
}

export function canReceiveDigest({ member: { status, invitationSentAt }, preferences }: Recipient): boolean {
  // A digest must not bypass the invitation limit, or an admin's choice to invite later.
  const isContactable = status === 'active' || (status === 'invited' && invitationSentAt !== null);
  return isContactable && preferences.isDigestEnabled;
}

function getChannel(recipient: Recipient, category: NotificationCategory): keyof Reach {
  if (recipient.preferences.mutedCategories.includes(category)) return 'inbox';
  if (recipient.hasPushToken) return 'push';
  return canReceiveDigest(recipient) ? 'email' : 'inbox';
}

export function countReach(recipients: readonly Recipient[], category: NotificationCategory): Reach {
  const reach = { push: 0, email: 0, inbox: 0 };
  for (const recipient of recipients) reach[getChannel(recipient, category)] += 1;
  return reach;
}

export function countRecipients({ push, email, inbox }: Reach): number {
  return push + email + inbox;
}

export function describeReach(reach: Reach): string {
  const parts = [
    { count: reach.push, channel: 'by phone alert' },
    { count: reach.email, channel: 'by the morning e-mail' },
    { count: reach.inbox, channel: 'only in the app' },
  ].filter(({ count }) => count > 0);
  const channels = parts.map(({ count, channel }) => `${formatInteger(count)} ${channel}`);
  return `Reminder for ${formatCount(countRecipients(reach), 'person', 'people')}: ${channels.join(', ')}.`;
}
