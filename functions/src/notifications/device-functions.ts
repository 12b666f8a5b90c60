import { removeDeviceContract } from '@/domain/notifications/device';

import { definePublicCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import type { WriteEvent } from '../platform/triggers';
import { queryDevicesByToken } from './devices';

// Triggers arrive in any order, so the latest `lastSeen` decides which record keeps the token.
export async function removeSupersededDevices({ data }: WriteEvent): Promise<void> {
  const pushToken: string | null | undefined = data?.after.get('pushToken');
  if (!pushToken || pushToken === data?.before.get('pushToken')) return;

  await firestore.runTransaction(async (transaction) => {
    const { docs: devices } = await transaction.get(queryDevicesByToken(pushToken));
    devices.sort((first, second) => second.get('lastSeen').toMillis() - first.get('lastSeen').toMillis());
    for (const device of devices.slice(1)) transaction.delete(device.ref);
  });
}

export const removeDevice = definePublicCallable(removeDeviceContract, {}, async ({ deviceDocumentId }) => {
  await firestore.collection('devices').doc(deviceDocumentId).delete();
  return null;
});
