import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { canChangeActiveCount } from '@/domain/analytics/member-activity';

import type { CreateEvent, UpdateEvent, WriteEvent } from '../platform/triggers';
import { advanceRevisions, readManagerIds } from './advance-revisions';

function getLastActiveTime(activity: DocumentSnapshot): number | undefined {
  return activity.get('lastActiveAt')?.toMillis();
}

export async function reviseAnalyticsOnReview({ data }: CreateEvent): Promise<void> {
  if (!data) return;
  await advanceRevisions({
    orgId: data.get('orgId'),
    managerIds: await readManagerIds([data.get('subjectId')]),
    changedAt: data.updateTime,
  });
}

export async function reviseAnalyticsOnActivity({ data, params }: WriteEvent): Promise<void> {
  // A revision on every visit would also show a manager when their report opens the app.
  if (!data || !canChangeActiveCount(getLastActiveTime(data.before), getLastActiveTime(data.after))) return;

  await advanceRevisions({
    orgId: (data.after.exists ? data.after : data.before).get('orgId'),
    managerIds: await readManagerIds([params.id]),
    changedAt: data.after.updateTime,
  });
}

export async function reviseAnalyticsOnMember({ data }: UpdateEvent): Promise<void> {
  if (!data) return;
  const { before, after } = data;
  if (['status', 'managerId', 'department'].every((field) => before.get(field) === after.get(field))) return;

  await advanceRevisions({
    orgId: after.get('orgId'),
    managerIds: [before.get('managerId'), after.get('managerId')],
    changedAt: after.updateTime,
  });
}
