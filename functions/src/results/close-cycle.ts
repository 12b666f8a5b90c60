import { FieldValue } from 'firebase-admin/firestore';

import { closeCycleContract } from '@/domain/results/results-contracts';
import { RefusalError } from '@/domain/errors/refusal-error';

import { recordAuditEvent } from '../audit/record-audit-event';
import { notifyAvailableMembers } from '../notifications/notify-available-members';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import {
  ADMIN_ONLY,
  queryCycleDocuments,
  requireCycle,
  updateCycle,
  type CycleAddress,
} from '../cycles/cycle-documents';

async function notifySubjects(cycle: CycleAddress): Promise<void> {
  const reviews = await queryCycleDocuments('reviewAnswers', cycle).select('subjectId').get();
  const subjectIds = reviews.docs.map((review): string => review.get('subjectId'));
  await notifyAvailableMembers(subjectIds, {
    orgId: cycle.orgId,
    kind: 'results_released',
    actorId: null,
    targetId: cycle.id,
    eventKey: cycle.id,
  });
}

async function removeFromOpenCycles({ id }: CycleAddress): Promise<void> {
  const query = firestore.collection('memberCycles').where('openCycleIds', 'array-contains', id);
  for (;;) {
    const page = await query.select().limit(500).get();
    if (page.empty) return;
    const batch = firestore.batch();
    for (const { ref } of page.docs) batch.update(ref, { openCycleIds: FieldValue.arrayRemove(id) });
    await batch.commit();
  }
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
    await removeFromOpenCycles(address);
    await notifySubjects(address);
    return null;
  },
);
