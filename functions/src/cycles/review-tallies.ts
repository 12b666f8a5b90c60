import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import type { PlannedAssignment } from '@/domain/cycles/plan-assignments';
import { countBySubject, reviewTallySchema, type ReviewCounts } from '@/domain/cycles/review-tally';

import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { queryCycleDocuments, type CycleAddress } from './cycle-documents';

export function getReviewTallyReference(cycleId: string): DocumentReference {
  return firestore.collection('reviewTallies').doc(cycleId);
}

/** `sign` is 1 for named `assignments` that `transaction` creates, and -1 for those that it deletes. */
export function adjustReviewTotals(
  transaction: Transaction,
  cycle: CycleAddress,
  assignments: readonly PlannedAssignment[],
  sign: 1 | -1,
): void {
  // Merging an empty map would replace the stored one.
  if (assignments.length === 0) return;

  const totalCountBySubjectId = Object.fromEntries(
    Object.entries(countBySubject(assignments)).map(([id, count]) => [
      id,
      FieldValue.increment(sign * count),
    ]),
  );
  transaction.set(
    getReviewTallyReference(cycle.id),
    { orgId: cycle.orgId, totalCountBySubjectId },
    { merge: true },
  );
}

/** Counts again, so the order and repetition of calls do not matter. */
export function refreshReviewTally(cycle: CycleAddress, subjectId: string): Promise<void> {
  const assignments = queryCycleDocuments('assignments', cycle).where('subjectId', '==', subjectId);

  return firestore.runTransaction(async (transaction) => {
    const [submitted, all] = await Promise.all([
      transaction.get(assignments.where('status', '==', 'submitted').count()),
      transaction.get(assignments.count()),
    ]);
    const counts: ReviewCounts = {
      submittedCountBySubjectId: { [subjectId]: submitted.data().count },
      totalCountBySubjectId: { [subjectId]: all.data().count },
    };
    transaction.set(getReviewTallyReference(cycle.id), { orgId: cycle.orgId, ...counts }, { merge: true });
  });
}

export async function readReviewCounts(
  { id, orgId }: CycleAddress,
  transaction?: Transaction,
): Promise<ReviewCounts> {
  const tally = await findDocument(
    { collection: 'reviewTallies', id, orgId },
    reviewTallySchema,
    transaction,
  );
  const { submittedCountBySubjectId = {}, totalCountBySubjectId = {} } = tally ?? {};
  return { submittedCountBySubjectId, totalCountBySubjectId };
}
