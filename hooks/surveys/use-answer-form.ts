import { useStore } from '@tanstack/react-form';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import type { Survey, SurveyAnswers, SurveyQuestion } from '@/domain/surveys/survey';
import { ANSWER_SCHEMAS, createAnswersSchema } from '@/domain/surveys/survey-input';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { getAnswersDraftKey } from '@/lib/surveys/survey-drafts';
import { submitSurveyResponseOperation } from '@/lib/surveys/survey-operations';

const INITIAL_VALUES = { answers: {} };

interface AnswerForm {
  answers: SurveyAnswers;
  hasDraft: boolean;
  setAnswer(question: SurveyQuestion, answer: number | string): void;
  isValidAnswer(question: SurveyQuestion): boolean;
  send(): Promise<boolean>;
}

export function useAnswerForm({ id: surveyId, questions }: Survey): AnswerForm {
  const { outbox } = useSession();
  const { form, hasDraft, submitConfirmed } = useDraftForm<{ answers: SurveyAnswers }>({
    draftKey: getAnswersDraftKey(surveyId),
    initialValues: INITIAL_VALUES,
    schema: z.object({ answers: createAnswersSchema(questions) }),
    usesOutbox: true,
    submit: ({ answers }, { id }) => outbox.enqueue(submitSurveyResponseOperation, { surveyId, answers }, id),
  });
  const answers = useStore(form.store, ({ values }) => values.answers);

  return {
    answers,
    hasDraft,
    setAnswer: ({ id }, answer) => form.setFieldValue('answers', (current) => ({ ...current, [id]: answer })),
    isValidAnswer: ({ id, kind }) => ANSWER_SCHEMAS[kind].safeParse(answers[id]).success,
    send: submitConfirmed,
  };
}
