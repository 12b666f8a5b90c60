import type { Member } from '@/domain/members/member';

import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

// A former member can neither give nor receive feedback, so no pending request could be answered.
export async function closeFeedbackRequests({ id, orgId }: Pick<Member, 'id' | 'orgId'>): Promise<void> {
  const pendingRequests = queryOrganisation('feedbackRequests', orgId).where('status', '==', 'pending');
  await deleteMatchingDocuments(pendingRequests.where('requesterId', '==', id));
  await firestore.runTransaction(async (transaction) => {
    const requests = await transaction.get(pendingRequests.where('responderId', '==', id));
    for (const request of requests.docs) transaction.update(request.ref, { status: 'declined' });
  });
}
