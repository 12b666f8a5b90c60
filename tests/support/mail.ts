import { listReceivedMail, type ReceivedMail } from '@/dev/backend/received-mail';

import { listDocuments } from './admin';
import { testBackendAddresses } from './test-backend';
import { waitUntil } from './wait-until';

/** Returns the mail received so far for `address`, oldest first. */
export function listMail(address: string): Promise<ReceivedMail[]> {
  return listReceivedMail(testBackendAddresses, address);
}

/** Waits until the emulator's worker has delivered or dropped every queued mail. */
export async function waitUntilMailQueueIsEmpty() {
  await waitUntil(async () => expect(await listDocuments('mailQueue', {})).toEqual([]));
}

/** Waits until `address` has at least `minimumCount` messages, and returns the newest. */
export function readMail(address: string, minimumCount = 1): Promise<ReceivedMail> {
  return waitUntil(async () => {
    const messages = await listMail(address);
    const newestMessage = messages.at(-1);
    if (newestMessage === undefined || messages.length < minimumCount) {
      throw new Error(`${address} has ${messages.length} messages; expected at least ${minimumCount}`);
    }
    return newestMessage;
  });
}
