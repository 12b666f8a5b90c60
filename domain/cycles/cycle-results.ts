import * as z from 'zod/mini';

import { RATINGS } from '@/domain/reviews/answers';
import type { ReviewAnswers } from '@/domain/reviews/assignment';

import type { Question } from './cycle';

/** The number of answers for each of `RATINGS`, lowest first. */
const distributionSchema = z.array(z.number());

const questionResultSchema = z.object({
  questionId: z.string(),
  distributions: z.object({
    self: distributionSchema,
    manager: distributionSchema,
    peer: distributionSchema,
    upward: distributionSchema,
  }),
});

export const cycleResultsSchema = z.object({
  reviewCount: z.number(),
  /** Reviews about the caller that are left out because the cycle is open. */
  withheldCount: z.number(),
  questions: z.array(questionResultSchema),
});

export type QuestionResult = z.infer<typeof questionResultSchema>;
export type CycleResults = z.infer<typeof cycleResultsSchema>;

export function createEmptyResults(questions: readonly Question[]): CycleResults {
  const createDistribution = (): number[] => RATINGS.map(() => 0);
  return {
    reviewCount: 0,
    withheldCount: 0,
    questions: questions
      .filter(({ kind }) => kind === 'rating')
      .map(({ id }) => ({
        questionId: id,
        distributions: {
          self: createDistribution(),
          manager: createDistribution(),
          peer: createDistribution(),
          upward: createDistribution(),
        },
      })),
  };
}

/** Mutates `results`, so that the server can stream a large cycle through it. */
export function addReviewToResults(
  results: CycleResults,
  { kind, answers }: Pick<ReviewAnswers, 'kind' | 'answers'>,
): void {
  results.reviewCount += 1;
  for (const { questionId, distributions } of results.questions) {
    const index = RATINGS.findIndex((rating) => rating === answers[questionId]);
    if (index >= 0) distributions[kind][index] = (distributions[kind][index] ?? 0) + 1;
  }
}

export function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** Returns null for a distribution without answers. */
export function calculateAverageRating(distribution: readonly number[]): number | null {
  const answerCount = sumNumbers(distribution);
  if (answerCount === 0) return null;
  return sumNumbers(RATINGS.map((rating, index) => rating * (distribution[index] ?? 0))) / answerCount;
}
