import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import { isAvailableMember, type Member } from '@/domain/members/member';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { mailMessageSchema } from './mail-message';

const FIRST_RETRY_DELAY_MS = millisecondsInMinute;
const MAX_RETRY_DELAY_MS = millisecondsInHour;

export const queuedMailSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** The address is read from the member at delivery. */
  recipientId: z.string(),
  kind: z.enum(['invitation', 'meeting', 'digest']),
  message: mailMessageSchema,
  /** The `invitationQuotas` document that an invitation was counted in. */
  quotaId: z.optional(z.string()),
  /** The same in every attempt, so that a mailbox can discard a copy that was sent again after a kill. */
  messageId: z.string(),
  failureCount: z.int(),
  createdAt: timestampSchema,
  dueAt: timestampSchema,
});

export type QueuedMail = z.infer<typeof queuedMailSchema>;

interface MailPolicy {
  /** How long delivery is attempted. */
  lifetimeMs: number;
  isRecipientEligible(recipient: Pick<Member, 'status'>): boolean;
}

export const MAIL_POLICIES: Record<QueuedMail['kind'], MailPolicy> = {
  invitation: {
    lifetimeMs: 48 * millisecondsInHour,
    isRecipientEligible: ({ status }) => status === 'invited',
  },
  meeting: { lifetimeMs: 48 * millisecondsInHour, isRecipientEligible: isAvailableMember },
  // A digest's relative dates and counts become stale.
  digest: { lifetimeMs: 6 * millisecondsInHour, isRecipientEligible: isAvailableMember },
};

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}
