import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export const MIN_FETCH_INTERVAL_MS = 1000;

/**
 * Fetches again when `version` changes: one request at a time, with a minimum interval between requests.
 * A change during a request or the interval is fetched afterwards, so the last change is never missed.
 */
export function useThrottledQuery<Data>(
  version: string,
  options: UseQueryOptions<Data>,
): UseQueryResult<Data> {
  const [request, setRequest] = useState(() => ({ version, startTime: Date.now() }));
  const result = useQuery({ ...options, queryKey: [...options.queryKey, request.version], gcTime: 0 });
  const { isFetching } = result;

  useEffect(() => {
    if (isFetching || version === request.version) return;
    const timer = setTimeout(
      () => setRequest({ version, startTime: Date.now() }),
      request.startTime + MIN_FETCH_INTERVAL_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [isFetching, request, version]);

  return result;
}
