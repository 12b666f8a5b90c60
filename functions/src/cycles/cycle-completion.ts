import { FieldPath, type Query } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { sumCompletions } from '@/domain/cycles/cycle-progress';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';

import { firestore } from '../platform/firebase';
import { getParticipantsReference, queryCycleDocuments, type CycleAddress } from './cycle-documents';
import { readPooledTally } from './pooled-tallies';
import { IDS_PER_QUERY } from './read-subject-lines';
import { getReviewTallyReference } from './review-tallies';

export const NO_COMPLETION: Completion = { submittedCount: 0, totalCount: 0 };

export interface Completion {
  submittedCount: number;
  totalCount: number;
}

export async function countResults(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

export async function countCompletion(assignments: Query): Promise<Completion> {
  const [submittedCount, totalCount] = await Promise.all([
    countResults(assignments.where('status', '==', 'submitted')),
    countResults(assignments),
  ]);
  return { submittedCount, totalCount };
}

async function countNamedCompletion(cycle: CycleAddress, subjectIds: readonly string[]): Promise<Completion> {
  const completions = await Promise.all(
    splitIntoBatches(subjectIds, IDS_PER_QUERY).map((ids) =>
      countCompletion(queryCycleDocuments('assignments', cycle).where('subjectId', 'in', ids)),
    ),
  );
  return sumCompletions(completions);
}

/** The reviewer ids are not confidential, so only the number of assignments is live. */
export async function countPooledCompletion(cycle: CycleAddress): Promise<Completion> {
  const [assignedCount, { submittedCount, publishedCount, excludedCount }] = await Promise.all([
    countResults(queryCycleDocuments('pooledAssignments', cycle)),
    readPooledTally(cycle),
  ]);
  if (assignedCount < MIN_POOL_SIZE) return NO_COMPLETION;
  const finalCount = Math.max(submittedCount, publishedCount);
  // A small pool that grew after the last count is both excluded and published.
  return { submittedCount: finalCount, totalCount: Math.max(assignedCount - excludedCount, finalCount) };
}

/** Returns the removed participants about whom a named review had been submitted. */
export async function readRemovedIds(cycle: CycleAddress): Promise<string[]> {
  const [participants] = await firestore.getAll(getParticipantsReference(cycle.id), {
    fieldMask: ['removedIds'],
  });
  return participants?.get('removedIds') ?? [];
}

/** The completion of the named reviews about everyone who still takes part. */
export async function countNamedCycleCompletion(cycle: CycleAddress): Promise<Completion> {
  const [named, removed] = await Promise.all([
    countCompletion(queryCycleDocuments('assignments', cycle)),
    readRemovedIds(cycle).then((removedIds) => countNamedCompletion(cycle, removedIds)),
  ]);
  return {
    submittedCount: named.submittedCount - removed.submittedCount,
    totalCount: named.totalCount - removed.totalCount,
  };
}

/** The overall completion, which is the only figure that includes pooled reviews. */
export async function countCycleCompletion(cycle: CycleAddress): Promise<Completion> {
  return sumCompletions(await Promise.all([countNamedCycleCompletion(cycle), countPooledCompletion(cycle)]));
}

/** The completion of the named reviews about those `subjectIds` who still take part. It takes two reads. */
export async function countSubjectCompletion(
  cycle: CycleAddress,
  subjectIds: readonly string[],
): Promise<Completion> {
  const removedIds = new Set(await readRemovedIds(cycle));
  const pathsBySubject = subjectIds
    .filter((id) => !removedIds.has(id))
    .map((id) => ({
      submittedPath: new FieldPath('submittedCountBySubjectId', id),
      totalPath: new FieldPath('totalCountBySubjectId', id),
    }));
  if (pathsBySubject.length === 0) return NO_COMPLETION;

  const fieldMask = pathsBySubject.flatMap(({ submittedPath, totalPath }) => [submittedPath, totalPath]);
  const [tally] = await firestore.getAll(getReviewTallyReference(cycle.id), { fieldMask });
  return sumCompletions(
    pathsBySubject.map(({ submittedPath, totalPath }) => ({
      submittedCount: tally?.get(submittedPath) ?? 0,
      totalCount: tally?.get(totalPath) ?? 0,
    })),
  );
}
