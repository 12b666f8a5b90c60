import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { isAvailableMember } from '@/domain/members/member';
import type { PendingRelease } from '@/domain/sharing/release';
import { useAreMembersLoaded, useMembers, useReports } from '@/hooks/directory/use-directory';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createCyclesByIdQuery } from '@/lib/cycles/member-cycle-queries';
import { createSharingTaskQuery, createUnacknowledgedReleasesQuery } from '@/lib/results/result-queries';

/** Finds the first cycle after `afterCycleId` with results to share, by one of them. Undefined finds none. */
function useNextPendingRelease(afterCycleId: string | undefined): LiveQueryResult<PendingRelease> {
  const session = useSession();
  const reportIds = useReports(session.memberId).map(({ id }) => id);
  const result = useLiveQuery(
    afterCycleId === undefined ? null : createSharingTaskQuery(session, afterCycleId),
  );
  const subjectIds = result.items.map(({ subjectId }) => subjectId);
  const areSubjectsLoaded = useAreMembersLoaded(subjectIds);
  const subjects = useMembers(subjectIds);

  // A leaver's results stay pending, and would hide those of a current report.
  const hasLeft =
    areSubjectsLoaded &&
    subjects.some((subject) => subject.managerId !== session.memberId || !isAvailableMember(subject));
  const reportResult = useLiveQuery(
    hasLeft && reportIds.length > 0 ? createSharingTaskQuery(session, afterCycleId ?? '', reportIds) : null,
  );
  if (!areSubjectsLoaded) return { ...result, status: 'loading', items: [] };
  return hasLeft ? reportResult : result;
}

/** Returns one task per cycle in which the member has results to acknowledge, or a team's to share. */
export function useResultTasks(): HomeTaskList {
  const session = useSession();
  const { role } = useCurrentMember();
  const releases = useLiveQuery(createUnacknowledgedReleasesQuery(session));
  const firstPending = useNextPendingRelease(role === 'employee' ? undefined : '');
  const secondPending = useNextPendingRelease(firstPending.items[0]?.cycleId);

  const ownCycleIds = releases.items.map(({ cycleId }) => cycleId);
  const teamCycleIds = [...firstPending.items, ...secondPending.items].map(({ cycleId }) => cycleId);
  const cycleIds = [...new Set([...ownCycleIds, ...teamCycleIds])].sort();
  const cycles = useLiveQuery(cycleIds.length > 0 ? createCyclesByIdQuery(session, cycleIds) : null);
  const lists = [releases, firstPending, secondPending, cycles];

  const tasks = cycles.items.flatMap(({ id, name, resultsStage }) => {
    const titles = [
      ownCycleIds.includes(id) && 'Read and acknowledge your results',
      teamCycleIds.includes(id) && resultsStage === 'sharing' && 'Share your team’s results',
    ];
    return titles
      .filter((title) => title !== false)
      .map((title): HomeTask => ({
        id: `${id}/${title}`,
        kind: 'review',
        title,
        subtitle: name,
        href: `/reviews/results/${id}`,
      }));
  });
  return {
    status: lists.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    tasks,
    async refresh() {
      await Promise.all(lists.map((list) => list.refresh()));
    },
  };
}
