import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/session-context';
import type { OutboxItem, OutboxOperation } from '@/lib/outbox/outbox-operation';
import type { OutboxState } from '@/stores/outbox';

/** Returns one operation's items, oldest first. Recently delivered ones are included, so that an optimistic row stays until the listener has it. */
export function useOptimisticItems<Payload>(operation: OutboxOperation<Payload>): OutboxItem<Payload>[] {
  return useStore(
    useSession().outbox.store,
    useShallow(
      ({ items, deliveredItems }) =>
        [...deliveredItems, ...items].filter(({ kind }) => kind === operation.kind) as OutboxItem<Payload>[],
    ),
  );
}

/** Returns the item with `id` while it is pending or refused. */
export function useQueuedItem(id: string): OutboxItem | undefined {
  return useStore(useSession().outbox.store, ({ items }) => items.find((item) => item.id === id));
}

/** Returns the item with `id` while it is pending, refused or recently delivered. */
export function useOptimisticItem<Payload>(
  operation: OutboxOperation<Payload>,
  id: string,
): OutboxItem<Payload> | undefined {
  return useStore(
    useSession().outbox.store,
    ({ items, deliveredItems }) =>
      [...items, ...deliveredItems].find((item) => item.id === id && item.kind === operation.kind) as
        OutboxItem<Payload> | undefined,
  );
}

/** Undefined unless the item is pending and may have reached the server. */
export function useAttemptStatus(id: string): OutboxState['attemptStatusById'][string] {
  return useStore(useSession().outbox.store, ({ attemptStatusById }) => attemptStatusById[id]);
}

/** Counts the items among `ids` that can be sent again. An edit draft changes that without changing the outbox. */
export function useRetryableCount(ids: readonly string[]): number {
  const { outbox, storage } = useSession();
  return useSyncExternalStore(storage.subscribe, () => ids.filter((id) => outbox.canRetry(id)).length);
}
