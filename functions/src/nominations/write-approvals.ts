import type { Transaction } from 'firebase-admin/firestore';

import type { Cycle } from '@/domain/cycles/cycle';
import type { SubjectState } from '@/domain/cycles/subject-state';

import { assignPeers } from '../cycles/assign-peers';
import { createReviewerNotifications, getNominationReference } from '../cycles/assignment-documents';
import { updateCycle } from '../cycles/cycle-documents';
import type { NewNotification } from '../notifications/send-notifications';

/** Approves each subject's `reviewerIds`, who must be eligible, and returns the new reviewers' notifications. */
export function writeApprovals(
  transaction: Transaction,
  cycle: Cycle,
  approvedById: string,
  approvals: readonly { state: SubjectState; reviewerIds: string[] }[],
): NewNotification[] {
  const assignments = approvals.flatMap(({ state, reviewerIds }) => {
    transaction.update(getNominationReference(cycle.id, state.subjectId), {
      status: 'approved',
      nomineeIds: reviewerIds,
      approvedById,
    });
    return assignPeers(transaction, cycle, { state, reviewerIds, chooserId: approvedById });
  });
  if (approvals.length > 0) updateCycle(transaction, cycle.id);
  return createReviewerNotifications(cycle, assignments);
}
