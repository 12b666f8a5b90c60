import { useSession } from '@/context/session-context';
import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import type { Assignment } from '@/domain/reviews/assignment';
import { isStillAssigned } from '@/domain/reviews/pooled-assignment';
import {
  usePreviewedQuery,
  type ListExtent,
  type PreviewedResult,
} from '@/hooks/live-queries/use-previewed-query';
import type { LiveQuery } from '@/lib/live-queries/live-query';
import { createReviewerAssignmentsQuery } from '@/lib/reviews/review-queries';

type AssignmentList = Pick<PreviewedResult<Assignment>, 'status' | 'items' | 'isPartial' | 'refresh'>;

/** Submitted assignments sort last, so a list that has reached one holds all the others. */
function omitsUnsubmitted({ items, isPartial }: AssignmentList): boolean {
  return isPartial && items.every(({ status }) => status !== 'submitted');
}

/** The named and pooled reviews that the member writes. `isPartial` means that unsubmitted ones may be missing. */
export function useOwnAssignments(
  cycleIds: readonly string[],
  extent: ListExtent = 'complete',
): AssignmentList {
  const session = useSession();
  const createQuery = (isPooled: boolean): LiveQuery<Assignment> | null =>
    cycleIds.length > 0 ? createReviewerAssignmentsQuery(session, cycleIds, isPooled) : null;
  const named = usePreviewedQuery(createQuery(false), HOME_READ_LIMITS.namedAssignments, extent);
  const pooled = usePreviewedQuery(createQuery(true), HOME_READ_LIMITS.pooledAssignments, extent);

  return {
    status: named.status === 'ready' ? pooled.status : named.status,
    items: [...named.items, ...pooled.items.filter(isStillAssigned)],
    isPartial: [named, pooled].some(omitsUnsubmitted),
    async refresh() {
      await Promise.all([named.refresh(), pooled.refresh()]);
    },
  };
}
