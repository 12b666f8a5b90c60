import * as z from 'zod/mini';

import type { Cycle } from '@/domain/cycles/cycle';
import { isAvailableMember, type Member } from '@/domain/members/member';
import { shareRemainingResultsContract } from '@/domain/sharing/sharing-contracts';

import { recordAuditEventOnce } from '../audit/record-audit-event';
import { ADMIN_ONLY, queryCycleDocuments, requireCycle } from '../cycles/cycle-documents';
import { readReportingLines } from '../directory/read-reporting-lines';
import { defineJob } from '../jobs/define-job';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { completeSharing } from './complete-sharing';
import { describeReleaseEvent, toReleaseDocument } from './releases';
import { getReleaseReference, readOverallRatings } from './result-documents';
import { requireSharingStarted } from './share-results';

const PAGE_SIZE = 150;

/** Returns whether more may remain. Each release commits with its notification. */
function sharePage(cycle: Cycle, adminId: string): Promise<boolean> {
  return runNotifyingTransaction(async (transaction, writeNotifications) => {
    const page = await transaction.get(queryCycleDocuments('pendingReleases', cycle).limit(PAGE_SIZE));
    const pendingReleases = page.docs.filter((item) => item.get('subjectId') !== adminId);
    const subjectIds = pendingReleases.map((item): string => item.get('subjectId'));
    const ratings = await readOverallRatings(cycle, subjectIds, transaction);
    const subjectsById = await readReportingLines(cycle.orgId, subjectIds, transaction);

    for (const { ref } of pendingReleases) transaction.delete(ref);
    for (const [subjectId, subject] of subjectsById) {
      const fields = {
        subjectId,
        releasedById: adminId,
        summary: '',
        overallRating: ratings.get(subjectId) ?? null,
      };
      transaction.create(getReleaseReference(cycle.id, subjectId), toReleaseDocument(cycle, fields));
      if (isAvailableMember(subject))
        writeNotifications([{ ...describeReleaseEvent(cycle), recipientId: subjectId }]);
    }
    return page.size === PAGE_SIZE;
  });
}

export const shareRemainingJob = defineJob({
  kind: 'shareRemaining',
  input: z.object({ id: z.string(), orgId: z.string(), adminId: z.string() }),
  // A shared page leaves the query, so the checkpoint only counts steps.
  checkpoint: z.number(),
  async runStep({ input, checkpoint }) {
    const cycle = await requireCycle(input);
    if (await sharePage(cycle, input.adminId)) return { checkpoint: (checkpoint ?? 0) + 1 };
    await completeSharing(cycle);
    return null;
  },
});

export function startSharingRemaining(cycleId: string, admin: Pick<Member, 'id' | 'orgId'>): Promise<null> {
  const { id: adminId, orgId } = admin;
  return runAdminTransaction(admin, async (transaction) => {
    const cycle = await requireCycle({ id: cycleId, orgId }, transaction);
    requireSharingStarted(cycle);
    if (cycle.resultsStage === 'released') return null;

    await recordAuditEventOnce(transaction, {
      orgId,
      actorId: adminId,
      action: 'results_shared',
      targetId: cycleId,
      value: null,
    });
    shareRemainingJob.enqueue(transaction, {
      key: `${cycleId}_${adminId}`,
      orgId,
      input: { id: cycleId, orgId, adminId },
    });
    return null;
  });
}

export const shareRemainingResults = defineMemberCallable(
  shareRemainingResultsContract,
  ADMIN_ONLY,
  ({ cycleId }, caller) => startSharingRemaining(cycleId, caller),
);
