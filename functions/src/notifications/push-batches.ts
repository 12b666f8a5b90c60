import { FieldValue } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Notification } from '@/domain/notifications/notification';
import type { Delivery } from '@/domain/notifications/push-batch';

import { firestore } from '../platform/firebase';
import { listDeviceIdsByMember } from './devices';

// Expo's limit per request. With one request per batch, a retry repeats no request that succeeded.
const MAX_BATCH_SIZE = 100;

/** Writes the `pushBatches` documents that `deliverPushBatch` sends. */
export async function enqueuePushBatches(
  notifications: readonly Pick<Notification, 'id' | 'recipientId'>[],
): Promise<void> {
  const deviceIdsByMember = await listDeviceIdsByMember(notifications.map(({ recipientId }) => recipientId));
  const deliveries = notifications.flatMap(({ id, recipientId }) =>
    (deviceIdsByMember.get(recipientId) ?? []).map((deviceDocumentId): Delivery => ({
      notificationId: id,
      deviceDocumentId,
    })),
  );

  if (deliveries.length === 0) return;

  const writes = firestore.batch();
  for (const batch of splitIntoBatches(deliveries, MAX_BATCH_SIZE)) {
    writes.create(firestore.collection('pushBatches').doc(), {
      deliveries: batch,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  await writes.commit();
}

/** Replaces one batch with a batch for each of `groups`. */
export async function splitPushBatch(batchId: string, groups: readonly Delivery[][]): Promise<void> {
  const batches = firestore.collection('pushBatches');
  const writes = firestore.batch().delete(batches.doc(batchId));
  for (const [index, deliveries] of groups.entries()) {
    writes.set(batches.doc(`${batchId}_${index}`), { deliveries, createdAt: FieldValue.serverTimestamp() });
  }
  await writes.commit();
}
