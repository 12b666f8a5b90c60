import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import {
  INVITATION_BATCH_SIZE,
  sendInvitationsContract,
  type InvitationDelivery,
} from '@/domain/members/invitations';
import { callFunction } from '@/lib/callables/call-function';
import type { FirebaseClients } from '@/lib/services/app-services';

/** Sends the unsent invitations in batches. Stops at the daily limit, or when a whole batch fails. */
export async function sendInvitations(
  clients: FirebaseClients,
  memberIds: readonly string[],
  onProgress?: (completedCount: number) => void,
): Promise<InvitationDelivery> {
  const total = { sentCount: 0, failedCount: 0, overLimitCount: 0, dailyLimit: 0 };
  let completedCount = 0;

  for (const batch of splitIntoBatches(memberIds, INVITATION_BATCH_SIZE)) {
    const delivery = await callFunction(clients, sendInvitationsContract, {
      memberIds: batch,
      shouldResend: false,
    });
    completedCount += batch.length;
    total.sentCount += delivery.sentCount;
    total.failedCount += delivery.failedCount;
    total.dailyLimit = delivery.dailyLimit;

    const remainingCount = memberIds.length - completedCount;
    if (delivery.overLimitCount > 0)
      return { ...total, overLimitCount: delivery.overLimitCount + remainingCount };
    if (delivery.failedCount === batch.length)
      return { ...total, failedCount: total.failedCount + remainingCount };
    onProgress?.(completedCount);
  }
  return total;
}
