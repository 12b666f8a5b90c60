import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/session-context';
import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';

import type { LiveListResult } from './use-live-query';

function listIds(items: readonly Identified[]): string[] {
  return items.map(({ id }) => id);
}

/** Returns only each item's id, so that a change within an item does not render the list. Rows call `useLiveItem`. */
export function useLiveItemIds(liveQuery: LiveQuery<Identified>): LiveListResult<Identified> {
  const { subscribe, getState, loadMore, refresh } = useSession().liveQueries.getObserver(liveQuery);
  const selectIds = useShallow(listIds);
  const ids = useSyncExternalStore(subscribe, () => selectIds(getState().items));
  const status = useSyncExternalStore(subscribe, () => getState().status);
  const hasMore = useSyncExternalStore(subscribe, () => getState().hasMore);
  return { items: ids.map((id) => ({ id })), status, hasMore, loadMore, refresh };
}

/** Renders again only when the item with `id` changes. */
export function useLiveItem<Item extends Identified>(
  liveQuery: LiveQuery<Item>,
  id: string,
): Item | undefined {
  const { subscribe, getState } = useSession().liveQueries.getObserver(liveQuery);
  return useSyncExternalStore(subscribe, () => getState().items.find((item) => item.id === id));
}
