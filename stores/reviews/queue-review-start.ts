import type { Cycle } from '@/domain/cycles/cycle';
import type { Assignment } from '@/domain/reviews/assignment';
import { isPooledKind } from '@/domain/reviews/review-visibility';
import { startReviewOperation } from '@/lib/reviews/review-operations';
import type { MemberSession } from '@/stores/member-session';

/** Resolves once the assignment's change of status to `draft` is queued. It is queued only once. */
export async function queueReviewStart(
  { outbox }: MemberSession,
  assignment: Assignment,
  cycle: Cycle,
): Promise<void> {
  const itemId = `start_${assignment.id}`;
  const { items, deliveredItems } = outbox.store.getState();
  if (assignment.status !== 'not_started' || [...items, ...deliveredItems].some(({ id }) => id === itemId))
    return;

  const payload = { assignmentId: assignment.id, isPooled: isPooledKind(assignment.kind, cycle.settings) };
  await outbox.enqueue(startReviewOperation, payload, itemId);
}
