import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/session-context';
import type { OutboxItem, OutboxOperation } from '@/lib/outbox/outbox-operation';

/** Returns the pending and refused items of one operation, oldest first. */
export function useQueuedItems<Payload>(operation: OutboxOperation<Payload>): OutboxItem<Payload>[] {
  return useStore(
    useSession().outbox.store,
    useShallow(({ items }) => items.filter(({ kind }) => kind === operation.kind) as OutboxItem<Payload>[]),
  );
}

/** Also includes recently delivered items, so that an optimistic row stays until the listener has it. */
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
