import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { queryCycleDocuments, updateCycle, type CycleAddress } from '../cycles/cycle-documents';
import { defineJob } from '../jobs/define-job';
import { notifyAvailableMembers } from '../notifications/notify-available-members';
import { completeSharing } from './complete-sharing';

const PAGE_SIZE = 500;

/** Notifies each manager once that they have results to share. */
export const notifySharingJob = defineJob({
  kind: 'announceSharing',
  input: z.object({ id: z.string(), orgId: z.string() }),
  checkpoint: z.string(),
  async runStep({ input: cycle, checkpoint: lastManagerId }) {
    const page = await queryCycleDocuments('pendingReleases', cycle)
      .where('managerId', '>', lastManagerId ?? '')
      .select('managerId')
      .limit(PAGE_SIZE)
      .get();
    const managerIds = page.docs.map((pendingRelease): string => pendingRelease.get('managerId'));
    await notifyAvailableMembers(managerIds, {
      orgId: cycle.orgId,
      kind: 'results_to_share',
      actorId: null,
      targetId: cycle.id,
      eventKey: cycle.id,
    });

    const checkpoint = managerIds[PAGE_SIZE - 1];
    if (checkpoint !== undefined) return { checkpoint };
    await completeSharing(cycle);
    return null;
  },
});

export function startSharing(transaction: Transaction, { id, orgId }: CycleAddress): void {
  updateCycle(transaction, id, { resultsStage: 'sharing' });
  notifySharingJob.enqueue(transaction, { key: id, orgId, input: { id, orgId } });
}
