import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/session-context';
import { applyLatestRatings } from '@/domain/calibration/calibration';
import { getCalibrationContract, type CalibrationRow } from '@/domain/calibration/calibration-contracts';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';
import { createLatestRatingsQuery } from '@/lib/results/result-queries';

/** Fetches every row in one call, then follows all admins' moves through one small listener. */
export function useCalibration(cycleId: string): UseQueryResult<CalibrationRow[]> {
  const session = useSession();
  const queryClient = useQueryClient();
  const { items: latestRatings } = useLiveQuery(createLatestRatingsQuery(session, cycleId));
  const result = useQuery({
    queryKey: ['calibration', cycleId],
    queryFn: () => callFunction(session, getCalibrationContract, { cycleId }),
    enabled: useIsOnline(),
  });

  // The moves go into the cached rows, so that they remain after later ones displace them from the listener.
  const { data: rows } = result;
  useEffect(() => {
    if (rows) queryClient.setQueryData(['calibration', cycleId], applyLatestRatings(rows, latestRatings));
  }, [queryClient, cycleId, rows, latestRatings]);

  return result;
}
