import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { CycleProgress } from '@/domain/cycles/cycle-results';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { fetchCycleProgress, fetchReviewerLoad } from '@/lib/cycles/cycle-queries';

// Firestore has no listener for a count.
const PROGRESS_REFRESH_INTERVAL_MS = 20_000;

export function useCycleProgress(cycle: Cycle): UseQueryResult<CycleProgress> {
  const session = useSession();
  return useQuery({
    queryKey: ['cycle-progress', cycle.id, cycle.updatedAt],
    queryFn: () => fetchCycleProgress(session, cycle.id),
    enabled: useIsOnline(),
    placeholderData: (previousProgress) => previousProgress,
    refetchInterval: cycle.status === 'open' && PROGRESS_REFRESH_INTERVAL_MS,
  });
}

/** Returns the number of assignments that the reviewer has in the cycle, once it is known. */
export function useReviewerLoad(cycle: Cycle, reviewerId: string): number | undefined {
  const session = useSession();
  return useQuery({
    queryKey: ['reviewer-load', cycle.id, cycle.updatedAt, reviewerId],
    queryFn: () => fetchReviewerLoad(session, cycle.id, reviewerId),
    enabled: useIsOnline(),
    staleTime: PROGRESS_REFRESH_INTERVAL_MS,
  }).data;
}
