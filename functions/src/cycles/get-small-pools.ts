import type { Cycle } from '@/domain/cycles/cycle';
import { getSmallPoolsContract, summarisePool } from '@/domain/cycles/cycle-progress';
import { nominationSchema, type Nomination } from '@/domain/nominations/nomination';
import { MIN_POOL_SIZE, type PooledAssignment } from '@/domain/reviews/pooled-assignment';

import { readReportingLines } from '../directory/read-reporting-lines';
import { defineMemberCallable } from '../platform/callables';
import { listDocuments, streamDocuments } from '../platform/documents';
import { ADMIN_ONLY, queryCycleDocuments, requireCycle, requireParticipants } from './cycle-documents';

type PoolMember = Pick<PooledAssignment, 'reviewerId' | 'withdrawal'>;

async function readPeerPools(cycle: Cycle): Promise<Map<string, PoolMember[]>> {
  const poolsBySubjectId = new Map<string, PoolMember[]>();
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

export const getSmallPools = defineMemberCallable(
  getSmallPoolsContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    const cycle = await requireCycle({ id: cycleId, orgId: caller.orgId });
    const waitingQuery = queryCycleDocuments('nominations', cycle).where('status', '==', 'waiting');
    const [pools, nominations] = await Promise.all([
      readPeerPools(cycle),
      listDocuments(waitingQuery, nominationSchema),
    ]);
    const isTooSmall = (nomination: Nomination): boolean =>
      countPeersAfterApproval(nomination, pools.get(nomination.subjectId) ?? [], caller.id) < MIN_POOL_SIZE;

    return {
      subjectIds: await listSmallPoolSubjectIds(cycle, pools),
      waitingSubjectIds: nominations.filter(isTooSmall).map(({ subjectId }) => subjectId),
    };
  },
);
