import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import {
  INVITATION_BATCH_SIZE,
  sendInvitationsContract,
  type InvitationDelivery,
} from '@/domain/members/invitations';
import { callFunction } from '@/lib/callables/call-function';
import type { FirebaseClients } from '@/lib/services/app-services';

/** Sends the invitations in batches, and stops at the organisation's daily limit. */
export async function sendInvitations(
  clients: FirebaseClients,
  memberIds: readonly string[],
  onProgress?: (completedCount: number) => void,
): Promise<InvitationDelivery> {
  const total = { sentCount: 0, failedCount: 0, overLimitCount: 0, dailyLimit: 0 };
  let completedCount = 0;

  for (const batch of splitIntoBatches(memberIds, INVITATION_BATCH_SIZE)) {
    const delivery = await callFunction(clients, sendInvitationsContract, { memberIds: batch });
    completedCount += batch.length;
    total.sentCount += delivery.sentCount;
    total.failedCount += delivery.failedCount;
    total.dailyLimit = delivery.dailyLimit;
    if (delivery.overLimitCount > 0) {
      return { ...total, overLimitCount: delivery.overLimitCount + memberIds.length - completedCount };
    }
    onProgress?.(completedCount);
  }
  return total;
}
