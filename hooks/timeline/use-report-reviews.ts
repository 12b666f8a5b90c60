import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { Assignment } from '@/domain/reviews/assignment';
import { useOpenCycles } from '@/hooks/cycles/use-member-cycles';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { createReportAssignmentsQuery } from '@/lib/timeline/timeline-queries';

interface ReportReviews {
  status: LiveQueryStatus;
  reviews: { cycle: Cycle; assignment: Assignment }[];
}

/** A report's self and manager reviews in the open cycles, soonest due first. */
export function useReportReviews(reportId: string): ReportReviews {
  const session = useSession();
  const cycles = useOpenCycles();
  const cycleIds = cycles.items.map(({ id }) => id);
  const hasCycles = cycleIds.length > 0;
  const self = useLiveQuery(
    hasCycles ? createReportAssignmentsQuery(session, reportId, 'self', cycleIds) : null,
  );
  const manager = useLiveQuery(
    hasCycles ? createReportAssignmentsQuery(session, reportId, 'manager', cycleIds) : null,
  );

  return {
    status: [cycles, self, manager].find(({ status }) => status !== 'ready')?.status ?? 'ready',
    reviews: cycles.items.flatMap((cycle) =>
      [...self.items, ...manager.items]
        .filter(({ cycleId }) => cycleId === cycle.id)
        .map((assignment) => ({ cycle, assignment })),
    ),
  };
}
