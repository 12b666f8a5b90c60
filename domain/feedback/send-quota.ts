import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

/** Feedback, recognition and requests count together. firestore.rules repeats both limits. */
export const MAX_SENT_ITEM_COUNT = 50;
export const SEND_WINDOW_MS = 60 * 60_000;

/** What one member has sent in the window that began with their first item. `id` is the member's id. */
export const sendQuotaSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  windowStartedAt: timestampSchema,
  itemCount: z.number(),
  /** The rules admit only the feedback with this id, so that one increment permits one document. */
  lastFeedbackId: z.nullable(z.string()),
});
