import { getForkId } from './item-forks';
import { isBlankItem, isDuplicateItem, type AgendaItem } from './note';

interface AgendaVersions<Item extends AgendaItem> {
  base: readonly AgendaItem[];
  local: readonly Item[];
  remote: readonly AgendaItem[];
}

export function getItemIds(items: readonly AgendaItem[]): Set<string> {
  return new Set(items.map(({ id }) => id));
}

/**
 * Gives an item of `base` and `local` the id under which `remote` has added it: as the fork of an earlier
 * merge, or as a new item with equal text and owner. The merge can then match by id alone.
 */
export function alignAgendaIds<Item extends AgendaItem>({
  base,
  local,
  remote,
}: AgendaVersions<Item>): AgendaVersions<Item> {
  const [baseIds, localIds, remoteIds] = [getItemIds(base), getItemIds(local), getItemIds(remote)];
  const unmatchedItems = new Set(remote.filter(({ id }) => !baseIds.has(id) && !localIds.has(id)));
  const remoteIdsByLocalId = new Map<string, string>();

  function matchItem({ id }: AgendaItem, isMatch: (remoteItem: AgendaItem) => boolean): void {
    const remoteItem = remoteIdsByLocalId.has(id) ? undefined : [...unmatchedItems].find(isMatch);
    if (!remoteItem) return;
    unmatchedItems.delete(remoteItem);
    remoteIdsByLocalId.set(id, remoteItem.id);
  }

  function replaceId<AnyItem extends AgendaItem>(item: AnyItem): AnyItem {
    const id = remoteIdsByLocalId.get(item.id);
    return id ? { ...item, id } : item;
  }

  if (unmatchedItems.size === 0) return { base, local, remote };

  for (const item of [...local, ...base]) {
    const forkId = getForkId(item);
    matchItem(item, ({ id }) => id === forkId);
  }
  for (const item of local) {
    const isNew = !baseIds.has(item.id) && !remoteIds.has(item.id);
    if (isNew && !isBlankItem(item)) matchItem(item, (remoteItem) => isDuplicateItem(item, remoteItem));
  }
  return { base: base.map(replaceId), local: local.map(replaceId), remote };
}
