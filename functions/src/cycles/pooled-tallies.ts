import { millisecondsInMinute } from 'date-fns/constants';
import { AggregateField, FieldValue, type Query } from 'firebase-admin/firestore';

import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import {
  countPooledAssignments,
  pooledTallySchema,
  type PooledTally,
  type TalliedAssignment,
} from '@/domain/cycles/pooled-tally';
import { isAvailableMember } from '@/domain/members/member';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';

import { readReportingLines } from '../directory/read-reporting-lines';
import { findDocument, listDocuments, streamDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { SweepTask } from '../platform/sweep';
import { queryCycleDocuments, type CycleAddress } from './cycle-documents';

const INTERVAL_MINUTES = 60;

export async function readPooledTally({ id, orgId }: CycleAddress): Promise<PooledTally> {
  const tally = await findDocument({ collection: 'pooledTallies', id, orgId }, pooledTallySchema);
  return tally ?? pooledTallySchema.parse({ id, orgId });
}

async function updateTally({ id, orgId }: CycleAddress, changes: object): Promise<void> {
  await firestore
    .collection('pooledTallies')
    .doc(id)
    .set({ orgId, ...changes }, { merge: true });
}

function querySubmitsSince(cycle: CycleAddress, startTime: number): Query {
  return queryCycleDocuments('pooledAssignments', cycle)
    .where('submittedAt', '>', new Date(startTime))
    .select('reviewerId');
}

async function hasSubmitSince(cycle: CycleAddress, startTime: number): Promise<boolean> {
  return !(await querySubmitsSince(cycle, startTime).limit(1).get()).empty;
}

async function countReviewersSince(cycle: CycleAddress, startTime: number): Promise<number> {
  const { docs } = await querySubmitsSince(cycle, startTime).get();
  return new Set(docs.map((assignment): string => assignment.get('reviewerId'))).size;
}

async function listTalliedAssignments(cycle: CycleAddress): Promise<TalliedAssignment[]> {
  const query = queryCycleDocuments('pooledAssignments', cycle).select(
    'subjectId',
    'kind',
    'reviewerId',
    'submittedAt',
    'withdrawal',
  );
  const assignments: TalliedAssignment[] = [];
  for await (const document of streamDocuments(query)) {
    const { subjectId, kind, reviewerId, submittedAt, withdrawal } = document.data();
    assignments.push({
      subjectId,
      kind,
      reviewerId,
      withdrawal,
      submittedAt: submittedAt?.toMillis() ?? null,
    });
  }
  return assignments;
}

/**
 * Counts again once `MIN_POOL_SIZE` reviewers have submitted since the last count. Only submits after the last
 * amendment, by members who are still available, count towards that: otherwise an admin could remove or
 * deactivate everyone but one reviewer, and wait for the next step.
 */
export async function advanceTally(cycle: Cycle, timestamp: number): Promise<void> {
  if (!(await hasSubmitSince(cycle, timestamp - INTERVAL_MINUTES * millisecondsInMinute))) return;

  const { countedAt } = await readPooledTally(cycle);
  const startTime = Math.max(countedAt, cycle.updatedAt);
  // With fewer reviewers no step is possible, so the cycle's other assignments need not be read.
  if ((await countReviewersSince(cycle, startTime)) < MIN_POOL_SIZE) return;

  const { recentReviewerIds, ...counts } = countPooledAssignments(
    await listTalliedAssignments(cycle),
    startTime,
  );
  const reviewers = await readReportingLines(cycle.orgId, recentReviewerIds);
  if ([...reviewers.values()].filter(isAvailableMember).length < MIN_POOL_SIZE) return;

  await updateTally(cycle, { ...counts, countedAt: FieldValue.serverTimestamp() });
}

/** It runs on the hour, so the time of a step is not the time of anyone's submit. */
export const advancePooledTallies: SweepTask = {
  intervalMinutes: INTERVAL_MINUTES,
  async run(timestamp) {
    const cycles = await listDocuments(
      firestore.collection('cycles').where('status', '==', 'open'),
      cycleSchema,
    );
    for (const cycle of cycles.filter(({ settings }) => hasPools(settings)))
      await advanceTally(cycle, timestamp);
  },
};

/** Call it once the cycle's pools are published. */
export async function tallyPublishedPools(cycle: CycleAddress): Promise<void> {
  const totals = await queryCycleDocuments('reviewPools', cycle)
    .aggregate({ publishedCount: AggregateField.sum('reviewCount') })
    .get();
  await updateTally(cycle, totals.data());
}
