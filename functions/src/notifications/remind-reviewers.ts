import type { Cycle } from '@/domain/cycles/cycle';
import { UNSUBMITTED_STATUSES } from '@/domain/reviews/assignment-status';

import { queryOrganisation } from '../platform/documents';
import { filterAvailableMemberIds } from './available-members';
import { sendNotifications } from './send-notifications';

/** Reminds each reviewer who has an unsubmitted assignment in the cycle, and returns their count. */
export async function remindReviewers(
  { id: cycleId, orgId }: Pick<Cycle, 'id' | 'orgId'>,
  eventKey: string,
): Promise<number> {
  const assignments = await queryOrganisation('assignments', orgId)
    .where('cycleId', '==', cycleId)
    .where('status', 'in', UNSUBMITTED_STATUSES)
    .select('reviewerId')
    .get();
  const reviewerIds = await filterAvailableMemberIds(
    orgId,
    assignments.docs.map((assignment) => assignment.get('reviewerId')),
  );

  await sendNotifications(
    reviewerIds.map((recipientId) => ({
      orgId,
      recipientId,
      kind: 'review_reminder',
      actorId: null,
      targetId: cycleId,
      eventKey,
    })),
  );
  return reviewerIds.length;
}
