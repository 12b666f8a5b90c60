import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import * as z from 'zod/mini';

import { RESEND_INTERVAL_MS, type InvitationDelivery } from '@/domain/members/invitations';
import type { Member } from '@/domain/members/member';

import { defineJob } from '../jobs/define-job';
import { getQueuedMailReference, queueMail } from '../mail/mail-queue';
import { getOrganisation } from '../organisations/get-organisation';
import { runAdminTransaction } from '../platform/admin-transactions';
import { firestore } from '../platform/firebase';
import { dailyInvitationLimit } from '../platform/parameters';
import { createInvitationMessage } from './invitation-message';
import { readInvitationQuota } from './invitation-quota';
import { findMembers } from './member-reads';

export const INVITATION_PAGE_SIZE = 100;

interface PageResult {
  delivery: InvitationDelivery;
  /** The organisation's quota after the page. */
  availableCount: number;
}

function getMailId(memberId: string): string {
  return `invitation_${memberId}`;
}

function isInvitationDue({ invitationSentAt }: Member, shouldResend: boolean): boolean {
  return invitationSentAt === null || (shouldResend && Date.now() - invitationSentAt >= RESEND_INTERVAL_MS);
}

/** Returns the members whose invitation is not waiting in the mail queue. */
async function omitQueuedMembers(transaction: Transaction, members: readonly Member[]): Promise<Member[]> {
  if (members.length === 0) return [];
  const mails = await transaction.getAll(...members.map(({ id }) => getQueuedMailReference(getMailId(id))));
  return members.filter((_member, index) => !mails[index]?.exists);
}

/** The transaction locks the members, so two admins who send at once queue each invitation once. */
async function queuePage(
  transaction: Transaction,
  inviter: Member,
  memberIds: readonly string[],
  shouldResend: boolean,
): Promise<PageResult> {
  const organisation = await getOrganisation(inviter.orgId);
  const quota = await readInvitationQuota(transaction, organisation);
  const members = await findMembers(inviter.orgId, memberIds, transaction);
  const invitedMembers = members.filter(({ status }) => status === 'invited');
  const unqueuedMembers = await omitQueuedMembers(transaction, invitedMembers);
  const dueMembers = unqueuedMembers.filter((member) => isInvitationDue(member, shouldResend));
  const recipients = dueMembers.slice(0, quota.availableCount);

  const now = FieldValue.serverTimestamp();
  for (const { id } of recipients) {
    transaction.update(firestore.collection('members').doc(id), { invitationSentAt: now, updatedAt: now });
  }
  quota.consume(recipients.length);
  queueMail(
    transaction,
    ...recipients.map((recipient) => ({
      id: getMailId(recipient.id),
      orgId: organisation.id,
      recipientId: recipient.id,
      kind: 'invitation' as const,
      quotaId: quota.id,
      message: createInvitationMessage(inviter, organisation, recipient),
    })),
  );

  const delivery = {
    queuedCount: recipients.length + invitedMembers.length - unqueuedMembers.length,
    alreadySentCount: unqueuedMembers.length - dueMembers.length,
    overLimitCount: dueMembers.length - recipients.length,
    dailyLimit: dailyInvitationLimit.value(),
  };
  return { delivery, availableCount: quota.availableCount - recipients.length };
}

export const queueInvitationsJob = defineJob({
  kind: 'queueInvitations',
  input: z.object({ orgId: z.string(), inviterId: z.string(), memberIds: z.array(z.string()) }),
  checkpoint: z.int(),
  async runStep({ input: { orgId, inviterId, memberIds }, checkpoint }) {
    const [inviter] = await findMembers(orgId, [inviterId]);
    // The e-mail names its inviter. The rest stay marked as not sent, for another admin.
    if (inviter?.status !== 'active') return null;

    const startIndex = checkpoint ?? 0;
    const endIndex = startIndex + INVITATION_PAGE_SIZE;
    const { delivery } = await firestore.runTransaction((transaction) =>
      queuePage(transaction, inviter, memberIds.slice(startIndex, endIndex), false),
    );
    return delivery.overLimitCount === 0 && endIndex < memberIds.length ? { checkpoint: endIndex } : null;
  },
});

/**
 * Queues the unsent invitations of `memberIds`, within today's quota. A job continues after the first page,
 * and the counts assume that each of its members still needs an e-mail.
 */
export function queueInvitations(inviter: Member, memberIds: readonly string[]): Promise<InvitationDelivery> {
  const { id: inviterId, orgId } = inviter;
  const laterIds = memberIds.slice(INVITATION_PAGE_SIZE);

  return runAdminTransaction(inviter, async (transaction) => {
    const firstIds = memberIds.slice(0, INVITATION_PAGE_SIZE);
    const { delivery, availableCount } = await queuePage(transaction, inviter, firstIds, false);
    const laterQueuedCount = Math.min(laterIds.length, availableCount);
    if (laterQueuedCount > 0) {
      const input = { orgId, inviterId, memberIds: laterIds };
      queueInvitationsJob.enqueue(transaction, { key: randomUUID(), orgId, input });
    }
    return {
      ...delivery,
      queuedCount: delivery.queuedCount + laterQueuedCount,
      overLimitCount: delivery.overLimitCount + laterIds.length - laterQueuedCount,
    };
  });
}

/** Queues one invitation, also when an earlier one was sent more than `RESEND_INTERVAL_MS` ago. */
export async function queueRepeatedInvitation(
  inviter: Member,
  memberId: string,
): Promise<InvitationDelivery> {
  const { delivery } = await runAdminTransaction(inviter, (transaction) =>
    queuePage(transaction, inviter, [memberId], true),
  );
  return delivery;
}
