import * as z from 'zod/mini';

import { calculatePercentage } from '@/domain/analytics/calculate-percentage';

import type { SurveyAnswers, SurveyQuestion } from './survey';

const MIN_FAVOURABLE_SCORE = 4;
const MIN_PROMOTER_SCORE = 9;
const MAX_DETRACTOR_SCORE = 6;

export const surveyScoresSchema = z.object({
  responseCount: z.number(),
  /** The percentage of 4s and 5s across the agreement questions, or null without any. */
  favourable: z.nullable(z.number()),
  /** The eNPS of the first recommendation question, or null without one. */
  enps: z.nullable(z.number()),
  /** The favourable percentage of an agreement question, or the eNPS of a recommendation question. */
  scoreByQuestionId: z.record(z.string(), z.nullable(z.number())),
});

export type SurveyScores = z.infer<typeof surveyScoresSchema>;

/** Returns the percentage of 9–10 less the percentage of 0–6 as a whole number, or null without `scores`. */
export function calculateEnps(scores: readonly number[]): number | null {
  if (scores.length === 0) return null;
  const promoterCount = scores.filter((score) => score >= MIN_PROMOTER_SCORE).length;
  const detractorCount = scores.filter((score) => score <= MAX_DETRACTOR_SCORE).length;
  // Adding 0 turns -0 into 0.
  return Math.round(((promoterCount - detractorCount) * 100) / scores.length) + 0;
}

function calculateFavourable(scores: readonly number[]): number | null {
  return calculatePercentage(scores.filter((score) => score >= MIN_FAVOURABLE_SCORE).length, scores.length);
}

export function isScaleQuestion({ kind }: SurveyQuestion): boolean {
  return kind !== 'comment';
}

export function calculateScores(
  questions: readonly SurveyQuestion[],
  responses: readonly SurveyAnswers[],
): SurveyScores {
  const listScores = ({ id }: SurveyQuestion): number[] => responses.map((answers) => Number(answers[id]));
  const calculateScore = (question: SurveyQuestion): number | null =>
    (question.kind === 'agreement' ? calculateFavourable : calculateEnps)(listScores(question));
  const recommendation = questions.find(({ kind }) => kind === 'recommendation');

  return {
    responseCount: responses.length,
    favourable: calculateFavourable(questions.filter(({ kind }) => kind === 'agreement').flatMap(listScores)),
    enps: recommendation ? calculateScore(recommendation) : null,
    scoreByQuestionId: Object.fromEntries(
      questions.filter(isScaleQuestion).map((question) => [question.id, calculateScore(question)]),
    ),
  };
}

/** Returns the agreement questions with the highest and lowest score, or null when all score the same. */
export function findExtremeQuestions(
  questions: readonly SurveyQuestion[],
  { scoreByQuestionId }: SurveyScores,
): { strongest: SurveyQuestion; weakest: SurveyQuestion } | null {
  const getScore = ({ id }: SurveyQuestion): number => scoreByQuestionId[id] ?? 0;
  const ranked = questions
    .filter(({ kind }) => kind === 'agreement')
    .sort((first, second) => getScore(second) - getScore(first));
  const [strongest, weakest] = [ranked[0], ranked.at(-1)];
  return strongest && weakest && getScore(strongest) > getScore(weakest) ? { strongest, weakest } : null;
}
