import { reopenFeedbackRequestContract } from '@/domain/feedback-requests/feedback-request';

import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { requireIncomingRequest } from './require-incoming-request';

export const reopenFeedbackRequest = defineMemberCallable(
  reopenFeedbackRequestContract,
  {},
  ({ requestId }, caller) =>
    firestore.runTransaction(async (transaction) => {
      const request = await requireIncomingRequest(transaction, caller, requestId);
      if (request.status === 'declined') {
        transaction.update(firestore.collection('feedbackRequests').doc(requestId), { status: 'pending' });
      }
      return null;
    }),
);
