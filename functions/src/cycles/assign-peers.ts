import type { Transaction } from 'firebase-admin/firestore';

import type { Cycle } from '@/domain/cycles/cycle';
import { planPeerAssignments, type PlannedAssignment } from '@/domain/cycles/plan-assignments';
import { listPool, type SubjectState } from '@/domain/cycles/subject-state';
import { RefusalError } from '@/domain/errors/refusal-error';

import { writeAssignments } from './assignment-documents';

/** Whoever chooses a pool's reviewers reads the pool, and could subtract their own answers from it. */
export function isInPeerPool(state: SubjectState, memberId: string): boolean {
  return listPool(state, 'peer').some(
    ({ reviewerId, withdrawal }) => reviewerId === memberId && withdrawal === null,
  );
}

/** Assigns each of `reviewerIds`, which must be eligible, that has no assignment. Returns their assignments. */
export function assignPeers(
  transaction: Transaction,
  cycle: Cycle,
  {
    state,
    reviewerIds,
    chooserId,
  }: { state: SubjectState; reviewerIds: readonly string[]; chooserId: string },
): PlannedAssignment[] {
  if (isInPeerPool(state, chooserId)) {
    throw new RefusalError('chooser_in_pool', `${chooserId} is in the pool of ${state.subjectId}`);
  }
  const askedIds = [...state.namedAssignments, ...state.pooledAssignments]
    .filter(({ kind }) => kind === 'peer')
    .map(({ reviewerId }) => reviewerId);
  const assignments = planPeerAssignments(
    [state.subjectId],
    reviewerIds.filter((id) => !askedIds.includes(id)),
  );
  writeAssignments(transaction, cycle, assignments, chooserId);
  return assignments;
}
