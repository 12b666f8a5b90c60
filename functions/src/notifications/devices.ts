import type { Query } from 'firebase-admin/firestore';

import { MAX_IN_FILTER_SIZE, splitIntoBatches } from '@/domain/collections/split-into-batches';

import { firestore } from '../platform/firebase';

// The Admin SDK opens another gRPC client for each 100 concurrent requests.
const MAX_CONCURRENT_QUERY_COUNT = 10;

export function queryDevicesByToken(pushToken: string): Query {
  return firestore.collection('devices').where('pushToken', '==', pushToken);
}

/** Returns the document ids of each member's devices that have a push token. */
export async function listDeviceIdsByMember(memberIds: readonly string[]): Promise<Map<string, string[]>> {
  const queries = splitIntoBatches([...new Set(memberIds)], MAX_IN_FILTER_SIZE).map((batch) =>
    firestore.collection('devices').where('memberId', 'in', batch).select('memberId', 'pushToken'),
  );

  const deviceIdsByMember = new Map<string, string[]>();
  for (const concurrentQueries of splitIntoBatches(queries, MAX_CONCURRENT_QUERY_COUNT)) {
    const snapshots = await Promise.all(concurrentQueries.map((query) => query.get()));
    for (const device of snapshots.flatMap((snapshot) => snapshot.docs)) {
      if (!device.get('pushToken')) continue;
      const memberId: string = device.get('memberId');
      deviceIdsByMember.set(memberId, [...(deviceIdsByMember.get(memberId) ?? []), device.id]);
    }
  }
  return deviceIdsByMember;
}

/** A device that is still in use stores its current token again at its next registration. */
export async function removePushToken(pushToken: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const devices = await transaction.get(queryDevicesByToken(pushToken));
    for (const device of devices.docs) transaction.update(device.ref, { pushToken: null });
  });
}
