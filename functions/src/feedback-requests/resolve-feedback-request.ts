import { RefusalError } from '@/domain/errors/refusal-error';
import {
  feedbackRequestSchema,
  resolveFeedbackRequestContract,
} from '@/domain/feedback-requests/feedback-request';
import { feedbackSchema } from '@/domain/feedback/feedback';

import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

export const resolveFeedbackRequest = defineMemberCallable(
  resolveFeedbackRequestContract,
  {},
  ({ requestId, feedbackId }, { id: callerId, orgId }) =>
    firestore.runTransaction(async (transaction) => {
      const requestAddress = { collection: 'feedbackRequests', id: requestId, orgId };
      const request = await findDocument(requestAddress, feedbackRequestSchema, transaction);
      if (request?.responderId !== callerId) {
        throw new RefusalError('not_found', `Request ${requestId} is not addressed to member ${callerId}`);
      }
      if (request.status === 'answered') return null;

      if (feedbackId !== null) {
        const feedbackAddress = { collection: 'feedback', id: feedbackId, orgId };
        const feedback = await findDocument(feedbackAddress, feedbackSchema, transaction);
        if (feedback?.fromId !== callerId || feedback.toId !== request.requesterId) {
          throw new RefusalError('not_found', `Feedback ${feedbackId} does not answer request ${requestId}`);
        }
      }
      transaction.update(firestore.collection('feedbackRequests').doc(requestId), {
        status: feedbackId === null ? 'declined' : 'answered',
      });
      return null;
    }),
);
