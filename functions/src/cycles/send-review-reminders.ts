import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { isReminderDay, isReminderHour, REMINDER_DAY_OFFSETS } from '@/domain/notifications/review-reminders';

import { getOrganisation } from '../organisations/get-organisation';
import { listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { SweepTask } from '../platform/sweep';
import { remindReviewers } from './remind-reviewers';

/** Returns the open cycles that can need a reminder in some time zone, earliest due date first. */
function listCandidateCycles(timestamp: number): Promise<Cycle[]> {
  // A local date differs from the UTC date by at most one day.
  const utcDate = getCalendarDate(timestamp, 'UTC');
  const query = firestore
    .collection('cycles')
    .where('status', '==', 'open')
    .where('dueDate', '>=', addCalendarDays(utcDate, Math.min(...REMINDER_DAY_OFFSETS) - 1))
    .where('dueDate', '<=', addCalendarDays(utcDate, Math.max(...REMINDER_DAY_OFFSETS) + 1))
    .orderBy('dueDate');
  return listDocuments(query, cycleSchema);
}

async function remindIfDue(cycle: Cycle, timestamp: number): Promise<void> {
  const { timeZone } = await getOrganisation(cycle.orgId);
  if (!isReminderHour(timestamp, timeZone) || !isReminderDay(timestamp, timeZone, cycle.dueDate)) return;

  // The key omits the cycle, so a reviewer in several cycles gets one reminder, for the earliest due date.
  await remindReviewers(cycle, `scheduled_${getCalendarDate(timestamp, timeZone)}`);
}

export const sendReviewReminders: SweepTask = {
  intervalMinutes: 60,
  async run(timestamp) {
    const errors: unknown[] = [];
    for (const cycle of await listCandidateCycles(timestamp)) {
      await remindIfDue(cycle, timestamp).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw new AggregateError(errors, `Reminders failed for ${errors.length} cycles`);
  },
};
