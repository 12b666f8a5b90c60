import * as z from 'zod/mini';

import { MIN_POOL_SIZE, type PooledAssignment } from '@/domain/reviews/pooled-assignment';
import { timestampSchema } from '@/domain/validation/field-schemas';

/**
 * What pooled reviews add to a cycle's completion rate. It shares its id with the cycle, and no client reads it.
 * The rate minus the named reviews equals it, so it never follows a single submit or decline.
 */
export const pooledTallySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  submittedCount: z._default(z.number(), 0),
  /** Declined assignments, and those of pools with fewer than `MIN_POOL_SIZE` assignments. */
  excludedCount: z._default(z.number(), 0),
  countedAt: z._default(timestampSchema, 0),
  /** The reviews in published pools, which admins can count anyway. Set by the close. */
  publishedCount: z._default(z.number(), 0),
});

export type PooledTally = z.infer<typeof pooledTallySchema>;
export type TalliedAssignment = Pick<
  PooledAssignment,
  'subjectId' | 'kind' | 'reviewerId' | 'submittedAt' | 'withdrawal'
>;

interface PooledCounts extends Pick<PooledTally, 'submittedCount' | 'excludedCount'> {
  /** The distinct reviewers of the counted reviews that were submitted after `startTime`. */
  recentReviewerIds: string[];
}

/** Leaves out small pools, whose status would equal the tally minus the published reviews. */
export function countPooledAssignments(
  assignments: readonly TalliedAssignment[],
  startTime: number,
): PooledCounts {
  const getPoolKey = ({ subjectId, kind }: TalliedAssignment): string => `${subjectId}_${kind}`;
  const poolSizes = new Map<string, number>();
  for (const key of assignments.map(getPoolKey)) poolSizes.set(key, (poolSizes.get(key) ?? 0) + 1);

  const counted = assignments.filter(
    (assignment) =>
      assignment.withdrawal !== 'declined' && (poolSizes.get(getPoolKey(assignment)) ?? 0) >= MIN_POOL_SIZE,
  );
  const recent = counted.filter(({ submittedAt }) => submittedAt !== null && submittedAt > startTime);
  return {
    submittedCount: counted.filter(({ submittedAt }) => submittedAt !== null).length,
    excludedCount: assignments.length - counted.length,
    recentReviewerIds: [...new Set(recent.map(({ reviewerId }) => reviewerId))],
  };
}
