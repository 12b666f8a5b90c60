import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { recipientIdsSchema } from '@/domain/feedback/recipients';
import { createTextSchema, idSchema, timestampSchema } from '@/domain/validation/field-schemas';

export const MAX_TOPIC_LENGTH = 300;

/** One document per colleague asked, so that colleagues cannot see each other's status. */
export const feedbackRequestSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Shared by the documents that one `requestFeedback` call creates. */
  batchId: z.string(),
  requesterId: z.string(),
  responderId: z.string(),
  topic: z.string(),
  status: z.enum(['pending', 'answered', 'declined', 'withdrawn']),
  /** The answer. */
  feedbackId: z._default(z.nullable(z.string()), null),
  createdAt: timestampSchema,
});

export const feedbackRequestInputSchema = z.object({
  responderIds: recipientIdsSchema,
  topic: createTextSchema({
    label: 'A topic',
    maxLength: MAX_TOPIC_LENGTH,
    requiredMessage: 'Say what you’d like feedback on.',
  }),
});

export const requestFeedbackContract = defineContract({
  name: 'requestFeedback',
  input: z.extend(feedbackRequestInputSchema, { batchId: idSchema }),
  output: z.null(),
});

export const resolveFeedbackRequestContract = defineContract({
  name: 'resolveFeedbackRequest',
  /** A null `feedbackId` declines the request. */
  input: z.object({ requestId: idSchema, feedbackId: z.nullable(idSchema) }),
  output: z.null(),
});

/** Undoes a decline. */
export const reopenFeedbackRequestContract = defineContract({
  name: 'reopenFeedbackRequest',
  input: z.object({ requestId: idSchema }),
  output: z.null(),
});

export const withdrawFeedbackRequestContract = defineContract({
  name: 'withdrawFeedbackRequest',
  input: z.object({ batchId: idSchema }),
  output: z.null(),
  retriesOnce: true,
});

export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
export type FeedbackRequestInput = z.infer<typeof feedbackRequestInputSchema>;

export function getFeedbackRequestId(batchId: string, responderId: string): string {
  return `${batchId}_${responderId}`;
}

export function isRequestIdFor(id: string, responderId: string): boolean {
  return id.endsWith(getFeedbackRequestId('', responderId));
}
