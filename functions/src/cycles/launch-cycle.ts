import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { MAX_OPEN_CYCLE_COUNT, type Cycle } from '@/domain/cycles/cycle';
import { launchCycleContract } from '@/domain/cycles/cycle-contracts';
import { calculateNominationDueDate, getActualStartDate } from '@/domain/cycles/cycle-dates';
import { findLaunchBlocker } from '@/domain/cycles/launch-checks';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';

import { readReportingLines } from '../directory/read-reporting-lines';
import { getOrganisation } from '../organisations/get-organisation';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import {
  ADMIN_ONLY,
  getParticipantsReference,
  isCycleRunning,
  requireCycle,
  requireParticipants,
  updateCycle,
} from './cycle-documents';
import { launchJob } from './launch-job';

/** Returns the participants who are invited or active. */
export async function requireLaunchable(transaction: Transaction, cycle: Cycle): Promise<string[]> {
  const { participantIds } = await requireParticipants(cycle, transaction);
  // Members are read outside the transaction, so that it does not lock thousands of them.
  const members = await readReportingLines(cycle.orgId, participantIds);
  const availableIds = [...members].filter(([, member]) => isAvailableMember(member)).map(([id]) => id);
  const blocker = findLaunchBlocker(cycle, availableIds.length);
  if (blocker) throw new RefusalError(blocker, `Cycle ${cycle.id} cannot launch: ${blocker}`);
  return availableIds;
}

/** Launching cycles count too. The query locks them all, so concurrent launches are serialised. */
async function requireOpenCycleCapacity(transaction: Transaction, orgId: string): Promise<void> {
  const { docs } = await transaction.get(
    queryOrganisation('cycles', orgId)
      .where('status', 'in', ['draft', 'open'])
      .select('status', 'launchProgress'),
  );
  if (docs.filter((cycle) => isCycleRunning(cycle.data() as Cycle)).length >= MAX_OPEN_CYCLE_COUNT) {
    throw new RefusalError('too_many_open_cycles', `${orgId} has ${MAX_OPEN_CYCLE_COUNT} open cycles`);
  }
}

/** Freezes an editable draft and queues its launch. */
export async function startLaunch(
  transaction: Transaction,
  cycle: Cycle,
  { actorId, now, isScheduled = false }: { actorId: string; now: number; isScheduled?: boolean },
): Promise<void> {
  const { id, orgId } = cycle;
  const [participantIds, { timeZone }] = await Promise.all([
    requireLaunchable(transaction, cycle),
    getOrganisation(orgId),
  ]);
  await requireOpenCycleCapacity(transaction, orgId);
  const today = getCalendarDate(now, timeZone);

  updateCycle(transaction, id, {
    startDate: getActualStartDate(cycle, today),
    launchProgress: { startedAt: now, createdCount: 0, totalCount: participantIds.length },
    scheduledById: FieldValue.delete(),
    ...(cycle.settings.nominationLimit !== null && {
      nominationDueDate: calculateNominationDueDate(cycle, today),
    }),
  });
  transaction.update(getParticipantsReference(id), { participantIds });
  launchJob.enqueue(transaction, { key: id, orgId, input: { id, orgId, actorId, isScheduled } });
}

export const launchCycle = defineMemberCallable(
  launchCycleContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    await runAdminTransaction(caller, async (transaction) => {
      const cycle = await requireCycle({ id: cycleId, orgId: caller.orgId }, transaction);
      if (cycle.status === 'closed') throw new RefusalError('cycle_not_open', `Cycle ${cycleId} is closed`);
      if (!isCycleRunning(cycle))
        await startLaunch(transaction, cycle, { actorId: caller.id, now: Date.now() });
    });
    return { isFinished: await launchJob.runNow(cycleId) };
  },
);
