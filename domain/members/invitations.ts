import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { idSchema } from '@/domain/validation/field-schemas';

import { emailSchema, optionalMemberNameSchema } from './member';

export const INVITATION_BATCH_SIZE = 50;

export const invitationSchema = z.object({
  email: emailSchema,
  /** Blank to derive the name from the address. */
  name: optionalMemberNameSchema,
});

const invitationDeliverySchema = z.object({
  sentCount: z.number(),
  failedCount: z.number(),
  /** Not attempted, because the organisation has reached its daily limit. */
  overLimitCount: z.number(),
  dailyLimit: z.number(),
});

export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationDelivery = z.infer<typeof invitationDeliverySchema>;

export const inviteMemberContract = defineContract({
  name: 'inviteMember',
  input: invitationSchema,
  output: z.object({ memberId: z.string(), delivery: invitationDeliverySchema }),
  timeoutSeconds: 60,
});

export const sendInvitationsContract = defineContract({
  name: 'sendInvitations',
  service: 'longRunning',
  input: z.object({
    memberIds: z.array(idSchema).check(z.minLength(1), z.maxLength(INVITATION_BATCH_SIZE)),
    /** When false, a member who has had their e-mail gets no second one, and counts as sent. */
    shouldResend: z.boolean(),
  }),
  output: invitationDeliverySchema,
  timeoutSeconds: 180,
});

export const revokeInvitationContract = defineContract({
  name: 'revokeInvitation',
  service: 'longRunning',
  input: z.object({ memberId: idSchema }),
  output: z.null(),
  timeoutSeconds: 180,
});

export function hasUnsentInvitation(member: Pick<DirectoryMember, 'status' | 'isInvitationSent'>): boolean {
  return member.status === 'invited' && !member.isInvitationSent;
}

export function isDeliveryComplete({ failedCount, overLimitCount }: InvitationDelivery): boolean {
  return failedCount + overLimitCount === 0;
}

export function describeDelivery(delivery: InvitationDelivery): string {
  const { sentCount, failedCount, overLimitCount, dailyLimit } = delivery;
  if (isDeliveryComplete(delivery)) {
    return sentCount === 1 ? 'Invitation sent' : `${formatCount(sentCount, 'invitation')} sent`;
  }
  const cause =
    overLimitCount > 0
      ? `You can send ${formatCount(dailyLimit, 'invitation')} a day, so try again tomorrow.`
      : 'The e-mail didn’t go through. Check the address, or try again later.';
  return `${formatCount(failedCount + overLimitCount, 'invitation')} not sent. ${cause}`;
}
