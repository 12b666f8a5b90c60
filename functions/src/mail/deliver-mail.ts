import { millisecondsInMinute } from 'date-fns/constants';
import { warn } from 'firebase-functions/logger';
import * as z from 'zod/mini';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { MAIL_POLICIES, queuedMailSchema, type QueuedMail } from '@/domain/mail/queued-mail';
import { memberSchema } from '@/domain/members/member';

import { defineJob } from '../jobs/define-job';
import { findDocument, listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { smtpUrl } from '../platform/parameters';
import { countSentMail, getLimitResetTime, readRemainingMailQuotas } from './daily-mail-limit';
import { MailDeliveryError, runWithSmtpPool, SMTP_CONNECTION_COUNT, type SmtpPool } from './send-mail';
import { recordMailOutcome, type MailOutcome } from './record-mail-outcome';

const PAGE_SIZE = 30;
const SERVER_FAULT_PAUSE_MS = millisecondsInMinute;

interface Attempt {
  outcome: MailOutcome;
  /** True when the server is down or throttling, so that the next mail would fail too. */
  isServerFault?: boolean;
}

async function attemptDelivery(pool: SmtpPool, mail: QueuedMail, now: number): Promise<Attempt> {
  const { kind, orgId, recipientId, messageId, message } = mail;
  const { lifetimeMs, isRecipientEligible } = MAIL_POLICIES[kind];
  const recipient = await findDocument({ collection: 'members', id: recipientId, orgId }, memberSchema);
  if (!recipient?.email || !isRecipientEligible(recipient)) return { outcome: 'obsolete' };
  if (now - mail.createdAt > lifetimeMs) {
    warn(`The ${kind} mail to member ${recipientId} was not sent: it expired in the queue`);
    return { outcome: 'failed' };
  }

  try {
    await pool.send({ ...message, to: recipient.email, messageId });
    return { outcome: 'sent' };
  } catch (error) {
    if (!(error instanceof MailDeliveryError)) throw error;
    warn(`The ${kind} mail to member ${recipientId} was not sent: ${error.message}`);
    if (error.isPermanent) return { outcome: 'failed' };
    return { outcome: 'deferred', isServerFault: !error.isAboutRecipient };
  }
}

async function deliverMail(pool: SmtpPool, mail: QueuedMail, now: number): Promise<Attempt> {
  const attempt = await attemptDelivery(pool, mail, now);
  await recordMailOutcome(mail, attempt.outcome, now);
  if (attempt.outcome === 'sent') await countSentMail(now);
  return attempt;
}

/** Delivers the mail that is due first. Returns when to run again, or null when the queue is empty. */
async function deliverPage(now: number): Promise<number | null> {
  const query = firestore.collection('mailQueue').orderBy('dueAt').limit(PAGE_SIZE);
  const mails = await listDocuments(query, queuedMailSchema);
  const [firstMail] = mails;
  if (!firstMail) return null;
  if (firstMail.dueAt > now) return firstMail.dueAt;

  const { queuedMail: remainingQuota } = await readRemainingMailQuotas(now);
  if (remainingQuota === 0) {
    warn('The mail queue has used its share of DAILY_MAIL_LIMIT, and waits until midnight UTC');
    return getLimitResetTime(now);
  }

  const dueMails = mails.filter(({ dueAt }) => dueAt <= now).slice(0, remainingQuota);
  return runWithSmtpPool(async (pool) => {
    for (const batch of splitIntoBatches(dueMails, SMTP_CONNECTION_COUNT)) {
      const attempts = await Promise.all(batch.map((mail) => deliverMail(pool, mail, now)));
      if (attempts.some(({ isServerFault }) => isServerFault)) return now + SERVER_FAULT_PAUSE_MS;
    }
    return now;
  });
}

export const deliverMailJob = defineJob({
  kind: 'deliverMail',
  input: z.null(),
  checkpoint: z.null(),
  secrets: [smtpUrl],
  async runStep({ now }) {
    const notBefore = await deliverPage(now);
    return notBefore === null ? null : { checkpoint: null, notBefore };
  },
});
