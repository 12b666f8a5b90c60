import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getQuestionsForKind, type Cycle } from '@/domain/cycles/cycle';
import { amendCycleContract, type Amendment } from '@/domain/cycles/cycle-contracts';
import { getActualStartDate, limitNominationDueDate } from '@/domain/cycles/cycle-dates';
import { planPeerAssignments, type PlannedAssignment } from '@/domain/cycles/plan-assignments';
import {
  filterEligiblePeers,
  getApproverId,
  getManagerId,
  isAvailable,
  type SubjectState,
} from '@/domain/cycles/subject-state';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';
import { arePeersReplaceable } from '@/domain/nominations/nomination';

import { runNotifyingTransaction, type NewNotification } from '../notifications/send-notifications';
import { getOrganisation } from '../organisations/get-organisation';
import { requireAdmin } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { assignPeers } from './assign-peers';
import {
  createReviewerNotifications,
  deleteAssignments,
  getAssignmentReference,
  writeAssignments,
  writeEmptyNomination,
} from './assignment-documents';
import { refreshCycleAccess } from './cycle-access';
import {
  getParticipantsReference,
  MANAGERS_AND_ADMINS,
  requireOpenCycle,
  updateCycle,
} from './cycle-documents';
import { readSubjectState, readSubjectStates } from './read-subject-states';
import { writeSubjectChanges } from './reconcile-subjects';

type AmendmentOf<Type extends Amendment['type']> = Extract<Amendment, { type: Type }>;

interface AmendmentResult {
  addedCount?: number;
  notifications?: NewNotification[];
  /** Members who may no longer have a reason to read the cycle. */
  affectedIds?: string[];
}

function requireAvailableMembers(state: SubjectState, memberIds: readonly string[]): void {
  const unavailableId = memberIds.find((id) => !isAvailable(state, id));
  if (unavailableId !== undefined) {
    throw new RefusalError(
      'cycle_member_unavailable',
      `Member ${unavailableId} is neither invited nor active`,
    );
  }
}

async function changeDueDate(
  transaction: Transaction,
  cycle: Cycle,
  { dueDate, earlyDueDate = null }: AmendmentOf<'change_due_date'>,
): Promise<AmendmentResult> {
  const today = getCalendarDate(Date.now(), (await getOrganisation(cycle.orgId)).timeZone);
  const startDate = getActualStartDate(cycle, today);
  if ((earlyDueDate ?? dueDate) < startDate) {
    throw new RefusalError(
      'due_date_before_start',
      `Due date ${earlyDueDate ?? dueDate} precedes ${startDate}`,
    );
  }
  if (earlyDueDate !== null && earlyDueDate >= dueDate) {
    throw new RefusalError('due_date_before_early_due_date', `${earlyDueDate} does not precede ${dueDate}`);
  }
  const dueDates = { dueDate, settings: { ...cycle.settings, earlyDueDate } };
  updateCycle(transaction, cycle.id, {
    startDate,
    ...dueDates,
    ...(cycle.nominationDueDate !== undefined && {
      nominationDueDate: limitNominationDueDate(cycle.nominationDueDate, dueDates, today),
    }),
  });
  return {};
}

async function addParticipants(
  transaction: Transaction,
  cycle: Cycle,
  memberIds: string[],
): Promise<AmendmentResult> {
  const states = await readSubjectStates(cycle, { subjectIds: memberIds }, transaction);
  const selfAssignments: PlannedAssignment[] = [];
  for (const state of states) {
    const { subjectId } = state;
    requireAvailableMembers(state, [subjectId]);
    if (!state.namedAssignments.some(({ kind }) => kind === 'self')) {
      selfAssignments.push({ subjectId, reviewerId: subjectId, kind: 'self' });
    }
    if (!state.nomination)
      writeEmptyNomination(transaction, cycle, { subjectId, approverId: getApproverId(state) });
  }
  writeAssignments(transaction, cycle, selfAssignments);
  const { created, notifications } = writeSubjectChanges(
    transaction,
    cycle,
    states.map((state) => ({ ...state, isParticipant: true })),
  );
  transaction.update(getParticipantsReference(cycle.id), {
    participantIds: FieldValue.arrayUnion(...memberIds),
    removedIds: FieldValue.arrayRemove(...memberIds),
  });
  updateCycle(transaction, cycle.id);

  const selfNotifications = createReviewerNotifications(cycle, selfAssignments).filter(
    ({ recipientId }) => !notifications.some((notification) => notification.recipientId === recipientId),
  );
  return {
    addedCount: selfAssignments.length + created.length,
    notifications: [...notifications, ...selfNotifications],
  };
}

