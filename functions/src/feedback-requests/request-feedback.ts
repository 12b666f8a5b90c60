import { FieldValue } from 'firebase-admin/firestore';

import { getFeedbackRequestId, requestFeedbackContract } from '@/domain/feedback-requests/feedback-request';

import { consumeSendQuota } from '../feedback/consume-send-quota';
import { requireRecipients } from '../feedback/require-recipients';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

export const requestFeedback = defineMemberCallable(
  requestFeedbackContract,
  {},
  ({ batchId, responderIds, topic }, caller) =>
    runNotifyingTransaction(async (transaction, writeNotifications) => {
      const existingRequests = await transaction.get(
        queryOrganisation('feedbackRequests', caller.orgId)
          .where('requesterId', '==', caller.id)
          .where('batchId', '==', batchId),
      );
      if (!existingRequests.empty) return null;

      await requireRecipients(transaction, caller, responderIds);
      await consumeSendQuota(transaction, caller);
      for (const responderId of responderIds) {
        const requestId = getFeedbackRequestId(batchId, responderId);
        transaction.create(firestore.collection('feedbackRequests').doc(requestId), {
          orgId: caller.orgId,
          batchId,
          requesterId: caller.id,
          responderId,
          topic,
          status: 'pending',
          feedbackId: null,
          createdAt: FieldValue.serverTimestamp(),
        });
      }
      writeNotifications(
        responderIds.map((responderId) => ({
          orgId: caller.orgId,
          recipientId: responderId,
          kind: 'feedback_requested',
          actorId: caller.id,
          targetId: getFeedbackRequestId(batchId, responderId),
          eventKey: batchId,
        })),
      );
      return null;
    }),
);
