import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getCycleResultsContract } from '@/domain/results/results-contracts';
import type { CycleResults } from '@/domain/cycles/cycle-results';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';

const STALE_TIME_MS = 20_000;

/** The server reads every submitted review, so the results of a closed cycle are fetched only once. */
export function useCycleResults(cycle: Cycle): UseQueryResult<CycleResults> {
  const session = useSession();
  return useQuery({
    queryKey: ['cycle-results', cycle.id, cycle.status],
    queryFn: () => callFunction(session, getCycleResultsContract, { cycleId: cycle.id }),
    enabled: useIsOnline(),
    staleTime: cycle.status === 'closed' ? Infinity : STALE_TIME_MS,
  });
}
