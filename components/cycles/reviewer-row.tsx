import type { ReactElement } from 'react';

import { openPerson } from '@/components/directory/member-avatar';
import { MemberRow } from '@/components/directory/member-row';
import { StatusLine } from '@/components/reviews/status-badge';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import { ASSIGNMENT_KIND_LABELS, type Assignment } from '@/domain/reviews/assignment';
import { getDisplayStatus } from '@/domain/reviews/assignment-status';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';

interface ReviewerRowProps {
  assignment: Assignment;
  cycle: Cycle;
  /** For a list with several subjects. */
  namesSubject?: boolean;
  /** Defaults to opening the reviewer's page. */
  onPress?: () => void;
}

/** An assignment as an admin sees it: who writes it, and how far they are. */
export function ReviewerRow({
  assignment,
  cycle,
  namesSubject = false,
  onPress,
}: ReviewerRowProps): ReactElement {
  const reviewer = useMember(assignment.reviewerId);
  const subject = useMember(assignment.subjectId);
  const status = getDisplayStatus(assignment, cycle, useToday());
  const kindLabel = ASSIGNMENT_KIND_LABELS[assignment.kind];
  const description = assignment.kind === 'self' ? kindLabel : `${kindLabel} of ${subject.name}`;

  return (
    <MemberRow
      member={reviewer}
      subtitle={namesSubject ? description : undefined}
      chevron={!!onPress}
      onPress={onPress ?? (() => openPerson(reviewer.id))}
    >
      <StatusLine status={status} caption={namesSubject ? undefined : kindLabel} />
      {reviewer.status === 'deactivated' && status !== 'submitted' && (
        <Text variant="captionStrong" tone="warning">
          Deactivated
        </Text>
      )}
    </MemberRow>
  );
}
