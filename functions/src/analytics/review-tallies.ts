import { reviewTallySchema } from '@/domain/analytics/member-statistics';

import { queryCycleDocuments, type CycleAddress } from '../cycles/cycle-documents';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

/** Counts again, so the order and repetition of calls do not matter. */
export function refreshReviewTally(cycle: CycleAddress, subjectId: string): Promise<void> {
  const submitted = queryCycleDocuments('assignments', cycle)
    .where('subjectId', '==', subjectId)
    .where('status', '==', 'submitted');

  return firestore.runTransaction(async (transaction) => {
    const { count } = (await transaction.get(submitted.count())).data();
    transaction.set(
      firestore.collection('reviewTallies').doc(cycle.id),
      { orgId: cycle.orgId, submittedCountBySubjectId: { [subjectId]: count } },
      { merge: true },
    );
  });
}

export async function readReviewTally({ id, orgId }: CycleAddress): Promise<Record<string, number>> {
  const tally = await findDocument({ collection: 'reviewTallies', id, orgId }, reviewTallySchema);
  return tally?.submittedCountBySubjectId ?? {};
}
