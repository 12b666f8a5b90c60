import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';
import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Question } from '@/domain/cycles/cycle';
import { createAnswersSchema, findFirstInvalidQuestion } from '@/domain/reviews/answers';
import type { Answers } from '@/domain/reviews/assignment';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/actions/use-action';
import type { SchemaForm } from '@/hooks/forms/use-schema-form';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';
import { saveReviewDraft } from '@/stores/reviews/save-review-draft';

import type { Review } from './use-review';

interface ReviewFormCallbacks {
  onValid: () => void;
  onInvalid: (question: Question) => void;
}

interface ReviewForm {
  form: SchemaForm<Answers>;
  /** Stores the current answers on the device and marks the assignment as a draft. */
  saveDraft: () => Promise<void>;
}

/** A form keyed by question id, which stores its draft on every change. */
export function useReviewForm(
  { assignment, cycle }: Review,
  { onValid, onInvalid }: ReviewFormCallbacks,
): ReviewForm {
  const session = useSession();
  const { showToast } = useToast();
  const [defaultValues] = useState<Answers>(
    () => session.storage.read(getReviewDraftKey(assignment.id))?.answers ?? {},
  );

  function storeAnswers(answers: Answers): Promise<void> {
    return saveReviewDraft(session, { assignment, cycle }, answers);
  }

  const form: SchemaForm<Answers> = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createAnswersSchema(cycle.questions) as StandardSchemaV1<Answers, unknown> },
    listeners: {
      onChange({ formApi }) {
        storeAnswers(formApi.state.values).catch(() =>
          showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }),
        );
      },
    },
    onSubmit: onValid,
    onSubmitInvalid({ value }) {
      const question = findFirstInvalidQuestion(cycle.questions, value);
      if (question) onInvalid(question);
    },
  });

  return { form, saveDraft: () => storeAnswers(form.state.values) };
}
