import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { SectionHeader } from '@/components/ui/section-header';
import type { Cycle } from '@/domain/cycles/cycle';
import { compareByKind } from '@/domain/reviews/assignment';
import { useOwnAssignments } from '@/hooks/reviews/use-own-assignments';

import { AssignmentRow } from './assignment-row';

export function AssignedReviews({ cycle }: { cycle: Cycle }): ReactElement | null {
  const { items: assignments } = useOwnAssignments([cycle.id]);
  if (assignments.length === 0) return null;

  return (
    <>
      <SectionHeader title="Reviews assigned to you" />
      <ListGroup>
        {[...assignments].sort(compareByKind).map((assignment) => (
          <AssignmentRow key={assignment.id} assignment={assignment} cycle={cycle} />
        ))}
      </ListGroup>
    </>
  );
}
