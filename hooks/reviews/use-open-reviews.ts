import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import type { Nomination } from '@/domain/nominations/nomination';
import { compareByKind, type Assignment } from '@/domain/reviews/assignment';
import { useCurrentCycleIds, useOpenCycles } from '@/hooks/cycles/use-member-cycles';
import { usePreviewedQuery, type ListExtent } from '@/hooks/live-queries/use-previewed-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import {
  createOwnNominationsQuery,
  createWaitingNominationsQuery,
} from '@/lib/nominations/nomination-queries';

import { useOwnAssignments } from './use-own-assignments';

/** The member's tasks in one open cycle. */
export interface CycleTasks {
  id: string;
  cycle: Cycle;
  assignments: Assignment[];
  nomination: Nomination | undefined;
  /** The member's reports whose nominations wait for approval. */
  waitingSubjectIds: string[];
}

interface OpenReviews {
  status: LiveQueryStatus;
  /** Soonest due first. */
  groups: CycleTasks[];
  /** Whether `groups` may lack something that the member still has to do. */
  isPartial: boolean;
  refresh(): Promise<void>;
}

function compareAssignments(first: Assignment, second: Assignment): number {
  return (
    Number(first.status === 'submitted') - Number(second.status === 'submitted') ||
    compareByKind(first, second)
  );
}

export function useOpenReviews(extent: ListExtent = 'complete'): OpenReviews {
  const session = useSession();
  const isEmployee = useCurrentMember().role === 'employee';
  const cycleIds = useCurrentCycleIds();
  const assignments = useOwnAssignments(cycleIds, extent);
  const nominations = usePreviewedQuery(
    cycleIds.length > 0 ? createOwnNominationsQuery(session, cycleIds) : null,
    HOME_READ_LIMITS.ownNominations,
    extent,
  );
  const waitingNominations = usePreviewedQuery(
    cycleIds.length > 0 && !isEmployee ? createWaitingNominationsQuery(session, cycleIds) : null,
    HOME_READ_LIMITS.waitingNominations,
    extent,
  );

  // A preview that cannot read every cycle reads the oldest of those that ask something of the member.
  const dueItems = [
    ...assignments.items.filter(({ status }) => status !== 'submitted'),
    ...nominations.items.filter(({ status }) => status === 'not_started'),
    ...waitingNominations.items,
  ];
  const dueCycleIds = cycleIds.filter((id) => dueItems.some(({ cycleId }) => cycleId === id));
  const isLimited = extent === 'preview' && cycleIds.length > HOME_READ_LIMITS.openCycles;
  const cycles = useOpenCycles(isLimited ? dueCycleIds.slice(0, HOME_READ_LIMITS.openCycles) : cycleIds);
  const omitsCycles =
    isLimited && (nominations.isPartial || dueCycleIds.length > HOME_READ_LIMITS.openCycles);
  const results = [cycles, assignments, nominations, waitingNominations];

  return {
    status: results.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    isPartial: assignments.isPartial || omitsCycles,
    groups: cycles.items
      .map((cycle) => ({
        id: cycle.id,
        cycle,
        assignments: assignments.items.filter(({ cycleId }) => cycleId === cycle.id).sort(compareAssignments),
        nomination: nominations.items.find(({ cycleId }) => cycleId === cycle.id),
        waitingSubjectIds: waitingNominations.items.flatMap(({ cycleId, subjectId }) =>
          cycleId === cycle.id ? subjectId : [],
        ),
      }))
      .filter((group) => group.assignments.length + group.waitingSubjectIds.length > 0),
    async refresh() {
      await Promise.all(results.map((result) => result.refresh()));
    },
  };
}
