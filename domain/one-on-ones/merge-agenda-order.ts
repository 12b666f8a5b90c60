interface IdOrders {
  base: readonly string[];
  local: readonly string[];
  remote: readonly string[];
}

const START_ANCHOR = '';

function isReordered(ids: readonly string[], base: readonly string[]): boolean {
  const currentIds = ids.filter((id) => base.includes(id));
  return base.filter((id) => ids.includes(id)).some((id, index) => id !== currentIds[index]);
}

/** Groups the ids that are not in `sharedIds` by the shared id that precedes them. */
function groupByAnchor(ids: readonly string[], sharedIds: readonly string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  let anchorId = START_ANCHOR;
  for (const id of ids) {
    if (sharedIds.includes(id)) anchorId = id;
    else groups.set(anchorId, [...(groups.get(anchorId) ?? []), id]);
  }
  return groups;
}

/**
 * Returns every id of `local` and `remote` once. Ties are broken by `getSortKey`, never by side,
 * so the result does not depend on which device reaches the server first.
 */
export function mergeAgendaOrder(
  { base, local, remote }: IdOrders,
  getSortKey: (id: string) => string,
): string[] {
  function sortPair(first: string[], second: string[]): [string[], string[]] {
    const isSorted = first.map(getSortKey).join('\n') <= second.map(getSortKey).join('\n');
    return isSorted ? [first, second] : [second, first];
  }

  function selectSharedOrder(): string[] {
    const localOrder = local.filter((id) => remote.includes(id));
    const remoteOrder = remote.filter((id) => local.includes(id));
    const isLocalReordered = isReordered(localOrder, base);
    if (isLocalReordered === isReordered(remoteOrder, base)) return sortPair(localOrder, remoteOrder)[0];
    return isLocalReordered ? localOrder : remoteOrder;
  }

  const sharedIds = selectSharedOrder();
  const localGroups = groupByAnchor(local, sharedIds);
  const remoteGroups = groupByAnchor(remote, sharedIds);
  const getIdsAfter = (anchorId: string): string[] =>
    sortPair(localGroups.get(anchorId) ?? [], remoteGroups.get(anchorId) ?? []).flat();

  return [...getIdsAfter(START_ANCHOR), ...sharedIds.flatMap((id) => [id, ...getIdsAfter(id)])];
}
