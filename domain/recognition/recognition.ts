import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { recipientIdsSchema } from '@/domain/feedback/recipients';
import { createTextSchema, idSchema, timestampSchema } from '@/domain/validation/field-schemas';

export const MAX_RECOGNITION_LENGTH = 500;

export const recognitionSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  fromId: z.string(),
  recipientIds: z.array(z.string()),
  /** The length of `recipientIds`, stored so that analytics can `sum()` it. */
  recipientCount: z.number(),
  message: z.string(),
  valueTag: z.nullable(z.string()),
  /** Mirrors the `applause` collection. A set stays exact when a trigger is delivered twice. */
  applauderIds: z.array(z.string()),
  createdAt: timestampSchema,
});

export const recognitionInputSchema = z.object({
  recipientIds: recipientIdsSchema,
  message: createTextSchema({
    label: 'A message',
    maxLength: MAX_RECOGNITION_LENGTH,
    requiredMessage: 'Say what they did.',
  }),
  valueTag: z.nullable(z.string()),
});

export const createRecognitionContract = defineContract({
  name: 'createRecognition',
  input: z.extend(recognitionInputSchema, { recognitionId: idSchema }),
  output: z.null(),
});

export const deleteRecognitionContract = defineContract({
  name: 'deleteRecognition',
  input: z.object({ recognitionId: idSchema }),
  output: z.null(),
  retriesOnce: true,
});

export type Recognition = z.infer<typeof recognitionSchema>;
export type RecognitionInput = z.infer<typeof recognitionInputSchema>;

export function getApplauseId(recognitionId: string, memberId: string): string {
  return `${recognitionId}_${memberId}`;
}
