import * as z from 'zod/mini';

import {
  breakdownSchema,
  repeatSchema,
  surveyAnswersSchema,
  surveyQuestionSchema,
  type SurveyAnswers,
} from '@/domain/surveys/survey';
import type { SurveyInput } from '@/domain/surveys/survey-input';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

const ANSWERS_PREFIX = 'survey-answers/';

const answersDraftSchema = z.object({ answers: surveyAnswersSchema });
const promiseDraftSchema = z.object({ promise: z.string() });
const surveyDraftSchema = z.object({
  name: z.string(),
  closeDate: z.string(),
  repeat: repeatSchema,
  breakdown: breakdownSchema,
  audienceIds: z.nullable(z.array(z.string())),
  questions: z.array(surveyQuestionSchema),
});

/** `origin` names the template or the round that the survey started from. */
export function getSurveyDraftKey(origin: string): StorageKey<SurveyInput> {
  return { area: 'draft', name: `survey/${origin}`, schema: surveyDraftSchema };
}

export function getPromiseDraftKey(surveyId: string): StorageKey<{ promise: string }> {
  return { area: 'draft', name: `survey-promise/${surveyId}`, schema: promiseDraftSchema };
}

export function getAnswersDraftKey(surveyId: string): StorageKey<{ answers: SurveyAnswers }> {
  return { area: 'draft', name: ANSWERS_PREFIX + surveyId, schema: answersDraftSchema };
}

/** Erases unsent answers to every survey other than `answerableIds`, because none may outlive its survey. */
export async function removeObsoleteAnswerDrafts(
  storage: MemberStorage,
  answerableIds: readonly string[],
): Promise<void> {
  const names = storage
    .listNames('draft')
    .filter((name) => name.startsWith(ANSWERS_PREFIX))
    .filter((name) => !answerableIds.includes(name.slice(ANSWERS_PREFIX.length)));
  await Promise.all(names.map((name) => storage.remove({ area: 'draft', name })));
}
