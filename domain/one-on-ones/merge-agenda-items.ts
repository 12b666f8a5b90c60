import { alignAgendaIds, getForkId, getItemIds } from './align-agenda-ids';
import { mergeAgendaOrder } from './merge-agenda-order';
import { isSameItem, type AgendaItem } from './note';

/** Returns the side that changed. If both did, the greater value wins, whichever side is `local`. */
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

/**
 * Merges two agendas that both derive from `base`. Items match by id, then by equal text.
 * When both sides changed an item's text, the remote text keeps the id and the local text becomes a fork.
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

  function createForkId({ id, text }: AgendaItem): string {
    let forkId = getForkId({ id, text });
    while (usedIds.has(forkId)) forkId = getForkId({ id: forkId, text });
    usedIds.add(forkId);
    return forkId;
  }

  function mergeItem(id: string): (Item | AgendaItem)[] {
    const [baseItem, localItem, remoteItem] = [baseItems.get(id), localItems.get(id), remoteItems.get(id)];
    if (!localItem || !remoteItem) {
      // One side added the item, or the other deleted it, which yields to any concurrent change.
      const item = localItem ?? remoteItem;
      return item && !(baseItem && isSameItem(baseItem, item)) ? [item] : [];
    }

    const fields = {
      authorId: remoteItem.authorId,
      done: mergeValues(baseItem?.done, localItem.done, remoteItem.done),
      ownerId: mergeValues(baseItem?.ownerId, localItem.ownerId, remoteItem.ownerId),
    };
    const isOneSided = localItem.text === baseItem?.text || remoteItem.text === baseItem?.text;
    if (isOneSided || localItem.text.trim() === remoteItem.text.trim()) {
      return [
        { ...localItem, ...fields, text: mergeValues(baseItem?.text, localItem.text, remoteItem.text) },
      ];
    }

    const original = { ...remoteItem, ...fields };
    const fork = { ...localItem, ...fields, id: createForkId(localItem) };
    return original.text < fork.text ? [original, fork] : [fork, original];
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
