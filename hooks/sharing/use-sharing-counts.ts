import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { fetchSharingCounts, type SharingCounts } from '@/lib/results/result-queries';

// Firestore has no listener for a count.
const REFRESH_INTERVAL_MS = 20_000;

/** The counts are fetched again whenever `version` changes. */
export function useSharingCounts(cycle: Cycle, version = ''): UseQueryResult<SharingCounts> {
  const session = useSession();
  return useQuery({
    queryKey: ['sharing-counts', cycle.id, cycle.updatedAt, version],
    queryFn: () => fetchSharingCounts(session, cycle.id),
    enabled: useIsOnline(),
    placeholderData: (previousCounts) => previousCounts,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
