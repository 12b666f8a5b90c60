import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Cycle } from '@/domain/cycles/cycle';
import {
  getCycleProgressContract,
  getOutstandingWorkContract,
  getReviewerLoadsContract,
  getSmallPoolsContract,
  getSubjectProgressContract,
  MAX_PROGRESS_MEMBER_COUNT,
  type CycleProgress,
  type OutstandingWork,
  type SmallPools,
  type SubjectProgress,
} from '@/domain/cycles/cycle-progress';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';
import {
  createStoredCompletion,
  createStoredOutstandingWork,
  createStoredSubjectProgress,
  type StoredResponse,
} from '@/lib/cycles/stored-progress';

// Firestore has no listener for a count.
const PROGRESS_REFRESH_INTERVAL_MS = 20_000;

interface CycleQueryOptions<Data> {
  key: readonly unknown[];
  fetchData: () => Promise<Data>;
  /** Receives each response, and is shown offline and until the first response arrives. */
  stored?: StoredResponse<Data>;
  isPolled?: boolean;
  /** A change of it fetches again. The default changes with every amendment and approval. */
  version?: string | number;
}

/** Fetches again when the cycle changes, and shows the cycle's previous data meanwhile. */
function useCycleQuery<Data>(
  cycle: Cycle,
  { key, fetchData, stored, isPolled = false, version = cycle.updatedAt }: CycleQueryOptions<Data>,
): UseQueryResult<Data> {
  const { crashReporter } = useSession();
  return useQuery({
    queryKey: ['cycle-progress', cycle.id, version, ...key],
    async queryFn({ signal }) {
      const data = await fetchData();
      // An aborted request may be older than the stored response, or may have outlasted the member's access.
      if (!signal.aborted) stored?.write(data).catch(crashReporter.reportError);
      return data;
    },
    enabled: useIsOnline(),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === cycle.id ? previousData : (stored?.read() as typeof previousData),
    refetchInterval: isPolled && cycle.status === 'open' && PROGRESS_REFRESH_INTERVAL_MS,
  });
}

/** Returns a function that fetches every mounted figure of the cycle again. */
export function useRefreshProgress(cycleId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['cycle-progress', cycleId] });
}

export function useCycleProgress(cycle: Cycle): UseQueryResult<CycleProgress> {
  const session = useSession();
  return useCycleQuery(cycle, {
    key: ['counts'],
    fetchData: () => callFunction(session, getCycleProgressContract, { cycleId: cycle.id }),
    stored: createStoredCompletion(session.storage, cycle.id),
    isPolled: true,
  });
}

/** The server reads every outstanding assignment, so this follows only the member's own changes and the close. */
export function useOutstandingWork(cycle: Cycle): UseQueryResult<OutstandingWork> {
  const session = useSession();
  return useCycleQuery(cycle, {
    key: ['outstanding'],
    version: cycle.status,
    fetchData: () => callFunction(session, getOutstandingWorkContract, { cycleId: cycle.id }),
    stored: createStoredOutstandingWork(session.storage, cycle.id),
  });
}

export function useSmallPools(cycle: Cycle): SmallPools {
  const session = useSession();
  const canHaveSmallPools = cycle.status === 'open' && cycle.settings.peerReviews === 'pooled';
  const { data } = useCycleQuery(cycle, {
    key: ['small-pools'],
    version: cycle.status,
    fetchData: async () =>
      canHaveSmallPools ? callFunction(session, getSmallPoolsContract, { cycleId: cycle.id }) : null,
  });
  return data ?? { subjectIds: [], waitingSubjectIds: [] };
}

export function useSubjectProgress(
  cycle: Cycle,
  subjectIds: readonly string[],
  { isStored = true }: { isStored?: boolean } = {},
): UseQueryResult<SubjectProgress[]> {
  const session = useSession();
  const isAdmin = useCurrentMember().role === 'admin';
  return useCycleQuery(cycle, {
    key: ['subjects', subjectIds],
    async fetchData() {
      const pages = splitIntoBatches(subjectIds, MAX_PROGRESS_MEMBER_COUNT).map((ids) =>
        callFunction(session, getSubjectProgressContract, { cycleId: cycle.id, subjectIds: ids }),
      );
      return (await Promise.all(pages)).flat();
    },
    stored: isStored
      ? createStoredSubjectProgress(session.storage, { cycleId: cycle.id, subjectIds, isAdmin })
      : undefined,
    isPolled: true,
  });
}

/** Returns the number of reviews that each reviewer has been asked for, where it is known. */
export function useReviewerLoads(
  cycle: Cycle,
  reviewerIds: readonly string[],
): Partial<Record<string, number>> {
  const session = useSession();
  const ids = [...new Set(reviewerIds)].slice(0, MAX_PROGRESS_MEMBER_COUNT).sort();
  const { data } = useCycleQuery(cycle, {
    key: ['loads', ids],
    fetchData: () => callFunction(session, getReviewerLoadsContract, { cycleId: cycle.id, reviewerIds: ids }),
  });
  return data ?? {};
}
