import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { useClosedCycles } from '@/hooks/cycles/use-member-cycles';
import { useLiveDocument, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createLatestReportReviewQuery } from '@/lib/reviews/review-queries';

type LastCycleResult = Pick<LiveQueryResult<Cycle>, 'status' | 'refresh'> & { cycle: Cycle | undefined };

/** The most recent closed cycle in which the report was reviewed. */
export function useLastCycle(reportId: string): LastCycleResult {
  const session = useSession();
  const cycles = useClosedCycles();
  const cycleIds = cycles.items.map(({ id }) => id);
  const review = useLiveDocument(
    cycleIds.length > 0 ? createLatestReportReviewQuery(session, reportId, cycleIds) : null,
  );

  return {
    status: cycles.status === 'ready' ? review.status : cycles.status,
    cycle: cycles.items.find(({ id }) => id === review.document?.cycleId),
    async refresh() {
      await Promise.all([cycles.refresh(), review.refresh()]);
    },
  };
}
