import * as z from 'zod/mini';

import { RefusalError } from '@/domain/errors/refusal-error';
import {
  feedbackRequestInputSchema,
  reopenFeedbackRequestContract,
  requestFeedbackContract,
  resolveFeedbackRequestContract,
  type FeedbackRequestInput,
} from '@/domain/feedback-requests/feedback-request';
import { callFunction } from '@/lib/callables/call-function';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';

/** The item's id is the requests' `batchId`. */
export const requestFeedbackOperation: OutboxOperation<FeedbackRequestInput> = {
  kind: 'request_feedback',
  payloadSchema: feedbackRequestInputSchema,
  describe: ({ id, payload }) => ({
    label: 'Your request',
    text: payload.topic,
    recipientIds: payload.responderIds,
    editHref: { pathname: '/feedback/request', params: { itemId: id } },
  }),
  async send(context, { id, payload }) {
    await callFunction(context, requestFeedbackContract, { ...payload, batchId: id });
  },
};

/** A request that no longer exists needs no response. */
export function ignoreMissingRequest(error: unknown): void {
  if (!(error instanceof RefusalError && error.reasonCode === 'not_found')) throw error;
}

export const declineFeedbackRequestOperation: OutboxOperation<{ requestId: string }> = {
  kind: 'decline_feedback_request',
  payloadSchema: z.object({ requestId: z.string() }),
  describe: () => ({ label: 'Your response to a request' }),
  async send(context, { payload: { requestId } }) {
    await callFunction(context, resolveFeedbackRequestContract, { requestId, feedbackId: null }).catch(
      ignoreMissingRequest,
    );
  },
};

export const reopenFeedbackRequestOperation: OutboxOperation<{ requestId: string }> = {
  ...declineFeedbackRequestOperation,
  kind: 'reopen_feedback_request',
  async send(context, { payload }) {
    await callFunction(context, reopenFeedbackRequestContract, payload).catch(ignoreMissingRequest);
  },
};
