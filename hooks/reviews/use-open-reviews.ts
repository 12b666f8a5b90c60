import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { Nomination } from '@/domain/nominations/nomination';
import { compareByKind, type Assignment } from '@/domain/reviews/assignment';
import { useOpenCycles } from '@/hooks/cycles/use-member-cycles';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import {
  createOwnNominationsQuery,
  createWaitingNominationsQuery,
} from '@/lib/nominations/nomination-queries';

import { useOwnAssignments } from './use-own-assignments';

/** What one open cycle asks of the member. */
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
  refresh(): Promise<void>;
}

function compareAssignments(first: Assignment, second: Assignment): number {
  return (
    Number(first.status === 'submitted') - Number(second.status === 'submitted') ||
    compareByKind(first, second)
  );
}

export function useOpenReviews(): OpenReviews {
  const session = useSession();
  const isEmployee = useCurrentMember().role === 'employee';
  const cycles = useOpenCycles();
  const assignments = useOwnAssignments(cycles.items);
  const nominatingIds = cycles.items.flatMap(({ id, settings }) =>
    settings.nominationLimit === null ? [] : id,
  );
  const nominations = useLiveQuery(
    nominatingIds.length > 0 ? createOwnNominationsQuery(session, nominatingIds) : null,
  );
  const waiting = useLiveQuery(
    nominatingIds.length > 0 && !isEmployee ? createWaitingNominationsQuery(session, nominatingIds) : null,
  );
  const results = [cycles, assignments, nominations, waiting];

  return {
    status: results.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    groups: cycles.items
      .map((cycle) => ({
        id: cycle.id,
        cycle,
        assignments: assignments.items.filter(({ cycleId }) => cycleId === cycle.id).sort(compareAssignments),
        nomination: nominations.items.find(({ cycleId }) => cycleId === cycle.id),
        waitingSubjectIds: waiting.items.flatMap(({ cycleId, subjectId }) =>
          cycleId === cycle.id ? subjectId : [],
        ),
      }))
      .filter((group) => group.assignments.length + group.waitingSubjectIds.length > 0),
    async refresh() {
      await Promise.all(results.map((result) => result.refresh()));
    },
  };
}
