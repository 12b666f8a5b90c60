import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { createTextSchema, idSchema, timestampSchema } from '@/domain/validation/field-schemas';

export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_REPLY_LENGTH = 500;

export const toneSchema = z.enum(['praise', 'constructive']);
const visibilitySchema = z.enum(['recipient', 'recipient_manager']);

export const feedbackSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  fromId: z.string(),
  toId: z.string(),
  body: z.string(),
  tone: toneSchema,
  visibility: visibilitySchema,
  createdAt: timestampSchema,
  replyBody: z.optional(z.string()),
  repliedAt: z.optional(timestampSchema),
});

export const feedbackInputSchema = z.object({
  toId: z.string().check(z.minLength(1, 'Choose who this feedback is for.')),
  body: createTextSchema({
    label: 'Feedback',
    maxLength: MAX_FEEDBACK_LENGTH,
    requiredMessage: 'Write your feedback first.',
  }),
  tone: toneSchema,
  visibility: visibilitySchema,
});

export const replyBodySchema = createTextSchema({
  label: 'A reply',
  maxLength: MAX_REPLY_LENGTH,
  requiredMessage: 'Write your reply first.',
});

export const replyToFeedbackContract = defineContract({
  name: 'replyToFeedback',
  input: z.object({ feedbackId: idSchema, body: replyBodySchema }),
  output: z.null(),
});

export type Tone = z.infer<typeof toneSchema>;
export type Visibility = z.infer<typeof visibilitySchema>;
export type Feedback = z.infer<typeof feedbackSchema>;
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;

export const TONE_LABELS: Record<Tone, string> = { praise: 'Praise', constructive: 'Constructive' };
