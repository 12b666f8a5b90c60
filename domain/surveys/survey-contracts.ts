import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { idSchema } from '@/domain/validation/field-schemas';

import { surveyAnswersSchema } from './survey';
import { promiseSchema, surveyInputSchema } from './survey-input';

const surveyIdSchema = z.object({ surveyId: idSchema });

export const launchSurveyContract = defineContract({
  name: 'launchSurvey',
  input: z.extend(surveyIdSchema, { values: surveyInputSchema }),
  output: z.null(),
  retriesOnce: true,
});

export const submitSurveyResponseContract = defineContract({
  name: 'submitSurveyResponse',
  input: z.extend(surveyIdSchema, { submissionId: idSchema, answers: surveyAnswersSchema }),
  output: z.null(),
});

export const countSurveyResponsesContract = defineContract({
  name: 'countSurveyResponses',
  input: surveyIdSchema,
  output: z.object({ responseCount: z.number() }),
});

export const closeSurveyContract = defineContract({
  name: 'closeSurvey',
  input: surveyIdSchema,
  output: z.null(),
  retriesOnce: true,
});

export const stopSurveyRepeatContract = defineContract({
  name: 'stopSurveyRepeat',
  input: surveyIdSchema,
  output: z.null(),
  retriesOnce: true,
});

export const publishSurveyContract = defineContract({
  name: 'publishSurvey',
  input: z.extend(surveyIdSchema, { promise: promiseSchema }),
  output: z.null(),
  retriesOnce: true,
});

export const auditSurveyExportContract = defineContract({
  name: 'auditSurveyExport',
  input: surveyIdSchema,
  output: z.null(),
});
