import type { Cycle } from '@/domain/cycles/cycle';
import { countAnswers } from '@/domain/reviews/answers';
import type { Answers, Assignment } from '@/domain/reviews/assignment';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';
import { startReviewOperation } from '@/lib/reviews/review-operations';
import type { MemberSession } from '@/stores/member-session';

/** Resolves once `answers` is stored on the device and the change of status to `draft` is queued. */
export async function saveReviewDraft(
  { storage, outbox }: MemberSession,
  { assignment, cycle }: { assignment: Assignment; cycle: Cycle },
  answers: Answers,
): Promise<void> {
  const { id: assignmentId, subjectId, kind } = assignment;
  const draftKey = getReviewDraftKey(assignmentId);
  const draft = { assignmentId, subjectId, kind, cycleName: cycle.name, questions: cycle.questions, answers };
  await (countAnswers(answers) > 0 ? storage.write(draftKey, draft) : storage.remove(draftKey));

  const itemId = `start_${assignmentId}`;
  const { items, deliveredItems } = outbox.store.getState();
  const isStartQueued = [...items, ...deliveredItems].some(({ id }) => id === itemId);
  if (assignment.status === 'not_started' && !isStartQueued) {
    await outbox.enqueue(startReviewOperation, { assignmentId }, itemId);
  }
}
