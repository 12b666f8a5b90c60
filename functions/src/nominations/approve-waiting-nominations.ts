import { FieldPath, type Query } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { filterEligiblePeers } from '@/domain/cycles/subject-state';
import {
  approveWaitingNominationsContract,
  MAX_APPROVAL_COUNT,
} from '@/domain/nominations/nomination-contracts';

import { isInPeerPool } from '../cycles/assign-peers';
import {
  ADMIN_ONLY,
  queryCycleDocuments,
  requireCycle,
  requireOpenCycle,
  type CycleAddress,
} from '../cycles/cycle-documents';
import { readSubjectStates } from '../cycles/read-subject-states';
import { defineJob } from '../jobs/define-job';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { writeApprovals } from './write-approvals';

function queryWaitingNominations(cycle: CycleAddress): Query {
  return queryCycleDocuments('nominations', cycle).where('status', '==', 'waiting');
}

/** Leaves out nominees who are no longer eligible, such as the approving admin in a pool. */
function approveSubjects(address: CycleAddress, adminId: string, subjectIds: string[]): Promise<boolean> {
  return runNotifyingTransaction(async (transaction, writeNotifications) => {
    const cycle = await requireCycle(address, transaction);
    if (cycle.status !== 'open') return false;

    const approvals = (await readSubjectStates(cycle, { subjectIds }, transaction)).flatMap((state) => {
      if (state.nomination?.status !== 'waiting' || isInPeerPool(state, adminId)) return [];
      const choice = { reviewerIds: state.nomination.nomineeIds, chooserId: adminId };
      return { state, reviewerIds: filterEligiblePeers(state, cycle.settings, choice) };
    });
    writeNotifications(writeApprovals(transaction, cycle, adminId, approvals));
    return true;
  });
}

export const approvalJob = defineJob({
  kind: 'approveNominations',
  input: z.object({ id: z.string(), orgId: z.string(), adminId: z.string() }),
  checkpoint: z.string(),
  async runStep({ input: { adminId, ...address }, checkpoint }) {
    const query = queryWaitingNominations(address)
      .orderBy(FieldPath.documentId())
      .select('subjectId')
      .limit(MAX_APPROVAL_COUNT);
    const { docs } = await (checkpoint === null ? query : query.startAfter(checkpoint)).get();
    const subjectIds = docs.map((nomination): string => nomination.get('subjectId'));
    const isOpen = await approveSubjects(address, adminId, subjectIds);
    const lastId = docs[MAX_APPROVAL_COUNT - 1]?.id;
    return isOpen && lastId !== undefined ? { checkpoint: lastId } : null;
  },
});

export const approveWaitingNominations = defineMemberCallable(
  approveWaitingNominationsContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    const address = { id: cycleId, orgId: caller.orgId };
    await runAdminTransaction(caller, async (transaction) => {
      await requireOpenCycle(address, transaction);
      approvalJob.enqueue(transaction, {
        key: cycleId,
        orgId: caller.orgId,
        input: { ...address, adminId: caller.id },
      });
    });
    await approvalJob.runNow(cycleId);
    return { waitingCount: (await queryWaitingNominations(address).count().get()).data().count };
  },
);
