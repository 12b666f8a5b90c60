import * as z from 'zod/mini';

import { resolveFeedbackRequestContract } from '@/domain/feedback-requests/feedback-request';
import { feedbackInputSchema, replyToFeedbackContract } from '@/domain/feedback/feedback';
import { callFunction } from '@/lib/callables/call-function';
import { ignoreMissingRequest } from '@/lib/feedback-requests/feedback-request-operations';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';

import { createFeedback } from './create-feedback';

const feedbackPayloadSchema = z.extend(feedbackInputSchema, {
  /** The feedback request that this feedback answers. */
  requestId: z.nullable(z.string()),
});

export type FeedbackPayload = z.infer<typeof feedbackPayloadSchema>;
type ReplyPayload = z.infer<typeof replyToFeedbackContract.input>;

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
    await createFeedback(context, id, input);
    if (requestId === null) return;

    await callFunction(context, resolveFeedbackRequestContract, { requestId, feedbackId: id }).catch(
      ignoreMissingRequest,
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
