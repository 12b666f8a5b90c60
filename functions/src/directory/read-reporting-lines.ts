import type { Transaction } from 'firebase-admin/firestore';

import type { ReportingLine } from '@/domain/cycles/plan-assignments';

import { firestore } from '../platform/firebase';

/** Leaves out the ids that are unknown or belong to another organisation. */
export async function readReportingLines(
  orgId: string,
  memberIds: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, ReportingLine>> {
  if (memberIds.length === 0) return new Map();

  const references = [...new Set(memberIds)].map((id) => firestore.collection('members').doc(id));
  const snapshots = await (transaction ?? firestore).getAll(...references, {
    fieldMask: ['orgId', 'status', 'managerId'],
  });
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.get('orgId') === orgId)
      .map((snapshot) => [
        snapshot.id,
        { status: snapshot.get('status'), managerId: snapshot.get('managerId') },
      ]),
  );
}
