import type { Question } from '@/domain/cycles/cycle';
import { createDistribution } from '@/domain/cycles/cycle-results';
import type { ReviewPool } from '@/domain/results/review-pool';
import type { Answers } from '@/domain/reviews/assignment';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';

import { shuffleTexts } from './shuffle-texts';

// Leaves room for the other fields within Firestore's 1 MiB.
const MAX_PART_BYTES = 800_000;

type PoolPart = Pick<ReviewPool, 'reviewCount' | 'hasMinimumSize' | 'ratings' | 'texts'>;

/** Combines `reviews` so that nothing shows which answers were given together. */
export function buildPoolParts(questions: readonly Question[], reviews: readonly Answers[]): PoolPart[] {
  const hasMinimumSize = reviews.length === MIN_POOL_SIZE;
  const firstPart: PoolPart = { reviewCount: reviews.length, hasMinimumSize, ratings: {}, texts: {} };
  const parts = [firstPart];
  let currentPart = firstPart;
  let byteCount = 0;

  for (const { id, kind } of questions) {
    const answers = reviews.map((review) => review[id]);
    if (kind === 'rating') {
      firstPart.ratings[id] = createDistribution(answers);
      continue;
    }
    const texts = answers.flatMap((answer) => (typeof answer === 'string' && answer !== '' ? answer : []));
    for (const text of shuffleTexts(texts, id)) {
      byteCount += Buffer.byteLength(text);
      if (byteCount > MAX_PART_BYTES) {
        currentPart = { reviewCount: 0, hasMinimumSize, ratings: {}, texts: {} };
        parts.push(currentPart);
        byteCount = Buffer.byteLength(text);
      }
      (currentPart.texts[id] ??= []).push(text);
    }
  }
  return parts;
}
