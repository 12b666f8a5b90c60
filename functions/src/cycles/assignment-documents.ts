import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { PlannedAssignment } from '@/domain/cycles/plan-assignments';
import { getAssignmentId } from '@/domain/reviews/assignment';

import type { NewNotification } from '../notifications/send-notifications';
import type { NewDocument } from '../platform/bulk-writes';
import { firestore } from '../platform/firebase';
import { grantCycleAccess } from './cycle-access';
import type { CycleAddress } from './cycle-documents';

export function getAssignmentReference(cycleId: string, assignment: PlannedAssignment): DocumentReference {
  return firestore.collection('assignments').doc(getAssignmentId({ ...assignment, cycleId }));
}

export function toAssignmentDocument(cycle: CycleAddress, assignment: PlannedAssignment): NewDocument {
  return {
    reference: getAssignmentReference(cycle.id, assignment),
    data: { ...assignment, orgId: cycle.orgId, cycleId: cycle.id, status: 'not_started', submittedAt: null },
  };
}

/** Returns the assignments that it created. It writes, so it must follow the transaction's other reads. */
export async function createMissingAssignments(
  transaction: Transaction,
  cycle: CycleAddress,
  assignments: readonly PlannedAssignment[],
): Promise<PlannedAssignment[]> {
  const snapshots = await transaction.getAll(
    ...assignments.map((assignment) => getAssignmentReference(cycle.id, assignment)),
  );
  const missingAssignments = assignments.filter((_, index) => !snapshots[index]?.exists);
  for (const assignment of missingAssignments) {
    const { reference, data } = toAssignmentDocument(cycle, assignment);
    transaction.create(reference, data);
  }
  grantCycleAccess(
    transaction,
    cycle,
    missingAssignments.map(({ reviewerId }) => reviewerId),
  );
  return missingAssignments;
}

/** Returns one notification per reviewer. Without an `eventKey`, the event is one of their assignments. */
export function createReviewerNotifications(
  cycle: CycleAddress,
  assignments: readonly PlannedAssignment[],
  eventKey?: string,
): NewNotification[] {
  const assignmentsByReviewerId = new Map(
    assignments.map((assignment) => [assignment.reviewerId, assignment]),
  );
  return [...assignmentsByReviewerId].map(([recipientId, assignment]) => ({
    orgId: cycle.orgId,
    recipientId,
    kind: 'review_assigned',
    actorId: null,
    targetId: cycle.id,
    eventKey: eventKey ?? getAssignmentId({ ...assignment, cycleId: cycle.id }),
  }));
}
