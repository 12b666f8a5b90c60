import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { ListRow } from '@/components/ui/list-row';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import { ASSIGNMENT_KIND_LABELS } from '@/domain/reviews/assignment';
import { describeDueDate, getDisplayStatus } from '@/domain/reviews/assignment-status';
import { getReviewTitle } from '@/domain/reviews/describe-review';
import { isPooledKind } from '@/domain/reviews/review-visibility';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import type { Review } from '@/hooks/reviews/use-review';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';

import { StatusLine } from './status-badge';

/** One of the member's own assignments. It opens the review. */
export function AssignmentRow({ assignment, cycle }: Review): ReactElement {
  const subject = useMember(assignment.subjectId);
  const today = useToday();
  const hasDraft = useStoredValue(getReviewDraftKey(assignment.id)) !== undefined;
  // The change to `draft` may still be in the outbox.
  const status = hasDraft && assignment.status === 'not_started' ? 'draft' : assignment.status;
  const dueDate = getDueDate(cycle, assignment.kind);
  const details = [
    assignment.kind !== 'self' && ASSIGNMENT_KIND_LABELS[assignment.kind],
    isPooledKind(assignment.kind, cycle.settings) && 'Anonymous',
    cycle.status === 'open' &&
      status !== 'submitted' &&
      dueDate !== cycle.dueDate &&
      describeDueDate(dueDate, today),
    subject.status === 'deactivated' && 'Deactivated',
  ];

  return (
    <ListRow
      title={getReviewTitle(assignment.kind, subject)}
      leading={<MemberAvatar member={subject} size={40} />}
      onPress={() => router.navigate(`/reviews/${assignment.id}`)}
    >
      <StatusLine
        status={getDisplayStatus({ ...assignment, status }, cycle, today)}
        caption={details.filter(Boolean).join(' · ')}
      />
    </ListRow>
  );
}
