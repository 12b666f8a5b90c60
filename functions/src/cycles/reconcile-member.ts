import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { isAvailableMember, type Member } from '@/domain/members/member';

import { listDocuments, queryOrganisation } from '../platform/documents';
import type { UpdateEvent } from '../platform/triggers';
import { isCycleRunning } from './cycle-documents';
import { listReportIds } from './read-subject-lines';
import { reconcileSubjects } from './reconcile-subjects';

export async function listRunningCycles(orgId: string): Promise<Cycle[]> {
  const query = queryOrganisation('cycles', orgId).where('status', 'in', ['draft', 'open']);
  return (await listDocuments(query, cycleSchema)).filter(isCycleRunning);
}

/** Follows a change of manager, a deactivation and a reactivation. A deletion is left to the erasure. */
export async function reconcileUpdatedMember({ data, params }: UpdateEvent): Promise<void> {
  if (!data) return;
  const [before, after] = [data.before.data() as Member, data.after.data() as Member];
  const hasAvailabilityChanged = isAvailableMember(before) !== isAvailableMember(after);
  if (after.status === 'deleted' || (before.managerId === after.managerId && !hasAvailabilityChanged)) return;

  const cycles = await listRunningCycles(after.orgId);
  const reportIds =
    hasAvailabilityChanged && cycles.length > 0 ? await listReportIds(after.orgId, [params.id]) : [];
  const managerIds = [before.managerId, after.managerId].filter((id) => id !== null);
  await Promise.all(
    cycles.map((cycle) =>
      reconcileSubjects(cycle, [
        params.id,
        ...reportIds,
        ...(cycle.settings.hasUpwardReviews ? managerIds : []),
      ]),
    ),
  );
}
