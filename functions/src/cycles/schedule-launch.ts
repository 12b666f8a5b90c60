import { FieldValue } from 'firebase-admin/firestore';

import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { scheduleLaunchContract } from '@/domain/cycles/cycle-contracts';
import { getLocalHour, MORNING_HOUR } from '@/domain/cycles/cycle-dates';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';

import { notifyAdmins } from '../notifications/notify-available-members';
import { getOrganisation } from '../organisations/get-organisation';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { findDocument, listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { runIndependently } from '../platform/run-independently';
import type { SweepTask } from '../platform/sweep';
import { ADMIN_ONLY, getCycleReference, requireCycle, requireEditable, updateCycle } from './cycle-documents';
import { requireLaunchable, startLaunch } from './launch-cycle';

export const scheduleLaunch = defineMemberCallable(
  scheduleLaunchContract,
  ADMIN_ONLY,
  ({ cycleId, isScheduled }, caller) =>
    runAdminTransaction(caller, async (transaction) => {
      const cycle = await requireCycle({ id: cycleId, orgId: caller.orgId }, transaction);
      requireEditable(cycle);
      if (isScheduled) {
        await requireLaunchable(transaction, cycle);
        const today = getCalendarDate(Date.now(), (await getOrganisation(caller.orgId)).timeZone);
        if (cycle.startDate <= today) {
          throw new RefusalError(
            'start_date_not_in_future',
            `startDate ${cycle.startDate} is not after ${today}`,
          );
        }
      }
      updateCycle(transaction, cycleId, { scheduledById: isScheduled ? caller.id : FieldValue.delete() });
      return null;
    }),
);

function hasLaunchTimeArrived({ startDate }: Cycle, now: number, timeZone: string): boolean {
  const today = getCalendarDate(now, timeZone);
  return today > startDate || (today === startDate && getLocalHour(now, timeZone) >= MORNING_HOUR);
}

/** The schedule is cleared last, so that a failure before it notifies again. */
async function cancelScheduleAndNotify({ id, orgId, startDate }: Cycle): Promise<void> {
  await notifyAdmins({
    orgId,
    kind: 'launch_failed',
    actorId: null,
    targetId: id,
    eventKey: `${id}_${startDate}`,
  });
  await getCycleReference(id).update({ scheduledById: FieldValue.delete() });
}

async function launchCycleIfDue(scheduledCycle: Cycle, now: number): Promise<void> {
  const { id, orgId } = scheduledCycle;
  const { timeZone } = await getOrganisation(orgId);
  try {
    await firestore.runTransaction(async (transaction) => {
      const cycle = await findDocument({ collection: 'cycles', id, orgId }, cycleSchema, transaction);
      if (cycle?.scheduledById === undefined || !hasLaunchTimeArrived(cycle, now, timeZone)) return;
      await startLaunch(transaction, cycle, { actorId: cycle.scheduledById, now, isScheduled: true });
    });
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    await cancelScheduleAndNotify(scheduledCycle);
  }
}

export const launchScheduledCycles: SweepTask = {
  // Some time zones are offset from UTC by 30 or 45 minutes.
  intervalMinutes: 15,
  async run(timestamp) {
    // Ordering by a field selects the documents that have it.
    const cycles = await listDocuments(firestore.collection('cycles').orderBy('scheduledById'), cycleSchema);
    await runIndependently(cycles.map((cycle) => () => launchCycleIfDue(cycle, timestamp)));
  },
};
