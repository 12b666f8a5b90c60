import { FieldPath, FieldValue, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import type { Cycle } from '@/domain/cycles/cycle';
import {
  planAssignments,
  planUpwardAssignments,
  type PlannedAssignment,
} from '@/domain/cycles/plan-assignments';
import type { ReviewCounts } from '@/domain/cycles/review-tally';
import { isAvailableMember } from '@/domain/members/member';

import { recordAuditEvent } from '../audit/record-audit-event';
import { readReportingLines } from '../directory/read-reporting-lines';
import { defineJob } from '../jobs/define-job';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import {
  createReviewerNotification,
  getAssignmentReference,
  writeAssignments,
  writeEmptyNomination,
} from './assignment-documents';
import {
  getCycleReference,
  requireCycle,
  requireParticipants,
  updateCycle,
  type CycleAddress,
} from './cycle-documents';
import { readSubjectLines } from './read-subject-lines';
import { adjustReviewTotals, readReviewCounts } from './review-tallies';

// A commit may apply 500 increments to one document, and a repeated page applies two to the tally per subject.
export const LAUNCH_PAGE_SIZE = 250;

const checkpointSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.literal('assign'), index: z.number() }),
  z.object({ phase: z.literal('notify'), lastMemberId: z.nullable(z.string()) }),
]);

type Checkpoint = z.infer<typeof checkpointSchema>;

const inputSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Null for a launch that a migration resumed, whose admin was not recorded. */
  actorId: z.nullable(z.string()),
  /** `actorId` scheduled the launch, and may have been deactivated since. */
  isScheduled: z.optional(z.boolean()),
});

const NOTIFY_CHECKPOINT: Checkpoint = { phase: 'notify', lastMemberId: null };

/** Returns those of the named `assignments` that an earlier run of the page, or a reconciliation, has counted. */
async function listCountedAssignments(
  transaction: Transaction,
  cycle: Cycle,
  assignments: readonly PlannedAssignment[],
  { totalCountBySubjectId }: ReviewCounts,
): Promise<PlannedAssignment[]> {
  const candidates = assignments.filter(({ subjectId }) => totalCountBySubjectId[subjectId]);
  if (candidates.length === 0) return [];

  const snapshots = await transaction.getAll(
    ...candidates.map((item) => getAssignmentReference(cycle, item)),
  );
  return candidates.filter((_, index) => snapshots[index]?.exists);
}

/**
 * Each page reads its members in the transaction that writes their assignments. A change to a member therefore
 * either precedes the page, or finds its assignments and reconciles them.
 */
function assignPage(
  { actorId, isScheduled, ...address }: z.infer<typeof inputSchema>,
  index: number,
): Promise<Checkpoint> {
  return firestore.runTransaction(async (transaction): Promise<Checkpoint> => {
    const cycle = await requireCycle(address, transaction);
    if (cycle.status !== 'draft') return NOTIFY_CHECKPOINT;

    const [{ participantIds }, reviewCounts] = await Promise.all([
      requireParticipants(cycle, transaction),
      readReviewCounts(cycle, transaction),
    ]);
    const subjectIds = participantIds.slice(index, index + LAUNCH_PAGE_SIZE);
    const membersById = await readSubjectLines(cycle, { subjectIds }, transaction);
    const plan = planAssignments(subjectIds, membersById);
    const upward = cycle.settings.hasUpwardReviews
      ? planUpwardAssignments(plan.participantIds, membersById)
      : [];
    // `writeAssignments` overwrites these, and counts them again.
    const countedAssignments = await listCountedAssignments(
      transaction,
      cycle,
      plan.assignments,
      reviewCounts,
    );
    adjustReviewTotals(transaction, cycle, countedAssignments, -1);
    writeAssignments(transaction, cycle, [...plan.assignments, ...upward]);
    for (const subjectId of plan.participantIds) {
      const managerReview = plan.assignments.find(
        (item) => item.subjectId === subjectId && item.kind === 'manager',
      );
      writeEmptyNomination(transaction, cycle, { subjectId, approverId: managerReview?.reviewerId ?? null });
    }

    const createdCount = index + subjectIds.length;
    const totalCount = participantIds.length;
    const launchProgress = { ...cycle.launchProgress, createdCount, totalCount };
    if (createdCount < totalCount) {
      transaction.update(getCycleReference(cycle.id), { launchProgress });
      return { phase: 'assign', index: createdCount };
    }
    updateCycle(transaction, cycle.id, { status: 'open', launchProgress });
    if (actorId !== null)
      recordAuditEvent(transaction, {
        orgId: cycle.orgId,
        actorId,
        action: 'cycle_launched',
        targetId: cycle.id,
        value: isScheduled ? 'scheduled' : null,
      });
    return NOTIFY_CHECKPOINT;
  });
}

async function listReviewerPage(
  { id, orgId }: CycleAddress,
  lastMemberId: string | null,
): Promise<{ reviewerIds: string[]; hasMore: boolean }> {
  const query = queryOrganisation('memberCycles', orgId)
    .where('openCycleIds', 'array-contains', id)
    .orderBy(FieldPath.documentId())
    .select()
    .limit(LAUNCH_PAGE_SIZE + 1);
  const { docs } = await (lastMemberId === null ? query : query.startAfter(lastMemberId)).get();
  return {
    reviewerIds: docs.slice(0, LAUNCH_PAGE_SIZE).map((document) => document.id),
    hasMore: docs.length > LAUNCH_PAGE_SIZE,
  };
}

async function notifyPage(address: CycleAddress, lastMemberId: string | null): Promise<Checkpoint | null> {
  const { reviewerIds, hasMore } = await listReviewerPage(address, lastMemberId);

  return runNotifyingTransaction(async (transaction, writeNotifications): Promise<Checkpoint | null> => {
    const cycle = await requireCycle(address, transaction);
    if (cycle.status !== 'open' || !cycle.launchProgress) return null;

    const reviewers = await readReportingLines(cycle.orgId, reviewerIds, transaction);
    writeNotifications(
      [...reviewers].flatMap(([id, reviewer]) =>
        isAvailableMember(reviewer) ? createReviewerNotification(cycle, id, cycle.id) : [],
      ),
    );
    if (hasMore) return { phase: 'notify', lastMemberId: reviewerIds.at(-1) ?? null };
    transaction.update(getCycleReference(cycle.id), { launchProgress: FieldValue.delete() });
    return null;
  });
}

/** Assigns while the cycle is a draft and notifies once it is open, so a resumed launch undoes no amendment. */
export const launchJob = defineJob({
  kind: 'launchCycle',
  input: inputSchema,
  checkpoint: checkpointSchema,
  async runStep({ input, checkpoint }) {
    const nextCheckpoint =
      checkpoint?.phase === 'notify'
        ? await notifyPage(input, checkpoint.lastMemberId)
        : await assignPage(input, checkpoint?.index ?? 0);
    return nextCheckpoint && { checkpoint: nextCheckpoint };
  },
});
