import { createHash } from 'node:crypto';

import type { Question } from '@/domain/cycles/cycle';
import { createDistribution } from '@/domain/cycles/cycle-results';
import type { ReviewPool } from '@/domain/results/review-pool';
import type { Answers } from '@/domain/reviews/assignment';

// Leaves room for the other fields within Firestore's 1 MiB.
const MAX_PART_BYTES = 800_000;

export type PoolPart = Pick<ReviewPool, 'reviewCount' | 'ratings' | 'texts'>;

/** Ordering by a hash is independent of the authors and of other questions, and a repeat gives the same order. */
function shuffleTexts(texts: readonly string[], questionId: string): string[] {
  return texts
    .map((text) => ({ text, sortKey: createHash('sha256').update(`${questionId}/${text}`).digest('hex') }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ text }) => text);
}

/** Combines `reviews` so that nothing shows which answers were given together. */
export function buildPoolParts(questions: readonly Question[], reviews: readonly Answers[]): PoolPart[] {
  const firstPart: PoolPart = { reviewCount: reviews.length, ratings: {}, texts: {} };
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
        currentPart = { reviewCount: 0, ratings: {}, texts: {} };
        parts.push(currentPart);
        byteCount = Buffer.byteLength(text);
      }
      (currentPart.texts[id] ??= []).push(text);
    }
  }
  return parts;
}
