import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createHash } from 'node:crypto';

import type { Notification } from '@/domain/notifications/notification';

import { createMissingDocuments } from '../platform/bulk-writes';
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

/** Creates the inbox entries that do not exist yet and queues their pushes. It never calls the push service. */
export async function sendNotifications(notifications: readonly NewNotification[]): Promise<void> {
  const createdDocuments = await createMissingDocuments(
    notifications.map((notification) => {
      const { eventKey, ...fields } = notification;
      return {
        reference: firestore.collection('notifications').doc(getNotificationId(notification)),
        data: { ...fields, createdAt: FieldValue.serverTimestamp(), readAt: null },
      };
    }),
  );

  // A repeated call would find the entries and queue nothing, so failing the caller cannot help.
  await enqueuePushBatches(
    createdDocuments.map(({ reference, data }) => ({ id: reference.id, recipientId: data.recipientId })),
  ).catch((error: unknown) => logger.error('Failed to queue push batches', error));
}
