import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { isAvailableMember } from '@/domain/members/member';
import { useAreMembersLoaded, useMembers } from '@/hooks/directory/use-directory';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createCyclesByIdQuery } from '@/lib/cycles/member-cycle-queries';
import { createSharingTasksQuery, createUnacknowledgedReleasesQuery } from '@/lib/results/result-queries';

/** Returns one task per cycle in which the member has results to acknowledge, or a team's to share. */
export function useResultTasks(): HomeTaskList {
  const session = useSession();
  const { role } = useCurrentMember();
  const releases = useLiveQuery(createUnacknowledgedReleasesQuery(session));
  const pendingReleases = useLiveQuery(role === 'employee' ? null : createSharingTasksQuery(session));
  const subjectIds = pendingReleases.items.map(({ subjectId }) => subjectId);
  const subjects = useMembers(subjectIds);
  const areSubjectsLoaded = useAreMembersLoaded(subjectIds);

  const ownCycleIds = releases.items.map(({ cycleId }) => cycleId);
  const teamCycleIds = pendingReleases.items
    .filter(
      (_, index) => subjects[index]?.managerId === session.memberId && isAvailableMember(subjects[index]),
    )
    .map(({ cycleId }) => cycleId);
  const cycleIds = [...new Set([...ownCycleIds, ...teamCycleIds])].sort();
  const cycles = useLiveQuery(cycleIds.length > 0 ? createCyclesByIdQuery(session, cycleIds) : null);
  const lists = [releases, pendingReleases, cycles];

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
    status:
      lists.find(({ status }) => status !== 'ready')?.status ?? (areSubjectsLoaded ? 'ready' : 'loading'),
    tasks,
    async refresh() {
      await Promise.all(lists.map((list) => list.refresh()));
    },
  };
}
