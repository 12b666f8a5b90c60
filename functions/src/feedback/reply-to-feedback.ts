import { FieldValue } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { feedbackSchema, replyToFeedbackContract } from '@/domain/feedback/feedback';

import { notifyAvailableMembers } from '../notifications/notify-available-members';
import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

// The reply is stored on the feedback document, so both have the same readers.
export const replyToFeedback = defineMemberCallable(
  replyToFeedbackContract,
  {},
  async ({ feedbackId, body }, caller) => {
    const senderId = await firestore.runTransaction(async (transaction) => {
      const address = { collection: 'feedback', id: feedbackId, orgId: caller.orgId };
      const feedback = await findDocument(address, feedbackSchema, transaction);
      if (feedback?.toId !== caller.id) {
        throw new RefusalError('not_found', `Member ${caller.id} did not receive feedback ${feedbackId}`);
      }

      if (feedback.replyBody === undefined) {
        transaction.update(firestore.collection('feedback').doc(feedbackId), {
          replyBody: body,
          repliedAt: FieldValue.serverTimestamp(),
        });
      } else if (feedback.replyBody !== body) {
        throw new RefusalError('feedback_already_replied', `Feedback ${feedbackId} has a different reply`);
      }
      return feedback.fromId;
    });

    await notifyAvailableMembers([senderId], {
      orgId: caller.orgId,
      kind: 'feedback_replied',
      actorId: caller.id,
      targetId: feedbackId,
      eventKey: feedbackId,
    });
    return null;
  },
);
