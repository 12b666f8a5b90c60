import type { Transaction } from 'firebase-admin/firestore';

import { planAssignments, type AssignmentPlan, type ReportingLine } from '@/domain/cycles/plan-assignments';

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

/** Plans the self and manager assignments of `memberIds` from the current reporting lines. */
export async function readAssignmentPlan(
  orgId: string,
  memberIds: readonly string[],
  transaction?: Transaction,
): Promise<AssignmentPlan> {
  const members = await readReportingLines(orgId, memberIds, transaction);
  const unreadManagerIds = [...members.values()].flatMap(({ managerId }) =>
    managerId === null || members.has(managerId) ? [] : managerId,
  );
  const managers = await readReportingLines(orgId, unreadManagerIds, transaction);
  return planAssignments(memberIds, new Map([...members, ...managers]));
}
