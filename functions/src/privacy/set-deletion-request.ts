import { Timestamp } from 'firebase-admin/firestore';

import type { Member } from '@/domain/members/member';
import { setDeletionRequestContract } from '@/domain/privacy/deletion-request';

import { requireActiveMember } from '../members/member-reads';
import { queryActiveAdmins, requireAnotherAdmin } from '../members/require-another-admin';
import { sendNotifications } from '../notifications/send-notifications';
import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

/** Returns the `requestedAt` of the new or existing request. */
function storeRequest(caller: Member): Promise<Timestamp> {
  return firestore.runTransaction(async (transaction): Promise<Timestamp> => {
    const member = await requireActiveMember(transaction, caller);
    const request = await transaction.get(firestore.collection('deletionRequests').doc(member.id));
    if (request.exists) return request.get('requestedAt');
    await requireAnotherAdmin(transaction, member);

    const requestedAt = Timestamp.now();
    transaction.create(request.ref, {
      orgId: member.orgId,
      memberId: member.id,
      status: 'pending',
      requestedAt,
      completedAt: null,
    });
    return requestedAt;
  });
}

async function requestDeletion(caller: Member): Promise<void> {
  const requestedAt = await storeRequest(caller);
  const admins = await queryActiveAdmins(caller.orgId).select().get();

  await sendNotifications(
    admins.docs
      .filter((admin) => admin.id !== caller.id)
      .map((admin) => ({
        orgId: caller.orgId,
        recipientId: admin.id,
        kind: 'deletion_requested',
        actorId: caller.id,
        targetId: caller.id,
        eventKey: `${caller.id}_${requestedAt.toMillis()}`,
      })),
  );
}

async function withdrawRequest(caller: Member): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    await requireActiveMember(transaction, caller);
    transaction.delete(firestore.collection('deletionRequests').doc(caller.id));
  });
  await deleteMatchingDocuments(
    queryOrganisation('notifications', caller.orgId)
      .where('kind', '==', 'deletion_requested')
      .where('targetId', '==', caller.id),
  );
}

export const setDeletionRequest = defineMemberCallable(
  setDeletionRequestContract,
  {},
  async ({ isRequested }, caller) => {
    await (isRequested ? requestDeletion(caller) : withdrawRequest(caller));
    return null;
  },
);
