import { withdrawFeedbackRequestContract } from '@/domain/feedback-requests/feedback-request';

import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

export const withdrawFeedbackRequest = defineMemberCallable(
  withdrawFeedbackRequestContract,
  {},
  async ({ batchId }, { id: callerId, orgId }) => {
    const requestIds = await firestore.runTransaction(async (transaction) => {
      const requests = await transaction.get(
        queryOrganisation('feedbackRequests', orgId)
          .where('requesterId', '==', callerId)
          .where('batchId', '==', batchId),
      );
      // Declined requests too, or a responder's Undo would reopen one.
      const unansweredRequests = requests.docs.filter((request) => request.get('status') !== 'answered');
      for (const { ref } of unansweredRequests) transaction.update(ref, { status: 'withdrawn' });
      return unansweredRequests.map(({ id }) => id);
    });

    if (requestIds.length > 0) {
      await deleteMatchingDocuments(
        queryOrganisation('notifications', orgId)
          .where('kind', '==', 'feedback_requested')
          .where('targetId', 'in', requestIds),
      );
    }
    return null;
  },
);
