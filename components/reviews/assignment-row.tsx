import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { ListRow } from '@/components/ui/list-row';
import { ASSIGNMENT_KIND_LABELS } from '@/domain/reviews/assignment';
import { getDisplayStatus } from '@/domain/reviews/assignment-status';
import { getReviewTitle } from '@/domain/reviews/describe-review';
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

  return (
    <ListRow
      title={getReviewTitle(assignment.kind, subject)}
      leading={<MemberAvatar member={subject} size={40} />}
      onPress={() => router.navigate(`/reviews/${assignment.id}`)}
    >
      <StatusLine
        status={getDisplayStatus({ status }, cycle, today)}
        caption={assignment.kind === 'self' ? undefined : ASSIGNMENT_KIND_LABELS[assignment.kind]}
      />
    </ListRow>
  );
}
