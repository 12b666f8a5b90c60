import { hasManagerToShare } from '@/domain/sharing/release';

import type { CycleAddress } from '../cycles/cycle-documents';
import { findReportingChange, listAffectedIds } from '../cycles/reporting-change';
import { readReportingLines } from '../directory/read-reporting-lines';
import { notifyAdmins, notifyAvailableMembers } from '../notifications/notify-available-members';
import { firestore } from '../platform/firebase';
import type { UpdateEvent } from '../platform/triggers';
import { getPendingReleaseReference, listSharingCycles } from './result-documents';

/** Notifies the subjects' managers, and the admins if any subject has no manager to share their results. */
export async function notifySharers(
  { id, orgId }: CycleAddress,
  subjectIds: readonly string[],
  eventKey: string,
): Promise<void> {
  // The erasure removes a deleted subject's pending release.
  const subjects = [...(await readReportingLines(orgId, subjectIds))].filter(
    ([, { status }]) => status !== 'deleted',
  );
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

  const notification = { orgId, actorId: null, targetId: id, eventKey };
  await notifyAvailableMembers(managerIds, { ...notification, kind: 'results_to_share' });
  if (unmanagedIds.length === 0) return;
  // An admin cannot share their own results.
  const excludedId = unmanagedIds.length === 1 ? unmanagedIds[0] : undefined;
  await notifyAdmins({ ...notification, kind: 'results_need_admin' }, excludedId);
}

/** Notifies whoever takes over unshared results after a change of manager or availability. */
export async function notifyNewSharers(event: Pick<UpdateEvent, 'data'>): Promise<void> {
  const change = findReportingChange(event);
  if (!change) return;
  const cycles = await listSharingCycles(change.after.orgId);
  if (cycles.length === 0) return;

  const affectedIds = await listAffectedIds(change);
  for (const cycle of cycles) {
    const pendingReleases = await firestore.getAll(
      ...affectedIds.map((id) => getPendingReleaseReference(cycle.id, id)),
    );
    const subjectIds = affectedIds.filter((_, index) => pendingReleases[index]?.exists);
    await notifySharers(cycle, subjectIds, `${cycle.id}_${change.handoverKey}`);
  }
}
