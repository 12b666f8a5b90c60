import { FieldValue } from 'firebase-admin/firestore';

import type { Member } from '@/domain/members/member';

import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

type MemberAddress = Pick<Member, 'id' | 'orgId'>;

// The transaction keeps an assignment that is submitted, or whose cycle closes, at the same moment.
function removeUnsubmittedAssignments({ id, orgId }: MemberAddress, cycleId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const assignments = queryOrganisation('assignments', orgId).where('cycleId', '==', cycleId);
    const [cycle, asReviewer, asSubject] = await Promise.all([
      transaction.get(firestore.collection('cycles').doc(cycleId)),
      transaction.get(assignments.where('reviewerId', '==', id)),
      transaction.get(assignments.where('subjectId', '==', id)),
    ]);
    const unsubmitted = [...asReviewer.docs, ...asSubject.docs].filter(
      (assignment) => assignment.get('status') !== 'submitted',
    );
    if (cycle.get('status') === 'closed' || unsubmitted.length === 0) return;

    for (const assignment of unsubmitted) transaction.delete(assignment.ref);
    transaction.update(cycle.ref, { updatedAt: FieldValue.serverTimestamp() });
  });
}

// An interrupted launch leaves assignments in a draft cycle, and resuming it would keep them.
export async function removeOpenAssignments(member: MemberAddress): Promise<void> {
  const cycles = await queryOrganisation('cycles', member.orgId)
    .where('status', 'in', ['draft', 'open'])
    .select()
    .get();
  await Promise.all(cycles.docs.map((cycle) => removeUnsubmittedAssignments(member, cycle.id)));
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
