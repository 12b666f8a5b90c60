import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { compareByKind, type Assignment } from '@/domain/reviews/assignment';
import { useOpenCycles } from '@/hooks/cycles/use-member-cycles';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { createReviewerAssignmentsQuery } from '@/lib/reviews/review-queries';

export interface CycleAssignments {
  id: string;
  cycle: Cycle;
  assignments: Assignment[];
}

interface OpenReviews {
  status: LiveQueryStatus;
  /** The open cycles in which the member has assignments, soonest due first. */
  groups: CycleAssignments[];
  refresh(): Promise<void>;
}

function compareAssignments(first: Assignment, second: Assignment): number {
  return (
    Number(first.status === 'submitted') - Number(second.status === 'submitted') ||
    compareByKind(first, second)
  );
}

export function useOpenReviews(): OpenReviews {
  const session = useSession();
  const cycles = useOpenCycles();
  const cycleIds = cycles.items.map(({ id }) => id);
  const assignments = useLiveQuery(
    cycleIds.length > 0 ? createReviewerAssignmentsQuery(session, cycleIds) : null,
  );

  return {
    status: cycles.status === 'ready' ? assignments.status : cycles.status,
    groups: cycles.items
      .map((cycle) => ({
        id: cycle.id,
        cycle,
        assignments: assignments.items.filter(({ cycleId }) => cycleId === cycle.id).sort(compareAssignments),
      }))
      .filter((group) => group.assignments.length > 0),
    async refresh() {
      await Promise.all([cycles.refresh(), assignments.refresh()]);
    },
  };
}
