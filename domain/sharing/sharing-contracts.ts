import * as z from 'zod/mini';

import { ratingSchema } from '@/domain/calibration/overall-rating';
import { defineContract } from '@/domain/callables/callable-contract';
import { cycleAddressSchema } from '@/domain/cycles/cycle-contracts';
import { createTextSchema, idSchema } from '@/domain/validation/field-schemas';

export const MAX_SUMMARY_LENGTH = 4000;
export const MAX_COMMENT_LENGTH = 2000;

export const summarySchema = createTextSchema({
  label: 'A summary',
  maxLength: MAX_SUMMARY_LENGTH,
  requiredMessage: 'Write a few words to go with the results.',
});

export const commentSchema = createTextSchema({ label: 'A comment', maxLength: MAX_COMMENT_LENGTH });

export const shareResultsContract = defineContract({
  name: 'shareResults',
  input: z.extend(cycleAddressSchema, {
    subjectId: idSchema,
    summary: summarySchema,
    /** The overall rating in the caller's preview. */
    expectedRating: z.nullable(ratingSchema),
  }),
  output: z.null(),
  retriesOnce: true,
});

/** Starts a job that shares everyone's results but the caller's, without a summary. */
export const shareRemainingResultsContract = defineContract({
  name: 'shareRemainingResults',
  input: cycleAddressSchema,
  output: z.null(),
  retriesOnce: true,
});

export const acknowledgeResultsContract = defineContract({
  name: 'acknowledgeResults',
  input: z.extend(cycleAddressSchema, { comment: commentSchema }),
  output: z.null(),
  retriesOnce: true,
});
