import type { Cycle } from '@/domain/cycles/cycle';
import { UNSUBMITTED_STATUSES } from '@/domain/reviews/assignment-status';

import { queryOrganisation } from '../platform/documents';
import { notifyAvailableMembers } from '../notifications/notify-available-members';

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
  const reviewerIds = assignments.docs.map((assignment): string => assignment.get('reviewerId'));
  return notifyAvailableMembers(reviewerIds, {
    orgId,
    kind: 'review_reminder',
    actorId: null,
    targetId: cycleId,
    eventKey,
  });
}
