import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { needsOverallRating, ratingSchema } from '@/domain/calibration/overall-rating';
import { countAnswers, createAnswersSchema, submitReviewContract } from '@/domain/reviews/answers';
import type { Answers } from '@/domain/reviews/assignment';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/actions/use-action';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';
import {
  createEmptyReviewDraft,
  getReviewDraftKey,
  reviewDraftSchema,
  type ReviewDraft,
} from '@/lib/reviews/review-draft';
import { queueReviewStart } from '@/stores/reviews/queue-review-start';

import type { Review } from './use-review';

interface ReviewFormCallbacks {
  requestConfirmation: (draft: ReviewDraft) => void;
  onInvalid: (draft: ReviewDraft) => void;
  onSubmitted: (answers: Answers) => void;
}

export function countDraftAnswers({ answers, overallRating }: ReviewDraft): number {
  return countAnswers(answers) + Number(overallRating !== null);
}

export function useReviewForm(
  { assignment, cycle }: Review,
  { onSubmitted, ...callbacks }: ReviewFormCallbacks,
): DraftForm<ReviewDraft> {
  const session = useSession();
  const { showToast } = useToast();
  const cause = useIsOnline()
    ? 'We couldn’t confirm that this was submitted.'
    : 'Submitting needs a connection.';
  const initialValues = createEmptyReviewDraft(assignment, cycle);
  const queueStart = (): Promise<void> => queueReviewStart(session, assignment, cycle);

  const draftForm = useDraftForm<ReviewDraft>({
    ...callbacks,
    draftKey: getReviewDraftKey(assignment.id),
    initialValues,
    schema: z.extend(reviewDraftSchema, {
      answers: createAnswersSchema(initialValues.questions),
      overallRating: needsOverallRating(assignment.kind, cycle.settings) ? ratingSchema : z.null(),
    }) as z.ZodMiniType<ReviewDraft, ReviewDraft>,
    hasContent: (draft) => countDraftAnswers(draft) > 0,
    onChange() {
      queueStart().catch(() => showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }));
    },
    submit: ({ assignmentId, answers, overallRating }) =>
      callFunction(session, submitReviewContract, {
        assignmentId,
        answers,
        overallRating: ratingSchema.safeParse(overallRating).data,
      }),
    onSubmitted({ answers }) {
      onSubmitted(answers);
      showToast({ message: 'Review submitted' });
    },
    failureMessage: `${cause} Your answers are safe on this phone.`,
  });

  return { ...draftForm, storeDraft: () => draftForm.storeDraft().then(queueStart) };
}
