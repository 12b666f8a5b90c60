import type { Transaction } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Cycle } from '@/domain/cycles/cycle';
import { isReviewable, planSubjectChanges, type SubjectChanges } from '@/domain/cycles/plan-subject-changes';
import { getApproverId, isAvailable, type SubjectState } from '@/domain/cycles/subject-state';
import { getNominationStatus } from '@/domain/nominations/nomination';

import { runNotifyingTransaction, type NewNotification } from '../notifications/send-notifications';
import {
  createReviewerNotifications,
  deleteAssignments,
  getAssignmentReference,
  getNominationReference,
  writeAssignments,
} from './assignment-documents';
import { refreshCycleAccess } from './cycle-access';
import { isCycleRunning, requireCycle, updateCycle, type CycleAddress } from './cycle-documents';
import { IDS_PER_QUERY } from './read-subject-lines';
import { readSubjectStates } from './read-subject-states';

export function createApproverNotification(
  cycle: CycleAddress,
  subjectId: string,
  approverId: string,
): NewNotification {
  return {
    orgId: cycle.orgId,
    recipientId: approverId,
    kind: 'nominations_waiting',
    actorId: subjectId,
    targetId: cycle.id,
    eventKey: `${cycle.id}_${subjectId}`,
  };
}

function reconcileNomination(transaction: Transaction, cycle: Cycle, state: SubjectState): NewNotification[] {
  const { nomination, subjectId } = state;
  if (!nomination) return [];

  const reference = getNominationReference(cycle.id, subjectId);
  const approverId = getApproverId(state);
  if (!isReviewable(state)) {
    transaction.delete(reference);
    return [];
  }
  const status = getNominationStatus(nomination, isAvailable(state, subjectId));
  if (approverId === nomination.approverId && status === nomination.status) return [];
  transaction.update(reference, { approverId, status });
  return approverId !== null && status === 'waiting'
    ? [createApproverNotification(cycle, subjectId, approverId)]
    : [];
}

/** Writes what `planSubjectChanges` plans. It leaves the cycle's `updatedAt` to the caller. */
export function writeSubjectChanges(
  transaction: Transaction,
  cycle: Cycle,
  states: readonly SubjectState[],
): Pick<SubjectChanges, 'created' | 'deleted'> & { notifications: NewNotification[] } {
  const plans = states.map((state) => ({ state, ...planSubjectChanges(state, cycle.settings) }));
  const created = plans.flatMap((plan) => plan.created);
  const deleted = plans.flatMap((plan) => plan.deleted);
  const restored = plans.flatMap(({ state, withdrawals }) =>
    withdrawals.filter(
      ({ withdrawal, status, reviewerId }) =>
        !withdrawal && status !== 'submitted' && isAvailable(state, reviewerId),
    ),
  );

  deleteAssignments(transaction, cycle, deleted);
  writeAssignments(transaction, cycle, created);
  for (const assignment of plans.flatMap((plan) => plan.withdrawals)) {
    transaction.update(getAssignmentReference(cycle, assignment), { withdrawal: assignment.withdrawal });
  }
  const notifications = [
    ...createReviewerNotifications(cycle, [...created, ...restored]),
    ...states.flatMap((state) => reconcileNomination(transaction, cycle, state)),
  ];
  return { created, deleted, notifications };
}

/** Applies the current reporting lines to the subjects of a cycle that is launching or open. */
export async function reconcileSubjects(address: CycleAddress, subjectIds: readonly string[]): Promise<void> {
  for (const ids of splitIntoBatches([...new Set(subjectIds)], IDS_PER_QUERY)) {
    const formerReviewerIds = await runNotifyingTransaction(async (transaction, writeNotifications) => {
      const cycle = await requireCycle(address, transaction);
      if (!isCycleRunning(cycle)) return [];

      const states = await readSubjectStates(cycle, { subjectIds: ids }, transaction);
      const { created, deleted, notifications } = writeSubjectChanges(transaction, cycle, states);
      // A withdrawal depends on a pooled status, so it must not show in `updatedAt`.
      if (created.length + deleted.length > 0) updateCycle(transaction, cycle.id);
      // A launch notifies every reviewer once the cycle is open.
      if (cycle.status === 'open') writeNotifications(notifications);
      return deleted.map(({ reviewerId }) => reviewerId);
    });
    await refreshCycleAccess(address.orgId, formerReviewerIds);
  }
}
