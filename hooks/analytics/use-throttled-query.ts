import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export const MIN_FETCH_INTERVAL_MS = 1000;

/**
 * Fetches again when `version` changes: one request at a time, with a minimum interval between requests.
 * A change during a request or the interval is fetched afterwards, so the last change is never missed.
 * The first request waits for a `version` that is not null, because it would otherwise be repeated.
 */
export function useThrottledQuery<Data>(
  version: string | null,
  options: UseQueryOptions<Data>,
): UseQueryResult<Data> {
  const [request, setRequest] = useState(() => ({ version, startTime: version === null ? 0 : Date.now() }));
  const result = useQuery({
    ...options,
    queryKey: [...options.queryKey, request.version],
    enabled: request.version !== null && options.enabled,
    gcTime: 0,
  });
  const { isFetching } = result;

  useEffect(() => {
    if (isFetching || version === null || version === request.version) return;
    const timer = setTimeout(
      () => setRequest({ version, startTime: Date.now() }),
      // A timer's delay is a 32-bit integer, so a large negative value can wrap to a positive one.
      Math.max(0, request.startTime + MIN_FETCH_INTERVAL_MS - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [isFetching, request, version]);

  return result;
}
