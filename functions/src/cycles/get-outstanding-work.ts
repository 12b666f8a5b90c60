import type { Cycle } from '@/domain/cycles/cycle';
import {
  getOutstandingWorkContract,
  summarisePool,
  type OutstandingMember,
} from '@/domain/cycles/cycle-progress';
import type { Nomination } from '@/domain/nominations/nomination';
import { MIN_POOL_SIZE, type PooledAssignment } from '@/domain/reviews/pooled-assignment';

import { readReportingLines } from '../directory/read-reporting-lines';
import { defineMemberCallable } from '../platform/callables';
import { streamDocuments } from '../platform/documents';
import { ADMIN_ONLY, queryCycleDocuments, requireCycle, requireParticipants } from './cycle-documents';
import { listNamedTasks, listUnapprovedNominations, toNominationTasks, type Task } from './outstanding-tasks';

type PoolMember = Pick<PooledAssignment, 'reviewerId' | 'withdrawal'>;

function groupTasksByMember(tasks: readonly Task[]): OutstandingMember[] {
  const membersById = new Map<string, OutstandingMember>();
  for (const { memberId, kind } of tasks) {
    const member = membersById.get(memberId) ?? { id: memberId, taskCounts: {} };
    member.taskCounts[kind] = (member.taskCounts[kind] ?? 0) + 1;
    membersById.set(memberId, member);
  }
  return [...membersById.values()];
}

async function readPeerPools(cycle: Cycle): Promise<Map<string, PoolMember[]>> {
  const poolsBySubjectId = new Map<string, PoolMember[]>();
  if (cycle.settings.peerReviews === 'named' || cycle.status !== 'open') return poolsBySubjectId;

  const query = queryCycleDocuments('pooledAssignments', cycle).where('kind', '==', 'peer');
  for await (const assignment of streamDocuments(query.select('subjectId', 'reviewerId', 'withdrawal'))) {
    const { subjectId, reviewerId, withdrawal } = assignment.data();
    poolsBySubjectId.set(subjectId, [...(poolsBySubjectId.get(subjectId) ?? []), { reviewerId, withdrawal }]);
  }
  return poolsBySubjectId;
}

async function listSmallPoolSubjectIds(
  cycle: Cycle,
  poolsBySubjectId: ReadonlyMap<string, PoolMember[]>,
): Promise<string[]> {
  // A manager in a pool has been removed from it, so the other pools need no look-up of their subject.
  const candidateIds = new Set(
    [...poolsBySubjectId].flatMap(([id, pool]) =>
      pool.filter(({ withdrawal }) => withdrawal === null).length < MIN_POOL_SIZE ? id : [],
    ),
  );
  if (candidateIds.size === 0) return [];

  const { participantIds } = await requireParticipants(cycle);
  const subjects = await readReportingLines(
    cycle.orgId,
    participantIds.filter((id) => candidateIds.has(id)),
  );
  return [...subjects].flatMap(([id, { status, managerId }]) =>
    status !== 'deleted' && summarisePool('peer', poolsBySubjectId.get(id) ?? [], managerId).isTooSmall
      ? id
      : [],
  );
}

/** An approving admin is left out of the pool. */
function countPeersAfterApproval(
  { nomineeIds }: Nomination,
  pool: readonly PoolMember[],
  adminId: string,
): number {
  const peerIds = new Set([...nomineeIds, ...pool.map(({ reviewerId }) => reviewerId)]);
  peerIds.delete(adminId);
  return peerIds.size;
}

/** The phone joins the result with its directory, so search and filters need no further call. */
export const getOutstandingWork = defineMemberCallable(
  getOutstandingWorkContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    const cycle = await requireCycle({ id: cycleId, orgId: caller.orgId });
    const [namedTasks, nominations, pools] = await Promise.all([
      listNamedTasks(cycle),
      listUnapprovedNominations(cycle),
      readPeerPools(cycle),
    ]);
    const pooledNominations = cycle.settings.peerReviews === 'pooled' ? nominations : [];

    return {
      members: groupTasksByMember([...toNominationTasks(nominations), ...namedTasks]),
      smallPoolSubjectIds: await listSmallPoolSubjectIds(cycle, pools),
      smallNominationSubjectIds: pooledNominations
        .filter(({ status }) => status === 'waiting')
        .filter(
          (nomination) =>
            countPeersAfterApproval(nomination, pools.get(nomination.subjectId) ?? [], caller.id) <
            MIN_POOL_SIZE,
        )
        .map(({ subjectId }) => subjectId),
    };
  },
);
