import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { ExpandableList } from '@/components/ui/expandable-list';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { useSession } from '@/context/session-context';
import { ASSIGNMENT_KIND_LABELS, compareByKind, type Assignment } from '@/domain/reviews/assignment';
import { formatCount } from '@/domain/text/format-count';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createAllOpenCyclesQuery, createNamedAssignmentsQuery } from '@/lib/results/result-queries';

function AssignmentRow({
  assignment,
  cycleName,
}: {
  assignment: Assignment;
  cycleName: string;
}): ReactElement {
  return (
    <MemberRow
      member={useMember(assignment.subjectId)}
      subtitle={`${ASSIGNMENT_KIND_LABELS[assignment.kind]} · ${cycleName}`}
    />
  );
}

/** The named reviews that a member has yet to submit in open cycles. For admins. */
export function UnfinishedReviews({ reviewerId }: { reviewerId: string }): ReactElement | null {
  const session = useSession();
  const cycles = useLiveQuery(createAllOpenCyclesQuery(session));
  const cycleNames = new Map(cycles.items.map(({ id, name }) => [id, name]));
  const assignments = useLiveQuery(
    cycleNames.size > 0 ? createNamedAssignmentsQuery(session, reviewerId, [...cycleNames.keys()]) : null,
  );
  const unsubmittedAssignments = assignments.items
    .filter(({ status }) => status !== 'submitted')
    .sort(compareByKind);

  if ([cycles.status, assignments.status].includes('unavailable')) {
    return <Notice tone="warning" message="We couldn’t check for unfinished reviews." />;
  }
  if (unsubmittedAssignments.length === 0) return null;
  return (
    <>
      <SectionHeader
        compact
        title={formatCount(unsubmittedAssignments.length, 'unfinished review')}
        subtitle="A deactivated member can’t submit these."
      />
      <ExpandableList
        items={unsubmittedAssignments}
        renderItem={(assignment) => (
          <AssignmentRow
            key={assignment.id}
            assignment={assignment}
            cycleName={cycleNames.get(assignment.cycleId) ?? ''}
          />
        )}
      />
    </>
  );
}
