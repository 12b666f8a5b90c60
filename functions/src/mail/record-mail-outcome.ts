import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getRetryDelayMs, type QueuedMail } from '@/domain/mail/queued-mail';

import { firestore } from '../platform/firebase';

/** `obsolete` means that the recipient should no longer get the mail. */
export type MailOutcome = 'sent' | 'obsolete' | 'deferred' | 'failed';

/** Shows the invitation as not sent, and returns it to the organisation's quota. */
async function revertInvitation(
  transaction: Transaction,
  recipientId: string,
  quotaId: string,
): Promise<void> {
  const member = await transaction.get(firestore.collection('members').doc(recipientId));
  const quota = await transaction.get(firestore.collection('invitationQuotas').doc(quotaId));
  if (member.get('status') === 'invited') {
    transaction.update(member.ref, { invitationSentAt: null, updatedAt: FieldValue.serverTimestamp() });
  }
  if (quota.exists) transaction.update(quota.ref, { usedCount: FieldValue.increment(-1) });
}

/** Schedules the next attempt of a deferred mail, and removes any other from the queue. */
export function recordMailOutcome(mail: QueuedMail, outcome: MailOutcome, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('mailQueue').doc(mail.id));
    // The mail was replaced or erased during the attempt.
    if (snapshot.get('messageId') !== mail.messageId) return;

    if (outcome === 'deferred') {
      const dueAt = Timestamp.fromMillis(now + getRetryDelayMs(mail.failureCount));
      transaction.update(snapshot.ref, { dueAt, failureCount: mail.failureCount + 1 });
      return;
    }
    if (outcome === 'failed' && mail.quotaId)
      await revertInvitation(transaction, mail.recipientId, mail.quotaId);
    transaction.delete(snapshot.ref);
  });
}
