import { alignAgendaIds, getItemIds } from './align-agenda-ids';
import { getUnusedForkId } from './item-forks';
import { mergeAgendaOrder } from './merge-agenda-order';
import { isSameItem, type AgendaItem } from './note';

/** Returns the side that changed. If both did, returns the greater value, whichever side is `local`. */
export function mergeValues<Value extends string | boolean | null>(
  base: Value | undefined,
  local: Value,
  remote: Value,
): Value {
  if (local === base) return remote;
  if (remote === base) return local;
  return String(local ?? '') > String(remote ?? '') ? local : remote;
}

function indexById<Item extends AgendaItem>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

// Without the id, which depends on the side that reaches the server first.
function getSortKey({ text, done, ownerId }: AgendaItem): string {
  return [text, done, ownerId].join('\n');
}

/** Returns whether `item` was given an owner since `base` whom `other` does not have. */
function isNewlyAssigned(base: AgendaItem | undefined, item: AgendaItem, other: AgendaItem): boolean {
  return item.ownerId !== null && item.ownerId !== base?.ownerId && item.ownerId !== other.ownerId;
}

/** Returns `item` with the merged owner and tick. A new owner takes precedence over any change in `other`. */
function mergeState<Item extends AgendaItem>(
  base: AgendaItem | undefined,
  item: Item,
  other: AgendaItem,
): Item {
  const done = mergeValues(base?.done, item.done, other.done);
  if (isNewlyAssigned(base, item, other)) return { ...item, done: done && item.done };
  if (isNewlyAssigned(base, other, item))
    return { ...item, ownerId: other.ownerId, done: done && other.done };
  return { ...item, ownerId: mergeValues(base?.ownerId, item.ownerId, other.ownerId), done };
}

/** Returns `item` with the merged text and its editor, or unchanged when both sides rewrote the text. */
function mergeText<Item extends AgendaItem>(
  base: AgendaItem | undefined,
  item: Item,
  other: AgendaItem,
): Item {
  const isRewrittenByOther = item.text === base?.text && other.text !== base.text;
  return isRewrittenByOther ? { ...item, text: other.text, editorId: other.editorId } : item;
}

/**
 * Merges two agendas that both derive from `base`. Items match by id, then by equal text and owner.
 * When both sides changed an item's text, or gave it different owners, the remote version keeps the id and
 * the local one becomes a fork.
 * A result item that continues a local item keeps that item's extra properties.
 */
export function mergeAgendaItems<Item extends AgendaItem>(
  base: readonly AgendaItem[],
  local: readonly Item[],
  remote: readonly AgendaItem[],
): (Item | AgendaItem)[] {
  const aligned = alignAgendaIds({ base, local, remote });
  const [baseItems, localItems, remoteItems] = [
    indexById(aligned.base),
    indexById(aligned.local),
    indexById(remote),
  ];
  const usedIds = getItemIds([...aligned.base, ...aligned.local, ...remote]);

  function mergeItem(id: string): (Item | AgendaItem)[] {
    const [baseItem, localItem, remoteItem] = [baseItems.get(id), localItems.get(id), remoteItems.get(id)];
    if (!localItem || !remoteItem) {
      // One side added the item, or the other deleted it, and a concurrent change overrides a deletion.
      const item = localItem ?? remoteItem;
      return item && !(baseItem && isSameItem(baseItem, item)) ? [item] : [];
    }

    const original = mergeText(baseItem, mergeState(baseItem, remoteItem, localItem), localItem);
    const localVersion = mergeText(baseItem, mergeState(baseItem, localItem, remoteItem), remoteItem);
    if (original.text.trim() === localVersion.text.trim() && original.ownerId === localVersion.ownerId) {
      return [
        { ...localItem, ...original, text: mergeValues(baseItem?.text, localItem.text, remoteItem.text) },
      ];
    }

    const fork = { ...localVersion, id: getUnusedForkId(localItem, usedIds) };
    usedIds.add(fork.id);
    return getSortKey(original) < getSortKey(fork) ? [original, fork] : [fork, original];
  }

  const ids = new Set([...localItems.keys(), ...remoteItems.keys()]);
  const mergedItemsById = new Map([...ids].map((id) => [id, mergeItem(id)]));
  const getMergedItems = (id: string): (Item | AgendaItem)[] => mergedItemsById.get(id) ?? [];
  const listKeptIds = (items: Map<string, AgendaItem>): string[] =>
    [...items.keys()].filter((id) => getMergedItems(id).length > 0);

  return mergeAgendaOrder(
    { base: listKeptIds(baseItems), local: listKeptIds(localItems), remote: listKeptIds(remoteItems) },
    (id) => getMergedItems(id).map(getSortKey).join('\n'),
  ).flatMap(getMergedItems);
}
