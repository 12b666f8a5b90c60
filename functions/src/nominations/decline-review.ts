import type { Cycle } from '@/domain/cycles/cycle';
import { summarisePool } from '@/domain/cycles/cycle-progress';
import { getApproverId, getManagerId, listPool, type SubjectState } from '@/domain/cycles/subject-state';
import { RefusalError } from '@/domain/errors/refusal-error';
import { arePeersReplaceable } from '@/domain/nominations/nomination';
import { declineReviewContract } from '@/domain/nominations/nomination-contracts';
import type { PooledAssignment } from '@/domain/reviews/pooled-assignment';

import { deleteAssignments, getAssignmentReference } from '../cycles/assignment-documents';
import { refreshCycleAccess } from '../cycles/cycle-access';
import { requireOpenCycle, updateCycle } from '../cycles/cycle-documents';
import { readSubjectState } from '../cycles/read-subject-states';
import { runNotifyingTransaction, type NewNotification } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';

/** Notifies the subject's manager, who can add another peer. The notification's id is a hash of `eventKey`. */
function createManagerNotifications(
  cycle: Cycle,
  state: SubjectState,
  event: Pick<NewNotification, 'kind' | 'actorId' | 'eventKey'>,
): NewNotification[] {
  const recipientId = getApproverId(state);
  return recipientId === null ? [] : [{ ...event, orgId: cycle.orgId, recipientId, targetId: cycle.id }];
}

function createPoolNotifications(
  cycle: Cycle,
  state: SubjectState,
  declined: PooledAssignment,
): NewNotification[] {
  const isTooSmall = (pool: readonly PooledAssignment[]): boolean =>
    summarisePool('peer', pool, getManagerId(state)).isTooSmall;
  const poolBefore = listPool(state, 'peer');
  const poolAfter = poolBefore.map((item): PooledAssignment =>
    item === declined ? { ...item, withdrawal: 'declined' } : item,
  );
  // In a pool that was too small already, the notification would identify the reviewer among at most two.
  if (isTooSmall(poolBefore) || !isTooSmall(poolAfter)) return [];
  // Neither field depends on the reviewer, whom the manager could otherwise identify by hashing each candidate.
  const event = { actorId: declined.subjectId, eventKey: `${cycle.id}_${declined.subjectId}` };
  return createManagerNotifications(cycle, state, { ...event, kind: 'pool_too_small' });
}

export const declineReview = defineMemberCallable(
  declineReviewContract,
  {},
  async ({ cycleId, subjectId }, caller) => {
    await runNotifyingTransaction(async (transaction, writeNotifications) => {
      const cycle = await requireOpenCycle({ id: cycleId, orgId: caller.orgId }, transaction);
      if (!arePeersReplaceable(cycle.settings)) {
        throw new RefusalError(
          'review_not_declinable',
          `Cycle ${cycleId} has neither nominated nor pooled peers`,
        );
      }
      const state = await readSubjectState(transaction, cycle, { subjectId });
      const isOwnAssignment = ({ kind, reviewerId }: { kind: string; reviewerId: string }): boolean =>
        kind === 'peer' && reviewerId === caller.id;
      const named = state.namedAssignments.find(isOwnAssignment);
      const pooled = state.pooledAssignments.find(isOwnAssignment);
      if ((named ?? pooled)?.status === 'submitted') {
        throw new RefusalError(
          'review_already_submitted',
          `${caller.id} has submitted a review of ${subjectId}`,
        );
      }

      if (named) {
        deleteAssignments(transaction, cycle, [named]);
        updateCycle(transaction, cycleId);
        writeNotifications(
          createManagerNotifications(cycle, state, {
            kind: 'peer_declined',
            actorId: caller.id,
            eventKey: named.id,
          }),
        );
      } else if (pooled?.withdrawal === null) {
        transaction.update(getAssignmentReference(cycle, pooled), { withdrawal: 'declined' });
        writeNotifications(createPoolNotifications(cycle, state, pooled));
      }
    });
    await refreshCycleAccess(caller.orgId, [caller.id]);
    return null;
  },
);
