import * as z from 'zod/mini';

import { surveyAnswersSchema, type SurveyAnswers } from '@/domain/surveys/survey';
import { submitSurveyResponseContract } from '@/domain/surveys/survey-contracts';
import { callFunction } from '@/lib/callables/call-function';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';

export const submitSurveyResponseOperation: OutboxOperation<{ surveyId: string; answers: SurveyAnswers }> = {
  kind: 'submit_survey_response',
  payloadSchema: z.object({ surveyId: z.string(), answers: surveyAnswersSchema }),
  describe: () => ({ label: 'Your survey response' }),
  redactPayload: ({ surveyId }) => ({ surveyId, answers: {} }),
  async send(context, { id, payload }) {
    await callFunction(context, submitSurveyResponseContract, { ...payload, submissionId: id });
  },
};
