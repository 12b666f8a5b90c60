import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { idSchema } from '@/domain/validation/field-schemas';

import { cleanAddress, cleanName } from './clean-values';
import { emailSchema, MAX_MEMBER_COUNT, optionalMemberNameSchema } from './member';

/** Within this interval a second request is a double tap or a retry, and sends no second e-mail. */
export const RESEND_INTERVAL_MS = 60_000;

export const invitationSchema = z.object({
  email: z.pipe(z.string().check(z.overwrite(cleanAddress)), emailSchema),
  /** Blank to derive the name from the address. */
  name: z.pipe(optionalMemberNameSchema.check(z.overwrite(cleanName)), optionalMemberNameSchema),
});

const invitationDeliverySchema = z.object({
  /** Waiting in the mail queue, from this request or an earlier one. */
  queuedCount: z.number(),
  /** Sent before this request, and not sent again. */
  alreadySentCount: z.number(),
  /** Not queued, because the organisation has reached its daily limit. */
  overLimitCount: z.number(),
  dailyLimit: z.number(),
});

export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationDelivery = z.infer<typeof invitationDeliverySchema>;

export const inviteMemberContract = defineContract({
  name: 'inviteMember',
  input: invitationSchema,
  output: z.object({ memberId: z.string(), delivery: invitationDeliverySchema }),
  retriesOnce: true,
});

export const sendInvitationsContract = defineContract({
  name: 'sendInvitations',
  input: z.object({ memberIds: z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_MEMBER_COUNT)) }),
  output: invitationDeliverySchema,
  retriesOnce: true,
});

export const resendInvitationContract = defineContract({
  name: 'resendInvitation',
  input: z.object({ memberId: idSchema }),
  output: invitationDeliverySchema,
  retriesOnce: true,
});

export const revokeInvitationContract = defineContract({
  name: 'revokeInvitation',
  service: 'longRunning',
  input: z.object({ memberId: idSchema }),
  output: z.null(),
  timeoutSeconds: 180,
  retriesOnce: true,
});

export function hasUnsentInvitation(member: Pick<DirectoryMember, 'status' | 'isInvitationSent'>): boolean {
  return member.status === 'invited' && !member.isInvitationSent;
}

export function isDeliveryComplete({ overLimitCount }: InvitationDelivery): boolean {
  return overLimitCount === 0;
}

export function describeDelivery(delivery: InvitationDelivery): string {
  const { queuedCount, alreadySentCount, overLimitCount, dailyLimit } = delivery;
  if (overLimitCount > 0) {
    return `${formatCount(overLimitCount, 'invitation')} not sent. You can send ${formatCount(dailyLimit, 'invitation')} a day, so try again tomorrow.`;
  }
  if (queuedCount === 1) return 'Invitation on its way';
  if (queuedCount > 1) return `${formatCount(queuedCount, 'invitation')} on their way`;
  if (alreadySentCount === 0) return 'No invitations were left to send';
  return alreadySentCount === 1 ? 'Invitation sent' : `${formatCount(alreadySentCount, 'invitation')} sent`;
}

export function describeRepeatedDelivery(delivery: InvitationDelivery): string {
  if (delivery.alreadySentCount === 0) return describeDelivery(delivery);
  return 'Their invitation went out less than a minute ago, so we haven’t sent another.';
}