async function removeParticipant(
  transaction: Transaction,
  cycle: Cycle,
  memberId: string,
): Promise<AmendmentResult> {
  const state = await readSubjectState(transaction, cycle, { subjectId: memberId });
  const { deleted } = writeSubjectChanges(transaction, cycle, [{ ...state, isParticipant: false }]);
  transaction.update(getParticipantsReference(cycle.id), {
    participantIds: FieldValue.arrayRemove(memberId),
    ...(deleted.length < state.namedAssignments.length && { removedIds: FieldValue.arrayUnion(memberId) }),
  });
  updateCycle(transaction, cycle.id);
  return {
    affectedIds: [memberId, getManagerId(state) ?? memberId, ...deleted.map(({ reviewerId }) => reviewerId)],
  };
}

async function addPeers(
  transaction: Transaction,
  cycle: Cycle,
  { subjectIds, reviewerIds }: AmendmentOf<'add_peers'>,
  chooser: Member,
): Promise<AmendmentResult> {
  if (planPeerAssignments(subjectIds, reviewerIds).length === 0) {
    throw new RefusalError('peer_is_subject', 'reviewerIds contains only the subject');
  }
  if (getQuestionsForKind(cycle.questions, 'peer').length === 0) {
    throw new RefusalError('kind_has_no_questions', `Cycle ${cycle.id} has no question for peers`);
  }
  const states = await readSubjectStates(cycle, { subjectIds, memberIds: reviewerIds }, transaction);
  const isManager =
    arePeersReplaceable(cycle.settings) && states.every((state) => getManagerId(state) === chooser.id);
  if (!isManager) await requireAdmin(transaction, chooser);

  const chooserId = chooser.id;
  const choices = states.map((state) => {
    requireAvailableMembers(state, [state.subjectId, ...reviewerIds]);
    if (!state.isParticipant) {
      throw new RefusalError('subject_not_participant', `${state.subjectId} is not in cycle ${cycle.id}`);
    }
    return {
      state,
      chooserId,
      reviewerIds: filterEligiblePeers(state, cycle.settings, { reviewerIds, chooserId }),
    };
  });
  if (choices.every((choice) => choice.reviewerIds.length === 0)) {
    throw new RefusalError('peer_not_eligible', `None of ${reviewerIds.join(', ')} can be a peer`);
  }

  const assignments = choices.flatMap((choice) => assignPeers(transaction, cycle, choice));
  updateCycle(transaction, cycle.id);
  return { addedCount: assignments.length, notifications: createReviewerNotifications(cycle, assignments) };
}

async function removePeer(
  transaction: Transaction,
  cycle: Cycle,
  { subjectId, reviewerId }: AmendmentOf<'remove_peer'>,
): Promise<AmendmentResult> {
  // Removing reviewers one at a time would narrow a pool, and show who had declined.
  if (cycle.settings.peerReviews === 'pooled') {
    throw new RefusalError('pooled_peer_not_removable', `Cycle ${cycle.id} pools its peer reviews`);
  }
  const peerReview: PlannedAssignment = { subjectId, reviewerId, kind: 'peer' };
  const assignment = await transaction.get(getAssignmentReference(cycle, peerReview));
  if (assignment.get('cycleId') === cycle.id) {
    if (assignment.get('status') === 'submitted') {
      throw new RefusalError('review_already_submitted', `Assignment ${assignment.id} is submitted`);
    }
    deleteAssignments(transaction, cycle, [peerReview]);
    updateCycle(transaction, cycle.id);
  }
  return { affectedIds: [reviewerId] };
}

function applyAmendment(
  transaction: Transaction,
  cycle: Cycle,
  amendment: Amendment,
  caller: Member,
): Promise<AmendmentResult> {
  switch (amendment.type) {
    case 'add_participants':
      return addParticipants(transaction, cycle, amendment.memberIds);
    case 'add_peers':
      return addPeers(transaction, cycle, amendment, caller);
    case 'change_due_date':
      return changeDueDate(transaction, cycle, amendment);
    case 'remove_participant':
      return removeParticipant(transaction, cycle, amendment.memberId);
    case 'remove_peer':
      return removePeer(transaction, cycle, amendment);
  }
}

export const amendCycle = defineMemberCallable(
  amendCycleContract,
  MANAGERS_AND_ADMINS,
  async ({ cycleId, amendment }, caller) => {
    const { addedCount = 0, affectedIds = [] } = await runNotifyingTransaction(
      async (transaction, writeNotifications) => {
        // addPeers authorises the caller itself, because a manager may ask peers for their own reports.
        if (amendment.type !== 'add_peers') await requireAdmin(transaction, caller);
        const cycle = await requireOpenCycle({ id: cycleId, orgId: caller.orgId }, transaction);
        const result = await applyAmendment(transaction, cycle, amendment, caller);
        writeNotifications(result.notifications ?? []);
        return result;
      },
    );
    await refreshCycleAccess(caller.orgId, affectedIds);
    return { addedCount };
  },
);
