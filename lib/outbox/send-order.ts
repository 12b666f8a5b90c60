import type { OutboxItem } from './outbox-operation';

export function sortBySequence(items: OutboxItem[]): OutboxItem[] {
  return items.sort((first, second) => first.sequence - second.sequence);
}

/** Returns the pending items that wait for no earlier one. See `OutboxOperation.getDependencyKey`. */
export function listSendableItems(
  items: readonly OutboxItem[],
  getDependencyKey: (item: OutboxItem) => string,
): OutboxItem[] {
  const blockedKeys = new Set<string>();
  return items.filter((item) => {
    const key = getDependencyKey(item);
    const isSendable = item.refusal === null && !blockedKeys.has(key);
    if (item.refusal === null || item.id === key) blockedKeys.add(key);
    return isSendable;
  });
}
