import { sendInvitationsContract, type InvitationDelivery } from '@/domain/members/invitations';
import { callFunction } from '@/lib/callables/call-function';
import type { FirebaseClients } from '@/lib/services/app-services';

/** Queues the unsent invitations of `memberIds`. The server finishes them with the app closed. */
export function sendInvitations(
  clients: FirebaseClients,
  memberIds: readonly string[],
): Promise<InvitationDelivery> {
  return callFunction(clients, sendInvitationsContract, { memberIds: [...memberIds] });
}
