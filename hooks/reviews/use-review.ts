import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { Assignment } from '@/domain/reviews/assignment';
import { isStillAssigned } from '@/domain/reviews/pooled-assignment';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { createAssignmentQuery, createCycleQuery } from '@/lib/reviews/review-queries';

import { useOpenReviews } from './use-open-reviews';

export interface Review {
  assignment: Assignment;
  cycle: Cycle;
}

interface ReviewResult {
  status: LiveQueryStatus;
  /** Null unless the assignment belongs to the member and its cycle has been launched. */
  review: Review | null;
  refresh(): Promise<unknown>;
}

/** Prefers the list of open reviews, whose stored copy opens a form offline that was never opened before. */
export function useReview(assignmentId: string): ReviewResult {
  const session = useSession();
  const listedReview = useOpenReviews()
    .groups.flatMap(({ cycle, assignments }) => assignments.map((assignment) => ({ assignment, cycle })))
    .find(({ assignment }) => assignment.id === assignmentId);

  // These listen even while the list has the review, so the form stays mounted when the list reloads.
  const named = useLiveDocument(createAssignmentQuery(session, assignmentId, false));
  // The rules deny a missing document, which is what a pooled assignment's id names among the named ones.
  const pooled = useLiveDocument(
    named.status === 'denied' ? createAssignmentQuery(session, assignmentId, true) : null,
  );
  const assignment = named.status === 'denied' ? pooled : named;
  const cycleId = assignment.document?.cycleId;
  const cycle = useLiveDocument(cycleId ? createCycleQuery(session, cycleId) : null);
  const directReview =
    assignment.document?.reviewerId === session.memberId &&
    isStillAssigned(assignment.document) &&
    cycle.document &&
    cycle.document.status !== 'draft'
      ? { assignment: assignment.document, cycle: cycle.document }
      : null;

  return {
    status: assignment.status === 'ready' ? cycle.status : assignment.status,
    review: listedReview ?? directReview,
    refresh: () => Promise.all([assignment.refresh(), cycle.refresh()]),
  };
}
