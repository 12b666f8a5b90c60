import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { isReminderDay, isReminderHour, REMINDER_DAY_OFFSETS } from '@/domain/notifications/review-reminders';

import { getOrganisation } from '../organisations/get-organisation';
import { listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { SweepTask } from '../platform/sweep';
import { queryCycleDocuments } from './cycle-documents';
import { notifyApprovingAdmins } from './notify-approving-admins';
import { isNominationTask, remindReviewers, type ReminderKind } from './remind-reviewers';

function listDueDates({ dueDate, settings, nominationDueDate }: Cycle): string[] {
  return [dueDate, settings.earlyDueDate ?? dueDate, nominationDueDate ?? dueDate];
}

/** Returns the open cycles that can need a reminder in some time zone, earliest due date first. */
async function listCandidateCycles(timestamp: number): Promise<Cycle[]> {
  // A local date differs from the UTC date by at most one day.
  const utcDate = getCalendarDate(timestamp, 'UTC');
  const firstDate = addCalendarDays(utcDate, Math.min(...REMINDER_DAY_OFFSETS) - 1);
  const lastDate = addCalendarDays(utcDate, Math.max(...REMINDER_DAY_OFFSETS) + 1);
  const query = firestore
    .collection('cycles')
    .where('status', '==', 'open')
    .where('dueDate', '>=', firstDate)
    .orderBy('dueDate');
  return (await listDocuments(query, cycleSchema)).filter((cycle) =>
    listDueDates(cycle).some((date) => date >= firstDate && date <= lastDate),
  );
}

async function remindAdmins(cycle: Cycle, eventKey: string): Promise<void> {
  const nominations = await queryCycleDocuments('nominations', cycle)
    .where('status', '==', 'waiting')
    .where('approverId', '==', null)
    .select()
    .limit(1)
    .get();
  if (!nominations.empty) await notifyApprovingAdmins(cycle, eventKey);
}

async function sendRemindersIfDue(cycle: Cycle, timestamp: number): Promise<void> {
  const { timeZone } = await getOrganisation(cycle.orgId);
  const isDueDate = (date: string): boolean => isReminderDay(timestamp, timeZone, date);
  if (!isReminderHour(timestamp, timeZone) || !listDueDates(cycle).some(isDueDate)) return;

  const isDue = (kind: ReminderKind): boolean =>
    isDueDate(isNominationTask(kind) ? (cycle.nominationDueDate ?? cycle.dueDate) : getDueDate(cycle, kind));
  // The key omits the cycle, so a member in several cycles gets one reminder, for the earliest due date.
  const eventKey = `scheduled_${getCalendarDate(timestamp, timeZone)}`;
  await remindReviewers(cycle, eventKey, isDue);
  await remindAdmins(cycle, eventKey);
}

export const sendReviewReminders: SweepTask = {
  intervalMinutes: 60,
  async run(timestamp) {
    const errors: unknown[] = [];
    for (const cycle of await listCandidateCycles(timestamp)) {
      await sendRemindersIfDue(cycle, timestamp).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw new AggregateError(errors, `Reminders failed for ${errors.length} cycles`);
  },
};
