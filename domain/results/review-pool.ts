import * as z from 'zod/mini';

import { RATINGS } from '@/domain/reviews/answers';
import { assignmentKindSchema, type Answers } from '@/domain/reviews/assignment';
import type { ReviewContent } from '@/domain/reviews/review-visibility';

/**
 * The published answers of one subject's pooled reviews of one kind. It holds no author and no time.
 * Texts that exceed one document continue in further parts, whose `reviewCount` is 0 and `ratings` empty.
 */
export const reviewPoolSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  cycleId: z.string(),
  subjectId: z.string(),
  kind: assignmentKindSchema,
  reviewCount: z.number(),
  /** The pool has exactly `MIN_POOL_SIZE` reviews. Every part holds it, so that a query can filter on it. */
  hasMinimumSize: z.boolean(),
  /** By question id: the number of answers for each rating, lowest first. */
  ratings: z.record(z.string(), z.array(z.number())),
  /** By question id, in an order that is unrelated between questions. */
  texts: z.record(z.string(), z.array(z.string())),
});

export type ReviewPool = z.infer<typeof reviewPoolSchema>;

export function getPoolContent({ hasMinimumSize }: Pick<ReviewPool, 'hasMinimumSize'>): ReviewContent {
  return hasMinimumSize ? 'minimum_pool' : 'pool';
}

/** Returns "2 rated 5, 1 rated 3": highest first, without the ratings that nobody gave. */
export function describeDistribution(distribution: readonly number[]): string {
  return RATINGS.flatMap((rating, index) =>
    distribution[index] ? `${distribution[index]} rated ${rating}` : [],
  )
    .reverse()
    .join(', ');
}

/** Returns one cell of text per question. */
export function formatPoolAnswers({ ratings, texts }: Pick<ReviewPool, 'ratings' | 'texts'>): Answers {
  return Object.fromEntries([
    ...Object.entries(ratings).map(([id, distribution]) => [id, describeDistribution(distribution)]),
    ...Object.entries(texts).map(([id, answers]) => [id, answers.join('\n\n')]),
  ]);
}
