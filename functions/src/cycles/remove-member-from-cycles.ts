import { FieldValue } from 'firebase-admin/firestore';

import type { Member } from '@/domain/members/member';
import { UNSUBMITTED_STATUSES } from '@/domain/reviews/assignment-status';

import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { queryCycleDocuments, type CycleAddress } from './cycle-documents';
import { listRunningCycles } from './reconcile-member';
import { reconcileSubjects } from './reconcile-subjects';

type MemberAddress = Pick<Member, 'id' | 'orgId'>;

async function listReviewedIds(cycle: CycleAddress, reviewerId: string): Promise<string[]> {
  const snapshots = await Promise.all(
    (['assignments', 'pooledAssignments'] as const).map((collection) =>
      queryCycleDocuments(collection, cycle)
        .where('reviewerId', '==', reviewerId)
        .where('status', 'in', UNSUBMITTED_STATUSES)
        .select('subjectId')
        .get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map((assignment): string => assignment.get('subjectId')));
}

/** Removes a deleted member's nomination, and the unsubmitted reviews by or about them. */
export async function removeFromRunningCycles({ id, orgId }: MemberAddress): Promise<void> {
  for (const cycle of await listRunningCycles(orgId)) {
    await reconcileSubjects(cycle, [id, ...(await listReviewedIds(cycle, id))]);
  }
}

// A launch in progress works through participantIds, so only a draft whose launch has not started changes.
export function removeFromDraftCycles({ id, orgId }: MemberAddress): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const drafts = await transaction.get(queryOrganisation('cycles', orgId).where('status', '==', 'draft'));
    const references = drafts.docs
      .filter((draft) => draft.get('launchProgress') === undefined)
      .map((draft) => firestore.collection('cycleParticipants').doc(draft.id));
    const participantLists = await Promise.all(references.map((reference) => transaction.get(reference)));
    for (const { ref } of participantLists.filter(({ exists }) => exists)) {
      transaction.update(ref, { participantIds: FieldValue.arrayRemove(id) });
    }
  });
}
