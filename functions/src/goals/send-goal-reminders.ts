import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { STALE_DAY_COUNT } from '@/domain/goals/goal-attention';
import { isReminderHour } from '@/domain/notifications/review-reminders';

import { notifyAvailableMembers } from '../notifications/notify-available-members';
import { getOrganisation } from '../organisations/get-organisation';
import { firestore } from '../platform/firebase';
import { runIndependently } from '../platform/run-independently';
import type { SweepTask } from '../platform/sweep';
import { listStaleGoals } from './list-stale-goals';

/** The longest time between two reminder hours, which is on the day that the clocks go back. */
const REMINDER_WINDOW_MS = 25 * millisecondsInHour;

/** Returns the owners of the goals that turned stale within the window, by organisation. */
async function listOwnerIds(timestamp: number): Promise<Map<string, Set<string>>> {
  const staleBefore = timestamp - STALE_DAY_COUNT * millisecondsInDay;
  const goals = await firestore
    .collection('goals')
    .where('outcome', '==', null)
    .where('activeAt', '>', new Date(staleBefore - REMINDER_WINDOW_MS))
    .where('activeAt', '<=', new Date(staleBefore))
    .select('orgId', 'ownerId')
    .get();

  const ownerIdsByOrgId = new Map<string, Set<string>>();
  for (const { orgId, ownerId } of goals.docs.map((goal) => goal.data())) {
    if (ownerId !== null) ownerIdsByOrgId.set(orgId, (ownerIdsByOrgId.get(orgId) ?? new Set()).add(ownerId));
  }
  return ownerIdsByOrgId;
}

async function remindOwners(orgId: string, ownerIds: Set<string>, timestamp: number): Promise<void> {
  if (!isReminderHour(timestamp, (await getOrganisation(orgId)).timeZone)) return;

  for (const id of ownerIds) {
    const [stalestGoal] = await listStaleGoals({ id, orgId }, timestamp);
    if (!stalestGoal) continue;
    // The key stays the same while that goal is stale, so goals that become stale later add no reminder.
    const eventKey = `${stalestGoal.id}_${stalestGoal.activeAt}`;
    await notifyAvailableMembers([id], {
      orgId,
      kind: 'goal_reminder',
      actorId: null,
      targetId: null,
      eventKey,
    });
  }
}

export const sendGoalReminders: SweepTask = {
  intervalMinutes: 60,
  async run(timestamp) {
    const entries = [...(await listOwnerIds(timestamp))];
    await runIndependently(
      entries.map(
        ([orgId, ownerIds]) =>
          () =>
            remindOwners(orgId, ownerIds, timestamp),
      ),
    );
  },
};
