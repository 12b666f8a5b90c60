import { getOutstandingWorkContract, type OutstandingMember } from '@/domain/cycles/cycle-progress';

import { defineMemberCallable } from '../platform/callables';
import { ADMIN_ONLY, requireCycle } from './cycle-documents';
import { listNamedTasks, listUnapprovedNominations, toNominationTasks, type Task } from './outstanding-tasks';

function groupTasksByMember(tasks: readonly Task[]): OutstandingMember[] {
  const membersById = new Map<string, OutstandingMember>();
  for (const { memberId, kind } of tasks) {
    const member = membersById.get(memberId) ?? { id: memberId, taskCounts: {} };
    member.taskCounts[kind] = (member.taskCounts[kind] ?? 0) + 1;
    membersById.set(memberId, member);
  }
  return [...membersById.values()];
}

/** The phone joins the result with its directory, so search and filters need no further call. */
export const getOutstandingWork = defineMemberCallable(
  getOutstandingWorkContract,
  ADMIN_ONLY,
  async ({ cycleId }, { orgId }) => {
    const cycle = await requireCycle({ id: cycleId, orgId });
    const [namedTasks, nominations] = await Promise.all([
      listNamedTasks(cycle),
      listUnapprovedNominations(cycle),
    ]);
    return { members: groupTasksByMember([...toNominationTasks(nominations), ...namedTasks]) };
  },
);
