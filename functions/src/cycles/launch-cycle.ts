import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { MAX_OPEN_CYCLE_COUNT, type Cycle } from '@/domain/cycles/cycle';
import { launchCycleContract } from '@/domain/cycles/cycle-contracts';
import type { AssignmentPlan, PlannedAssignment } from '@/domain/cycles/plan-assignments';
import { RefusalError } from '@/domain/errors/refusal-error';

import { recordAuditEvent } from '../audit/record-audit-event';
import { sendNotifications } from '../notifications/send-notifications';
import { createMissingDocuments } from '../platform/bulk-writes';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { createReviewerNotifications, toAssignmentDocument } from './assignment-documents';
import { grantCycleAccessInBulk } from './cycle-access';
import {
  ADMIN_ONLY,
  getCycleReference,
  getParticipantsReference,
  requireCycle,
  requireParticipants,
  updateCycle,
} from './cycle-documents';
import { reconcileManagerAssignment } from './move-manager-assignments';
import { readAssignmentPlan } from './read-assignment-plan';

const BATCH_SIZE = 1000;

async function requireLaunchable(cycle: Cycle, plan: AssignmentPlan): Promise<void> {
  if (cycle.questions.length === 0) {
    throw new RefusalError('cycle_has_no_questions', `Cycle ${cycle.id} has no questions`);
  }
  if (plan.participantIds.length === 0) {
    throw new RefusalError('cycle_has_no_participants', `Cycle ${cycle.id} has no available participants`);
  }
  const openCycles = await queryOrganisation('cycles', cycle.orgId)
    .where('status', '==', 'open')
    .count()
    .get();
  if (openCycles.data().count >= MAX_OPEN_CYCLE_COUNT) {
    throw new RefusalError('too_many_open_cycles', `${cycle.orgId} has ${MAX_OPEN_CYCLE_COUNT} open cycles`);
  }
}

/** Freezes the draft and plans its assignments. Returns null when the launch has already finished. */
function startLaunch(
  cycleId: string,
  orgId: string,
  startedAt: number,
): Promise<{ cycle: Cycle; plan: AssignmentPlan } | null> {
  return firestore.runTransaction(async (transaction) => {
    const cycle = await requireCycle({ id: cycleId, orgId }, transaction);
    if (cycle.status === 'closed') throw new RefusalError('cycle_not_open', `Cycle ${cycleId} is closed`);
    if (cycle.status === 'open' && !cycle.launchProgress) return null;

    // Members are read outside the transaction, so that a launch does not lock thousands of them.
    const { participantIds } = await requireParticipants(cycle, transaction);
    const plan = await readAssignmentPlan(orgId, participantIds);
    if (!cycle.launchProgress) {
      await requireLaunchable(cycle, plan);
      const launchProgress = { startedAt, createdCount: 0, totalCount: plan.assignments.length };
      updateCycle(transaction, cycleId, { launchProgress });
      transaction.update(getParticipantsReference(cycleId), { participantIds: plan.participantIds });
    }
    return { cycle, plan };
  });
}

async function createAssignments(
  cycle: Cycle,
  assignments: readonly PlannedAssignment[],
  startedAt: number,
): Promise<void> {
  let createdCount = 0;
  for (const batch of splitIntoBatches(assignments, BATCH_SIZE)) {
    await createMissingDocuments(batch.map((assignment) => toAssignmentDocument(cycle, assignment)));
    createdCount += batch.length;
    await getCycleReference(cycle.id).update({
      launchProgress: { startedAt, createdCount, totalCount: assignments.length },
    });
  }
  await grantCycleAccessInBulk(
    cycle,
    assignments.map(({ reviewerId }) => reviewerId),
  );
}

function openCycle(cycle: Cycle, actorId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if ((await requireCycle(cycle, transaction)).status !== 'draft') return;
    updateCycle(transaction, cycle.id, { status: 'open' });
    recordAuditEvent(transaction, {
      orgId: cycle.orgId,
      actorId,
      action: 'cycle_launched',
      targetId: cycle.id,
      value: null,
    });
  });
}

/** The members trigger skips a cycle that is not open yet, so changes since `startedAt` are applied here. */
async function applyManagerChanges(cycle: Cycle, plan: AssignmentPlan, startedAt: number): Promise<void> {
  const participantIds = new Set(plan.participantIds);
  const changedMembers = await queryOrganisation('members', cycle.orgId)
    .where('updatedAt', '>=', Timestamp.fromMillis(startedAt))
    .select()
    .get();
  for (const { id } of changedMembers.docs) {
    if (participantIds.has(id)) await reconcileManagerAssignment(cycle, id);
  }
}

// Every step is idempotent and `launchProgress` is removed last, so a repeated call resumes the launch.
export const launchCycle = defineMemberCallable(
  launchCycleContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    const calledAt = Date.now();
    const launch = await startLaunch(cycleId, caller.orgId, calledAt);
    if (!launch) return null;

    const { cycle, plan } = launch;
    const startedAt = cycle.launchProgress?.startedAt ?? calledAt;
    if (cycle.status === 'draft') await createAssignments(cycle, plan.assignments, startedAt);
    await openCycle(cycle, caller.id);
    await sendNotifications(createReviewerNotifications(cycle, plan.assignments, cycleId));
    await applyManagerChanges(cycle, plan, startedAt);
    await getCycleReference(cycleId).update({ launchProgress: FieldValue.delete() });
    return null;
  },
);
