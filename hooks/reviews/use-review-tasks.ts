import { ASSIGNMENT_KIND_LABELS } from '@/domain/reviews/assignment';
import { describeDueDate, getDisplayStatus } from '@/domain/reviews/assignment-status';
import { getReviewTitle } from '@/domain/reviews/describe-review';
import { useToday } from '@/hooks/dates/use-now';
import { useMembers } from '@/hooks/directory/use-directory';
import type { HomeTask } from '@/hooks/home/home-task';

import { useOpenReviews } from './use-open-reviews';

/** Returns the member's unsubmitted assignments in open cycles, soonest due first. */
export function useReviewTasks(): HomeTask[] {
  const today = useToday();
  const dueReviews = useOpenReviews().groups.flatMap(({ cycle, assignments }) =>
    assignments.filter(({ status }) => status !== 'submitted').map((assignment) => ({ cycle, assignment })),
  );
  const subjects = useMembers(dueReviews.map(({ assignment }) => assignment.subjectId));

  return dueReviews.map(({ cycle, assignment }, index) => {
    const isSelfReview = assignment.kind === 'self';
    const label = isSelfReview ? cycle.name : ASSIGNMENT_KIND_LABELS[assignment.kind];
    const title = getReviewTitle(assignment.kind, { name: subjects[index]?.name ?? '' });
    return {
      id: assignment.id,
      kind: 'review',
      title: isSelfReview ? title : `Review ${title}`,
      subtitle: `${label} · ${describeDueDate(cycle.dueDate, today)}`,
      href: `/reviews/${assignment.id}`,
      memberId: isSelfReview ? undefined : assignment.subjectId,
      isOverdue: getDisplayStatus(assignment, cycle, today) === 'overdue',
    };
  });
}
