import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { QueuedMail } from '@/domain/mail/queued-mail';

import type { AtomicWriter } from '../jobs/define-job';
import { firestore } from '../platform/firebase';
import { deliverMailJob } from './deliver-mail';

export type NewMail = Pick<QueuedMail, 'id' | 'orgId' | 'recipientId' | 'kind' | 'message' | 'quotaId'>;

export function getQueuedMailReference(id: string): DocumentReference {
  return firestore.collection('mailQueue').doc(id);
}

/** Adds `mails` to `writer`; delivery starts at its commit. A mail replaces an unsent one with the same id. */
export function queueMail(writer: AtomicWriter, ...mails: NewMail[]): void {
  if (mails.length === 0) return;

  const now = Timestamp.now();
  for (const { id, ...mail } of mails) {
    const fields = { ...mail, messageId: randomUUID(), failureCount: 0, createdAt: now, dueAt: now };
    writer.set(getQueuedMailReference(id), fields, { merge: false });
  }
  // One key for all organisations gives one worker, and so one pool of connections.
  deliverMailJob.enqueue(writer, { key: 'all', orgId: null, input: null });
}
