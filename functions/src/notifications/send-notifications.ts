import { FieldValue } from 'firebase-admin/firestore';

import type { Notification } from '@/domain/notifications/notification';

import { createMissingDocuments } from '../platform/bulk-writes';
import { firestore } from '../platform/firebase';

export type NewNotification = Omit<Notification, 'id' | 'createdAt' | 'readAt'> & {
  /** Identifies the event. A repeated `kind`, `eventKey` and `recipientId` notifies only once. */
  eventKey: string;
};

export async function sendNotifications(notifications: readonly NewNotification[]): Promise<void> {
  await createMissingDocuments(
    notifications.map(({ eventKey, ...fields }) => ({
      reference: firestore
        .collection('notifications')
        .doc(`${fields.kind}_${eventKey}_${fields.recipientId}`),
      data: { ...fields, createdAt: FieldValue.serverTimestamp(), readAt: null },
    })),
  );
}
