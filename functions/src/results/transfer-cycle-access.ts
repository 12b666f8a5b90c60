import { getMemberCyclesReference, refreshCycleAccess } from '../cycles/cycle-access';
import { getCycleReference } from '../cycles/cycle-documents';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { UpdateEvent } from '../platform/triggers';

/** It reads the current manager, so the order and repetition of events do not matter. */
function movePendingReleases(orgId: string, subjectId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const subject = await transaction.get(firestore.collection('members').doc(subjectId));
    const pendingReleases = await transaction.get(
      queryOrganisation('pendingReleases', orgId).where('subjectId', '==', subjectId),
    );
    for (const { ref } of pendingReleases.docs)
      transaction.update(ref, { managerId: subject.get('managerId') ?? null });
  });
}

/** The rules let a nomination's approver read it. While its cycle is running, reconciliation moves it. */
function moveClosedNominations(orgId: string, subjectId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const nominations = await transaction.get(
      queryOrganisation('nominations', orgId).where('subjectId', '==', subjectId),
    );
    if (nominations.empty) return;

    const [subject, ...cycles] = await transaction.getAll(
      firestore.collection('members').doc(subjectId),
      ...nominations.docs.map((nomination) => getCycleReference(nomination.get('cycleId'))),
    );
    const closedNominations = nominations.docs.filter(
      (_, index) => cycles[index]?.get('status') === 'closed',
    );
    for (const { ref } of closedNominations)
      transaction.update(ref, { approverId: subject?.get('managerId') ?? null });
  });
}

/** Transfers access to a member's cycles, pending releases and nominations to their new manager. */
export async function transferCycleAccess({ data }: UpdateEvent): Promise<void> {
  if (!data) return;
  const { before, after } = data;
  const orgId: string = after.get('orgId');
  // A manager who was deactivated at a launch got no assignment, and so no access.
  if (before.get('status') === 'deactivated' && after.get('status') === 'active') {
    await refreshCycleAccess(orgId, [after.id]);
  }

  if (before.get('managerId') === after.get('managerId')) return;
  // An import can move thousands of members who have never been in a cycle. A deletion removes the list.
  const hasCycles =
    after.get('status') === 'deleted' || (await getMemberCyclesReference(after.id).get()).exists;
  if (!hasCycles) return;

  await refreshCycleAccess(
    orgId,
    [before, after].flatMap((member): string[] => member.get('managerId') ?? []),
  );
  await movePendingReleases(orgId, after.id);
  await moveClosedNominations(orgId, after.id);
}
