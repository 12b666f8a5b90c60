import { FieldValue, type DocumentReference, type Query, type Transaction } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { MemberCycles } from '@/domain/cycles/member-cycles';

import type { AtomicWriter } from '../jobs/define-job';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { getCycleReference, type CycleAddress } from './cycle-documents';
import { IDS_PER_QUERY } from './read-subject-lines';

type CycleAccess = Pick<MemberCycles, 'cycleIds' | 'openCycleIds'>;

export function getMemberCyclesReference(memberId: string): DocumentReference {
  return firestore.collection('memberCycles').doc(memberId);
}

/** Lets `memberIds` read an open cycle. Call it for the reviewer of each assignment that is created or moved. */
export function grantCycleAccess(
  writer: AtomicWriter,
  cycle: CycleAddress,
  memberIds: readonly string[],
): void {
  const ids = FieldValue.arrayUnion(cycle.id);
  for (const memberId of new Set(memberIds)) {
    writer.set(
      getMemberCyclesReference(memberId),
      { orgId: cycle.orgId, cycleIds: ids, openCycleIds: ids },
      { merge: true },
    );
  }
}

/** Derives the cycles in which the member reviews, is reviewed, or manages someone who is reviewed. */
export async function readCycleAccess(
  transaction: Transaction,
  orgId: string,
  memberId: string,
): Promise<CycleAccess> {
  const reports = await transaction.get(
    queryOrganisation('members', orgId).where('managerId', '==', memberId).select(),
  );
  const assignments = queryOrganisation('assignments', orgId);
  const queries: Query[] = [
    assignments.where('reviewerId', '==', memberId),
    queryOrganisation('pooledAssignments', orgId).where('reviewerId', '==', memberId),
    ...splitIntoBatches([memberId, ...reports.docs.map(({ id }) => id)], IDS_PER_QUERY).map((subjectIds) =>
      assignments.where('subjectId', 'in', subjectIds),
    ),
  ];
  const snapshots = await Promise.all(queries.map((query) => transaction.get(query.select('cycleId'))));
  const cycleIds = new Set(snapshots.flatMap(({ docs }) => docs.map((item): string => item.get('cycleId'))));
  if (cycleIds.size === 0) return { cycleIds: [], openCycleIds: [] };

  const references = [...cycleIds].map(getCycleReference);
  const cycles = (await transaction.getAll(...references, { fieldMask: ['status', 'createdAt'] }))
    .filter(({ exists }) => exists)
    .sort((first, second) => first.get('createdAt').toMillis() - second.get('createdAt').toMillis());
  return {
    cycleIds: cycles.map(({ id }) => id),
    openCycleIds: cycles.filter((cycle) => cycle.get('status') !== 'closed').map(({ id }) => id),
  };
}

/** Grants and revokes from the current state, so the order and repetition of calls do not matter. */
export async function refreshCycleAccess(orgId: string, memberIds: readonly string[]): Promise<void> {
  for (const memberId of new Set(memberIds)) {
    await firestore.runTransaction(async (transaction) => {
      const reference = getMemberCyclesReference(memberId);
      const [member] = await transaction.getAll(firestore.collection('members').doc(memberId), reference);
      if (member?.get('orgId') !== orgId || member.get('status') === 'deleted') return;
      transaction.set(reference, { orgId, ...(await readCycleAccess(transaction, orgId, memberId)) });
    });
  }
}
