import * as z from 'zod/mini';

import { assignmentKindSchema, type AssignmentKind } from '@/domain/reviews/assignment';
import { calendarDateSchema } from '@/domain/validation/field-schemas';

/** Frozen at launch. */
export const cycleSettingsSchema = z.object({
  hasUpwardReviews: z.boolean(),
  peerReviews: z.enum(['named', 'pooled']),
  /** The number of peers that a participant may nominate, or null for a cycle without nominations. */
  nominationLimit: z.nullable(z.number()),
  /** The due date of self, peer and upward reviews, when it precedes the cycle's. */
  earlyDueDate: z.nullable(calendarDateSchema),
  /** The labels of ratings 1 to 5, or null for the standard ones. */
  ratingLabels: z.nullable(z.array(z.string())),
  hasOverallRating: z.boolean(),
  hasCalibration: z.boolean(),
  release: z.enum(['at_close', 'by_manager']),
  hasAcknowledgement: z.boolean(),
});

export type CycleSettings = z.infer<typeof cycleSettingsSchema>;

export const DEFAULT_CYCLE_SETTINGS: CycleSettings = {
  hasUpwardReviews: false,
  peerReviews: 'named',
  nominationLimit: null,
  earlyDueDate: null,
  ratingLabels: null,
  hasOverallRating: false,
  hasCalibration: false,
  release: 'at_close',
  hasAcknowledgement: false,
};

/** Calibration moves overall ratings between the close and the sharing, so it needs both. */
export function isCalibrationValid({ hasCalibration, hasOverallRating, release }: CycleSettings): boolean {
  return !hasCalibration || (hasOverallRating && release === 'by_manager');
}

export function listReviewKinds({ hasUpwardReviews }: CycleSettings): AssignmentKind[] {
  return assignmentKindSchema.options.filter((kind) => kind !== 'upward' || hasUpwardReviews);
}

export function hasPools({ hasUpwardReviews, peerReviews }: CycleSettings): boolean {
  return hasUpwardReviews || peerReviews === 'pooled';
}
