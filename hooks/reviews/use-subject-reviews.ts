import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { ReviewAnswers } from '@/domain/reviews/assignment';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createSubjectReviewsQuery, type ReviewAccess } from '@/lib/reviews/review-queries';

interface SubjectReviews extends LiveQueryResult<ReviewAnswers> {
  /** Null when the member may not read the reviews, or not yet. */
  access: ReviewAccess | null;
}

export function useSubjectReviews(cycle: Cycle, subjectId: string): SubjectReviews {
  const session = useSession();
  const member = useCurrentMember();
  const subject = useMember(subjectId);

  function getAccess(): ReviewAccess | null {
    if (subjectId === member.id) return cycle.status === 'closed' ? 'subject' : null;
    if (subject.managerId === member.id) return 'manager';
    return member.role === 'admin' ? 'admin' : null;
  }

  const access = getAccess();
  const result = useLiveQuery(
    access && createSubjectReviewsQuery(session, { cycleId: cycle.id, subjectId, access }),
  );
  return { ...result, access };
}
