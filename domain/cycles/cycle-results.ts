import * as z from 'zod/mini';

import type { ReviewPool } from '@/domain/results/review-pool';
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

const groupResultsSchema = z.object({
  /** Named reviews, and those in published pools. */
  reviewCount: z.number(),
  questions: z.array(questionResultSchema),
  overallRatings: distributionSchema,
});

const departmentResultsSchema = z.extend(groupResultsSchema, {
  name: z.nullable(z.string()),
  participantCount: z.number(),
});

export const cycleResultsSchema = z.extend(groupResultsSchema, {
  departments: z.array(departmentResultsSchema),
  /** The caller is a participant, and their unreleased results are excluded. */
  isOwnWithheld: z.boolean(),
});

export type GroupResults = z.infer<typeof groupResultsSchema>;
export type DepartmentResults = z.infer<typeof departmentResultsSchema>;
export type QuestionResult = z.infer<typeof questionResultSchema>;
export type CycleResults = z.infer<typeof cycleResultsSchema>;

/** Counts the ratings among `answers`. */
export function createDistribution(answers: readonly unknown[] = []): number[] {
  return RATINGS.map((rating) => answers.filter((answer) => answer === rating).length);
}

export function sumDistributions(distributions: readonly (readonly number[])[]): number[] {
  return RATINGS.map((_, index) => sumNumbers(distributions.map((distribution) => distribution[index] ?? 0)));
}

export function createEmptyResults(questions: readonly Question[]): GroupResults {
  return {
    reviewCount: 0,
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
    overallRatings: createDistribution(),
  };
}

function countRating(distribution: number[], answer: unknown): void {
  const index = RATINGS.findIndex((rating) => rating === answer);
  if (index >= 0) distribution[index] = (distribution[index] ?? 0) + 1;
}

// The add functions mutate `results`, so that the server can stream a large cycle through them.
export function addReviewToResults(
  results: GroupResults,
  { kind, answers }: Pick<ReviewAnswers, 'kind' | 'answers'>,
): void {
  results.reviewCount += 1;
  for (const { questionId, distributions } of results.questions)
    countRating(distributions[kind], answers[questionId]);
}

export function addPoolToResults(
  results: GroupResults,
  { kind, reviewCount, ratings }: Pick<ReviewPool, 'kind' | 'reviewCount' | 'ratings'>,
): void {
  results.reviewCount += reviewCount;
  for (const { questionId, distributions } of results.questions) {
    distributions[kind] = sumDistributions([distributions[kind], ratings[questionId] ?? []]);
  }
}

export function addOverallRating(results: GroupResults, rating: number): void {
  countRating(results.overallRatings, rating);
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
