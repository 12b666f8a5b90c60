import { FieldValue } from 'firebase-admin/firestore';

import { closeCycleContract } from '@/domain/cycles/cycle-contracts';
import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';

import { recordAuditEvent } from '../audit/record-audit-event';
import { sendNotifications } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import {
  ADMIN_ONLY,
  queryCycleDocuments,
  requireCycle,
  updateCycle,
  type CycleAddress,
} from './cycle-documents';
import { readReportingLines } from './reporting-lines';

async function notifySubjects(cycle: CycleAddress): Promise<void> {
  const reviews = await queryCycleDocuments('reviewAnswers', cycle).select('subjectId').get();
  const subjects = await readReportingLines(
    cycle.orgId,
    reviews.docs.map((review) => review.get('subjectId')),
  );
  await sendNotifications(
    [...subjects]
      .filter(([, subject]) => isAvailableMember(subject))
      .map(([recipientId]) => ({
        orgId: cycle.orgId,
        recipientId,
        kind: 'results_released',
        actorId: null,
        targetId: cycle.id,
        eventKey: cycle.id,
      })),
  );
}

// The cycle's status is the lock on its assignments, so closing writes none of them.
export const closeCycle = defineMemberCallable(
  closeCycleContract,
  ADMIN_ONLY,
  async ({ cycleId }, { id: actorId, orgId }) => {
    const address = { id: cycleId, orgId };
    await firestore.runTransaction(async (transaction) => {
      const { status } = await requireCycle(address, transaction);
      if (status === 'closed') return;
      if (status === 'draft') throw new RefusalError('cycle_not_open', `Cycle ${cycleId} is a draft`);

      updateCycle(transaction, cycleId, { status: 'closed', launchProgress: FieldValue.delete() });
      recordAuditEvent(transaction, {
        orgId,
        actorId,
        action: 'cycle_closed',
        targetId: cycleId,
        value: null,
      });
    });
    await notifySubjects(address);
    return null;
  },
);
