import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { cycleAddressSchema } from '@/domain/cycles/cycle-contracts';
import { createTextSchema, idSchema } from '@/domain/validation/field-schemas';

import { ratingSchema } from './overall-rating';

export const MAX_REASON_LENGTH = 500;
const MAX_MOVE_COUNT = 100;

const calibrationRowSchema = z.object({
  subjectId: z.string(),
  rating: z.nullable(ratingSchema),
  proposedRating: z.nullable(ratingSchema),
  moveCount: z.number(),
});

export const moveReasonSchema = createTextSchema({
  label: 'A reason',
  maxLength: MAX_REASON_LENGTH,
  requiredMessage: 'Say why the rating is moving.',
});

export type CalibrationRow = z.infer<typeof calibrationRowSchema>;

/** Returns one row per participant, other than the caller. */
export const getCalibrationContract = defineContract({
  name: 'getCalibration',
  input: cycleAddressSchema,
  output: z.array(calibrationRowSchema),
});

export const moveRatingContract = defineContract({
  name: 'moveRating',
  input: z.extend(cycleAddressSchema, {
    subjectId: idSchema,
    rating: ratingSchema,
    reason: moveReasonSchema,
    /** The expected number of moves. A different stored count indicates a concurrent move. */
    expectedMoveCount: z.int().check(z.gte(0), z.lt(MAX_MOVE_COUNT)),
  }),
  output: z.null(),
  retriesOnce: true,
});

export const finishCalibrationContract = defineContract({
  name: 'finishCalibration',
  input: cycleAddressSchema,
  output: z.null(),
  retriesOnce: true,
});
