import type { Transaction } from 'firebase-admin/firestore';

import { cycleParticipantsSchema } from '@/domain/cycles/cycle';
import type { PlannedAssignment } from '@/domain/cycles/plan-assignments';

import { runNotifyingTransaction } from '../notifications/send-notifications';
import { findDocument, queryOrganisation } from '../platform/documents';
import type { UpdateEvent } from '../platform/triggers';
import {
  createReviewerNotifications,
  getAssignmentReference,
  toAssignmentDocument,
} from './assignment-documents';
import { grantCycleAccess } from './cycle-access';
import { requireCycle, updateCycle, type CycleAddress } from './cycle-documents';
import { readAssignmentPlan } from './read-assignment-plan';
import { readReportingLines } from '../directory/read-reporting-lines';

/** Returns the assignment when it has a new reviewer. */
async function writeManagerAssignment(
  transaction: Transaction,
  cycle: CycleAddress,
  subjectId: string,
): Promise<PlannedAssignment | null> {
  const reference = getAssignmentReference(cycle.id, { subjectId, reviewerId: subjectId, kind: 'manager' });
  if ((await requireCycle(cycle, transaction)).status !== 'open') return null;
  const current = await transaction.get(reference);
  if (current.get('status') === 'submitted') return null;

  const subject = (await readReportingLines(cycle.orgId, [subjectId], transaction)).get(subjectId);
  const managerId = subject?.managerId ?? null;
  if (managerId === (current.get('reviewerId') ?? null)) return null;

  if (current.exists && managerId === null) {
    transaction.delete(reference);
    updateCycle(transaction, cycle.id);
    return null;
  }
  if (current.exists && managerId !== null) {
    transaction.update(reference, { reviewerId: managerId, status: 'not_started' });
    return { subjectId, reviewerId: managerId, kind: 'manager' };
  }

  const address = { collection: 'cycleParticipants', id: cycle.id, orgId: cycle.orgId };
  const participants = await findDocument(address, cycleParticipantsSchema, transaction);
  if (!participants?.participantIds.includes(subjectId)) return null;
  const { assignments } = await readAssignmentPlan(cycle.orgId, [subjectId], transaction);
  const assignment = assignments.find(({ kind }) => kind === 'manager');
  if (!assignment) return null;
  transaction.create(reference, toAssignmentDocument(cycle, assignment).data);
  updateCycle(transaction, cycle.id);
  return assignment;
}

/**
 * Gives the subject's unsubmitted manager assignment to their current manager, or removes it when they
 * have none. It reads only the current state, so the order and repetition of calls do not matter.
 */
export function reconcileManagerAssignment(cycle: CycleAddress, subjectId: string): Promise<void> {
  return runNotifyingTransaction(async (transaction, writeNotifications) => {
    const assignment = await writeManagerAssignment(transaction, cycle, subjectId);
    if (!assignment) return;
    grantCycleAccess(transaction, cycle, [assignment.reviewerId]);
    writeNotifications(createReviewerNotifications(cycle, [assignment]));
  });
}

export async function moveManagerAssignments({ data, params }: UpdateEvent): Promise<void> {
  if (!data || data.before.get('managerId') === data.after.get('managerId')) return;

  const orgId: string = data.after.get('orgId');
  const openCycles = await queryOrganisation('cycles', orgId).where('status', '==', 'open').select().get();
  await Promise.all(openCycles.docs.map(({ id }) => reconcileManagerAssignment({ id, orgId }, params.id)));
}
