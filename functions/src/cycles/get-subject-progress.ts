import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Cycle } from '@/domain/cycles/cycle';
import {
  getReviewerLoadsContract,
  getSubjectProgressContract,
  summarisePool,
  type SubjectProgress,
} from '@/domain/cycles/cycle-progress';
import { getManagerId, listPool, type SubjectState } from '@/domain/cycles/subject-state';
import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';
import { arePeersReplaceable } from '@/domain/nominations/nomination';

import { readReportingLines } from '../directory/read-reporting-lines';
import { defineMemberCallable } from '../platform/callables';
import { getMemberCyclesReference } from './cycle-access';
import { MANAGERS_AND_ADMINS, queryCycleDocuments, requireCycle } from './cycle-documents';
import { IDS_PER_QUERY } from './read-subject-lines';
import { readSubjectDocuments } from './read-subject-states';

/** Mirrors the `cycles` rule, and refuses as if the cycle did not exist. */
export async function requireVisibleCycle(cycleId: string, caller: Member): Promise<Cycle> {
  if (caller.role !== 'admin') {
    const memberCycles = await getMemberCyclesReference(caller.id).get();
    if (!memberCycles.get('cycleIds')?.includes(cycleId)) {
      throw new RefusalError('not_found', `Cycle ${cycleId} is not visible to ${caller.id}`);
    }
  }
  return requireCycle({ id: cycleId, orgId: caller.orgId });
}

function toSubjectProgress(state: SubjectState): SubjectProgress {
  const { subjectId: id, isParticipant, namedAssignments: assignments, nomination } = state;
  const pools = (['peer', 'upward'] as const)
    .filter((kind) => isParticipant && listPool(state, kind).length > 0)
    .map((kind) => summarisePool(kind, listPool(state, kind), getManagerId(state)));
  return { id, isParticipant, assignments, pools, nomination };
}

export const getSubjectProgress = defineMemberCallable(
  getSubjectProgressContract,
  MANAGERS_AND_ADMINS,
  async ({ cycleId, subjectIds }, caller) => {
    const cycle = await requireVisibleCycle(cycleId, caller);
    // Progress needs only the subjects' own reporting lines, so all reads share one round trip.
    const [subjects, membersById] = await Promise.all([
      readSubjectDocuments(cycle, subjectIds),
      readReportingLines(cycle.orgId, subjectIds),
    ]);
    const states = subjects.map((subject) => ({ ...subject, membersById }));
    // The caller's directory can lag behind a change of manager, which is no reason to refuse the other reports.
    return states
      .filter((state) => caller.role === 'admin' || getManagerId(state) === caller.id)
      .map(toSubjectProgress);
  },
);

export const getReviewerLoads = defineMemberCallable(
  getReviewerLoadsContract,
  MANAGERS_AND_ADMINS,
  async ({ cycleId, reviewerIds }, caller) => {
    const cycle = await requireVisibleCycle(cycleId, caller);
    if (caller.role !== 'admin' && !arePeersReplaceable(cycle.settings)) {
      throw new RefusalError('not_permitted', `Managers choose no peers in cycle ${cycleId}`);
    }
    const queries = splitIntoBatches([...new Set(reviewerIds)], IDS_PER_QUERY).flatMap((ids) =>
      (['assignments', 'pooledAssignments'] as const).map((collection) =>
        queryCycleDocuments(collection, cycle).where('reviewerId', 'in', ids).select('reviewerId'),
      ),
    );
    const loads = new Map(reviewerIds.map((id) => [id, 0]));
    for (const { docs } of await Promise.all(queries.map((query) => query.get()))) {
      for (const reviewerId of docs.map((assignment): string => assignment.get('reviewerId'))) {
        loads.set(reviewerId, (loads.get(reviewerId) ?? 0) + 1);
      }
    }
    return Object.fromEntries(loads);
  },
);
