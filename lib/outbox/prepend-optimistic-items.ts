import type { Identified } from '@/lib/live-queries/live-query';

/** Puts the `optimisticItems` (oldest first) that the server has not listed yet above its newest-first list. */
export function prependOptimisticItems<Item extends Identified>(
  serverItems: readonly Item[],
  optimisticItems: readonly Item[],
): readonly Item[] {
  const serverIds = new Set(serverItems.map(({ id }) => id));
  const unlistedItems = optimisticItems.filter(({ id }) => !serverIds.has(id));
  return unlistedItems.length === 0 ? serverItems : [...unlistedItems.reverse(), ...serverItems];
}
