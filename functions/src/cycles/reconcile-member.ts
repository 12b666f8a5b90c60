import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';

import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { UpdateEvent } from '../platform/triggers';
import { getNominationReference } from './assignment-documents';
import { isCycleRunning } from './cycle-documents';
import { notifyApprovingAdmins } from './notify-approving-admins';
import { reconcileSubjects } from './reconcile-subjects';
import { findReportingChange, listAffectedIds } from './reporting-change';

export async function listRunningCycles(orgId: string): Promise<Cycle[]> {
  const query = queryOrganisation('cycles', orgId).where('status', 'in', ['draft', 'open']);
  return (await listDocuments(query, cycleSchema)).filter(isCycleRunning);
}

/** It reads the stored nominations, so a retry after a committed reconciliation still notifies. */
async function hasNominationWithoutApprover(cycle: Cycle, subjectIds: readonly string[]): Promise<boolean> {
  if (cycle.settings.nominationLimit === null) return false;
  const nominations = await firestore.getAll(...subjectIds.map((id) => getNominationReference(cycle.id, id)));
  return nominations.some((item) => item.get('status') === 'waiting' && item.get('approverId') === null);
}

/** Follows a change of manager, a deactivation and a reactivation. A deletion is left to the erasure. */
export async function reconcileUpdatedMember(event: Pick<UpdateEvent, 'data'>): Promise<void> {
  const change = findReportingChange(event);
  if (!change || change.after.status === 'deleted') return;
  const { before, after, handoverKey } = change;
  const cycles = await listRunningCycles(after.orgId);
  if (cycles.length === 0) return;

  const affectedIds = await listAffectedIds(change);
  const managerIds = [before.managerId, after.managerId].filter((id) => id !== null);
  await Promise.all(
    cycles.map(async (cycle) => {
      await reconcileSubjects(cycle, [
        ...affectedIds,
        ...(cycle.settings.hasUpwardReviews ? managerIds : []),
      ]);
      if (await hasNominationWithoutApprover(cycle, affectedIds))
        await notifyApprovingAdmins(cycle, `${cycle.id}_${handoverKey}`);
    }),
  );
}
