import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { canChangeActiveCount } from '@/domain/analytics/member-activity';

import { refreshReviewTally } from '../cycles/review-tallies';
import type { CreateEvent, UpdateEvent, WriteEvent } from '../platform/triggers';
import { advanceRevisions, readManagerIds } from './advance-revisions';
import { refreshMeetingDates, refreshMemberStatistics } from './member-statistics';

function getLastActiveTime(activity: DocumentSnapshot): number | undefined {
  return activity.get('lastActiveAt')?.toMillis();
}

export async function reviseAnalyticsOnReview({ data }: CreateEvent): Promise<void> {
  if (!data) return;
  const { orgId, cycleId, subjectId } = data.data();
  await refreshReviewTally({ id: cycleId, orgId }, subjectId);
  await advanceRevisions(orgId, await readManagerIds([subjectId]));
}

export async function reviseAnalyticsOnActivity({ data, params: { id } }: WriteEvent): Promise<void> {
  if (!data) return;
  const orgId: string = (data.after.exists ? data.after : data.before).get('orgId');
  if (data.after.exists) await refreshMemberStatistics(orgId, [id]);

  // A revision on every visit would also show a manager when their report opens the app.
  if (canChangeActiveCount(getLastActiveTime(data.before), getLastActiveTime(data.after))) {
    await advanceRevisions(orgId, await readManagerIds([id]));
  }
}

export async function reviseAnalyticsOnMember({ data }: UpdateEvent): Promise<void> {
  if (!data) return;
  const { before, after } = data;
  const hasChanged = (field: string): boolean => before.get(field) !== after.get(field);
  if (!['status', 'managerId', 'department', 'role'].some(hasChanged)) return;

  const orgId: string = after.get('orgId');
  await refreshMemberStatistics(orgId, [after.id]);
  if (hasChanged('managerId')) await refreshMeetingDates(orgId, after.id);
  await advanceRevisions(orgId, [before.get('managerId'), after.get('managerId')]);
}
