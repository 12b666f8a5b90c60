import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { submitReviewContract } from '@/domain/reviews/answers';
import type { Answers } from '@/domain/reviews/assignment';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';

/** `getAnswers` is called on each attempt, so a retry sends what the form shows by then. */
export function useSubmitReview(
  assignmentId: string,
  getAnswers: () => Answers,
  onSubmitted: (answers: Answers) => void,
): Action<void> {
  const session = useSession();
  const { showToast } = useToast();
  const cause = useIsOnline() ? 'That didn’t go through.' : 'Submitting needs a connection.';

  return useAction(
    async () => {
      const answers = getAnswers();
      await callFunction(session, submitReviewContract, { assignmentId, answers });
      onSubmitted(answers);
      showToast({ message: 'Review submitted' });
      session.storage.remove(getReviewDraftKey(assignmentId)).catch(session.crashReporter.reportError);
    },
    { failureMessage: `${cause} Your answers are safe on this phone.` },
  );
}
