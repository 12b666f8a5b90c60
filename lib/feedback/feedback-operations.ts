import { doc, serverTimestamp } from 'firebase/firestore';
import * as z from 'zod/mini';

import { RefusalError } from '@/domain/errors/refusal-error';
import { resolveFeedbackRequestContract } from '@/domain/feedback-requests/feedback-request';
import { feedbackInputSchema, replyToFeedbackContract } from '@/domain/feedback/feedback';
import { callFunction } from '@/lib/callables/call-function';
import { createDocumentOnce } from '@/lib/firestore/direct-writes';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';
import { requireActiveMember } from '@/lib/session/require-active-member';

const feedbackPayloadSchema = z.extend(feedbackInputSchema, {
  /** The feedback request that this feedback answers. */
  requestId: z.nullable(z.string()),
});

export type FeedbackPayload = z.infer<typeof feedbackPayloadSchema>;
export type ReplyPayload = z.infer<typeof replyToFeedbackContract.input>;

/** The item's id is the feedback's document id. */
export const sendFeedbackOperation: OutboxOperation<FeedbackPayload> = {
  kind: 'send_feedback',
  payloadSchema: feedbackPayloadSchema,
  describe: ({ id, payload }) => ({
    label: 'Your feedback',
    text: payload.body,
    recipientIds: [payload.toId],
    editHref: { pathname: '/feedback/give', params: { itemId: id } },
  }),
  async send(context, { id, payload: { requestId, ...input } }) {
    const isDelivered = await createDocumentOnce(doc(context.firestore, 'feedback', id), {
      ...input,
      orgId: context.orgId,
      fromId: context.memberId,
      createdAt: serverTimestamp(),
    });
    if (!isDelivered) {
      await requireActiveMember(context);
      throw new RefusalError('recipient_unavailable', `The rules denied feedback ${id} to ${input.toId}`);
    }
    if (requestId === null) return;

    await callFunction(context, resolveFeedbackRequestContract, { requestId, feedbackId: id }).catch(
      (error) => {
        // The feedback is delivered even when its request no longer exists.
        if (!(error instanceof RefusalError)) throw error;
      },
    );
  },
};

export const replyToFeedbackOperation: OutboxOperation<ReplyPayload> = {
  kind: 'reply_to_feedback',
  payloadSchema: replyToFeedbackContract.input,
  describe: ({ payload }) => ({
    label: 'Your reply',
    text: payload.body,
    editHref: `/feedback/${payload.feedbackId}`,
  }),
  async send(context, { payload }) {
    await callFunction(context, replyToFeedbackContract, payload);
  },
};

export function getReplyItemId(feedbackId: string): string {
  return `reply_${feedbackId}`;
}
