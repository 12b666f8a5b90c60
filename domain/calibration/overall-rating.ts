import * as z from 'zod/mini';

import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { RATINGS } from '@/domain/reviews/answers';
import type { AssignmentKind } from '@/domain/reviews/assignment';
import { timestampSchema } from '@/domain/validation/field-schemas';

export const ratingSchema = z.literal(RATINGS, 'Choose an overall rating from 1 to 5.');

const ratingMoveSchema = z.object({
  adminId: z.string(),
  fromRating: z.nullable(ratingSchema),
  toRating: ratingSchema,
  reason: z.string(),
  movedAt: timestampSchema,
});

export const overallRatingSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  cycleId: z.string(),
  subjectId: z.string(),
  /** Both are null when no manager review was submitted and an admin gave the first rating. */
  reviewerId: z.nullable(z.string()),
  proposedRating: z.nullable(ratingSchema),
  rating: ratingSchema,
  /** Oldest first. */
  moves: z.array(ratingMoveSchema),
  updatedAt: timestampSchema,
});

export type Rating = z.infer<typeof ratingSchema>;
export type RatingMove = z.infer<typeof ratingMoveSchema>;
export type OverallRating = z.infer<typeof overallRatingSchema>;

export function needsOverallRating(kind: AssignmentKind, settings: CycleSettings): boolean {
  return kind === 'manager' && settings.hasOverallRating;
}
