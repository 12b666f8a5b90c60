import { getDueDate } from '@/domain/cycles/cycle-dates';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { ASSIGNMENT_KIND_LABELS } from '@/domain/reviews/assignment';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { getReviewTitle } from '@/domain/reviews/describe-review';
import { useToday } from '@/hooks/dates/use-now';
import { useAreMembersLoaded, useMembers } from '@/hooks/directory/use-directory';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';

import { useOpenReviews, type CycleTasks } from './use-open-reviews';
import type { Review } from './use-review';

const ALL_REVIEWS_TASK: HomeTask = {
  id: 'all-reviews',
  kind: 'overflow',
  title: 'See all your reviews',
  subtitle: 'There may be more than are listed here.',
  href: '/reviews',
};

function listNominationTasks(
  { cycle, nomination, waitingSubjectIds }: CycleTasks,
  today: string,
): HomeTask[] {
  const dueDate = cycle.nominationDueDate ?? cycle.dueDate;
  const task = {
    kind: 'review',
    subtitle: `${cycle.name} · ${describeDueDate(dueDate, today)}`,
    dueDate,
  } as const;
  const tasks: (HomeTask | false)[] = [
    nomination?.status === 'not_started' && {
      ...task,
      id: `nominate_${cycle.id}`,
      title: 'Nominate your peers',
      href: `/reviews/nominate/${cycle.id}`,
    },
    waitingSubjectIds.length > 0 && {
      ...task,
      id: `approve_${cycle.id}`,
      title: 'Approve your team’s peers',
      href: `/reviews/approve/${cycle.id}`,
    },
  ];
  return tasks.filter((item) => item !== false);
}

function toReviewTask(
  { cycle, assignment }: Review,
  subject: DirectoryMember | undefined,
  today: string,
): HomeTask {
  const isSelfReview = assignment.kind === 'self';
  const label = isSelfReview ? cycle.name : ASSIGNMENT_KIND_LABELS[assignment.kind];
  const title = getReviewTitle(assignment.kind, { name: subject?.name ?? '' });
  const dueDate = getDueDate(cycle, assignment.kind);
  const draftLabel = assignment.status === 'draft' ? 'Draft · ' : '';
  const leaverLabel = subject?.status === 'deactivated' ? ' · Deactivated' : '';
  return {
    id: assignment.id,
    kind: 'review',
    title: isSelfReview ? title : `Review ${title}`,
    subtitle: `${draftLabel}${label} · ${describeDueDate(dueDate, today)}${leaverLabel}`,
    href: `/reviews/${assignment.id}`,
    memberId: isSelfReview ? undefined : assignment.subjectId,
    dueDate,
  };
}

/** Returns the member's nominations, approvals and unsubmitted assignments in open cycles. */
export function useReviewTasks(): HomeTaskList {
  const today = useToday();
  const { status, groups, isPartial, refresh } = useOpenReviews('preview');
  const dueReviews = groups.flatMap(({ cycle, assignments }) =>
    assignments
      .filter((assignment) => assignment.status !== 'submitted')
      .map((assignment) => ({ cycle, assignment })),
  );
  const subjectIds = dueReviews.map(({ assignment }) => assignment.subjectId);
  const subjects = useMembers(subjectIds);
  if (!useAreMembersLoaded(subjectIds)) return { status: 'loading', tasks: [], refresh };

  const tasks = [
    ...groups.flatMap((group) => listNominationTasks(group, today)),
    ...dueReviews.map((review, index) => toReviewTask(review, subjects[index], today)),
  ];
  return { status, tasks: isPartial ? [...tasks, ALL_REVIEWS_TASK] : tasks, refresh };
}
