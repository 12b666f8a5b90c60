import { FieldValue } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';
import { closeCycleContract, previewCloseContract } from '@/domain/results/results-contracts';

import { recordAuditEvent } from '../audit/record-audit-event';
import { countNamedCycleCompletion } from '../cycles/cycle-completion';
import {
  ADMIN_ONLY,
  queryCycleDocuments,
  requireCycle,
  requireParticipants,
  updateCycle,
} from '../cycles/cycle-documents';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { closeCycleJob } from './close-job';

/** The cycle's status is the lock on its assignments, so closing writes none of them. */
export function startClose(cycleId: string, admin: Pick<Member, 'id' | 'orgId'>): Promise<null> {
  const { id: actorId, orgId } = admin;
  return runAdminTransaction(admin, async (transaction) => {
    const address = { id: cycleId, orgId };
    const { status } = await requireCycle(address, transaction);
    if (status === 'closed') return null;
    if (status === 'draft') throw new RefusalError('cycle_not_open', `Cycle ${cycleId} is a draft`);

    updateCycle(transaction, cycleId, {
      status: 'closed',
      resultsStage: 'preparing',
      launchProgress: FieldValue.delete(),
    });
    recordAuditEvent(transaction, { orgId, actorId, action: 'cycle_closed', targetId: cycleId, value: null });
    closeCycleJob.enqueue(transaction, { key: cycleId, orgId, input: address });
    return null;
  });
}

export const closeCycle = defineMemberCallable(closeCycleContract, ADMIN_ONLY, ({ cycleId }, caller) =>
  startClose(cycleId, caller),
);

export const previewClose = defineMemberCallable(
  previewCloseContract,
  ADMIN_ONLY,
  async ({ cycleId }, { orgId }) => {
    const cycle = { id: cycleId, orgId };
    const [{ participantIds }, { submittedCount, totalCount }, managerReviews] = await Promise.all([
      requireParticipants(cycle),
      countNamedCycleCompletion(cycle),
      queryCycleDocuments('assignments', cycle)
        .where('kind', '==', 'manager')
        .where('status', '==', 'submitted')
        .select('subjectId')
        .get(),
    ]);
    const reviewedIds = new Set(managerReviews.docs.map((review): string => review.get('subjectId')));
    return {
      unsubmittedCount: totalCount - submittedCount,
      unreviewedIds: participantIds.filter((id) => !reviewedIds.has(id)),
    };
  },
);
