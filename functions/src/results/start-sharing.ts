import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { queryCycleDocuments, updateCycle, type CycleAddress } from '../cycles/cycle-documents';
import { defineJob } from '../jobs/define-job';
import { completeSharing } from './complete-sharing';
import { notifySharers } from './notify-sharers';

const PAGE_SIZE = 500;

/** Notifies each member once that they have results to share. Its checkpoint is the last subject's id. */
export const notifySharingJob = defineJob({
  kind: 'announceSharing',
  input: z.object({ id: z.string(), orgId: z.string() }),
  checkpoint: z.string(),
  async runStep({ input: cycle, checkpoint: lastSubjectId }) {
    const page = await queryCycleDocuments('pendingReleases', cycle)
      .where('subjectId', '>', lastSubjectId ?? '')
      .select('subjectId')
      .limit(PAGE_SIZE)
      .get();
    const subjectIds = page.docs.map((pendingRelease): string => pendingRelease.get('subjectId'));
    await notifySharers(cycle, subjectIds, cycle.id);

    const checkpoint = subjectIds[PAGE_SIZE - 1];
    if (checkpoint !== undefined) return { checkpoint };
    await completeSharing(cycle);
    return null;
  },
});

export function startSharing(transaction: Transaction, { id, orgId }: CycleAddress): void {
  updateCycle(transaction, id, { resultsStage: 'sharing' });
  notifySharingJob.enqueue(transaction, { key: id, orgId, input: { id, orgId } });
}
