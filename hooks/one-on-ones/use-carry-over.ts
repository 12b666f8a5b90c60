import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session-context';
import { isCarryOverDue } from '@/domain/one-on-ones/carry-over';
import { carryOverAgendaContract } from '@/domain/one-on-ones/contracts';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { useToday } from '@/hooks/dates/use-now';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';

/** Every save carries open items over. This covers a meeting that has become past since the last save. */
export function useCarryOver(pair: PairOverview | undefined): void {
  const session = useSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const pairId = pair?.id ?? '';

  // After a failure the items stay open where they are, and the next screen that mounts asks again.
  useQuery({
    queryKey: ['carry-over', pairId, today],
    queryFn: () => callFunction(session, carryOverAgendaContract, { pairId }),
    enabled: isOnline && !!pair?.isCurrent && isCarryOverDue(pair.meetings, today),
    staleTime: Infinity,
  });
}
