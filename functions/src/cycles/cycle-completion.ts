import type { Query } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { sumNumbers } from '@/domain/cycles/cycle-results';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';

import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { getParticipantsReference, queryCycleDocuments, type CycleAddress } from './cycle-documents';
import { IDS_PER_QUERY } from './read-subject-lines';

const NO_COMPLETION: Completion = { submittedCount: 0, totalCount: 0 };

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
  return {
    submittedCount: sumNumbers(completions.map(({ submittedCount }) => submittedCount)),
    totalCount: sumNumbers(completions.map(({ totalCount }) => totalCount)),
  };
}

/** Removed assignments stay counted: the change in the figures would show whether they were submitted. */
async function countPooledCompletion({ id, orgId }: CycleAddress): Promise<Completion> {
  const assignments = queryOrganisation('pooledAssignments', orgId).where('cycleId', '==', id);
  const [{ submittedCount, totalCount }, declinedCount] = await Promise.all([
    countCompletion(assignments),
    countResults(assignments.where('withdrawal', '==', 'declined')),
  ]);
  // With fewer, the overall rate minus the named reviews would be one or two people's status.
  if (totalCount - declinedCount < MIN_POOL_SIZE) return NO_COMPLETION;
  return { submittedCount, totalCount: totalCount - declinedCount };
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
  const [named, pooled] = await Promise.all([countNamedCycleCompletion(cycle), countPooledCompletion(cycle)]);
  return {
    submittedCount: named.submittedCount + pooled.submittedCount,
    totalCount: named.totalCount + pooled.totalCount,
  };
}

/** The completion of the named reviews about those `subjectIds` who still take part. */
export async function countSubjectCompletion(
  cycle: CycleAddress,
  subjectIds: readonly string[],
): Promise<Completion> {
  const removedIds = new Set(await readRemovedIds(cycle));
  return countNamedCompletion(
    cycle,
    subjectIds.filter((id) => !removedIds.has(id)),
  );
}
