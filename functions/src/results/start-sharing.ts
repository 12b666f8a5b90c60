import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { hasManagerToShare } from '@/domain/sharing/release';

import { queryCycleDocuments, updateCycle, type CycleAddress } from '../cycles/cycle-documents';
import { readReportingLines } from '../directory/read-reporting-lines';
import { defineJob } from '../jobs/define-job';
import { notifyAdmins, notifyAvailableMembers } from '../notifications/notify-available-members';
import { completeSharing } from './complete-sharing';

const PAGE_SIZE = 500;

/** Notifies the subjects' managers, and the admins if any subject has no manager to share their results. */
async function notifySharers({ id, orgId }: CycleAddress, subjectIds: readonly string[]): Promise<void> {
  const subjects = [...(await readReportingLines(orgId, subjectIds))];
  const managersById = await readReportingLines(
    orgId,
    subjects.flatMap(([, { managerId }]) => managerId ?? []),
  );
  const managerIds: string[] = [];
  const unmanagedIds: string[] = [];
  for (const [subjectId, subject] of subjects) {
    const { managerId } = subject;
    if (managerId !== null && hasManagerToShare(subject, managersById.get(managerId)))
      managerIds.push(managerId);
    else unmanagedIds.push(subjectId);
  }

  const notification = { orgId, actorId: null, targetId: id, eventKey: id };
  await notifyAvailableMembers(managerIds, { ...notification, kind: 'results_to_share' });
  if (unmanagedIds.length === 0) return;
  // An admin cannot share their own results.
  const excludedId = unmanagedIds.length === 1 ? unmanagedIds[0] : undefined;
  await notifyAdmins({ ...notification, kind: 'results_need_admin' }, excludedId);
}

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
    await notifySharers(cycle, subjectIds);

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
