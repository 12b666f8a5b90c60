import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { firestore } from '../platform/firebase';
import { pushAccessToken } from '../platform/parameters';
import type { SweepTask } from '../platform/sweep';
import { getPushClient, handlePushError } from './push-client';

// Expo advises reading a receipt 15 minutes after its ticket, and keeps it for a day.
const RECEIPT_DELAY_MS = 15 * millisecondsInMinute;
const RECEIPT_LIFETIME_MS = millisecondsInDay;
// The SDK's limit of receipt ids per request.
const PAGE_SIZE = 300;

/** A ticket whose receipt is not available yet stays for the next run. */
async function resolveTickets(tickets: readonly QueryDocumentSnapshot[]): Promise<void> {
  const pushClient = await getPushClient();
  const receiptsById = await pushClient.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));

  const deletions = firestore.batch();
  for (const ticket of tickets) {
    const receipt = receiptsById[ticket.id];
    if (receipt?.status === 'error') await handlePushError(receipt, ticket.get('pushToken'));
    if (receipt) deletions.delete(ticket.ref);
  }
  await deletions.commit();
}

export const checkPushReceipts: SweepTask = {
  intervalMinutes: 15,
  secrets: [pushAccessToken],
  async run(timestamp) {
    const tickets = firestore.collection('pushTickets');
    await deleteMatchingDocuments(tickets.where('createdAt', '<', new Date(timestamp - RECEIPT_LIFETIME_MS)));

    const dueTickets = tickets
      .where('createdAt', '<=', new Date(timestamp - RECEIPT_DELAY_MS))
      .orderBy('createdAt')
      .limit(PAGE_SIZE);
    let page = await dueTickets.get();
    while (!page.empty) {
      await resolveTickets(page.docs);
      page = await dueTickets.startAfter(page.docs.at(-1)).get();
    }
  },
};
