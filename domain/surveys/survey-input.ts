import * as z from 'zod/mini';

import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { calendarDateSchema, createTextSchema, idSchema } from '@/domain/validation/field-schemas';

import {
  breakdownSchema,
  repeatSchema,
  surveyQuestionSchema,
  type SurveyAnswers,
  type SurveyQuestion,
} from './survey';

export const MAX_SURVEY_QUESTION_COUNT = 15;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_PROMISE_LENGTH = 1000;

const questionInputSchema = z.extend(surveyQuestionSchema, {
  id: z.string().check(z.regex(/^q[\w-]{1,64}$/)),
  prompt: createTextSchema({
    label: 'A question',
    maxLength: 200,
    requiredMessage: 'Write the question, or remove it.',
  }),
});

export const surveyInputSchema = z.object({
  name: createTextSchema({ label: 'A name', maxLength: 80, requiredMessage: 'Give the survey a name.' }),
  closeDate: calendarDateSchema,
  repeat: repeatSchema,
  breakdown: breakdownSchema,
  /** Null selects every member. */
  audienceIds: z.nullable(z.array(idSchema).check(z.maxLength(MAX_MEMBER_COUNT))),
  questions: z.array(questionInputSchema).check(
    z.minLength(1, 'Add at least one question.'),
    z.maxLength(MAX_SURVEY_QUESTION_COUNT, `A survey can have up to ${MAX_SURVEY_QUESTION_COUNT} questions.`),
    z.refine((questions) => new Set(questions.map(({ id }) => id)).size === questions.length),
  ),
});

export type SurveyInput = z.infer<typeof surveyInputSchema>;

export const promiseSchema = createTextSchema({
  label: 'This',
  maxLength: MAX_PROMISE_LENGTH,
  requiredMessage: 'Say what you’ll do about these results.',
});

/** Scale questions are required, so that no question has fewer answers than its group. */
export const ANSWER_SCHEMAS = {
  agreement: z.int().check(z.gte(1), z.lte(5)),
  recommendation: z.int().check(z.gte(0), z.lte(10)),
  comment: z.optional(createTextSchema({ label: 'A comment', maxLength: MAX_COMMENT_LENGTH })),
} satisfies Record<SurveyQuestion['kind'], z.ZodMiniType>;

/** Parsing drops any key that is not a question's id. */
export function createAnswersSchema(
  questions: readonly SurveyQuestion[],
): z.ZodMiniType<SurveyAnswers, SurveyAnswers> {
  const shape = Object.fromEntries(questions.map(({ id, kind }) => [id, ANSWER_SCHEMAS[kind]]));
  // An omitted comment stays omitted, so no value is undefined.
  return z.object(shape) as z.ZodMiniType<SurveyAnswers, SurveyAnswers>;
}
