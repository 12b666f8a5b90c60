import type { Cycle } from '@/domain/cycles/cycle';
import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';
import { getReaderRelation } from '@/domain/reviews/review-visibility';
import { shareResultsContract } from '@/domain/sharing/sharing-contracts';

import { requireCycle } from '../cycles/cycle-documents';
import { readReportingLines } from '../directory/read-reporting-lines';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { requireAdmin } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { completeSharing } from './complete-sharing';
import { describeReleaseEvent, toReleaseDocument } from './releases';
import { getPendingReleaseReference, getReleaseReference, readOverallRatings } from './result-documents';

export function requireSharingStarted({ id, status, resultsStage }: Cycle): void {
  if (status !== 'closed' || resultsStage === 'preparing' || resultsStage === 'calibrating') {
    throw new RefusalError('sharing_not_started', `Cycle ${id} has not reached sharing`);
  }
}

export const shareResults = defineMemberCallable(
  shareResultsContract,
  {},
  async ({ cycleId, subjectId, summary, expectedRating }, caller) => {
    const address = { id: cycleId, orgId: caller.orgId };
    await runNotifyingTransaction(async (transaction, writeNotifications) => {
      const subject = (await readReportingLines(caller.orgId, [subjectId], transaction)).get(subjectId);
      const relation = subject && getReaderRelation(caller, { id: subjectId, ...subject });
      if (!subject || (relation !== 'manager' && relation !== 'admin')) {
        throw new RefusalError('not_permitted', `${caller.id} may not share the results of ${subjectId}`);
      }
      if (relation === 'admin') await requireAdmin(transaction, caller);
      const cycle = await requireCycle(address, transaction);

      const reference = getReleaseReference(cycleId, subjectId);
      const [release, pendingRelease] = await transaction.getAll(
        reference,
        getPendingReleaseReference(cycleId, subjectId),
      );
      if (release?.get('releasedById') === caller.id && release.get('summary') === summary) return;
      if (release?.exists) throw new RefusalError('results_already_shared', `${release.id} is released`);
      requireSharingStarted(cycle);
      if (!pendingRelease?.exists) throw new RefusalError('not_found', `${subjectId} has nothing to share`);

      const overallRating =
        (await readOverallRatings(cycle, [subjectId], transaction)).get(subjectId) ?? null;
      if (overallRating !== expectedRating) {
        throw new RefusalError('rating_changed', 'expectedRating differs from the stored rating');
      }
      transaction.create(
        reference,
        toReleaseDocument(cycle, { subjectId, releasedById: caller.id, summary, overallRating }),
      );
      transaction.delete(pendingRelease.ref);
      if (isAvailableMember(subject))
        writeNotifications([{ ...describeReleaseEvent(cycle), recipientId: subjectId }]);
    });
    await completeSharing(address);
    return null;
  },
);
