import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import type { Assignment } from '@/domain/reviews/assignment';
import { isStillAssigned } from '@/domain/reviews/pooled-assignment';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createReviewerAssignmentsQuery } from '@/lib/reviews/review-queries';

/** The named and pooled reviews that the member writes in `cycles`. */
export function useOwnAssignments(
  cycles: readonly Cycle[],
): Pick<LiveQueryResult<Assignment>, 'status' | 'items' | 'refresh'> {
  const session = useSession();
  const cycleIds = cycles.map(({ id }) => id);
  const pooledCycleIds = cycles.flatMap(({ id, settings }) => (hasPools(settings) ? id : []));
  const named = useLiveQuery(cycleIds.length > 0 ? createReviewerAssignmentsQuery(session, cycleIds) : null);
  const pooled = useLiveQuery(
    pooledCycleIds.length > 0 ? createReviewerAssignmentsQuery(session, pooledCycleIds, true) : null,
  );

  return {
    status: named.status === 'ready' ? pooled.status : named.status,
    items: [...named.items, ...pooled.items.filter(isStillAssigned)],
    async refresh() {
      await Promise.all([named.refresh(), pooled.refresh()]);
    },
  };
}
