export type ManagerIdLookup = (memberId: string) => string | null;

/** Returns `startId` and its managers, up to the first that `visitedIds` holds, and adds them to it. */
function visitManagerChain(
  startId: string,
  getManagerId: ManagerIdLookup,
  visitedIds: Set<string>,
): string[] {
  const chain: string[] = [];
  for (let id: string | null = startId; id !== null && !visitedIds.has(id); id = getManagerId(id)) {
    visitedIds.add(id);
    chain.push(id);
  }
  return chain;
}

/** Returns the member ids of each loop that is reachable from `startIds`. Visits each member once. */
export function findReportingLoops(startIds: Iterable<string>, getManagerId: ManagerIdLookup): string[][] {
  const visitedIds = new Set<string>();
  return [...startIds].flatMap((startId) => {
    const chain = visitManagerChain(startId, getManagerId, visitedIds);
    const lastId = chain.at(-1);
    if (lastId === undefined) return [];

    const nextId = getManagerId(lastId);
    const loopIndex = chain.findIndex((id) => id === nextId);
    return loopIndex === -1 ? [] : [chain.slice(loopIndex)];
  });
}

/** Returns `memberIds` and their managers, each after all of their own managers. */
export function sortManagersFirst(memberIds: readonly string[], getManagerId: ManagerIdLookup): string[] {
  const visitedIds = new Set<string>();
  return memberIds.flatMap((id) => visitManagerChain(id, getManagerId, visitedIds).reverse());
}
