import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session-context';
import { getImportMappingContract, type SavedMapping } from '@/domain/roster/saved-mapping';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';

/** Null until it has loaded, and when the organisation has none. */
export function useSavedMapping(): SavedMapping | null {
  const session = useSession();
  const { data } = useQuery({
    queryKey: ['import-mapping'],
    queryFn: () => callFunction(session, getImportMappingContract, null),
    enabled: useIsOnline(),
    // One read for each visit, so that the columns do not change while the admin checks them.
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? null;
}
