import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createHash } from 'node:crypto';

import type { Notification } from '@/domain/notifications/notification';

import { createMissingDocuments, type NewDocument } from '../platform/bulk-writes';
import { firestore } from '../platform/firebase';
import { enqueuePushBatches } from './push-batches';

export type NewNotification = Omit<Notification, 'id' | 'createdAt' | 'readAt'> & {
  /** Identifies the event. A repeated `kind`, `eventKey` and `recipientId` notifies only once. */
  eventKey: string;
};

// A push carries the id, and an eventKey can name other members, so the id is a hash.
function getNotificationId({ kind, eventKey, recipientId }: NewNotification): string {
  return createHash('sha256').update(`${kind}/${eventKey}/${recipientId}`).digest('hex').slice(0, 32);
}

function toNotificationDocument(notification: NewNotification): NewDocument {
  const { eventKey, ...fields } = notification;
  return {
    reference: firestore.collection('notifications').doc(getNotificationId(notification)),
    data: { ...fields, createdAt: FieldValue.serverTimestamp(), readAt: null },
  };
}

// A repeated call would create no entry and queue nothing, so the error is not propagated to the caller.
function enqueuePushes(documents: readonly NewDocument[]): Promise<void> {
  return enqueuePushBatches(
    documents.map(({ reference, data }) => ({ id: reference.id, recipientId: data.recipientId })),
  ).catch((error: unknown) => logger.error('Failed to queue push batches', error));
}

/** Creates the inbox entries that do not exist yet and queues their pushes. It never calls the push service. */
export async function sendNotifications(notifications: readonly NewNotification[]): Promise<void> {
  await enqueuePushes(await createMissingDocuments(notifications.map(toNotificationDocument)));
}

export type NotificationWriter = (notifications: readonly NewNotification[]) => void;

/**
 * Runs a transaction whose inbox entries commit with its other writes, for a change that a retry would find
 * already applied and not notify about. An entry with the same id is replaced, and becomes unread again.
 */
export async function runNotifyingTransaction<Result>(
  update: (transaction: Transaction, writeNotifications: NotificationWriter) => Promise<Result>,
): Promise<Result> {
  const committed = await firestore.runTransaction(async (transaction) => {
    const documents: NewDocument[] = [];
    const result = await update(transaction, (notifications) => {
      documents.push(...notifications.map(toNotificationDocument));
    });
    for (const { reference, data } of documents) transaction.set(reference, data);
    return { result, documents };
  });
  await enqueuePushes(committed.documents);
  return committed.result;
}
