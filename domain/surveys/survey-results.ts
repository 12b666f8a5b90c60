import * as z from 'zod/mini';

import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { planReportingGroups } from './reporting-groups';
import type { Survey, SurveyAnswers, SurveyResponse } from './survey';
import { calculateScores, surveyScoresSchema } from './survey-scores';

export const MAX_TREND_LENGTH = 6;

const trendPointSchema = z.object({
  surveyId: z.string(),
  closeDate: calendarDateSchema,
  favourable: z.nullable(z.number()),
  enps: z.nullable(z.number()),
});

/** Shares its id with the survey. A survey with too few responses has none. */
export const surveyResultSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  scores: surveyScoresSchema,
  commentCountByQuestionId: z.record(z.string(), z.number()),
  /** The series up to and including this round, oldest first. */
  trend: z.array(trendPointSchema),
  createdAt: timestampSchema,
});

/** One reporting group. */
export const groupResultSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  surveyId: z.string(),
  name: z.string(),
  closeDate: calendarDateSchema,
  index: z.number(),
  groupIds: z.array(z.string()),
  /** Set for a team that is reported by itself. That manager can read this document. */
  managerId: z.nullable(z.string()),
  scores: surveyScoresSchema,
  organisationScores: surveyScoresSchema,
  createdAt: timestampSchema,
});

/** Some of one question's comments, from the whole survey. */
export const commentPageSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  surveyId: z.string(),
  questionId: z.string(),
  index: z.number(),
  texts: z.array(z.string()),
});

export type TrendPoint = z.infer<typeof trendPointSchema>;
export type SurveyResult = z.infer<typeof surveyResultSchema>;
export type GroupResult = z.infer<typeof groupResultSchema>;
export type CommentPage = z.infer<typeof commentPageSchema>;

type GroupedResponse = Pick<SurveyResponse, 'groupIndex' | 'answers'>;

/** Returns the reporting groups with their scores, or none when there are too few responses in all. */
export function calculateGroupResults(
  { questions, breakdown }: Pick<Survey, 'questions' | 'breakdown'>,
  allGroupIds: readonly string[],
  responses: readonly GroupedResponse[],
): Pick<GroupResult, 'index' | 'groupIds' | 'managerId' | 'scores'>[] {
  const answersByGroupIndex = allGroupIds.map((): SurveyAnswers[] => []);
  for (const { groupIndex, answers } of responses) answersByGroupIndex[groupIndex]?.push(answers);
  const answersByGroupId = new Map(allGroupIds.map((id, index) => [id, answersByGroupIndex[index] ?? []]));
  const counts = Object.fromEntries([...answersByGroupId].map(([id, answers]) => [id, answers.length]));

  return planReportingGroups(counts).map((groupIds, index) => ({
    index,
    groupIds,
    // The id of the group without a manager is empty.
    managerId: (breakdown === 'team' && groupIds.length === 1 && groupIds[0]) || null,
    scores: calculateScores(
      questions,
      groupIds.flatMap((id) => answersByGroupId.get(id) ?? []),
    ),
  }));
}

export function createTrendPoint({
  surveyId,
  closeDate,
  scores,
}: Pick<GroupResult, 'surveyId' | 'closeDate' | 'scores'>): TrendPoint {
  return { surveyId, closeDate, favourable: scores.favourable, enps: scores.enps };
}

/** Returns the measure that leads the latest round, and the rounds that have it. */
export function selectTrendSeries(trend: readonly TrendPoint[]): {
  kind: 'agreement' | 'recommendation';
  points: (TrendPoint & { score: number })[];
} {
  const isFavourable = trend.at(-1)?.favourable !== null;
  return {
    kind: isFavourable ? 'agreement' : 'recommendation',
    points: trend.flatMap((point) => {
      const score = isFavourable ? point.favourable : point.enps;
      return score === null ? [] : { ...point, score };
    }),
  };
}
