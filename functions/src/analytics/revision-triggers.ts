import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { canChangeActiveCount } from '@/domain/analytics/member-activity';

import { firestore } from '../platform/firebase';
import type { CreateEvent, UpdateEvent, WriteEvent } from '../platform/triggers';
import { advanceRevisions } from './advance-revisions';

async function readManagerIds(memberIds: readonly string[]): Promise<(string | null)[]> {
  const references = memberIds.map((memberId) => firestore.collection('members').doc(memberId));
  const members = await firestore.getAll(...references, { fieldMask: ['managerId'] });
  return members.map((member) => member.get('managerId') ?? null);
}

function getLastActiveTime(activity: DocumentSnapshot): number | undefined {
  return activity.get('lastActiveAt')?.toMillis();
}

export async function reviseAnalyticsOnFeedback({ data }: CreateEvent): Promise<void> {
  if (!data) return;
  await advanceRevisions({
    orgId: data.get('orgId'),
    managerIds: await readManagerIds([data.get('fromId'), data.get('toId')]),
    changedAt: data.updateTime,
  });
}

export async function reviseAnalyticsOnRecognition({ data }: WriteEvent): Promise<void> {
  // An update only adds applause.
  if (!data || data.before.exists === data.after.exists) return;

  const recognition = data.after.exists ? data.after : data.before;
  await advanceRevisions({
    orgId: recognition.get('orgId'),
    managerIds: await readManagerIds([recognition.get('fromId'), ...recognition.get('recipientIds')]),
    changedAt: data.after.updateTime,
  });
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
  if (['status', 'managerId'].every((field) => before.get(field) === after.get(field))) return;

  await advanceRevisions({
    orgId: after.get('orgId'),
    managerIds: [before.get('managerId'), after.get('managerId')],
    changedAt: after.updateTime,
  });
}
