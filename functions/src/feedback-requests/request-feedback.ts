import { FieldValue } from 'firebase-admin/firestore';

import { getFeedbackRequestId, requestFeedbackContract } from '@/domain/feedback-requests/feedback-request';

import { requireRecipients } from '../feedback/require-recipients';
import { sendNotifications } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

export const requestFeedback = defineMemberCallable(
  requestFeedbackContract,
  {},
  async ({ batchId, responderIds, topic }, caller) => {
    const storedResponderIds = await firestore.runTransaction(async (transaction) => {
      const existingRequests = await transaction.get(
        queryOrganisation('feedbackRequests', caller.orgId)
          .where('requesterId', '==', caller.id)
          .where('batchId', '==', batchId),
      );
      if (!existingRequests.empty) {
        return existingRequests.docs.map((request): string => request.get('responderId'));
      }

      await requireRecipients(transaction, caller, responderIds);
      for (const responderId of responderIds) {
        const requestId = getFeedbackRequestId(batchId, responderId);
        transaction.create(firestore.collection('feedbackRequests').doc(requestId), {
          orgId: caller.orgId,
          batchId,
          requesterId: caller.id,
          responderId,
          topic,
          status: 'pending',
          createdAt: FieldValue.serverTimestamp(),
        });
      }
      return responderIds;
    });

    await sendNotifications(
      storedResponderIds.map((responderId) => ({
        orgId: caller.orgId,
        recipientId: responderId,
        kind: 'feedback_requested',
        actorId: caller.id,
        targetId: getFeedbackRequestId(batchId, responderId),
        eventKey: batchId,
      })),
    );
    return null;
  },
);
