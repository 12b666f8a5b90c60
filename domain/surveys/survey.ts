import * as z from 'zod/mini';

import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { surveyScoresSchema } from './survey-scores';

export const MAX_OPEN_SURVEY_COUNT = 5;

export const surveyQuestionSchema = z.object({
  id: z.string(),
  kind: z.enum(['agreement', 'recommendation', 'comment']),
  prompt: z.string(),
});

export const breakdownSchema = z.enum(['department', 'team']);
export const repeatSchema = z.enum(['none', 'monthly', 'quarterly']);

/** One round. Surveys that share a `name` are rounds of one series. Every member can read this document. */
export const surveySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  questions: z.array(surveyQuestionSchema),
  breakdown: breakdownSchema,
  repeat: repeatSchema,
  /** `closing` takes no responses. `closed` also means that the responses and receipts are deleted. */
  status: z.enum(['open', 'closing', 'closed']),
  /** The planned length, which the next round repeats even if this one closes early. */
  openDayCount: z.number(),
  /** The last day on which a response is accepted. */
  closeDate: calendarDateSchema,
  /** When the next round opens by itself, or null if none will. */
  nextOpenDate: z.nullable(calendarDateSchema),
  lastNotifiedDate: calendarDateSchema,
  /** Fixed at the launch: a change after a member's deletion could show whether they had responded. */
  audienceCount: z.number(),
  /** Null until the close, and 0 for any count below the minimum. */
  responseCount: z.nullable(z.number()),
  previousSurveyId: z.nullable(z.string()),
  /** The "What we'll do" of the previous round. */
  previousPromise: z.nullable(z.string()),
  publication: z.nullable(z.object({ promise: z.string(), scores: surveyScoresSchema })),
  publishedAt: z.optional(timestampSchema),
  createdAt: timestampSchema,
});

/** Shares its id with the survey, and keeps that document small. */
export const surveyAudienceSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** The next round then includes those who have joined since. */
  isEveryone: z.boolean(),
  memberIds: z.array(z.string()),
  /** Department names or manager ids, as they were at the launch. */
  groupIds: z.array(z.string()),
  /** The index into `groupIds` of each of the last `memberIds`: those who have no receipt yet. */
  pendingGroupIndexes: z.array(z.number()),
});

/** Lets one member respond once. Only that member can read it. */
export const surveyReceiptSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  surveyId: z.string(),
  memberId: z.string(),
  groupIndex: z.number(),
  /** Null until the member responds. It distinguishes a resend from a second device, and is not in the response. */
  submissionId: z.nullable(z.string()),
});

export const surveyAnswersSchema = z.record(z.string(), z.union([z.number(), z.string()]));

/** Has a random id and no time. Its group is an index, because a team's id is a member id. */
export const surveyResponseSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  surveyId: z.string(),
  groupIndex: z.number(),
  answers: surveyAnswersSchema,
});

export type SurveyQuestion = z.infer<typeof surveyQuestionSchema>;
export type Survey = z.infer<typeof surveySchema>;
export type SurveyAudience = z.infer<typeof surveyAudienceSchema>;
export type SurveyReceipt = z.infer<typeof surveyReceiptSchema>;
export type SurveyAnswers = z.infer<typeof surveyAnswersSchema>;
export type SurveyResponse = z.infer<typeof surveyResponseSchema>;

export function getReceiptId(surveyId: string, memberId: string): string {
  return `${surveyId}_${memberId}`;
}

/** The sweep closes a survey some minutes after its last day, so the status alone is not enough. */
export function isAcceptingResponses(
  { status, closeDate }: Pick<Survey, 'status' | 'closeDate'>,
  today: string,
): boolean {
  return status === 'open' && today <= closeDate;
}
