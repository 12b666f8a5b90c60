import type { Transaction } from 'firebase-admin/firestore';

import { isAvailableMember, type Member } from '@/domain/members/member';

import { queryCycleDocuments, requireCycle, updateCycle, type CycleAddress } from '../cycles/cycle-documents';
import { readReportingLines } from '../directory/read-reporting-lines';
import { queryActiveAdmins } from '../members/require-another-admin';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { queryOrganisation } from '../platform/documents';
import type { UpdateEvent } from '../platform/triggers';
import { describeReleaseEvent, toReleaseDocument } from './releases';
import { getReleaseReference, listSharingCycles, readOverallRatings } from './result-documents';

/** False only for an organisation's sole admin without an available manager. */
async function hasSharer(transaction: Transaction, orgId: string, subjectId: string): Promise<boolean> {
  const admins = await transaction.get(queryActiveAdmins(orgId).select().limit(2));
  if (admins.docs.some(({ id }) => id !== subjectId)) return true;

  const managerId = (await readReportingLines(orgId, [subjectId], transaction)).get(subjectId)?.managerId;
  const managers = await readReportingLines(orgId, managerId ? [managerId] : [], transaction);
  return [...managers.values()].some(isAvailableMember);
}

/** Ends the sharing stage once nothing is left to share. Results that nobody can share are released last. */
export async function completeSharing(address: CycleAddress): Promise<void> {
  const query = queryCycleDocuments('pendingReleases', address).select('subjectId').limit(2);
  // Every share calls this, and the transaction would lock other managers' pending releases.
  if ((await query.get()).size > 1) return;

  await runNotifyingTransaction(async (transaction, writeNotifications) => {
    const cycle = await requireCycle(address, transaction);
    const {
      docs: [pendingRelease],
      size,
    } = await transaction.get(query);
    if (cycle.resultsStage !== 'sharing' || size > 1) return;

    if (pendingRelease) {
      const subjectId: string = pendingRelease.get('subjectId');
      if (await hasSharer(transaction, cycle.orgId, subjectId)) return;

      const overallRating =
        (await readOverallRatings(cycle, [subjectId], transaction)).get(subjectId) ?? null;
      transaction.delete(pendingRelease.ref);
      transaction.create(
        getReleaseReference(cycle.id, subjectId),
        toReleaseDocument(cycle, { subjectId, releasedById: null, summary: '', overallRating }),
      );
      writeNotifications([{ ...describeReleaseEvent(cycle), recipientId: subjectId }]);
    }
    updateCycle(transaction, cycle.id, { resultsStage: 'released' });
  });
}

/** An admin's results can lose their last sharer after everyone else's were shared. */
export async function completeSharingAfterUpdate({ data }: UpdateEvent): Promise<void> {
  if (!data) return;
  const [before, after] = [data.before.data() as Member, data.after.data() as Member];
  const hasLeft = isAvailableMember(before) && !isAvailableMember(after);
  const hasAdminChanged =
    before.role === 'admin' && (after.role !== 'admin' || before.managerId !== after.managerId);
  if (!hasLeft && !hasAdminChanged) return;

  for (const cycle of await listSharingCycles(after.orgId)) await completeSharing(cycle);
}

/** Nobody shares the results of a deleted member. */
export async function removePendingReleases({ id, orgId }: Pick<Member, 'id' | 'orgId'>): Promise<void> {
  const pendingReleases = await queryOrganisation('pendingReleases', orgId)
    .where('subjectId', '==', id)
    .get();
  for (const pendingRelease of pendingReleases.docs) {
    await pendingRelease.ref.delete();
    await completeSharing({ id: pendingRelease.get('cycleId'), orgId });
  }
}
