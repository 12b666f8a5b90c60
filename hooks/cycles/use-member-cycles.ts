import { useSession } from '@/context/session-context';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { MAX_OPEN_CYCLE_COUNT, type Cycle } from '@/domain/cycles/cycle';
import { useLiveDocument, useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createCyclesByIdQuery, createMemberCyclesQuery } from '@/lib/cycles/member-cycle-queries';

const CLOSED_CYCLE_PAGE_SIZE = 10;

type CycleList = Pick<LiveQueryResult<Cycle>, 'status' | 'items' | 'refresh'>;

function useCyclesById(cycleIds: readonly string[]): CycleList {
  const session = useSession();
  const memberCycles = useLiveDocument(createMemberCyclesQuery(session));
  const cycles = useLiveQuery(cycleIds.length > 0 ? createCyclesByIdQuery(session, cycleIds) : null);

  return {
    status: memberCycles.status === 'ready' ? cycles.status : memberCycles.status,
    items: cycles.items,
    async refresh() {
      await Promise.all([memberCycles.refresh(), cycles.refresh()]);
    },
  };
}

/** Includes a closed cycle until its close has finished. */
export function useCurrentCycleIds(): string[] {
  const { document } = useLiveDocument(createMemberCyclesQuery(useSession()));
  return document?.openCycleIds.slice(-MAX_OPEN_CYCLE_COUNT) ?? [];
}

/** The open cycles that the member takes part in or manages someone in, soonest due first. `cycleIds` narrows them. */
export function useOpenCycles(cycleIds?: readonly string[]): CycleList {
  const currentIds = useCurrentCycleIds();
  const cycles = useCyclesById(cycleIds ?? currentIds);
  const items = cycles.items
    .filter(({ status }) => status === 'open')
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  return { ...cycles, items };
}

/** One page of the member's closed cycles, latest due first. */
export function useClosedCycles(pageIndex = 0): CycleList & { hasNextPage: boolean } {
  const { document } = useLiveDocument(createMemberCyclesQuery(useSession()));
  const closedIds = document?.cycleIds.filter((id) => !document.openCycleIds.includes(id)).reverse() ?? [];
  const pages = splitIntoBatches(closedIds, CLOSED_CYCLE_PAGE_SIZE);
  const cycles = useCyclesById(pages[pageIndex] ?? []);
  const closingCycles = useCyclesById(useCurrentCycleIds()).items.filter(
    ({ status }) => pageIndex === 0 && status === 'closed',
  );
  const items = [...closingCycles, ...cycles.items].sort((first, second) =>
    second.dueDate.localeCompare(first.dueDate),
  );
  return { ...cycles, items, hasNextPage: pageIndex + 1 < pages.length };
}
