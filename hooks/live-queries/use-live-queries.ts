import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/session-context';
import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';
import type { LiveQueryObserver } from '@/lib/live-queries/live-query-observer';

import type { LiveQueryResult } from './use-live-query';

/** `useLiveQuery` for a list of queries whose length can change. */
export function useLiveQueries<Item extends Identified>(
  queries: readonly LiveQuery<Item>[],
): LiveQueryResult<Item>[] {
  const { liveQueries } = useSession();
  const selectObservers = useShallow((list: typeof queries) =>
    list.map((query) => liveQueries.getObserver(query)),
  );
  const selectStates = useShallow((list: LiveQueryObserver<Item>[]) =>
    list.map((observer) => observer.getState()),
  );
  const observers = selectObservers(queries);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = observers.map((observer) => observer.subscribe(onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [observers],
  );
  const states = useSyncExternalStore(subscribe, () => selectStates(observers));
  return observers.map(({ getState, loadMore, refresh }, index) => ({
    ...(states[index] ?? getState()),
    loadMore,
    refresh,
  }));
}
