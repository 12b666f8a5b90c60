import { useEffect, useState } from 'react';

import { useSession } from '@/context/session-context';
import { getAnalyticsContract, type Analytics, type AnalyticsScope } from '@/domain/analytics/analytics';
import { useToday } from '@/hooks/dates/use-now';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { createAnalyticsStorageKey, type StoredAnalytics } from '@/lib/analytics/analytics-queries';
import { callFunction } from '@/lib/callables/call-function';

import { useAnalyticsVersion } from './use-analytics-version';
import { useThrottledQuery } from './use-throttled-query';

const RETRY_INTERVAL_MS = 15_000;
/** How long figures count as live while their update is in flight, so that the badge does not flicker. */
const UPDATE_GRACE_MS = 3000;

export interface AnalyticsResult {
  /** The last figures that this device received, or undefined if there are none. */
  stored: StoredAnalytics | undefined;
  /** True only when `stored` was fetched while this screen was open and no update is overdue. */
  isLive: boolean;
  hasFailed: boolean;
  refresh(): Promise<unknown>;
}

/** Returns true while `isCurrent`, and for a grace period after it, unless `scope` changes. */
function useHasFetchedScope(scope: AnalyticsScope, isCurrent: boolean): boolean {
  const [fetchedScope, setFetchedScope] = useState<AnalyticsScope | null>(null);
  if (isCurrent && fetchedScope !== scope) setFetchedScope(scope);

  useEffect(() => {
    if (isCurrent) return;
    const timer = setTimeout(() => setFetchedScope(null), UPDATE_GRACE_MS);
    return () => clearTimeout(timer);
  }, [isCurrent]);

  return fetchedScope === scope;
}

export function useAnalytics(scope: AnalyticsScope): AnalyticsResult {
  const session = useSession();
  const isOnline = useIsOnline();
  const today = useToday();
  const storageKey = createAnalyticsStorageKey(scope);
  const stored = useStoredValue(storageKey);

  const { errorUpdatedAt, dataUpdatedAt, isSuccess, isFetching, refetch } = useThrottledQuery<Analytics>(
    useAnalyticsVersion(scope),
    {
      queryKey: ['analytics', scope],
      async queryFn({ signal }) {
        const analytics = await callFunction(session, getAnalyticsContract, { scope });
        // An aborted request may be older than the stored figures, or may have outlasted the member's role.
        if (!signal.aborted) {
          session.storage
            .write(storageKey, { analytics, fetchedAt: Date.now() })
            .catch(session.crashReporter.reportError);
        }
        return analytics;
      },
      enabled: isOnline,
      // The device's clock can pass midnight before the server's does.
      refetchInterval: ({ state: { error, data } }) =>
        error || (data && data.window.endDate < today) ? RETRY_INTERVAL_MS : false,
    },
  );

  const hasFetchedScope = useHasFetchedScope(scope, isOnline && isSuccess && !isFetching);
  const hasFailed = errorUpdatedAt > dataUpdatedAt;

  return { stored, isLive: isOnline && hasFetchedScope && !hasFailed, hasFailed, refresh: refetch };
}
