import { ASSIGNMENT_KIND_LABELS } from '@/domain/reviews/assignment';
import { describeDueDate, getDisplayStatus } from '@/domain/reviews/assignment-status';
import { getReviewTitle } from '@/domain/reviews/describe-review';
import { useToday } from '@/hooks/dates/use-now';
import { useMembers } from '@/hooks/directory/use-directory';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';

import { useOpenReviews } from './use-open-reviews';

/** Returns the member's unsubmitted assignments in open cycles, soonest due first. */
export function useReviewTasks(): HomeTaskList {
  const today = useToday();
  const { status, groups, refresh } = useOpenReviews();
  const dueReviews = groups.flatMap(({ cycle, assignments }) =>
    assignments
      .filter((assignment) => assignment.status !== 'submitted')
      .map((assignment) => ({ cycle, assignment })),
  );
  const subjects = useMembers(dueReviews.map(({ assignment }) => assignment.subjectId));

  const tasks = dueReviews.map(({ cycle, assignment }, index): HomeTask => {
    const isSelfReview = assignment.kind === 'self';
    const label = isSelfReview ? cycle.name : ASSIGNMENT_KIND_LABELS[assignment.kind];
    const title = getReviewTitle(assignment.kind, { name: subjects[index]?.name ?? '' });
    const draftLabel = assignment.status === 'draft' ? 'Draft · ' : '';
    return {
      id: assignment.id,
      kind: 'review',
      title: isSelfReview ? title : `Review ${title}`,
      subtitle: `${draftLabel}${label} · ${describeDueDate(cycle.dueDate, today)}`,
      href: `/reviews/${assignment.id}`,
      memberId: isSelfReview ? undefined : assignment.subjectId,
      isOverdue: getDisplayStatus(assignment, cycle, today) === 'overdue',
    };
  });
  return { status, tasks, refresh };
}
