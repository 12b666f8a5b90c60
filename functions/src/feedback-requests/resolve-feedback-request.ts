import { RefusalError } from '@/domain/errors/refusal-error';
import { resolveFeedbackRequestContract } from '@/domain/feedback-requests/feedback-request';
import { feedbackSchema } from '@/domain/feedback/feedback';

import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { requireIncomingRequest } from './require-incoming-request';

export const resolveFeedbackRequest = defineMemberCallable(
  resolveFeedbackRequestContract,
  {},
  ({ requestId, feedbackId }, caller) =>
    firestore.runTransaction(async (transaction) => {
      const request = await requireIncomingRequest(transaction, caller, requestId);
      const reference = firestore.collection('feedbackRequests').doc(requestId);

      if (feedbackId === null) {
        if (request.status === 'pending') transaction.update(reference, { status: 'declined' });
      } else if (request.status !== 'answered') {
        const feedbackAddress = { collection: 'feedback', id: feedbackId, orgId: caller.orgId };
        const feedback = await findDocument(feedbackAddress, feedbackSchema, transaction);
        if (feedback?.fromId !== caller.id || feedback.toId !== request.requesterId) {
          throw new RefusalError('not_found', `Feedback ${feedbackId} does not answer request ${requestId}`);
        }
        transaction.update(reference, { status: 'answered', feedbackId });
      }
      return null;
    }),
);
