import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import type { Question } from '@/domain/cycles/cycle';
import { createTextSchema, idSchema } from '@/domain/validation/field-schemas';

import { answersSchema, type Answers } from './assignment';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_ANSWER_LENGTH = 4000;

export const DEFAULT_RATING_LABELS = ['Needs to improve', 'Developing', 'Solid', 'Strong', 'Exceptional'];

const ANSWER_SCHEMAS = {
  rating: z.literal(RATINGS, 'Choose a rating from 1 to 5.'),
  text: z.optional(createTextSchema({ label: 'An answer', maxLength: MAX_ANSWER_LENGTH })),
};

export const submitReviewContract = defineContract({
  name: 'submitReview',
  input: z.object({
    assignmentId: idSchema,
    answers: answersSchema,
    overallRating: z.nullish(z.literal(RATINGS)),
  }),
  output: z.null(),
  retriesOnce: true,
});

/** Requires every rating, allows empty text, and rejects an answer to an unknown question. */
export function createAnswersSchema(questions: readonly Question[]): z.ZodMiniType<Answers, Answers> {
  const shape = Object.fromEntries(questions.map(({ id, kind }) => [id, ANSWER_SCHEMAS[kind]]));
  // An omitted optional key stays absent, so no value is undefined.
  return z.strictObject(shape) as z.ZodMiniType<Answers, Answers>;
}

export function findFirstInvalidQuestion(
  questions: readonly Question[],
  answers: Answers,
): Question | undefined {
  return questions.find(({ id, kind }) => !ANSWER_SCHEMAS[kind].safeParse(answers[id]).success);
}

function normaliseAnswer(answer: Answers[string] | undefined): string {
  return String(answer ?? '').trim();
}

export function isAnswered(answer: Answers[string] | undefined): boolean {
  return normaliseAnswer(answer) !== '';
}

export function countAnswers(answers: Answers): number {
  return Object.values(answers).filter(isAnswered).length;
}

/** Ignores surrounding whitespace, and treats blank text as unanswered. */
export function areAnswersEqual(first: Answers, second: Answers): boolean {
  return Object.keys({ ...first, ...second }).every(
    (questionId) => normaliseAnswer(first[questionId]) === normaliseAnswer(second[questionId]),
  );
}

/** `labels` is a cycle's own scale. */
export function getRatingLabel(rating: number, labels?: readonly string[] | null): string {
  return (labels ?? DEFAULT_RATING_LABELS)[rating - 1] ?? '';
}

export function formatAverageRating(average: number | null): string {
  // toFixed rounds the binary value, and 4.35 is stored as 4.3499….
  return average === null ? '–' : (Math.round(average * 10) / 10).toFixed(1);
}
