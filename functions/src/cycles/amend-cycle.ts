import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Cycle } from '@/domain/cycles/cycle';
import { amendCycleContract, type Amendment } from '@/domain/cycles/cycle-contracts';
import { planPeerAssignments, type PlannedAssignment } from '@/domain/cycles/plan-assignments';
import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';

import { runNotifyingTransaction } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import {
  createMissingAssignments,
  createReviewerNotifications,
  getAssignmentReference,
} from './assignment-documents';
import {
  ADMIN_ONLY,
  getParticipantsReference,
  queryCycleDocuments,
  requireOpenCycle,
  requireParticipants,
  updateCycle,
} from './cycle-documents';
import { readAssignmentPlan } from './read-assignment-plan';
import { readReportingLines } from '../directory/read-reporting-lines';

async function requireAvailableMembers(
  transaction: Transaction,
  orgId: string,
  memberIds: string[],
): Promise<void> {
  const members = await readReportingLines(orgId, memberIds, transaction);
  for (const id of memberIds) {
    const member = members.get(id);
    if (!member || !isAvailableMember(member)) {
      throw new RefusalError('cycle_member_unavailable', `Member ${id} is neither invited nor active`);
    }
  }
}

function changeDueDate(transaction: Transaction, cycle: Cycle, dueDate: string): void {
  if (dueDate < cycle.startDate) {
    throw new RefusalError('due_date_before_start', `dueDate ${dueDate} precedes ${cycle.startDate}`);
  }
  updateCycle(transaction, cycle.id, { dueDate });
}

async function addParticipants(
  transaction: Transaction,
  cycle: Cycle,
  memberIds: string[],
): Promise<PlannedAssignment[]> {
  await requireAvailableMembers(transaction, cycle.orgId, memberIds);
  const { assignments } = await readAssignmentPlan(cycle.orgId, memberIds, transaction);
  const addedAssignments = await createMissingAssignments(transaction, cycle, assignments);
  transaction.update(getParticipantsReference(cycle.id), {
    participantIds: FieldValue.arrayUnion(...memberIds),
    removedIds: FieldValue.arrayRemove(...memberIds),
  });
  updateCycle(transaction, cycle.id);
  return addedAssignments;
}

async function removeParticipant(transaction: Transaction, cycle: Cycle, memberId: string): Promise<void> {
  const { docs } = await transaction.get(
    queryCycleDocuments('assignments', cycle).where('subjectId', '==', memberId),
  );
  const unsubmitted = docs.filter((assignment) => assignment.get('status') !== 'submitted');
  for (const assignment of unsubmitted) transaction.delete(assignment.ref);
  transaction.update(getParticipantsReference(cycle.id), {
    participantIds: FieldValue.arrayRemove(memberId),
    ...(unsubmitted.length < docs.length && { removedIds: FieldValue.arrayUnion(memberId) }),
  });
  updateCycle(transaction, cycle.id);
}

async function addPeers(
  transaction: Transaction,
  cycle: Cycle,
  { subjectIds, reviewerIds }: { subjectIds: string[]; reviewerIds: string[] },
): Promise<PlannedAssignment[]> {
  const assignments = planPeerAssignments(subjectIds, reviewerIds);
  if (assignments.length === 0) {
    throw new RefusalError('peer_is_subject', 'reviewerIds contains only the subject');
  }
  await requireAvailableMembers(transaction, cycle.orgId, [...subjectIds, ...reviewerIds]);
  const { participantIds } = await requireParticipants(cycle, transaction);
  const unknownSubjectId = subjectIds.find((id) => !participantIds.includes(id));
  if (unknownSubjectId) {
    throw new RefusalError('subject_not_participant', `${unknownSubjectId} is not in cycle ${cycle.id}`);
  }
  const addedAssignments = await createMissingAssignments(transaction, cycle, assignments);
  updateCycle(transaction, cycle.id);
  return addedAssignments;
}

async function removePeer(
  transaction: Transaction,
  cycle: Cycle,
  { subjectId, reviewerId }: { subjectId: string; reviewerId: string },
): Promise<void> {
  const assignment = await transaction.get(
    getAssignmentReference(cycle.id, { subjectId, reviewerId, kind: 'peer' }),
  );
  if (assignment.get('cycleId') !== cycle.id) return;
  if (assignment.get('status') === 'submitted') {
    throw new RefusalError('review_already_submitted', `Assignment ${assignment.id} is submitted`);
  }
  transaction.delete(assignment.ref);
  updateCycle(transaction, cycle.id);
}

/** Returns the assignments that the amendment added. */
async function applyAmendment(
  transaction: Transaction,
  cycle: Cycle,
  amendment: Amendment,
): Promise<PlannedAssignment[]> {
  switch (amendment.type) {
    case 'add_participants':
      return addParticipants(transaction, cycle, amendment.memberIds);
    case 'add_peers':
      return addPeers(transaction, cycle, amendment);
    case 'change_due_date':
      changeDueDate(transaction, cycle, amendment.dueDate);
      return [];
    case 'remove_participant':
      await removeParticipant(transaction, cycle, amendment.memberId);
      return [];
    case 'remove_peer':
      await removePeer(transaction, cycle, amendment);
      return [];
  }
}

export const amendCycle = defineMemberCallable(
  amendCycleContract,
  ADMIN_ONLY,
  ({ cycleId, amendment }, { orgId }) =>
    runNotifyingTransaction(async (transaction, writeNotifications) => {
      const cycle = await requireOpenCycle({ id: cycleId, orgId }, transaction);
      const addedAssignments = await applyAmendment(transaction, cycle, amendment);
      writeNotifications(createReviewerNotifications(cycle, addedAssignments));
      return { addedCount: addedAssignments.length };
    }),
);
