import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { CycleResults } from '@/domain/cycles/cycle-results';
import { getCycleResultsContract } from '@/domain/results/results-contracts';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';

const STALE_TIME_MS = 20_000;

/** The server reads every submitted review, so results that can no longer change are fetched only once. */
export function useCycleResults({
  id,
  status,
  resultsStage,
  updatedAt,
}: Cycle): UseQueryResult<CycleResults> {
  const session = useSession();
  return useQuery({
    queryKey: ['cycle-results', id, updatedAt],
    queryFn: () => callFunction(session, getCycleResultsContract, { cycleId: id }),
    enabled: useIsOnline(),
    staleTime: status === 'closed' && resultsStage === 'released' ? Infinity : STALE_TIME_MS,
  });
}
