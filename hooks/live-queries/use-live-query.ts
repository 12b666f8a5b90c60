import { useSyncExternalStore } from 'react';

import { useSession } from '@/context/session-context';
import type { Identified, LiveQuery, LiveQueryState, LiveQueryStatus } from '@/lib/live-queries/live-query';

export interface LiveQueryResult<Item> extends LiveQueryState<Item> {
  loadMore(): void;
  refresh(): Promise<void>;
}

export type LiveListResult<Item> = Omit<LiveQueryResult<Item>, 'isSynced'>;

export interface LiveDocumentResult<Item> {
  status: LiveQueryStatus;
  document: Item | undefined;
  isSynced: boolean;
  refresh(): Promise<void>;
}

const DISABLED_STATE: LiveQueryState<never> = { status: 'ready', items: [], isSynced: true, hasMore: false };

const DISABLED_OBSERVER = {
  subscribe: () => () => undefined,
  getState: () => DISABLED_STATE,
  loadMore: () => undefined,
  refresh: () => Promise.resolve(),
};

/** Returns the stored copy on the first render, then live results. A null `liveQuery` yields no items. */
export function useLiveQuery<Item extends Identified>(
  liveQuery: LiveQuery<Item> | null,
): LiveQueryResult<Item> {
  const { liveQueries } = useSession();
  const observer = liveQuery ? liveQueries.getObserver(liveQuery) : DISABLED_OBSERVER;
  const state = useSyncExternalStore<LiveQueryState<Item>>(observer.subscribe, observer.getState);
  return { ...state, loadMore: observer.loadMore, refresh: observer.refresh };
}

export function useLiveDocument<Item extends Identified>(
  liveQuery: LiveQuery<Item> | null,
): LiveDocumentResult<Item> {
  const { status, items, isSynced, refresh } = useLiveQuery(liveQuery);
  return { status, document: items[0], isSynced, refresh };
}
